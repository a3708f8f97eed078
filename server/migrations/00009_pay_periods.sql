-- +goose Up
CREATE EXTENSION IF NOT EXISTS btree_gist;

-- A row exists once the period has been closed, and keeps the settings of that moment.
CREATE TABLE pay_periods (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    start_date date NOT NULL,
    end_date date NOT NULL,
    -- The dates' bounds in the time zone that the period was closed in.
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL,
    status text NOT NULL CHECK (status IN ('closed', 'reopened')),
    time_zone text NOT NULL,
    currency text NOT NULL,
    period_anchor date NOT NULL,
    overtime_daily_hours numeric(5, 2),
    overtime_weekly_hours numeric(5, 2) NOT NULL,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (company_id, start_date),
    CHECK (end_date >= start_date),
    EXCLUDE USING gist (company_id WITH =, daterange(start_date, end_date, '[]') WITH &&)
);
CREATE INDEX pay_periods_end ON pay_periods (company_id, end_at);

CREATE TABLE pay_period_closings (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    pay_period_id uuid NOT NULL REFERENCES pay_periods,
    number integer NOT NULL CHECK (number > 0),
    -- The period's total pay less that of the closing before.
    payable numeric NOT NULL,
    closed_by uuid NOT NULL REFERENCES employees,
    closed_at timestamptz NOT NULL,
    reopened_by uuid REFERENCES employees,
    reopened_at timestamptz,
    reopen_reason text,
    UNIQUE (pay_period_id, number),
    CHECK (num_nulls(reopened_by, reopened_at, reopen_reason) IN (0, 3))
);

-- The report as paid: one row for every employee, with one array element for each day.
-- An employee with time or assignments cannot be deleted, so only empty rows cascade.
CREATE TABLE pay_period_lines (
    closing_id uuid NOT NULL REFERENCES pay_period_closings,
    employee_id uuid NOT NULL REFERENCES employees ON DELETE CASCADE,
    company_id uuid NOT NULL REFERENCES companies,
    is_listed boolean NOT NULL,
    rate_cents bigint[] NOT NULL,
    assigned_seconds bigint[] NOT NULL,
    regular_seconds bigint[] NOT NULL,
    daily_overtime_seconds bigint[] NOT NULL,
    weekly_overtime_seconds bigint[] NOT NULL,
    regular_pay numeric NOT NULL,
    overtime_pay numeric NOT NULL,
    PRIMARY KEY (closing_id, employee_id)
);
CREATE INDEX pay_period_lines_employee ON pay_period_lines (employee_id);

-- +goose Down
DROP TABLE pay_period_lines, pay_period_closings, pay_periods;
