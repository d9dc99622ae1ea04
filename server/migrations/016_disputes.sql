-- +goose Up
ALTER TABLE photos ADD COLUMN visibility text NOT NULL DEFAULT 'public' CHECK (visibility IN ('public', 'private'));

-- An order has at most one dispute, so the order's ID identifies it.
CREATE TABLE disputes (
    order_id       uuid PRIMARY KEY REFERENCES orders,
    customer_id    uuid NOT NULL REFERENCES users,
    partner_id     uuid NOT NULL REFERENCES partners,
    status         text NOT NULL CHECK (status IN ('open', 'refunded', 'partiallyRefunded', 'rejected')),
    reason         text NOT NULL,
    description    text NOT NULL,
    photo_id       uuid REFERENCES photos ON DELETE SET NULL,
    reply          text,
    replied_at     timestamptz,
    decision_note  text,
    refunded_cents integer NOT NULL DEFAULT 0,
    decided_at     timestamptz,
    created_at     timestamptz NOT NULL,
    CONSTRAINT disputes_decision CHECK ((status = 'open') = (decided_at IS NULL))
);
CREATE INDEX disputes_open ON disputes (created_at, order_id) WHERE status = 'open';
CREATE INDEX disputes_by_decision ON disputes (decided_at, order_id) WHERE decided_at IS NOT NULL;
CREATE INDEX disputes_by_partner ON disputes (partner_id, created_at, order_id);
CREATE INDEX disputes_by_customer ON disputes (customer_id);
CREATE INDEX disputes_by_photo ON disputes (photo_id) WHERE photo_id IS NOT NULL;
