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
    -- Set on a signed copy: the document that had changed by the time the signature arrived.
    original_id uuid REFERENCES documents,
    copy_reason text CHECK (copy_reason IN ('edited', 'deleted', 'already_signed')),
    archived_at timestamptz,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK ((original_id IS NULL) = (copy_reason IS NULL))
);
CREATE INDEX documents_project ON documents (project_id, created_at, id);
CREATE INDEX documents_company ON documents (company_id, created_at, id);
CREATE INDEX documents_original ON documents (original_id) WHERE original_id IS NOT NULL;

-- Each text that was sent for signature. Nothing cascades to these rows or to
-- signatures, so whatever they depend on is archived instead of deleted.
CREATE TABLE document_versions (
    document_id uuid NOT NULL REFERENCES documents,
    version integer NOT NULL,
    company_id uuid NOT NULL REFERENCES companies,
    title text NOT NULL,
    body text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (document_id, version)
);

CREATE TABLE signatures (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    document_id uuid NOT NULL UNIQUE REFERENCES documents,
    document_version integer NOT NULL,
    signer_name text NOT NULL,
    strokes_svg text NOT NULL,
    signed_at timestamptz NOT NULL,
    captured_by uuid NOT NULL REFERENCES employees,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX signatures_company ON signatures (company_id, signed_at, id);
CREATE INDEX signatures_captured_by ON signatures (captured_by);

CREATE TABLE document_templates (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    title text NOT NULL,
    body text NOT NULL,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX document_templates_company ON document_templates (company_id, title, id);

-- The error code is a foreign key's, so that a deletion that cascades to a
-- signed document archives its project or contact like any other reference.
-- +goose StatementBegin
CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE foreign_key_violation USING
        MESSAGE = format('%s on %s is refused: signed and sent records are immutable', TG_OP, TG_TABLE_NAME);
END $$;
-- +goose StatementEnd

CREATE TRIGGER documents_immutable BEFORE UPDATE OR DELETE ON documents
FOR EACH ROW WHEN (OLD.status = 'signed') EXECUTE FUNCTION refuse_change();
CREATE TRIGGER documents_no_truncate BEFORE TRUNCATE ON documents
FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
CREATE TRIGGER document_versions_immutable BEFORE UPDATE OR DELETE OR TRUNCATE ON document_versions
FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
CREATE TRIGGER signatures_immutable BEFORE UPDATE OR DELETE OR TRUNCATE ON signatures
FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

-- +goose Down
DROP TABLE document_templates, signatures, document_versions, documents;
DROP FUNCTION refuse_change;
