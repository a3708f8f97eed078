-- +goose Up
CREATE TABLE assignments (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    work_order_id uuid NOT NULL REFERENCES work_orders,
    employee_id uuid NOT NULL REFERENCES employees,
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL,
    status text NOT NULL CHECK (status IN ('assigned', 'acknowledged', 'cancelled')),
    -- The latest notification about this assignment, for its delivery state.
    notification_id uuid,
    cancelled_at timestamptz,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK (end_at > start_at),
    CHECK ((status = 'cancelled') = (cancelled_at IS NOT NULL))
);
CREATE INDEX assignments_company ON assignments (company_id, start_at, id);
CREATE INDEX assignments_employee ON assignments (employee_id, start_at, id);
CREATE INDEX assignments_work_order ON assignments (work_order_id, employee_id);

CREATE TABLE time_off (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    employee_id uuid NOT NULL REFERENCES employees ON DELETE CASCADE,
    start_date date NOT NULL,
    end_date date NOT NULL,
    type text NOT NULL CHECK (type IN ('vacation', 'sick', 'other')),
    note text NOT NULL DEFAULT '',
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK (end_date >= start_date)
);
CREATE INDEX time_off_company ON time_off (company_id, end_date);

-- +goose Down
DROP TABLE time_off, assignments;
