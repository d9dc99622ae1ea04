-- +goose Up
-- A row is deleted once its message is sent or given up.
CREATE TABLE mail_outbox (
    id           uuid PRIMARY KEY,
    message      jsonb NOT NULL,
    send_count   integer NOT NULL DEFAULT 0,
    next_send_at timestamptz NOT NULL
);
CREATE INDEX mail_outbox_by_deadline ON mail_outbox (next_send_at, id);
