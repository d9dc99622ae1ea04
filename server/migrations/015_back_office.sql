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
CREATE INDEX orders_by_payment ON orders (paid_at, id) WHERE paid_at IS NOT NULL;
CREATE INDEX orders_no_show ON orders (window_end, id) WHERE status = 'noShow';

-- One row per ended day in Cayenne that had a payment.
CREATE TABLE daily_sales (
    day_start         timestamptz PRIMARY KEY,
    order_count       bigint NOT NULL,
    total_cents       bigint NOT NULL,
    service_fee_cents bigint NOT NULL
);

CREATE UNIQUE INDEX receipts_by_number ON receipts (sequence_number);

-- Set while an administrator has deactivated the relay point. Otherwise an unapproved one is pending.
ALTER TABLE relay_points ADD COLUMN deactivated_at timestamptz;

-- Drops case, accents, spaces, hyphens and apostrophes, so that "saint laurent" matches "Saint-Laurent".
CREATE FUNCTION normalize_search_text(source text) RETURNS text LANGUAGE sql IMMUTABLE
    RETURN lower(regexp_replace(
        normalize(regexp_replace(source, '[Œœ]', 'oe', 'g'), NFD), '[\u0300-\u036f\s''’-]', '', 'g'));

ALTER TABLE users ADD COLUMN search_text text GENERATED ALWAYS AS (
    normalize_search_text(display_name || '|' || coalesce(email, '') || '|' || coalesce(phone_number, ''))) STORED;
CREATE INDEX users_by_creation ON users (created_at, id) INCLUDE (search_text) WHERE deleted_at IS NULL;
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE INDEX users_by_search_text ON users USING gin (search_text gin_trgm_ops) WITH (fastupdate = off);

ALTER TABLE partners ADD COLUMN search_text text GENERATED ALWAYS AS (
    normalize_search_text(name || '|' || legal_name || '|' || siret)) STORED;
CREATE INDEX partners_accepted_by_submission ON partners (submitted_at, id) WHERE status IN ('approved', 'suspended');
