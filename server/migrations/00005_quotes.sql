-- +goose Up
CREATE TABLE quotes (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    contact_id uuid NOT NULL REFERENCES contacts ON DELETE CASCADE,
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    number text NOT NULL,
    status text NOT NULL CHECK (status IN ('draft', 'sent', 'accepted', 'declined')),
    subtotal numeric(14, 2) NOT NULL,
    tax_total numeric(14, 2) NOT NULL,
    total numeric(14, 2) NOT NULL,
    notes text NOT NULL DEFAULT '',
    terms text NOT NULL DEFAULT '',
    sent_at timestamptz,
    answered_at timestamptz,
    revision_id uuid REFERENCES quotes ON DELETE SET NULL,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (company_id, number)
);
CREATE INDEX quotes_company ON quotes (company_id, sequence, id);
CREATE INDEX quotes_status ON quotes (company_id, status, sequence, id);
CREATE INDEX quotes_contact ON quotes (contact_id);
CREATE INDEX quotes_number_search ON quotes USING gin (lower(number) gin_trgm_ops);
CREATE INDEX quotes_revision ON quotes (revision_id) WHERE revision_id IS NOT NULL;

CREATE TABLE quote_lines (
    quote_id uuid NOT NULL REFERENCES quotes ON DELETE CASCADE,
    id uuid NOT NULL,
    company_id uuid NOT NULL REFERENCES companies,
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    description text NOT NULL,
    quantity numeric(12, 3) NOT NULL CHECK (quantity > 0),
    unit_price numeric(14, 2) NOT NULL CHECK (unit_price >= 0),
    tax_rate numeric(6, 5) NOT NULL CHECK (tax_rate BETWEEN 0 AND 1),
    sort_order integer NOT NULL,
    folded_description text NOT NULL GENERATED ALWAYS AS (fold_text(description)) STORED,
    PRIMARY KEY (quote_id, id),
    UNIQUE (quote_id, sort_order)
);
CREATE INDEX quote_lines_company ON quote_lines (company_id, sequence);
CREATE INDEX quote_lines_search ON quote_lines USING gin (folded_description gin_trgm_ops);

-- Kept apart from the quotes, so that a deleted draft's number is never given out again.
CREATE TABLE quote_counters (
    company_id uuid PRIMARY KEY REFERENCES companies,
    last_number integer NOT NULL
);

-- +goose Down
DROP TABLE quote_counters, quote_lines, quotes;
