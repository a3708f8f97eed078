-- +goose Up
-- These rows belong to an identity provider account, which may have no company.
CREATE TABLE login_attempts (
    id uuid PRIMARY KEY,
    redirect_uri text NOT NULL,
    app_state text NOT NULL,
    code_challenge text NOT NULL,
    nonce text NOT NULL,
    provider_verifier text NOT NULL,
    code_hash text UNIQUE,
    auth_subject text NOT NULL DEFAULT '',
    email text NOT NULL DEFAULT '',
    expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    auth_subject text NOT NULL,
    email text NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_auth_subject ON sessions (auth_subject);

-- +goose Down
DROP TABLE sessions, login_attempts;
