-- +goose Up
-- Both bounds are midnights in Cayenne. The closures of one partner never overlap or touch.
CREATE TABLE closures (
    id         uuid PRIMARY KEY,
    partner_id uuid NOT NULL REFERENCES partners,
    starts_at  timestamptz NOT NULL,
    ends_at    timestamptz NOT NULL CHECK (ends_at > starts_at)
);

CREATE INDEX closures_by_partner ON closures (partner_id, ends_at);
