-- +goose Up
-- A row exists once the period has been closed.
CREATE TABLE pay_periods (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    start_date date NOT NULL,
    end_date date NOT NULL,
    -- The dates' bounds in the time zone that the period was closed in.
    start_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL,
    status text NOT NULL CHECK (status IN ('closed', 'reopened')),
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (company_id, start_date),
    CHECK (end_date >= start_date)
);
CREATE INDEX pay_periods_end ON pay_periods (company_id, end_at);

-- +goose Down
DROP TABLE pay_periods;
