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
