-- +goose Up
-- A row is deleted once its user is notified.
CREATE TABLE restock_alerts (
    basket_id  uuid NOT NULL REFERENCES baskets,
    user_id    uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (basket_id, user_id)
);

CREATE INDEX restock_alerts_by_user ON restock_alerts (user_id);
