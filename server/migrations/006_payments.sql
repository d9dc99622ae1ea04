-- +goose Up
CREATE TABLE payment_attempts (
    id                uuid PRIMARY KEY,
    order_id          uuid NOT NULL REFERENCES orders,
    amount_cents      integer NOT NULL CHECK (amount_cents > 0),
    status            text NOT NULL CHECK (status IN ('pending', 'succeeded', 'failed')),
    gateway_reference text,
    created_at        timestamptz NOT NULL
);
-- An order has either one pending attempt or one successful charge, never more.
CREATE UNIQUE INDEX payment_attempts_one_per_order ON payment_attempts (order_id)
    WHERE status IN ('pending', 'succeeded');
CREATE INDEX payment_attempts_pending ON payment_attempts (order_id) WHERE status = 'pending';

CREATE TABLE refunds (
    id           uuid PRIMARY KEY,
    order_id     uuid NOT NULL REFERENCES orders,
    attempt_id   uuid NOT NULL REFERENCES payment_attempts,
    amount_cents integer NOT NULL CHECK (amount_cents > 0),
    send_count   integer NOT NULL DEFAULT 0,
    next_send_at timestamptz NOT NULL,
    confirmed_at timestamptz,
    created_at   timestamptz NOT NULL
);
CREATE INDEX refunds_by_order ON refunds (order_id);
CREATE INDEX refunds_unconfirmed ON refunds (next_send_at) WHERE confirmed_at IS NULL;
