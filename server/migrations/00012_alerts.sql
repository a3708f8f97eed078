-- +goose Up
-- These keep the alert queries proportional to open work rather than to history.
CREATE INDEX time_entries_flagged ON time_entries (company_id, employee_id)
WHERE status = 'submitted' AND flags <> '{}' AND deleted_at IS NULL;
CREATE INDEX quotes_awaiting_answer ON quotes (company_id, sent_at) WHERE status = 'sent';

-- +goose Down
DROP INDEX time_entries_flagged, quotes_awaiting_answer;
