-- +goose Up
CREATE TABLE recurring_baskets (
    id                   uuid PRIMARY KEY,
    partner_id           uuid NOT NULL REFERENCES partners,
    title                text NOT NULL,
    description          text NOT NULL,
    category             text NOT NULL,
    allergens            text[] NOT NULL,
    photo_id             uuid NOT NULL REFERENCES photos,
    original_value_cents integer NOT NULL,
    price_cents          integer NOT NULL CHECK (price_cents > 0),
    quantity             integer NOT NULL CHECK (quantity >= 1),
    weekdays             integer[] NOT NULL CHECK (weekdays <> '{}' AND weekdays <@ '{1,2,3,4,5,6,7}'),
    start_minute         integer NOT NULL,
    duration_minutes     integer NOT NULL,
    lead_minutes         integer NOT NULL,
    is_paused            boolean NOT NULL DEFAULT false,
    client_id            uuid,
    created_at           timestamptz NOT NULL,
    CONSTRAINT recurring_baskets_minimum_discount CHECK (price_cents * 100 <= original_value_cents * 70)
);

CREATE UNIQUE INDEX recurring_baskets_one_per_client_id ON recurring_baskets (partner_id, client_id);

-- A day has a row once the shop has changed it or its basket is published.
CREATE TABLE recurring_basket_days (
    recurring_basket_id uuid NOT NULL REFERENCES recurring_baskets ON DELETE CASCADE,
    day_start           timestamptz NOT NULL,
    is_skipped          boolean NOT NULL DEFAULT false,
    -- NULL stands for the quantity of the recurring basket.
    quantity            integer CHECK (quantity >= 1),
    basket_id           uuid UNIQUE REFERENCES baskets,
    PRIMARY KEY (recurring_basket_id, day_start)
);
