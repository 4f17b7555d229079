-- A user has at most one account, and the two share their primary key.
CREATE TABLE accounts (
    id             uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    holder_name    text NOT NULL,
    currency       text NOT NULL,
    iban           text UNIQUE,
    bic            text,
    sort_code      text,
    account_number text,
    balance_minor  bigint NOT NULL CHECK (balance_minor >= 0),
    owed_minor     bigint NOT NULL CHECK (owed_minor >= 0),
    payable_minor  bigint NOT NULL CHECK (payable_minor >= 0),
    status         text NOT NULL,
    last_posted_at timestamptz NOT NULL,
    created_at     timestamptz NOT NULL,
    UNIQUE (sort_code, account_number)
) WITH (fillfactor = 80);

CREATE TABLE transactions (
    id                      uuid PRIMARY KEY,
    account_id              uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    kind                    text NOT NULL,
    amount_minor            bigint NOT NULL,
    fee_minor               bigint NOT NULL,
    currency                text NOT NULL,
    counterparty            text NOT NULL,
    note                    text NOT NULL,
    category                text NOT NULL,
    status                  text NOT NULL,
    failure_reason          text NOT NULL,
    transfer_id             uuid,
    card_id                 uuid,
    refunded_transaction_id uuid,
    original_amount_minor   bigint,
    original_currency       text NOT NULL,
    search_text             text NOT NULL,
    created_at              timestamptz NOT NULL
);

CREATE INDEX transactions_by_account ON transactions (account_id, created_at, id);
CREATE INDEX transactions_pending ON transactions (account_id) WHERE status = 'pending';
CREATE INDEX transactions_by_purchase ON transactions (refunded_transaction_id) WHERE refunded_transaction_id IS NOT NULL;

-- account_id is set for the member, owed and payable books, and
-- balance_after_minor for the member book only.
CREATE TABLE postings (
    id                  uuid PRIMARY KEY,
    entry_id            uuid NOT NULL,
    entry_type          text NOT NULL,
    book                text NOT NULL,
    account_id          uuid REFERENCES accounts,
    transaction_id      uuid,
    amount_minor        bigint NOT NULL,
    fee_minor           bigint NOT NULL,
    currency            text NOT NULL,
    balance_after_minor bigint,
    posted_at           timestamptz NOT NULL
);

CREATE INDEX postings_by_account ON postings (account_id, posted_at) WHERE account_id IS NOT NULL;

-- Written with each transaction, so reading a month's spending never scans its transactions.
CREATE TABLE spending_totals (
    account_id   uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    month        text NOT NULL,
    day          integer NOT NULL,
    category     text NOT NULL,
    amount_minor bigint NOT NULL,
    PRIMARY KEY (account_id, month, category, day)
) WITH (fillfactor = 80);

CREATE TABLE merchant_categories (
    account_id   uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    merchant_key text NOT NULL,
    category     text NOT NULL,
    PRIMARY KEY (account_id, merchant_key)
);
