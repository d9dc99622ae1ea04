-- +goose Up
CREATE TABLE baskets (
    id                   uuid PRIMARY KEY,
    partner_id           uuid NOT NULL REFERENCES partners,
    -- A copy of the partner's, so that one index serves the list of a municipality.
    municipality_code    text NOT NULL,
    status               text NOT NULL
        CHECK (status IN ('draft', 'published', 'soldOut', 'expired', 'withdrawn')),
    title                text NOT NULL,
    description          text NOT NULL,
    category             text NOT NULL,
    allergens            text[] NOT NULL,
    photo_id             uuid NOT NULL REFERENCES photos,
    original_value_cents integer NOT NULL,
    price_cents          integer NOT NULL CHECK (price_cents > 0),
    quantity             integer NOT NULL CHECK (quantity >= 1),
    remaining            integer NOT NULL,
    slot_start           timestamptz NOT NULL,
    slot_end             timestamptz NOT NULL,
    created_at           timestamptz NOT NULL,
    client_id            uuid,
    -- Incremented by each edit of the shop, and not by orders.
    version              integer NOT NULL DEFAULT 1,
    CONSTRAINT baskets_minimum_discount CHECK (price_cents * 100 <= original_value_cents * 70),
    CONSTRAINT baskets_remaining_in_range CHECK (remaining BETWEEN 0 AND quantity),
    CONSTRAINT baskets_slot_order CHECK (slot_end > slot_start)
);
CREATE INDEX baskets_live ON baskets (slot_start, id) WHERE status IN ('published', 'soldOut');
CREATE INDEX baskets_live_by_municipality ON baskets (municipality_code, slot_start, id)
    WHERE status IN ('published', 'soldOut');
CREATE UNIQUE INDEX baskets_one_per_client_id ON baskets (partner_id, client_id) WHERE client_id IS NOT NULL;
CREATE INDEX baskets_by_partner ON baskets (partner_id, slot_start, id);
CREATE INDEX baskets_active_by_partner ON baskets (partner_id, slot_start, id)
    WHERE status IN ('draft', 'published', 'soldOut');
