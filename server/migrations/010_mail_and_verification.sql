-- +goose Up
-- A row is deleted once its message is sent or given up.
CREATE TABLE mail_outbox (
    id           uuid PRIMARY KEY,
    message      jsonb NOT NULL,
    send_count   integer NOT NULL DEFAULT 0,
    next_send_at timestamptz NOT NULL
);
CREATE INDEX mail_outbox_by_deadline ON mail_outbox (next_send_at, id);

-- A row outlives its code until the end of the day, because the daily limits count the rows.
CREATE TABLE verification_codes (
    id            bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    purpose       text NOT NULL,
    recipient     text NOT NULL,
    -- The requester, or the nil UUID for a code requested without a session.
    user_id       uuid NOT NULL,
    is_sms        boolean NOT NULL,
    code_hash     bytea NOT NULL,
    failure_count integer NOT NULL DEFAULT 0,
    is_used       boolean NOT NULL DEFAULT false,
    created_at    timestamptz NOT NULL
);
CREATE INDEX verification_codes_by_recipient ON verification_codes (recipient, purpose, id);
CREATE INDEX verification_codes_sms_by_time ON verification_codes (created_at) WHERE is_sms;

CREATE TABLE password_attempts (
    account_key   text PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);
