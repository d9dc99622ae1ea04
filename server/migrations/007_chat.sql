-- +goose Up
CREATE TABLE conversations (
    id            uuid PRIMARY KEY,
    customer_id   uuid NOT NULL REFERENCES users,
    partner_id    uuid NOT NULL REFERENCES partners,
    last_sequence integer NOT NULL DEFAULT 0,
    created_at    timestamptz NOT NULL,
    UNIQUE (customer_id, partner_id)
);

-- One row per party, so that one index serves an inbox that holds both sides.
CREATE TABLE conversation_members (
    conversation_id uuid NOT NULL REFERENCES conversations,
    user_id         uuid NOT NULL REFERENCES users,
    read_sequence   integer NOT NULL DEFAULT 0,
    unread_count    integer NOT NULL DEFAULT 0,
    -- NULL until the first message.
    last_message_at timestamptz,
    PRIMARY KEY (conversation_id, user_id)
);
CREATE INDEX conversation_members_inbox ON conversation_members (user_id, last_message_at, conversation_id);
CREATE INDEX conversation_members_unread ON conversation_members (user_id) WHERE unread_count > 0;

CREATE TABLE messages (
    id              uuid PRIMARY KEY,
    conversation_id uuid NOT NULL REFERENCES conversations,
    sequence        integer NOT NULL,
    sender_id       uuid NOT NULL REFERENCES users,
    client_id       text NOT NULL,
    kind            text NOT NULL CHECK (kind IN ('text', 'orderCard')),
    body            text NOT NULL CHECK (char_length(body) <= 1000),
    order_id        uuid REFERENCES orders,
    sent_at         timestamptz NOT NULL,
    read_at         timestamptz,
    UNIQUE (conversation_id, sequence),
    UNIQUE (sender_id, conversation_id, client_id),
    CONSTRAINT messages_order_matches_kind CHECK ((kind = 'orderCard') = (order_id IS NOT NULL))
);
