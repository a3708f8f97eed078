-- +goose Up
CREATE TABLE time_entries (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    employee_id uuid NOT NULL REFERENCES employees,
    work_order_id uuid REFERENCES work_orders,
    activity text CHECK (activity IN ('travel', 'supplier_run', 'workshop', 'office', 'other')),
    start_at timestamptz NOT NULL,
    end_at timestamptz,
    source text NOT NULL CHECK (source IN ('timer', 'manual', 'admin_edit')),
    status text NOT NULL CHECK (status IN ('running', 'submitted', 'approved')),
    flags text[] NOT NULL DEFAULT '{}',
    note text NOT NULL DEFAULT '',
    edited_by uuid REFERENCES employees,
    edit_reason text NOT NULL DEFAULT '',
    deleted_at timestamptz,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK ((work_order_id IS NULL) <> (activity IS NULL)),
    CHECK ((status = 'running') = (end_at IS NULL)),
    CHECK (end_at >= start_at),
    -- Range queries bound start_at from below by this length.
    CHECK (end_at - start_at <= interval '24 hours')
);
CREATE UNIQUE INDEX time_entries_one_running ON time_entries (employee_id) WHERE status = 'running' AND deleted_at IS NULL;
CREATE INDEX time_entries_company ON time_entries (company_id, start_at);
CREATE INDEX time_entries_employee ON time_entries (employee_id, start_at);
CREATE INDEX time_entries_work_order ON time_entries (work_order_id);

-- +goose Down
DROP TABLE time_entries;
