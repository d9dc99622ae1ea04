-- +goose Up
-- One table holds the orders of both areas, because payments and pickup codes treat them alike.
CREATE TABLE orders (
    id                   uuid PRIMARY KEY,
    area                 text NOT NULL CHECK (area IN ('surplus', 'farm')),
    customer_id          uuid NOT NULL REFERENCES users,
    partner_id           uuid NOT NULL REFERENCES partners,
    status               text NOT NULL,
    status_reason        text,
    status_note          text,
    pickup_code          text,

    partner_name         text NOT NULL,
    title                text NOT NULL,
    photo_id             uuid NOT NULL REFERENCES photos,
    address              text NOT NULL,
    municipality_code    text NOT NULL,
    latitude             double precision NOT NULL,
    longitude            double precision NOT NULL,
    window_start         timestamptz,
    window_end           timestamptz,

    subtotal_cents       integer NOT NULL,
    handover_fee_cents   integer NOT NULL,
    service_fee_cents    integer NOT NULL,
    total_cents          integer NOT NULL,

    -- Surplus orders only.
    basket_id            uuid REFERENCES baskets,
    quantity             integer NOT NULL DEFAULT 0,
    unit_price_cents     integer NOT NULL DEFAULT 0,
    original_value_cents integer NOT NULL DEFAULT 0,
    allergens            text[] NOT NULL DEFAULT '{}',
    is_hold_restarted    boolean NOT NULL DEFAULT false,

    expires_at           timestamptz,
    paid_at              timestamptz,
    completed_at         timestamptz,
    status_changed_at    timestamptz NOT NULL,
    created_at           timestamptz NOT NULL,
    CONSTRAINT orders_basket_matches_area CHECK ((area = 'surplus') = (basket_id IS NOT NULL)),
    CONSTRAINT orders_total CHECK (total_cents = subtotal_cents + handover_fee_cents + service_fee_cents)
);
CREATE UNIQUE INDEX orders_active_pickup_code ON orders (partner_id, pickup_code) WHERE status = 'paid';
CREATE UNIQUE INDEX orders_one_hold_per_basket ON orders (customer_id, basket_id) WHERE status = 'held';
CREATE INDEX orders_by_customer ON orders (customer_id, created_at, id);
CREATE INDEX orders_by_partner_window ON orders (partner_id, window_end) WHERE paid_at IS NOT NULL;
CREATE INDEX orders_by_partner_change ON orders (partner_id, status_changed_at, id)
    WHERE status NOT IN ('held', 'paid');
-- It covers every status, because deleting a draft checks the foreign key.
CREATE INDEX orders_by_basket ON orders (basket_id, status);
CREATE INDEX orders_unpaid_by_deadline ON orders (expires_at) WHERE expires_at IS NOT NULL;
CREATE INDEX orders_paid_by_window_end ON orders (window_end) WHERE status = 'paid';

CREATE TABLE order_history (
    order_id   uuid NOT NULL REFERENCES orders,
    id         bigint GENERATED ALWAYS AS IDENTITY,
    status     text NOT NULL,
    reason     text,
    actor      text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (order_id, id)
);
