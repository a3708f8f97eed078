-- +goose Up
CREATE EXTENSION IF NOT EXISTS unaccent;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Removes case and accents. Naming the dictionary makes the result immutable,
-- which generated columns and indexes require. Greek has two lower-case sigmas.
CREATE FUNCTION fold_text(text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$ SELECT replace(lower(public.unaccent('public.unaccent', $1)), 'ς', 'σ') $$;

-- Returns the LIKE pattern that finds the argument as literal text in a folded
-- column. Folding comes first because it can produce LIKE's wildcards.
CREATE FUNCTION substring_pattern(text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$ SELECT '%' || regexp_replace(public.fold_text($1), '([\\%_])', '\\\1', 'g') || '%' $$;

CREATE TABLE companies (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    address text NOT NULL DEFAULT '',
    phone text NOT NULL DEFAULT '',
    email text NOT NULL DEFAULT '',
    time_zone text NOT NULL,
    currency text NOT NULL,
    default_tax_rate numeric(6, 5) NOT NULL DEFAULT 0 CHECK (default_tax_rate BETWEEN 0 AND 1),
    quote_terms text NOT NULL DEFAULT '',
    overtime_daily_hours numeric(5, 2) CHECK (overtime_daily_hours > 0),
    overtime_weekly_hours numeric(5, 2) NOT NULL CHECK (overtime_weekly_hours > 0),
    pay_period_days integer NOT NULL CHECK (pay_period_days IN (7, 14)),
    period_anchor date NOT NULL,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE employees (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    auth_subject text,
    name text NOT NULL,
    email text NOT NULL,
    phone text NOT NULL DEFAULT '',
    role text NOT NULL CHECK (role IN ('admin', 'office', 'field')),
    active boolean NOT NULL,
    push_token text,
    archived_at timestamptz,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK (archived_at IS NULL OR NOT active)
);
CREATE INDEX employees_company ON employees (company_id, name, id);
CREATE UNIQUE INDEX employees_active_email ON employees (lower(email)) WHERE active;
CREATE UNIQUE INDEX employees_active_auth_subject ON employees (auth_subject) WHERE active;

CREATE TABLE employee_rates (
    employee_id uuid NOT NULL REFERENCES employees ON DELETE CASCADE,
    effective_date date NOT NULL,
    company_id uuid NOT NULL REFERENCES companies,
    hourly_rate numeric(14, 2) NOT NULL CHECK (hourly_rate >= 0),
    PRIMARY KEY (employee_id, effective_date)
);
CREATE INDEX employee_rates_company ON employee_rates (company_id);

-- Every client-made id. A row outlives its record, so that a late replay of a
-- create cannot bring a deleted record back.
CREATE TABLE claimed_ids (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    employee_id uuid NOT NULL,
    table_name text NOT NULL
);

-- +goose Down
DROP TABLE claimed_ids, employee_rates, employees, companies;
DROP FUNCTION substring_pattern, fold_text;
