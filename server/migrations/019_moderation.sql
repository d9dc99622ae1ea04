-- +goose Up
-- A user is suspended while this is set.
ALTER TABLE users ADD COLUMN suspension_reason text;

CREATE INDEX users_suspended ON users (created_at, id) WHERE suspension_reason IS NOT NULL;
ALTER TABLE partners ADD COLUMN suspension_reason text;

ALTER TABLE baskets ADD COLUMN is_removed boolean NOT NULL DEFAULT false;

-- A text cannot be sent empty, so an empty one was removed.
CREATE INDEX messages_removed ON messages (conversation_id, sequence) WHERE kind = 'text' AND body = '';

CREATE TABLE blocks (
    blocker_id      uuid NOT NULL REFERENCES users,
    blocked_id      uuid NOT NULL REFERENCES users,
    -- Where the block was made. Two partners can have two conversations, and it applies to both.
    conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    created_at      timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX blocks_by_blocked_user ON blocks (blocked_id);

CREATE TABLE reports (
    id               uuid PRIMARY KEY,
    reporter_id      uuid NOT NULL REFERENCES users,
    target_type      text NOT NULL CHECK (target_type IN ('basket', 'product', 'review', 'reviewReply', 'message')),
    target_id        uuid NOT NULL,
    reason           text NOT NULL,
    details          text NOT NULL,
    status           text NOT NULL CHECK (status IN ('open', 'removed', 'dismissed')),
    -- A copy of the content as it was reported, which its author cannot edit.
    author_id        uuid NOT NULL REFERENCES users,
    content_text     text NOT NULL,
    content_photo_id uuid REFERENCES photos ON DELETE SET NULL,
    created_at       timestamptz NOT NULL
);
CREATE UNIQUE INDEX reports_one_open_per_reporter ON reports (target_id, target_type, reporter_id) WHERE status = 'open';
CREATE INDEX reports_by_status ON reports (status, created_at, id);
CREATE INDEX reports_by_author ON reports (author_id);
CREATE INDEX reports_by_reporter ON reports (reporter_id);
