-- +goose Up
CREATE TABLE documents (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    title text NOT NULL,
    body text NOT NULL,
    status text NOT NULL CHECK (status IN ('draft', 'awaiting_signature', 'signed')),
    -- When a signature was first requested; from then on a phone may hold one.
    requested_at timestamptz,
    archived_at timestamptz,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX documents_project ON documents (project_id, created_at, id);

-- +goose Down
DROP TABLE documents;
