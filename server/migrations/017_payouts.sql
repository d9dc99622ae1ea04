-- +goose Up
-- True while payouts account for all that the order earned. A refund clears it. The index thus holds
-- about one week of orders, whatever the size of the table.
ALTER TABLE orders ADD COLUMN is_settled boolean NOT NULL DEFAULT false;
CREATE INDEX orders_unsettled ON orders (partner_id, completed_at) WHERE completed_at IS NOT NULL AND NOT is_settled;

CREATE TABLE bank_files (
    id                uuid PRIMARY KEY,
    -- Encrypted, because it holds the IBANs.
    encrypted_content bytea NOT NULL,
    payout_count      integer NOT NULL CHECK (payout_count > 0),
    total_cents       bigint NOT NULL,
    created_at        timestamptz NOT NULL
);
CREATE INDEX bank_files_by_time ON bank_files (created_at, id);

CREATE TABLE payouts (
    id                uuid PRIMARY KEY,
    sequence_number   bigint GENERATED ALWAYS AS IDENTITY,
    partner_id        uuid NOT NULL REFERENCES partners,
    period_start      timestamptz NOT NULL,
    order_count       integer NOT NULL,
    sale_cents        bigint NOT NULL,
    refund_cents      bigint NOT NULL,
    amount_cents      bigint GENERATED ALWAYS AS (sale_cents - refund_cents) STORED CHECK (amount_cents > 0),
    status            text NOT NULL CHECK (status IN ('pending', 'sent', 'failed')),
    failure_reason    text,
    -- Both are set when the payout enters a bank file, and cleared only when it is retried.
    bank_file_id      uuid REFERENCES bank_files,
    masked_iban       text,
    status_changed_at timestamptz NOT NULL,
    created_at        timestamptz NOT NULL,
    CONSTRAINT payouts_one_per_week UNIQUE (partner_id, period_start),
    CONSTRAINT payouts_outcome_requires_bank_file CHECK (status = 'pending' OR bank_file_id IS NOT NULL)
);
CREATE INDEX payouts_by_status ON payouts (status, period_start, id);
CREATE INDEX payouts_by_bank_file ON payouts (bank_file_id, period_start, id);
CREATE INDEX payouts_unsent_by_bank_file ON payouts (bank_file_id, status) WHERE status <> 'sent';

CREATE TABLE payout_items (
    id                      uuid PRIMARY KEY,
    payout_id               uuid NOT NULL REFERENCES payouts,
    order_id                uuid NOT NULL REFERENCES orders,
    kind                    text NOT NULL CHECK (kind IN ('sale', 'deduction')),
    sale_cents              integer NOT NULL CHECK (sale_cents >= 0),
    refund_cents            integer NOT NULL CHECK (refund_cents >= 0),
    occurred_at             timestamptz NOT NULL,
    -- Copies of what never changes in a completed order, so that a statement reads this table alone.
    title                   text NOT NULL,
    basket_count            integer,
    paid_at                 timestamptz NOT NULL,
    receipt_sequence_number bigint NOT NULL
);
CREATE UNIQUE INDEX payout_items_one_sale_per_order ON payout_items (order_id) WHERE kind = 'sale';
CREATE INDEX payout_items_by_order ON payout_items (order_id);
CREATE INDEX payout_items_by_payout ON payout_items (payout_id, occurred_at, id);
