-- +goose Up
CREATE TABLE quotes (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    contact_id uuid NOT NULL REFERENCES contacts ON DELETE CASCADE,
    number text NOT NULL,
    status text NOT NULL CHECK (status IN ('draft', 'sent', 'accepted', 'declined')),
    subtotal numeric(14, 2) NOT NULL,
    tax_total numeric(14, 2) NOT NULL,
    total numeric(14, 2) NOT NULL,
    sent_at timestamptz,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (company_id, number)
);
CREATE INDEX quotes_contact ON quotes (contact_id);

-- +goose Down
DROP TABLE quotes;
