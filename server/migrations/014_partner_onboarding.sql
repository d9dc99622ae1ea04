-- +goose Up
CREATE TABLE bank_accounts (
    partner_id     uuid PRIMARY KEY REFERENCES partners,
    holder_name    text NOT NULL,
    encrypted_iban bytea NOT NULL,
    masked_iban    text NOT NULL,
    updated_at     timestamptz NOT NULL
);

CREATE TABLE whatsapp_link_codes (
    partner_id uuid PRIMARY KEY REFERENCES partners,
    code       text NOT NULL CONSTRAINT whatsapp_link_codes_unique_code UNIQUE,
    expires_at timestamptz NOT NULL
);

CREATE TABLE whatsapp_links (
    partner_id   uuid PRIMARY KEY REFERENCES partners,
    sender_id    text NOT NULL,
    -- NULL for a sender who shows a username instead of a number.
    phone_number text,
    linked_at    timestamptz NOT NULL
);

-- One row per received message that holds a code. It makes a repeated delivery a no-op, and the
-- limit per sender counts the rows.
CREATE TABLE whatsapp_link_attempts (
    message_hash bytea PRIMARY KEY,
    sender_hash  bytea NOT NULL,
    created_at   timestamptz NOT NULL
);
CREATE INDEX whatsapp_link_attempts_by_sender ON whatsapp_link_attempts (sender_hash, created_at);
