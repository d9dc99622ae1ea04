-- +goose Up
CREATE TABLE reviews (
    id          uuid PRIMARY KEY,
    order_id    uuid NOT NULL UNIQUE REFERENCES orders,
    customer_id uuid NOT NULL REFERENCES users,
    partner_id  uuid NOT NULL REFERENCES partners,
    star_count  integer NOT NULL CHECK (star_count BETWEEN 1 AND 5),
    body        text NOT NULL,
    photo_id    uuid REFERENCES photos ON DELETE SET NULL,
    reply       text,
    replied_at  timestamptz,
    removed_at  timestamptz,
    created_at  timestamptz NOT NULL
);
CREATE INDEX reviews_by_partner ON reviews (partner_id, created_at, id);
CREATE INDEX reviews_by_customer ON reviews (customer_id);
CREATE INDEX reviews_by_photo ON reviews (photo_id) WHERE photo_id IS NOT NULL;

-- Totals of the reviews that are not removed. The offer lists already read the partner's row, so a
-- rating costs them neither a join nor an aggregate.
ALTER TABLE partners
    ADD COLUMN review_count integer NOT NULL DEFAULT 0,
    ADD COLUMN star_total   integer NOT NULL DEFAULT 0,
    ADD CONSTRAINT partners_star_total CHECK (star_total BETWEEN review_count AND review_count * 5);
