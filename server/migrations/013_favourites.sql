-- +goose Up
CREATE TABLE favourites (
    user_id    uuid NOT NULL REFERENCES users,
    partner_id uuid NOT NULL REFERENCES partners,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, partner_id)
);
CREATE INDEX favourites_by_partner ON favourites (partner_id);

-- A row is deleted once the shop's followers are notified.
CREATE TABLE basket_publications (
    basket_id    uuid PRIMARY KEY REFERENCES baskets,
    published_at timestamptz NOT NULL
);
