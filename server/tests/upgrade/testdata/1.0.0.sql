-- A company with a record of every kind, as release 1.0.0 stored it at schema version 12. Never edit it.
INSERT INTO companies (id, name, address, phone, email, time_zone, currency, default_tax_rate, quote_terms, overtime_daily_hours, overtime_weekly_hours, pay_period_days, period_anchor, version, created_at) VALUES
	('91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'Cedar Installations', '', '', '', 'America/New_York', 'USD', 0.00000, '', 8.00, 40.00, 7, '2026-06-15', 1, '2026-06-15 16:00:00+00');
INSERT INTO contacts (id, company_id, name, company_name, phone, email, address, type, archived_at, version, created_at) VALUES
	('50edad74-646c-4254-9e29-4d4043932b8c', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'Dana Whitfield', '', '', '', '', 'client', NULL, 1, '2026-06-15 16:00:00+00'),
	('bd9f8156-f6e4-41fd-936a-1a8e6ab76b75', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'Alder', '', '', '', '', 'client', '2026-06-15 16:00:00+00', 2, '2026-06-15 16:00:00+00'),
	('cd95716c-0a57-466a-b4f6-90cbe3970e50', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'Alder', '', '', '', '', 'client', NULL, 1, '2026-06-15 16:00:00+00');
INSERT INTO employees (id, company_id, auth_subject, name, email, phone, role, active, push_token, archived_at, version, created_at) VALUES
	('d2f286e3-39a7-4c30-b9e7-8ac3fd387cc5', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'subject-d2f286e3-39a7-4c30-b9e7-8ac3fd387cc5', 'Olga Office', 'd2f286e3-39a7-4c30-b9e7-8ac3fd387cc5@example.com', '', 'office', true, NULL, NULL, 1, '2026-06-15 16:00:00+00'),
	('1a3927a3-18fd-415b-993c-616a850c3a39', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'subject-1a3927a3-18fd-415b-993c-616a850c3a39', 'Finn Field', '1a3927a3-18fd-415b-993c-616a850c3a39@example.com', '', 'field', true, NULL, NULL, 1, '2026-06-15 16:00:00+00'),
	('393b48b3-0ea5-4e23-90cf-c38502cc1de3', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'marco', 'Marco Ortiz', 'marco@example.com', '', 'field', true, NULL, NULL, 1, '2026-06-15 16:00:00+00'),
	('312b6ab2-0c5e-49ca-9cdb-68c59b78fbff', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'ada', 'Ada Admin', '312b6ab2-0c5e-49ca-9cdb-68c59b78fbff@example.com', '', 'admin', true, NULL, NULL, 1, '2026-06-15 16:00:00+00'),
	('bc20112a-0ad0-4570-8a8b-a2df47b86581', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', NULL, 'Alder', 'ed7c953b-8a9d-45ba-bf77-bb060161ca81@example.com', '', 'field', false, NULL, '2026-06-15 16:00:00+00', 2, '2026-06-15 16:00:00+00'),
	('099d5f1a-74ab-4ffe-bc04-7981df787318', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', NULL, 'Alder', 'e73c8bd6-cf3e-4c98-9cb3-174abb6150c7@example.com', '', 'field', true, NULL, NULL, 1, '2026-06-15 16:00:00+00');
INSERT INTO quotes (id, company_id, contact_id, sequence, number, status, subtotal, tax_total, total, notes, terms, sent_at, answered_at, revision_id, version, created_at, has_project) OVERRIDING SYSTEM VALUE VALUES
	('df4c219c-74b9-464c-ba82-243e78f2646b', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '50edad74-646c-4254-9e29-4d4043932b8c', 1, 'Q-0001', 'accepted', 300.00, 30.00, 330.00, '', '', '2026-06-15 16:00:00+00', '2026-06-15 16:00:00+00', NULL, 3, '2026-06-15 16:00:00+00', false),
	('246e9911-edb2-42db-a84c-2bb84a2843b9', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'bd9f8156-f6e4-41fd-936a-1a8e6ab76b75', 2, 'Q-0002', 'sent', 300.00, 30.00, 330.00, '', '', '2026-06-15 16:00:00+00', NULL, NULL, 2, '2026-06-15 16:00:00+00', false),
	('ed8366d1-802b-4e95-a196-eb84fc91c7a4', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '50edad74-646c-4254-9e29-4d4043932b8c', 3, 'Q-0003', 'draft', 300.00, 30.00, 330.00, '', '', NULL, NULL, NULL, 1, '2026-06-15 16:00:00+00', false),
	('86d97293-4999-4d9f-a4c5-d418fa29ff26', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '50edad74-646c-4254-9e29-4d4043932b8c', 4, 'Q-0004', 'sent', 300.00, 30.00, 330.00, '', '', '2026-06-15 16:00:00+00', NULL, NULL, 2, '2026-06-15 16:00:00+00', false);
INSERT INTO projects (id, company_id, contact_id, quote_id, name, status, search_text, archived_at, version, created_at) VALUES
	('4e8968ec-1699-4ff1-991b-3a4881dce293', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '50edad74-646c-4254-9e29-4d4043932b8c', NULL, 'Alder', 'planned', 'alder dana whitfield ', '2026-06-15 16:00:00+00', 2, '2026-06-15 16:00:00+00'),
	('71f7ba3b-9afa-45b1-993c-2a8bd7aade03', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '50edad74-646c-4254-9e29-4d4043932b8c', NULL, 'Alder Street kitchen', 'active', 'alder street kitchen dana whitfield ', NULL, 1, '2026-06-15 16:00:00+00'),
	('ea48e952-8772-4cb3-bbfa-c49b63afb209', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '50edad74-646c-4254-9e29-4d4043932b8c', NULL, 'Alder', 'planned', 'alder dana whitfield ', NULL, 1, '2026-06-15 16:00:00+00');
INSERT INTO work_orders (id, company_id, project_id, title, instructions, address, lat, lng, location_changed_at, planned_start, planned_end, estimated_hours, status, search_text, archived_at, version, created_at) VALUES
	('5df0b52e-0dee-47af-89f7-e14922322251', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '71f7ba3b-9afa-45b1-993c-2a8bd7aade03', 'Alder', '', '', NULL, NULL, NULL, '2026-06-16 13:00:00+00', '2026-06-16 21:00:00+00', 8.00, 'open', 'alder  alder street kitchen', '2026-06-15 16:00:00+00', 2, '2026-06-15 16:00:00+00'),
	('4faa5223-cc3c-49d1-af04-ad04339741c5', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '71f7ba3b-9afa-45b1-993c-2a8bd7aade03', 'Fit units', '', '418 Alder St', NULL, NULL, NULL, '2026-06-15 16:00:00+00', '2026-06-16 00:00:00+00', 8.00, 'in_progress', 'fit units 418 alder st alder street kitchen', NULL, 1, '2026-06-15 16:00:00+00'),
	('08b73e36-0ef7-405d-9aff-e4be4b93ccb7', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '71f7ba3b-9afa-45b1-993c-2a8bd7aade03', 'Alder', '', '', NULL, NULL, NULL, '2026-06-16 13:00:00+00', '2026-06-16 21:00:00+00', 8.00, 'open', 'alder  alder street kitchen', NULL, 1, '2026-06-15 16:00:00+00');
INSERT INTO assignments (id, company_id, work_order_id, employee_id, start_at, end_at, status, notification_id, cancelled_at, version, created_at) VALUES
	('c0576d86-451c-4897-b9ad-f59fd7584f0a', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '4faa5223-cc3c-49d1-af04-ad04339741c5', '393b48b3-0ea5-4e23-90cf-c38502cc1de3', '2026-06-16 13:00:00+00', '2026-06-16 16:00:00+00', 'assigned', NULL, NULL, 1, '2026-06-15 16:00:00+00'),
	('393533d4-6c92-4bf6-aab7-3b3c83f914e3', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '4faa5223-cc3c-49d1-af04-ad04339741c5', 'bc20112a-0ad0-4570-8a8b-a2df47b86581', '2026-06-17 13:00:00+00', '2026-06-17 16:00:00+00', 'cancelled', 'd33e586c-884e-4745-bfeb-635cf31ef401', '2026-06-15 16:00:00+00', 2, '2026-06-15 16:00:00+00'),
	('309373f1-fa91-4893-a9e0-9cfa0dc9979d', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '5df0b52e-0dee-47af-89f7-e14922322251', '099d5f1a-74ab-4ffe-bc04-7981df787318', '2026-06-17 13:00:00+00', '2026-06-17 16:00:00+00', 'cancelled', '086c1c9b-1ab7-4979-8269-5d0eafe0e83e', '2026-06-15 16:00:00+00', 2, '2026-06-15 16:00:00+00');
INSERT INTO checklist_items (id, company_id, work_order_id, text, sort_order) VALUES
	('7710308b-25b3-4740-83c6-fb276c1e6330', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '4faa5223-cc3c-49d1-af04-ad04339741c5', 'Level the units', 0);
INSERT INTO claimed_ids (id, company_id, employee_id, table_name) VALUES
	('df4c219c-74b9-464c-ba82-243e78f2646b', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'd2f286e3-39a7-4c30-b9e7-8ac3fd387cc5', 'quotes'),
	('bd9f8156-f6e4-41fd-936a-1a8e6ab76b75', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'd2f286e3-39a7-4c30-b9e7-8ac3fd387cc5', 'contacts'),
	('246e9911-edb2-42db-a84c-2bb84a2843b9', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'd2f286e3-39a7-4c30-b9e7-8ac3fd387cc5', 'quotes'),
	('f8236b6b-5246-4dec-a1d5-99475b85d9fe', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'd2f286e3-39a7-4c30-b9e7-8ac3fd387cc5', 'documents'),
	('bc20112a-0ad0-4570-8a8b-a2df47b86581', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '312b6ab2-0c5e-49ca-9cdb-68c59b78fbff', 'employees'),
	('393533d4-6c92-4bf6-aab7-3b3c83f914e3', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '312b6ab2-0c5e-49ca-9cdb-68c59b78fbff', 'assignments'),
	('4e8968ec-1699-4ff1-991b-3a4881dce293', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'd2f286e3-39a7-4c30-b9e7-8ac3fd387cc5', 'projects'),
	('4dfe38e5-3ee1-44b1-90e7-6d74707550cb', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'd2f286e3-39a7-4c30-b9e7-8ac3fd387cc5', 'documents'),
	('5df0b52e-0dee-47af-89f7-e14922322251', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'd2f286e3-39a7-4c30-b9e7-8ac3fd387cc5', 'work_orders'),
	('099d5f1a-74ab-4ffe-bc04-7981df787318', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '312b6ab2-0c5e-49ca-9cdb-68c59b78fbff', 'employees'),
	('309373f1-fa91-4893-a9e0-9cfa0dc9979d', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'd2f286e3-39a7-4c30-b9e7-8ac3fd387cc5', 'assignments'),
	('d4f39b9d-5347-4a07-9cef-e0b87ad6423b', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'd2f286e3-39a7-4c30-b9e7-8ac3fd387cc5', 'files'),
	('b5ba7f95-bde9-47d9-8963-159906328a93', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '393b48b3-0ea5-4e23-90cf-c38502cc1de3', 'time_entries'),
	('d430bfa8-1512-4a8a-ab23-5a9325118e5f', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '312b6ab2-0c5e-49ca-9cdb-68c59b78fbff', 'pay_period_closings'),
	('f1a616ac-460d-47c5-827a-bd207fb2b774', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'd2f286e3-39a7-4c30-b9e7-8ac3fd387cc5', 'documents'),
	('fa2b4b21-f4fb-4e5b-9484-337dd34d9391', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'd2f286e3-39a7-4c30-b9e7-8ac3fd387cc5', 'documents'),
	('c3a7553a-8dff-48b3-8cac-0faf301e8e1e', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '393b48b3-0ea5-4e23-90cf-c38502cc1de3', 'time_entries'),
	('36b8b5d6-1639-4a08-b6f9-d25723301459', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'd2f286e3-39a7-4c30-b9e7-8ac3fd387cc5', 'plan_phases'),
	('c94403a8-1862-489d-8326-bf19ebd08524', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '393b48b3-0ea5-4e23-90cf-c38502cc1de3', 'updates'),
	('12407ab6-b806-4bd8-8720-5832050f329f', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '393b48b3-0ea5-4e23-90cf-c38502cc1de3', 'files'),
	('ed8366d1-802b-4e95-a196-eb84fc91c7a4', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'd2f286e3-39a7-4c30-b9e7-8ac3fd387cc5', 'quotes'),
	('fef49ef4-f4fa-4f76-a72c-19965debe41c', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'd2f286e3-39a7-4c30-b9e7-8ac3fd387cc5', 'requirements'),
	('86d97293-4999-4d9f-a4c5-d418fa29ff26', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'd2f286e3-39a7-4c30-b9e7-8ac3fd387cc5', 'quotes'),
	('2b7b18b6-79c4-4818-a3cf-86f1b08df55a', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'd2f286e3-39a7-4c30-b9e7-8ac3fd387cc5', 'emails'),
	('2a6bef97-9432-4af3-a2db-450ca4fc5fd7', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'd2f286e3-39a7-4c30-b9e7-8ac3fd387cc5', 'documents'),
	('742ff0af-de55-4ff7-bc0e-1dc18ca3d932', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '393b48b3-0ea5-4e23-90cf-c38502cc1de3', 'signatures'),
	('4fe513f3-669c-4645-9ff1-150e26dc0fc1', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '393b48b3-0ea5-4e23-90cf-c38502cc1de3', 'signatures'),
	('c0798945-075f-40c8-81b8-e1629f7abd09', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'd2f286e3-39a7-4c30-b9e7-8ac3fd387cc5', 'document_templates'),
	('77b4a621-9ac9-4570-a3c4-73cc425e75e6', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'd2f286e3-39a7-4c30-b9e7-8ac3fd387cc5', 'time_off'),
	('d494d185-0f5a-48b8-bc29-744073189540', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '393b48b3-0ea5-4e23-90cf-c38502cc1de3', 'timers'),
	('cd95716c-0a57-466a-b4f6-90cbe3970e50', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'd2f286e3-39a7-4c30-b9e7-8ac3fd387cc5', 'contacts'),
	('ea48e952-8772-4cb3-bbfa-c49b63afb209', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'd2f286e3-39a7-4c30-b9e7-8ac3fd387cc5', 'projects'),
	('08b73e36-0ef7-405d-9aff-e4be4b93ccb7', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'd2f286e3-39a7-4c30-b9e7-8ac3fd387cc5', 'work_orders'),
	('02449e3c-c438-5e41-a2fe-958a55044b86', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '393b48b3-0ea5-4e23-90cf-c38502cc1de3', 'time_entry_changes'),
	('1ddbe9c4-72e2-5439-8c8b-d4a1f8ba0685', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '312b6ab2-0c5e-49ca-9cdb-68c59b78fbff', 'time_entry_changes');
INSERT INTO document_templates (id, company_id, title, body, version, created_at) VALUES
	('c0798945-075f-40c8-81b8-e1629f7abd09', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'Alder', 'Alder', 1, '2026-06-15 16:00:00+00');
INSERT INTO documents (id, company_id, project_id, title, body, status, requested_at, original_id, copy_reason, archived_at, version, created_at) VALUES
	('f8236b6b-5246-4dec-a1d5-99475b85d9fe', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '71f7ba3b-9afa-45b1-993c-2a8bd7aade03', 'Alder', 'Alder', 'awaiting_signature', '2026-06-15 16:00:00+00', NULL, NULL, '2026-06-15 16:00:00+00', 1, '2026-06-15 16:00:00+00'),
	('4dfe38e5-3ee1-44b1-90e7-6d74707550cb', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '4e8968ec-1699-4ff1-991b-3a4881dce293', 'Alder', 'Alder', 'awaiting_signature', '2026-06-15 16:00:00+00', NULL, NULL, NULL, 1, '2026-06-15 16:00:00+00'),
	('f1a616ac-460d-47c5-827a-bd207fb2b774', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '71f7ba3b-9afa-45b1-993c-2a8bd7aade03', 'Alder', 'Alder', 'awaiting_signature', '2026-06-15 16:00:00+00', NULL, NULL, NULL, 1, '2026-06-15 16:00:00+00'),
	('fa2b4b21-f4fb-4e5b-9484-337dd34d9391', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '71f7ba3b-9afa-45b1-993c-2a8bd7aade03', 'Alder', 'Alder', 'draft', NULL, NULL, NULL, NULL, 1, '2026-06-15 16:00:00+00'),
	('2a6bef97-9432-4af3-a2db-450ca4fc5fd7', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '71f7ba3b-9afa-45b1-993c-2a8bd7aade03', 'Alder', 'Alder', 'signed', '2026-06-15 16:00:00+00', NULL, NULL, NULL, 1, '2026-06-15 16:00:00+00'),
	('4fe513f3-669c-4645-9ff1-150e26dc0fc1', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '71f7ba3b-9afa-45b1-993c-2a8bd7aade03', 'Alder', 'Alder', 'signed', '2026-06-15 16:00:00+00', '2a6bef97-9432-4af3-a2db-450ca4fc5fd7', 'already_signed', NULL, 1, '2026-06-15 16:00:00+00');
INSERT INTO document_versions (document_id, version, company_id, title, body, created_at) VALUES
	('f8236b6b-5246-4dec-a1d5-99475b85d9fe', 1, '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'Alder', 'Alder', '2026-06-15 16:00:00+00'),
	('4dfe38e5-3ee1-44b1-90e7-6d74707550cb', 1, '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'Alder', 'Alder', '2026-06-15 16:00:00+00'),
	('f1a616ac-460d-47c5-827a-bd207fb2b774', 1, '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'Alder', 'Alder', '2026-06-15 16:00:00+00'),
	('2a6bef97-9432-4af3-a2db-450ca4fc5fd7', 1, '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'Alder', 'Alder', '2026-06-15 16:00:00+00');
INSERT INTO emails (id, company_id, reference_id, recipient, sender_name, reply_to, subject, body, attachment_name, attachment, status, attempt_count, next_attempt_at, sent_at, created_at) VALUES
	('6853408e-9442-41ec-ba8b-f8718d19c4da', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'bc20112a-0ad0-4570-8a8b-a2df47b86581', 'ed7c953b-8a9d-45ba-bf77-bb060161ca81@example.com', 'Cedar Installations', '', 'Join Cedar Installations on Crewsquare', 'Hi Alder,
Ada Admin has added you to Cedar Installations on Crewsquare, the app for your jobs and hours.
1. Install Crewsquare on your phone.
2. Tap "Sign in with your company" and sign in as ed7c953b-8a9d-45ba-bf77-bb060161ca81@example.com.
If the app says "Account not linked to a company.", send the sign-in id that it shows to Ada Admin.
', '', NULL, 'sent', 1, '2026-06-15 16:00:00+00', '2026-06-15 16:00:00+00', '2026-06-15 16:00:00+00'),
	('edc7941d-ee53-488d-b33f-266f9cb106a6', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '099d5f1a-74ab-4ffe-bc04-7981df787318', 'e73c8bd6-cf3e-4c98-9cb3-174abb6150c7@example.com', 'Cedar Installations', '', 'Join Cedar Installations on Crewsquare', 'Hi Alder,
Ada Admin has added you to Cedar Installations on Crewsquare, the app for your jobs and hours.
1. Install Crewsquare on your phone.
2. Tap "Sign in with your company" and sign in as e73c8bd6-cf3e-4c98-9cb3-174abb6150c7@example.com.
If the app says "Account not linked to a company.", send the sign-in id that it shows to Ada Admin.
', '', NULL, 'sent', 1, '2026-06-15 16:00:00+00', '2026-06-15 16:00:00+00', '2026-06-15 16:00:00+00'),
	('2b7b18b6-79c4-4818-a3cf-86f1b08df55a', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '86d97293-4999-4d9f-a4c5-d418fa29ff26', 'Alder@example.com', 'Cedar Installations', '', 'Quote Q-0004 from Cedar Installations', 'Hello Dana Whitfield,
Your quote Q-0004 for $330.00 is attached.
Kind regards,
Olga Office
Cedar Installations
', 'Quote Q-0004.pdf', NULL, 'sent', 1, '2026-06-15 16:00:00+00', '2026-06-15 16:00:00+00', '2026-06-15 16:00:00+00');
INSERT INTO employee_rates (employee_id, effective_date, company_id, hourly_rate) VALUES
	('312b6ab2-0c5e-49ca-9cdb-68c59b78fbff', '1900-01-01', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 20.00),
	('d2f286e3-39a7-4c30-b9e7-8ac3fd387cc5', '1900-01-01', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 20.00),
	('1a3927a3-18fd-415b-993c-616a850c3a39', '1900-01-01', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 20.00),
	('393b48b3-0ea5-4e23-90cf-c38502cc1de3', '1900-01-01', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 20.00),
	('bc20112a-0ad0-4570-8a8b-a2df47b86581', '1900-01-01', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 617.43),
	('099d5f1a-74ab-4ffe-bc04-7981df787318', '1900-01-01', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 617.43);
INSERT INTO files (id, company_id, project_id, work_order_id, kind, name, mime_type, size_bytes, storage_key, created_at) VALUES
	('d4f39b9d-5347-4a07-9cef-e0b87ad6423b', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '71f7ba3b-9afa-45b1-993c-2a8bd7aade03', '4faa5223-cc3c-49d1-af04-ad04339741c5', 'attachment', 'upload', 'text/plain; charset=utf-8', 5, 'e911926b-80e1-4f04-aac5-0f411b18bd6a', '2026-06-15 16:00:00+00'),
	('12407ab6-b806-4bd8-8720-5832050f329f', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '71f7ba3b-9afa-45b1-993c-2a8bd7aade03', '4faa5223-cc3c-49d1-af04-ad04339741c5', 'photo', 'upload', 'image/gif', 12, '5e5649c7-6299-497b-b889-3b2a0ce7ad3b', '2026-06-15 16:00:00+00');
INSERT INTO notifications (id, sequence, company_id, employee_id, type, text, link, delivered_at, emailed_at, read_at, created_at) OVERRIDING SYSTEM VALUE VALUES
	('089e9eca-aeb7-4b7d-a630-c609b7fcc238', 1, '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'bc20112a-0ad0-4570-8a8b-a2df47b86581', 'assignment_created', 'New job: Fit units, Wed Jun 17, 9:00 AM', 'jobs/393533d4-6c92-4bf6-aab7-3b3c83f914e3', NULL, NULL, NULL, '2026-06-15 16:00:00+00'),
	('d33e586c-884e-4745-bfeb-635cf31ef401', 2, '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'bc20112a-0ad0-4570-8a8b-a2df47b86581', 'assignment_cancelled', 'Job cancelled: Fit units, Wed Jun 17, 9:00 AM', 'jobs/393533d4-6c92-4bf6-aab7-3b3c83f914e3', NULL, NULL, NULL, '2026-06-15 16:00:00+00'),
	('ffa1a39e-ad03-4504-82b8-8940cc12ce8c', 3, '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '099d5f1a-74ab-4ffe-bc04-7981df787318', 'assignment_created', 'New job: Alder, Wed Jun 17, 9:00 AM', 'jobs/309373f1-fa91-4893-a9e0-9cfa0dc9979d', NULL, NULL, NULL, '2026-06-15 16:00:00+00'),
	('086c1c9b-1ab7-4979-8269-5d0eafe0e83e', 4, '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '099d5f1a-74ab-4ffe-bc04-7981df787318', 'assignment_cancelled', 'Job cancelled: Alder, Wed Jun 17, 9:00 AM', 'jobs/309373f1-fa91-4893-a9e0-9cfa0dc9979d', NULL, NULL, NULL, '2026-06-15 16:00:00+00'),
	('238a89da-1a3c-4c95-948a-bf5c0bf9e92c', 5, '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '312b6ab2-0c5e-49ca-9cdb-68c59b78fbff', 'signed_copy_filed', 'Alder signed “Alder”, which already had a signature. The text they saw is filed as a separate signed document.', 'documents/4fe513f3-669c-4645-9ff1-150e26dc0fc1', NULL, NULL, NULL, '2026-06-15 16:00:00+00'),
	('77a26e6a-d08f-43e0-bf3b-269c71435f42', 6, '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'd2f286e3-39a7-4c30-b9e7-8ac3fd387cc5', 'signed_copy_filed', 'Alder signed “Alder”, which already had a signature. The text they saw is filed as a separate signed document.', 'documents/4fe513f3-669c-4645-9ff1-150e26dc0fc1', NULL, NULL, NULL, '2026-06-15 16:00:00+00'),
	('0374fee5-308c-4009-bc38-b14e2555cf1b', 7, '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '393b48b3-0ea5-4e23-90cf-c38502cc1de3', 'time_entry_changed', 'Ada Admin changed your time on Mon Jun 15: Agreed by phone', 'time/entries/c3a7553a-8dff-48b3-8cac-0faf301e8e1e', NULL, NULL, NULL, '2026-06-15 16:00:00+00');
INSERT INTO pay_periods (id, company_id, start_date, end_date, start_at, end_at, status, time_zone, currency, period_anchor, overtime_daily_hours, overtime_weekly_hours, version, created_at) VALUES
	('f989e463-fc5b-4dcf-bf22-54b0a23d3059', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '2026-06-01', '2026-06-07', '2026-06-01 04:00:00+00', '2026-06-08 04:00:00+00', 'closed', 'America/New_York', 'USD', '2026-06-15', 8.00, 40.00, 1, '2026-06-15 16:00:00+00');
INSERT INTO pay_period_closings (id, company_id, pay_period_id, number, payable, closed_by, closed_at, reopened_by, reopened_at, reopen_reason) VALUES
	('d430bfa8-1512-4a8a-ab23-5a9325118e5f', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'f989e463-fc5b-4dcf-bf22-54b0a23d3059', 1, 220, '312b6ab2-0c5e-49ca-9cdb-68c59b78fbff', '2026-06-15 16:00:00+00', NULL, NULL, NULL);
INSERT INTO pay_period_lines (closing_id, employee_id, company_id, is_listed, rate_cents, assigned_seconds, regular_seconds, daily_overtime_seconds, weekly_overtime_seconds, regular_pay, overtime_pay) VALUES
	('d430bfa8-1512-4a8a-ab23-5a9325118e5f', '312b6ab2-0c5e-49ca-9cdb-68c59b78fbff', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', true, '{2000,2000,2000,2000,2000,2000,2000}', '{0,0,0,0,0,0,0}', '{0,0,0,0,0,0,0}', '{0,0,0,0,0,0,0}', '{0,0,0,0,0,0,0}', 0, 0),
	('d430bfa8-1512-4a8a-ab23-5a9325118e5f', '099d5f1a-74ab-4ffe-bc04-7981df787318', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', true, '{61743,61743,61743,61743,61743,61743,61743}', '{0,0,0,0,0,0,0}', '{0,0,0,0,0,0,0}', '{0,0,0,0,0,0,0}', '{0,0,0,0,0,0,0}', 0, 0),
	('d430bfa8-1512-4a8a-ab23-5a9325118e5f', 'bc20112a-0ad0-4570-8a8b-a2df47b86581', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', false, '{61743,61743,61743,61743,61743,61743,61743}', '{0,0,0,0,0,0,0}', '{0,0,0,0,0,0,0}', '{0,0,0,0,0,0,0}', '{0,0,0,0,0,0,0}', 0, 0),
	('d430bfa8-1512-4a8a-ab23-5a9325118e5f', '1a3927a3-18fd-415b-993c-616a850c3a39', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', true, '{2000,2000,2000,2000,2000,2000,2000}', '{0,0,0,0,0,0,0}', '{0,0,0,0,0,0,0}', '{0,0,0,0,0,0,0}', '{0,0,0,0,0,0,0}', 0, 0),
	('d430bfa8-1512-4a8a-ab23-5a9325118e5f', '393b48b3-0ea5-4e23-90cf-c38502cc1de3', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', true, '{2000,2000,2000,2000,2000,2000,2000}', '{0,0,0,0,0,0,0}', '{0,28800,0,0,0,0,0}', '{0,7200,0,0,0,0,0}', '{0,0,0,0,0,0,0}', 160, 60),
	('d430bfa8-1512-4a8a-ab23-5a9325118e5f', 'd2f286e3-39a7-4c30-b9e7-8ac3fd387cc5', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', true, '{2000,2000,2000,2000,2000,2000,2000}', '{0,0,0,0,0,0,0}', '{0,0,0,0,0,0,0}', '{0,0,0,0,0,0,0}', '{0,0,0,0,0,0,0}', 0, 0);
INSERT INTO plan_phases (id, company_id, project_id, name, start_date, end_date, sort_order, done, version, created_at) VALUES
	('36b8b5d6-1639-4a08-b6f9-d25723301459', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '71f7ba3b-9afa-45b1-993c-2a8bd7aade03', 'Alder', '2026-06-15', '2026-06-19', 0, false, 1, '2026-06-15 16:00:00+00');
INSERT INTO quote_counters (company_id, last_number) VALUES
	('91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 4);
INSERT INTO quote_lines (quote_id, id, company_id, sequence, description, quantity, unit_price, tax_rate, sort_order) OVERRIDING SYSTEM VALUE VALUES
	('df4c219c-74b9-464c-ba82-243e78f2646b', '17ca4264-1676-42f5-a107-31f374470889', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 1, 'Alder', 2.000, 150.00, 0.10000, 0),
	('246e9911-edb2-42db-a84c-2bb84a2843b9', '5300caf0-6e82-4fcc-a158-c44154e77918', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 2, 'Alder', 2.000, 150.00, 0.10000, 0),
	('ed8366d1-802b-4e95-a196-eb84fc91c7a4', '8a3f9fe4-1947-4377-84f2-1db6e2ad9f0d', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 3, 'Alder', 2.000, 150.00, 0.10000, 0),
	('86d97293-4999-4d9f-a4c5-d418fa29ff26', 'e34e1bda-ff1c-4166-b3fc-874f966296b0', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 4, 'Alder', 2.000, 150.00, 0.10000, 0);
INSERT INTO requirements (id, company_id, contact_id, sequence, description, quantity, notes, version, created_at) OVERRIDING SYSTEM VALUE VALUES
	('fef49ef4-f4fa-4f76-a72c-19965debe41c', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '50edad74-646c-4254-9e29-4d4043932b8c', 1, 'Alder', 2.000, '', 1, '2026-06-15 16:00:00+00');
INSERT INTO sessions (id, auth_subject, email, expires_at) VALUES
	('b1337a9d-4fdb-4547-9226-d13255e53e40', 'subject-d2f286e3-39a7-4c30-b9e7-8ac3fd387cc5', 'account@example.com', '2026-07-15 16:00:00+00'),
	('4203c75e-8273-4cfc-86a9-e7a8fa2386eb', 'subject-1a3927a3-18fd-415b-993c-616a850c3a39', 'account@example.com', '2026-07-15 16:00:00+00'),
	('48cf53e1-0125-4fc2-b575-549c25573f5f', 'marco', 'account@example.com', '2026-07-15 16:00:00+00'),
	('99b9ce60-76f4-4ba4-9361-4c73b975dfda', 'ada', 'account@example.com', '2026-07-15 16:00:00+00');
INSERT INTO signatures (id, company_id, document_id, document_version, signer_name, strokes_svg, signed_at, captured_by, created_at) VALUES
	('742ff0af-de55-4ff7-bc0e-1dc18ca3d932', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '2a6bef97-9432-4af3-a2db-450ca4fc5fd7', 1, 'Alder', '<svg viewBox=''0 0 300 100''><path d=''M10 80L120 30''/></svg>', '2026-06-15 15:00:00+00', '393b48b3-0ea5-4e23-90cf-c38502cc1de3', '2026-06-15 16:00:00+00'),
	('4fe513f3-669c-4645-9ff1-150e26dc0fc1', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '4fe513f3-669c-4645-9ff1-150e26dc0fc1', 1, 'Alder', '<svg viewBox=''0 0 300 100''><path d=''M10 80L120 30''/></svg>', '2026-06-15 15:00:00+00', '393b48b3-0ea5-4e23-90cf-c38502cc1de3', '2026-06-15 16:00:00+00');
INSERT INTO timers (id, company_id, employee_id, work_order_id, activity, started_at, arrival_index, split_at, stops, next_start_at, halted_at, ended_at, due_at, flags) VALUES
	('d494d185-0f5a-48b8-bc29-744073189540', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '393b48b3-0ea5-4e23-90cf-c38502cc1de3', '4faa5223-cc3c-49d1-af04-ad04339741c5', NULL, '2026-06-15 15:00:00+00', 0, '2026-06-16 04:00:00+00', NULL, NULL, NULL, NULL, '2026-06-16 04:00:00+00', '{}');
INSERT INTO time_entries (id, company_id, employee_id, work_order_id, activity, start_at, end_at, source, status, flags, note, edited_by, edit_reason, timer_id, timer_day, deleted_at, deleted_by, version, created_at) VALUES
	('b5ba7f95-bde9-47d9-8963-159906328a93', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '393b48b3-0ea5-4e23-90cf-c38502cc1de3', '4faa5223-cc3c-49d1-af04-ad04339741c5', NULL, '2026-06-02 11:00:00+00', '2026-06-02 21:00:00+00', 'manual', 'approved', '{}', '', NULL, '', NULL, 0, NULL, NULL, 2, '2026-06-15 16:00:00+00'),
	('d494d185-0f5a-48b8-bc29-744073189540', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '393b48b3-0ea5-4e23-90cf-c38502cc1de3', '4faa5223-cc3c-49d1-af04-ad04339741c5', NULL, '2026-06-15 15:00:00+00', NULL, 'timer', 'running', '{}', '', NULL, '', 'd494d185-0f5a-48b8-bc29-744073189540', 0, NULL, NULL, 1, '2026-06-15 16:00:00+00'),
	('c3a7553a-8dff-48b3-8cac-0faf301e8e1e', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '393b48b3-0ea5-4e23-90cf-c38502cc1de3', '4faa5223-cc3c-49d1-af04-ad04339741c5', NULL, '2026-06-15 12:00:00+00', '2026-06-15 13:15:00+00', 'admin_edit', 'submitted', '{}', 'Left at 9:30 & locked up', '312b6ab2-0c5e-49ca-9cdb-68c59b78fbff', 'Agreed by phone', NULL, 0, NULL, NULL, 3, '2026-06-15 16:00:00+00');
INSERT INTO time_entry_changes (id, sequence, company_id, entry_id, type, changed_by, reason, before, after, created_at) OVERRIDING SYSTEM VALUE VALUES
	('7e8286b5-705b-4daf-8bec-2d463b2e0041', 1, '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'b5ba7f95-bde9-47d9-8963-159906328a93', 'created', '393b48b3-0ea5-4e23-90cf-c38502cc1de3', '', NULL, '{"end": "2026-06-02T21:00:00Z", "note": "", "start": "2026-06-02T11:00:00Z", "status": "submitted", "activity": null, "workOrderId": "4faa5223-cc3c-49d1-af04-ad04339741c5"}', '2026-06-15 16:00:00+00'),
	('ac11bcfc-5e8a-490f-89b7-5a001ca7471b', 2, '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'b5ba7f95-bde9-47d9-8963-159906328a93', 'approved', '312b6ab2-0c5e-49ca-9cdb-68c59b78fbff', '', '{"end": "2026-06-02T21:00:00+00:00", "note": "", "start": "2026-06-02T11:00:00+00:00", "status": "submitted", "activity": null, "workOrderId": "4faa5223-cc3c-49d1-af04-ad04339741c5"}', '{"end": "2026-06-02T21:00:00+00:00", "note": "", "start": "2026-06-02T11:00:00+00:00", "status": "approved", "activity": null, "workOrderId": "4faa5223-cc3c-49d1-af04-ad04339741c5"}', '2026-06-15 16:00:00+00'),
	('e0b344b6-b593-446e-912d-87c2a5d183bf', 3, '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'c3a7553a-8dff-48b3-8cac-0faf301e8e1e', 'created', '393b48b3-0ea5-4e23-90cf-c38502cc1de3', '', NULL, '{"end": "2026-06-15T14:00:00Z", "note": "", "start": "2026-06-15T12:00:00Z", "status": "submitted", "activity": null, "workOrderId": "4faa5223-cc3c-49d1-af04-ad04339741c5"}', '2026-06-15 16:00:00+00'),
	('ed4c2a41-a533-4e9e-8649-a1081060e158', 4, '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'c3a7553a-8dff-48b3-8cac-0faf301e8e1e', 'edited', '393b48b3-0ea5-4e23-90cf-c38502cc1de3', 'Left at 9:30 & locked up', '{"end": "2026-06-15T14:00:00Z", "note": "", "start": "2026-06-15T12:00:00Z", "status": "submitted", "activity": null, "workOrderId": "4faa5223-cc3c-49d1-af04-ad04339741c5"}', '{"end": "2026-06-15T13:30:00Z", "note": "Left at 9:30 & locked up", "start": "2026-06-15T12:00:00Z", "status": "submitted", "activity": null, "workOrderId": "4faa5223-cc3c-49d1-af04-ad04339741c5"}', '2026-06-15 16:00:00+00'),
	('2068e060-38ab-4bae-a1fb-943d49744c89', 5, '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'c3a7553a-8dff-48b3-8cac-0faf301e8e1e', 'edited', '312b6ab2-0c5e-49ca-9cdb-68c59b78fbff', 'Agreed by phone', '{"end": "2026-06-15T13:30:00Z", "note": "Left at 9:30 & locked up", "start": "2026-06-15T12:00:00Z", "status": "submitted", "activity": null, "workOrderId": "4faa5223-cc3c-49d1-af04-ad04339741c5"}', '{"end": "2026-06-15T13:15:00Z", "note": "Left at 9:30 & locked up", "start": "2026-06-15T12:00:00Z", "status": "submitted", "activity": null, "workOrderId": "4faa5223-cc3c-49d1-af04-ad04339741c5"}', '2026-06-15 16:00:00+00');
INSERT INTO time_off (id, company_id, employee_id, start_date, end_date, type, note, version, created_at) VALUES
	('77b4a621-9ac9-4570-a3c4-73cc425e75e6', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '099d5f1a-74ab-4ffe-bc04-7981df787318', '2026-06-19', '2026-06-19', 'sick', 'Alder', 1, '2026-06-15 16:00:00+00');
INSERT INTO updates (id, company_id, project_id, work_order_id, author_id, text, photo_count, version, created_at) VALUES
	('c94403a8-1862-489d-8326-bf19ebd08524', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', '71f7ba3b-9afa-45b1-993c-2a8bd7aade03', '4faa5223-cc3c-49d1-af04-ad04339741c5', '393b48b3-0ea5-4e23-90cf-c38502cc1de3', 'Alder', 0, 1, '2026-06-15 16:00:00+00');
INSERT INTO update_photos (file_id, company_id, update_id, sort_order) VALUES
	('12407ab6-b806-4bd8-8720-5832050f329f', '91dd9a86-7dba-4db8-9c3e-e10bfb4df6bb', 'c94403a8-1862-489d-8326-bf19ebd08524', 0);
SELECT setval('checklist_ticks_sequence_seq', 1, false);
SELECT setval('notifications_sequence_seq', 7, true);
SELECT setval('quote_lines_sequence_seq', 4, true);
SELECT setval('quotes_sequence_seq', 4, true);
SELECT setval('requirements_sequence_seq', 1, true);
SELECT setval('time_entry_changes_sequence_seq', 5, true);
