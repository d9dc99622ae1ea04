-- +goose Up
CREATE TABLE users (
    id                uuid PRIMARY KEY,
    email             text UNIQUE,
    phone_number      text UNIQUE,
    password_hash     text,
    display_name      text NOT NULL,
    municipality_code text NOT NULL,
    language          text NOT NULL CHECK (language IN ('fr', 'en')),
    last_area         text NOT NULL DEFAULT 'surplus' CHECK (last_area IN ('surplus', 'farm')),
    terms_accepted_at timestamptz NOT NULL,
    -- A deleted account keeps an anonymised row, because its orders refer to it.
    deleted_at        timestamptz,
    created_at        timestamptz NOT NULL
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);
