-- +goose Up
CREATE TABLE products (
    id               uuid PRIMARY KEY,
    partner_id       uuid NOT NULL REFERENCES partners,
    name             text NOT NULL,
    unit             text NOT NULL CHECK (unit IN ('kg', 'piece', 'bunch')),
    unit_price_cents integer NOT NULL CHECK (unit_price_cents > 0),
    photo_id         uuid NOT NULL REFERENCES photos,
    is_available     boolean NOT NULL,
    available_from   timestamptz,
    -- A removed product keeps its row, because order lines refer to it.
    removed_at       timestamptz,
    client_id        uuid,
    created_at       timestamptz NOT NULL
);
CREATE UNIQUE INDEX products_one_per_client_id ON products (partner_id, client_id) WHERE removed_at IS NULL;

CREATE TABLE relay_points (
    id                uuid PRIMARY KEY,
    name              text NOT NULL,
    address           text NOT NULL,
    municipality_code text NOT NULL,
    latitude          double precision NOT NULL,
    longitude         double precision NOT NULL,
    hours             text NOT NULL,
    fee_cents         integer NOT NULL CHECK (fee_cents >= 0),
    is_approved       boolean NOT NULL,
    created_at        timestamptz NOT NULL
);

CREATE TABLE handover_options (
    id                          uuid PRIMARY KEY,
    partner_id                  uuid NOT NULL REFERENCES partners,
    mode                        text NOT NULL CHECK (mode IN ('farm', 'relay', 'delivery')),
    relay_point_id              uuid REFERENCES relay_points,
    delivery_fee_cents          integer CHECK (delivery_fee_cents >= 0),
    delivery_municipality_codes text[],
    weekly_windows              jsonb NOT NULL CHECK (jsonb_array_length(weekly_windows) > 0),
    CONSTRAINT handover_options_identity UNIQUE NULLS NOT DISTINCT (partner_id, mode, relay_point_id),
    CONSTRAINT handover_options_relay_point CHECK ((mode = 'relay') = (relay_point_id IS NOT NULL)),
    CONSTRAINT handover_options_delivery_fee CHECK ((mode = 'delivery') = (delivery_fee_cents IS NOT NULL))
);
