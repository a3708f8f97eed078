-- +goose Up
CREATE TABLE contacts (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    name text NOT NULL,
    company_name text NOT NULL DEFAULT '',
    phone text NOT NULL DEFAULT '',
    email text NOT NULL DEFAULT '',
    address text NOT NULL DEFAULT '',
    type text NOT NULL CHECK (type IN ('client', 'supplier', 'other')),
    archived_at timestamptz,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    folded_name text NOT NULL GENERATED ALWAYS AS (fold_text(name)) STORED,
    phone_digits text NOT NULL GENERATED ALWAYS AS (regexp_replace(phone, '[^0-9]', '', 'g')) STORED,
    search_text text NOT NULL GENERATED ALWAYS AS (
        fold_text(name || ' ' || company_name || ' ' || phone || ' ' || email || ' ' || address)
        || ' ' || regexp_replace(phone, '[^0-9]', '', 'g')
    ) STORED
);
CREATE INDEX contacts_name ON contacts (company_id, folded_name, id);
CREATE INDEX contacts_email ON contacts (company_id, lower(email));
CREATE INDEX contacts_search ON contacts USING gin (search_text gin_trgm_ops);
CREATE INDEX contacts_name_search ON contacts USING gin (folded_name gin_trgm_ops);
-- Small enough to count a list from.
CREATE INDEX contacts_type ON contacts (company_id, type) WHERE archived_at IS NULL;

CREATE TABLE requirements (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    contact_id uuid NOT NULL REFERENCES contacts ON DELETE CASCADE,
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    description text NOT NULL,
    quantity numeric(12, 3) NOT NULL CHECK (quantity > 0),
    notes text NOT NULL DEFAULT '',
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX requirements_contact ON requirements (contact_id, sequence);

-- +goose Down
DROP TABLE requirements, contacts;
