-- +goose Up
CREATE TABLE partners (
    id                uuid PRIMARY KEY,
    user_id           uuid NOT NULL UNIQUE REFERENCES users,
    type              text NOT NULL CHECK (type IN ('shop', 'farm')),
    status            text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'suspended', 'deleted')),
    name              text NOT NULL,
    description       text NOT NULL,
    legal_name        text NOT NULL,
    siret             text NOT NULL,
    alert_email       text NOT NULL,
    photo_id          uuid NOT NULL REFERENCES photos,
    address           text NOT NULL,
    municipality_code text NOT NULL,
    latitude          double precision NOT NULL,
    longitude         double precision NOT NULL,
    rejection_reason  text,
    submitted_at      timestamptz NOT NULL,
    created_at        timestamptz NOT NULL
);
CREATE INDEX partners_by_submission ON partners (status, submitted_at, id);
CREATE INDEX partners_by_siret ON partners (siret);
