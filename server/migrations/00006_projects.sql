-- +goose Up
CREATE TABLE projects (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    contact_id uuid NOT NULL REFERENCES contacts ON DELETE CASCADE,
    quote_id uuid UNIQUE REFERENCES quotes,
    name text NOT NULL,
    status text NOT NULL CHECK (status IN ('planned', 'active', 'on_hold', 'completed', 'cancelled')),
    search_text text NOT NULL,
    archived_at timestamptz,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX projects_contact ON projects (contact_id);
CREATE INDEX projects_company ON projects (company_id, created_at, id);
CREATE INDEX projects_status ON projects (company_id, status, created_at, id) WHERE archived_at IS NULL;
CREATE INDEX projects_search ON projects USING gin (search_text gin_trgm_ops);

CREATE TABLE plan_phases (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    name text NOT NULL,
    start_date date NOT NULL,
    end_date date NOT NULL,
    sort_order integer NOT NULL,
    done boolean NOT NULL,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK (end_date >= start_date)
);
CREATE INDEX plan_phases_project ON plan_phases (project_id, sort_order);

CREATE TABLE work_orders (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    title text NOT NULL,
    instructions text NOT NULL DEFAULT '',
    address text NOT NULL DEFAULT '',
    lat double precision CHECK (lat BETWEEN -90 AND 90),
    lng double precision CHECK (lng BETWEEN -180 AND 180),
    -- When lat and lng last changed, so that a late replay from a phone cannot undo a removal.
    location_changed_at timestamptz,
    planned_start timestamptz NOT NULL,
    planned_end timestamptz NOT NULL,
    estimated_hours numeric(8, 2) NOT NULL CHECK (estimated_hours >= 0),
    status text NOT NULL CHECK (status IN ('open', 'scheduled', 'in_progress', 'done')),
    search_text text NOT NULL,
    archived_at timestamptz,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK (planned_end > planned_start),
    CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX work_orders_project ON work_orders (project_id, planned_start, id);
CREATE INDEX work_orders_status ON work_orders (company_id, status, planned_start, id) WHERE archived_at IS NULL;
CREATE INDEX work_orders_company ON work_orders (company_id, planned_start, id);
CREATE INDEX work_orders_search ON work_orders USING gin (search_text gin_trgm_ops);

-- search_text includes the parent record's name, so that one index serves a search. A generated
-- column cannot read another table, so triggers compute it, and a rename rewrites the children.
-- +goose StatementBegin
CREATE FUNCTION set_project_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.search_text = fold_text(concat_ws(' ', NEW.name, (SELECT name || ' ' || company_name FROM contacts WHERE id = NEW.contact_id)));
    RETURN NEW;
END $$;

CREATE FUNCTION set_work_order_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.search_text = fold_text(concat_ws(' ', NEW.title, NEW.address, (SELECT name FROM projects WHERE id = NEW.project_id)));
    RETURN NEW;
END $$;

CREATE FUNCTION refresh_project_search_texts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE projects SET contact_id = contact_id WHERE contact_id = NEW.id;
    RETURN NULL;
END $$;

CREATE FUNCTION refresh_work_order_search_texts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE work_orders SET project_id = project_id WHERE project_id = NEW.id;
    RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER projects_set_search_text BEFORE INSERT OR UPDATE OF name, contact_id ON projects
    FOR EACH ROW EXECUTE FUNCTION set_project_search_text();
CREATE TRIGGER work_orders_set_search_text BEFORE INSERT OR UPDATE OF title, address, project_id ON work_orders
    FOR EACH ROW EXECUTE FUNCTION set_work_order_search_text();
CREATE TRIGGER contacts_refresh_search_texts AFTER UPDATE OF name, company_name ON contacts
    FOR EACH ROW EXECUTE FUNCTION refresh_project_search_texts();
CREATE TRIGGER projects_refresh_search_texts AFTER UPDATE OF name ON projects
    FOR EACH ROW EXECUTE FUNCTION refresh_work_order_search_texts();

CREATE TABLE checklist_items (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    work_order_id uuid NOT NULL REFERENCES work_orders ON DELETE CASCADE,
    text text NOT NULL,
    sort_order integer NOT NULL
);
CREATE INDEX checklist_items_work_order ON checklist_items (work_order_id, sort_order);

-- An item's state is that of its latest tick by occurred_at, then by arrival.
CREATE TABLE checklist_ticks (
    id uuid PRIMARY KEY,
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    company_id uuid NOT NULL REFERENCES companies,
    item_id uuid NOT NULL REFERENCES checklist_items ON DELETE CASCADE,
    employee_id uuid NOT NULL REFERENCES employees,
    done boolean NOT NULL,
    occurred_at timestamptz NOT NULL
);
CREATE INDEX checklist_ticks_item ON checklist_ticks (item_id, occurred_at, sequence);

-- A file is readable with its work order or, if it has none, with its project.
CREATE TABLE files (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
    work_order_id uuid REFERENCES work_orders ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('attachment', 'photo')),
    name text NOT NULL,
    mime_type text NOT NULL,
    size_bytes bigint NOT NULL,
    storage_key uuid NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK (kind <> 'attachment' OR work_order_id IS NOT NULL)
);
CREATE INDEX files_project ON files (project_id);
CREATE INDEX files_work_order ON files (work_order_id, created_at, id);

-- Content in STORAGE_DIRECTORY that no file refers to. A scan removes it from remove_at on.
CREATE TABLE unreferenced_contents (
    storage_key uuid PRIMARY KEY,
    remove_at timestamptz NOT NULL
);

-- A trigger also sees the files that a cascade deletes.
-- +goose StatementBegin
CREATE FUNCTION release_file_content() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO unreferenced_contents VALUES (OLD.storage_key, 'epoch');
    RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER files_release_content AFTER DELETE ON files FOR EACH ROW EXECUTE FUNCTION release_file_content();

-- +goose Down
DROP TABLE unreferenced_contents, files, checklist_ticks, checklist_items, work_orders, plan_phases, projects;
DROP TRIGGER contacts_refresh_search_texts ON contacts;
DROP FUNCTION release_file_content, refresh_work_order_search_texts, refresh_project_search_texts,
    set_work_order_search_text, set_project_search_text;
