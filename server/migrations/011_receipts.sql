-- +goose Up
-- The order holds the lines and amounts. This row adds the seller's identity as it was at payment.
CREATE TABLE receipts (
    order_id                 uuid PRIMARY KEY REFERENCES orders,
    sequence_number          bigint GENERATED ALWAYS AS IDENTITY,
    seller_legal_name        text NOT NULL,
    seller_siret             text NOT NULL,
    seller_address           text NOT NULL,
    seller_municipality_code text NOT NULL
);
