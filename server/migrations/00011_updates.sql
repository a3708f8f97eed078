-- +goose Up
CREATE TABLE updates (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    work_order_id uuid REFERENCES work_orders ON DELETE CASCADE,
    -- Does not cascade, so an author is archived instead of deleted.
    author_id uuid NOT NULL REFERENCES employees,
    text text NOT NULL,
    -- The number of photos that the author attached. They are uploaded afterwards.
    photo_count integer NOT NULL CHECK (photo_count BETWEEN 0 AND 10),
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX updates_company ON updates (company_id, created_at, id);
CREATE INDEX updates_project ON updates (project_id, created_at, id);
CREATE INDEX updates_work_order ON updates (work_order_id);
CREATE INDEX updates_author ON updates (author_id);

CREATE TABLE update_photos (
    file_id uuid PRIMARY KEY REFERENCES files ON DELETE CASCADE,
    company_id uuid NOT NULL REFERENCES companies,
    update_id uuid NOT NULL REFERENCES updates ON DELETE CASCADE,
    sort_order integer NOT NULL CHECK (sort_order BETWEEN 0 AND 9),
    UNIQUE (update_id, sort_order)
);

-- +goose Down
DROP TABLE update_photos, updates;
