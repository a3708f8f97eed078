-- +goose Up
-- These keep the alert queries proportional to open work rather than to history.
CREATE INDEX time_entries_flagged ON time_entries (company_id, employee_id)
WHERE status = 'submitted' AND flags <> '{}' AND deleted_at IS NULL;
CREATE INDEX quotes_awaiting_answer ON quotes (company_id, sent_at) WHERE status = 'sent';

-- Repeats projects.quote_id on the quote, since an index cannot find the rows that nothing refers to.
ALTER TABLE quotes ADD has_project boolean NOT NULL DEFAULT false;
CREATE INDEX quotes_awaiting_project ON quotes (company_id) WHERE status = 'accepted' AND NOT has_project;

-- +goose StatementBegin
CREATE FUNCTION mark_quote_project() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE quotes SET has_project = (id IS NOT DISTINCT FROM NEW.quote_id) WHERE id IN (OLD.quote_id, NEW.quote_id);
    RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER projects_mark_quote AFTER INSERT OR DELETE OR UPDATE OF quote_id ON projects
FOR EACH ROW EXECUTE FUNCTION mark_quote_project();

-- +goose Down
DROP FUNCTION mark_quote_project CASCADE;
ALTER TABLE quotes DROP has_project;
DROP INDEX time_entries_flagged, quotes_awaiting_answer;
