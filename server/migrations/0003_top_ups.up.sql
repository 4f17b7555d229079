CREATE TABLE top_ups (
    id              uuid PRIMARY KEY,
    account_id      uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    idempotency_key uuid NOT NULL,
    transaction_id  uuid NOT NULL,
    amount_minor    bigint NOT NULL CHECK (amount_minor > 0),
    currency        text NOT NULL,
    card_last4      text NOT NULL,
    status          text NOT NULL,
    failure_reason  text NOT NULL,
    created_at      timestamptz NOT NULL,
    UNIQUE (account_id, idempotency_key)
);

CREATE INDEX top_ups_by_account ON top_ups (account_id, created_at);
CREATE INDEX top_ups_pending ON top_ups (created_at) WHERE status = 'pending';

-- One row per partner credit, so a repeated webhook returns the first outcome.
CREATE TABLE bank_credits (
    id         text PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    outcome    text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE INDEX bank_credits_by_account ON bank_credits (account_id);
