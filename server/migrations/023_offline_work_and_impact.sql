-- +goose Up
-- The answers and completions that were applied, so that repeating one changes nothing.
CREATE TABLE farm_order_operations (
    order_id  uuid NOT NULL REFERENCES orders,
    client_id uuid NOT NULL,
    PRIMARY KEY (order_id, client_id)
);

-- A shop's impact is summed from this index, without reading its orders.
CREATE INDEX orders_collected_by_shop ON orders (partner_id, id) INCLUDE (quantity, subtotal_cents)
    WHERE status = 'collected';
