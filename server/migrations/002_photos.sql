-- +goose Up
CREATE TABLE photos (
    id         uuid PRIMARY KEY,
    owner_id   uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL
);
CREATE INDEX photos_by_owner ON photos (owner_id);

-- A row is deleted once the photo's files are removed.
CREATE TABLE photo_erasures (
    photo_id uuid PRIMARY KEY REFERENCES photos
);
