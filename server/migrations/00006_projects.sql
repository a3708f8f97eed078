-- +goose Up
CREATE TABLE projects (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    contact_id uuid NOT NULL REFERENCES contacts ON DELETE CASCADE,
    quote_id uuid UNIQUE REFERENCES quotes,
    name text NOT NULL,
    status text NOT NULL CHECK (status IN ('planned', 'active', 'on_hold', 'completed', 'cancelled')),
    archived_at timestamptz,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX projects_contact ON projects (contact_id);

CREATE TABLE work_orders (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    title text NOT NULL,
    instructions text NOT NULL DEFAULT '',
    address text NOT NULL DEFAULT '',
    lat double precision CHECK (lat BETWEEN -90 AND 90),
    lng double precision CHECK (lng BETWEEN -180 AND 180),
    planned_start timestamptz NOT NULL,
    planned_end timestamptz NOT NULL,
    estimated_hours numeric(8, 2) NOT NULL CHECK (estimated_hours >= 0),
    status text NOT NULL CHECK (status IN ('open', 'scheduled', 'in_progress', 'done')),
    archived_at timestamptz,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK (planned_end > planned_start),
    CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX work_orders_project ON work_orders (project_id, planned_start, id);
CREATE INDEX work_orders_status ON work_orders (company_id, status, planned_start, id) WHERE archived_at IS NULL;

-- +goose Down
DROP TABLE work_orders, projects;
