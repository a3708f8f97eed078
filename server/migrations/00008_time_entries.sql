-- +goose Up
-- A row holds all that decides when its timer ends.
CREATE TABLE timers (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    employee_id uuid NOT NULL REFERENCES employees,
    work_order_id uuid REFERENCES work_orders,
    activity text,
    -- NULL while only a stop has arrived.
    started_at timestamptz,
    arrival_index integer NOT NULL DEFAULT 0,
    split_at timestamptz,
    stops jsonb,
    next_start_at timestamptz,
    halted_at timestamptz,
    ended_at timestamptz,
    due_at timestamptz,
    flags text[] NOT NULL DEFAULT '{}',
    CHECK ((started_at IS NULL) = (split_at IS NULL)),
    CHECK ((due_at IS NOT NULL) = (started_at IS NOT NULL AND ended_at IS NULL))
);
CREATE INDEX timers_employee ON timers (employee_id, started_at, arrival_index);
CREATE INDEX timers_work_order ON timers (work_order_id);
CREATE UNIQUE INDEX timers_one_running ON timers (employee_id) WHERE due_at IS NOT NULL;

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
    timer_id uuid REFERENCES timers,
    timer_day integer NOT NULL DEFAULT 0,
    deleted_at timestamptz,
    deleted_by uuid REFERENCES employees,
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
CREATE INDEX time_entries_timer ON time_entries (timer_id) WHERE timer_id IS NOT NULL;
CREATE INDEX time_entries_to_review ON time_entries (company_id, start_at)
    WHERE flags <> '{}' AND status <> 'approved' AND deleted_at IS NULL;
-- Timers never overlap each other, so every overlap involves one of these entries.
CREATE INDEX time_entries_edited ON time_entries (employee_id, start_at)
    WHERE source <> 'timer' OR edited_by IS NOT NULL;

CREATE TABLE time_entry_changes (
    id uuid PRIMARY KEY,
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    company_id uuid NOT NULL REFERENCES companies,
    entry_id uuid NOT NULL REFERENCES time_entries,
    type text NOT NULL CHECK (type IN ('created', 'edited', 'deleted', 'approved', 'break_inserted', 'stopped', 'synced')),
    changed_by uuid NOT NULL REFERENCES employees,
    reason text NOT NULL DEFAULT '',
    before jsonb,
    after jsonb,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX time_entry_changes_entry ON time_entry_changes (entry_id, sequence);

-- +goose Down
DROP TABLE time_entry_changes, time_entries, timers;
