-- +goose Up
CREATE TABLE notifications (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users,
    kind            text NOT NULL,
    -- Maps each language to a title and a body.
    texts           jsonb NOT NULL,
    path            text NOT NULL,
    conversation_id uuid REFERENCES conversations,
    quoted_user_id  uuid REFERENCES users,
    is_seen         boolean NOT NULL,
    created_at      timestamptz NOT NULL
);
CREATE INDEX notifications_by_user ON notifications (user_id, created_at, id);
CREATE INDEX notifications_unseen ON notifications (user_id, created_at) WHERE NOT is_seen;
CREATE INDEX notifications_of_messages ON notifications (conversation_id, user_id) WHERE kind = 'message';
CREATE INDEX notifications_by_quoted_user ON notifications (quoted_user_id) WHERE quoted_user_id IS NOT NULL;
CREATE INDEX notifications_by_age ON notifications (created_at);

-- A row is deleted once its notification is sent or given up.
CREATE TABLE push_outbox (
    notification_id uuid PRIMARY KEY REFERENCES notifications ON DELETE CASCADE,
    send_count      integer NOT NULL DEFAULT 0,
    next_send_at    timestamptz NOT NULL
);
CREATE INDEX push_outbox_by_deadline ON push_outbox (next_send_at, notification_id);

CREATE TABLE muted_notification_kinds (
    user_id uuid NOT NULL REFERENCES users,
    kind    text NOT NULL,
    PRIMARY KEY (user_id, kind)
);

CREATE TABLE installations (
    session_id    uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    id            uuid NOT NULL,
    registered_at timestamptz NOT NULL
);
CREATE INDEX installations_by_id ON installations (id);

ALTER TABLE order_history ADD COLUMN is_notified boolean NOT NULL DEFAULT false;
CREATE INDEX order_history_unnotified ON order_history (id) WHERE NOT is_notified AND status <> 'held';

ALTER TABLE orders ADD COLUMN is_farmer_reminded boolean NOT NULL DEFAULT false;
