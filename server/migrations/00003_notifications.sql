-- +goose Up
CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    company_id uuid NOT NULL REFERENCES companies,
    employee_id uuid NOT NULL REFERENCES employees ON DELETE CASCADE,
    type text NOT NULL,
    text text NOT NULL,
    link text NOT NULL,
    delivered_at timestamptz,
    emailed_at timestamptz,
    read_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX notifications_employee ON notifications (employee_id, sequence);
CREATE INDEX notifications_unread ON notifications (employee_id) WHERE read_at IS NULL;
CREATE INDEX notifications_undelivered ON notifications (employee_id, created_at) WHERE delivered_at IS NULL;
CREATE INDEX notifications_to_email ON notifications (created_at) WHERE delivered_at IS NULL AND emailed_at IS NULL;

CREATE TABLE emails (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    reference_id uuid,
    recipient text NOT NULL,
    sender_name text NOT NULL,
    reply_to text NOT NULL,
    subject text NOT NULL,
    body text NOT NULL,
    attachment_name text NOT NULL,
    attachment bytea,
    status text NOT NULL CHECK (status IN ('pending', 'sent', 'failed')),
    attempt_count integer NOT NULL,
    next_attempt_at timestamptz NOT NULL,
    sent_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX emails_pending ON emails (next_attempt_at) WHERE status = 'pending';
CREATE INDEX emails_reference ON emails (reference_id, created_at) WHERE reference_id IS NOT NULL;

-- +goose Down
DROP TABLE emails, notifications;
