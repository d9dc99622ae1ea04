-- +goose Up
ALTER TABLE orders
    ADD COLUMN client_id             uuid,
    ADD COLUMN conversation_id       uuid REFERENCES conversations,
    ADD COLUMN handover_option_id    uuid,
    ADD COLUMN handover_mode         text,
    ADD COLUMN delivery_phone_number text,
    ADD COLUMN delivery_landmark     text;
CREATE UNIQUE INDEX orders_one_per_client_id ON orders (customer_id, client_id) WHERE client_id IS NOT NULL;
CREATE INDEX orders_active_by_customer ON orders (customer_id, created_at, id)
    WHERE expires_at IS NOT NULL OR status = 'paid' OR (status = 'handedOver' AND handover_mode = 'relay');
CREATE INDEX orders_unpaid_by_farm ON orders (partner_id, expires_at, id)
    WHERE status IN ('requested', 'accepted', 'partial');
CREATE INDEX orders_paid_by_farm ON orders (partner_id, window_start, id) WHERE area = 'farm' AND status = 'paid';

-- The code of an order that was dropped off at a relay point stays in use.
DROP INDEX orders_active_pickup_code;
CREATE UNIQUE INDEX orders_active_pickup_code ON orders (partner_id, pickup_code)
    WHERE status = 'paid' OR (status = 'handedOver' AND handover_mode = 'relay');

CREATE TABLE farm_order_lines (
    order_id              uuid NOT NULL REFERENCES orders,
    product_id            uuid NOT NULL REFERENCES products,
    line_index            integer NOT NULL,
    name                  text NOT NULL,
    unit                  text NOT NULL,
    unit_price_cents      integer NOT NULL,
    photo_id              uuid NOT NULL REFERENCES photos,
    available_from        timestamptz,
    requested_thousandths integer NOT NULL CHECK (requested_thousandths > 0),
    accepted_thousandths  integer CHECK (accepted_thousandths BETWEEN 0 AND requested_thousandths),
    PRIMARY KEY (order_id, product_id)
);

-- The handover options as the farmer's answer offered them.
CREATE TABLE handover_offers (
    order_id          uuid NOT NULL REFERENCES orders,
    option_id         uuid NOT NULL,
    offer_index       integer NOT NULL,
    mode              text NOT NULL,
    fee_cents         integer NOT NULL,
    relay_name        text,
    relay_hours       text,
    address           text NOT NULL,
    municipality_code text NOT NULL,
    latitude          double precision NOT NULL,
    longitude         double precision NOT NULL,
    window_start      timestamptz NOT NULL,
    window_end        timestamptz NOT NULL CHECK (window_end > window_start),
    PRIMARY KEY (order_id, option_id)
);
