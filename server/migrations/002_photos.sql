-- +goose Up
CREATE TABLE photos (
    id         uuid PRIMARY KEY,
    owner_id   uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL
);
CREATE INDEX photos_by_owner ON photos (owner_id);
