-- +goose Up
CREATE TABLE administrators (
    id            uuid PRIMARY KEY,
    email         text NOT NULL UNIQUE,
    -- NULL for a removed administrator, whose row stays because the audit log refers to it.
    password_hash text,
    created_at    timestamptz NOT NULL
);

CREATE TABLE administrator_sessions (
    token_hash       bytea PRIMARY KEY,
    administrator_id uuid NOT NULL REFERENCES administrators,
    expires_at       timestamptz NOT NULL
);

CREATE TABLE audit_entries (
    id               uuid PRIMARY KEY,
    administrator_id uuid NOT NULL REFERENCES administrators,
    action           text NOT NULL,
    subject_id       uuid NOT NULL,
    subject_name     text NOT NULL,
    detail           text NOT NULL,
    created_at       timestamptz NOT NULL
);
CREATE INDEX audit_entries_by_time ON audit_entries (created_at, id);

CREATE INDEX payment_attempts_failed ON payment_attempts (order_id) WHERE status = 'failed';
