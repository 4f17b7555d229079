-- The bank fields that an account's format does not use are ''.
CREATE TABLE beneficiaries (
    id             uuid PRIMARY KEY,
    account_id     uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    name           text NOT NULL,
    country        text NOT NULL,
    iban           text NOT NULL,
    bic            text NOT NULL,
    sort_code      text NOT NULL,
    bank_code      text NOT NULL,
    account_number text NOT NULL,
    payee_key      text NOT NULL,
    UNIQUE (account_id, payee_key)
);

CREATE TABLE quotes (
    id                   uuid PRIMARY KEY,
    account_id           uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    country              text NOT NULL,
    amount_minor         bigint NOT NULL,
    fee_minor            bigint NOT NULL,
    send_currency        text NOT NULL,
    rate                 numeric NOT NULL,
    receive_amount_minor bigint NOT NULL,
    receive_currency     text NOT NULL,
    created_at           timestamptz NOT NULL,
    expires_at           timestamptz NOT NULL
);

CREATE INDEX quotes_by_account ON quotes (account_id);
CREATE INDEX quotes_by_expiry ON quotes (expires_at);

-- A transfer copies its payee's details, so it outlasts the beneficiary. recipient_id has no
-- foreign key for the same reason: the sender's record outlasts the purge of the recipient.
CREATE TABLE transfers (
    id                   uuid PRIMARY KEY,
    account_id           uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    type                 text NOT NULL,
    status               text NOT NULL,
    failure_reason       text NOT NULL,
    payee_key            text NOT NULL,
    payee_name           text NOT NULL,
    recipient_id         uuid,
    beneficiary_id       uuid REFERENCES beneficiaries ON DELETE SET NULL,
    country              text NOT NULL,
    iban                 text NOT NULL,
    bic                  text NOT NULL,
    sort_code            text NOT NULL,
    bank_code            text NOT NULL,
    account_number       text NOT NULL,
    phone_number         text NOT NULL,
    offer_id             text NOT NULL,
    note                 text NOT NULL,
    amount_minor         bigint NOT NULL CHECK (amount_minor > 0),
    fee_minor            bigint NOT NULL CHECK (fee_minor >= 0),
    send_currency        text NOT NULL,
    rate                 numeric,
    receive_amount_minor bigint NOT NULL,
    receive_currency     text NOT NULL,
    idempotency_key      uuid,
    transaction_id       uuid,
    usage_plan           text NOT NULL,
    created_at           timestamptz NOT NULL,
    expires_at           timestamptz NOT NULL,
    submitted_at         timestamptz,
    next_check_at        timestamptz,
    completed_at         timestamptz,
    failed_at            timestamptz
);

CREATE INDEX transfers_by_account ON transfers (account_id, submitted_at);
CREATE UNIQUE INDEX transfers_idempotency_key ON transfers (account_id, idempotency_key) WHERE idempotency_key IS NOT NULL;
CREATE INDEX transfers_by_beneficiary ON transfers (beneficiary_id) WHERE beneficiary_id IS NOT NULL;
CREATE INDEX transfers_pending ON transfers (next_check_at) WHERE status = 'submitted';
CREATE INDEX transfers_unsent ON transfers (expires_at) WHERE submitted_at IS NULL;
