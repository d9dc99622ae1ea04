-- +goose Up
-- The answers and completions that were applied, so that repeating one changes nothing.
CREATE TABLE farm_order_operations (
    order_id  uuid NOT NULL REFERENCES orders,
    client_id uuid NOT NULL,
    PRIMARY KEY (order_id, client_id)
);

-- Running sums of the collected orders of a customer or a shop, whose ID is subject_id.
CREATE TABLE impact_totals (
    subject_id   uuid PRIMARY KEY,
    basket_count integer NOT NULL,
    amount_cents bigint NOT NULL
);
