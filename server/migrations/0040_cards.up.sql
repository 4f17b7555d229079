CREATE TABLE cards (
    id                       uuid PRIMARY KEY,
    account_id               uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    type                     text NOT NULL CHECK (type IN ('virtual', 'physical')),
    status                   text NOT NULL CHECK (status IN
        ('ordered', 'shipped', 'inactive', 'active', 'frozen', 'lost', 'expired', 'cancelled')),
    -- Empty until the partner has accepted the order of a physical card.
    last4                    text NOT NULL CHECK (last4 ~ '^(\d{4})?$'),
    issued_at                date NOT NULL,
    valid_until              date NOT NULL,
    limit_monthly_minor      bigint NOT NULL CHECK (limit_monthly_minor > 0),
    online_enabled           boolean NOT NULL,
    atm_enabled              boolean NOT NULL,
    contactless_enabled      boolean NOT NULL,
    idempotency_key          uuid,
    delivery_line1           text NOT NULL,
    delivery_line2           text NOT NULL,
    delivery_postal_code     text NOT NULL,
    delivery_city            text NOT NULL,
    shipped_at               timestamptz,
    delivered_at             timestamptz,
    activated_at             timestamptz,
    activation_attempt_count integer NOT NULL,
    is_closed_at_partner     boolean NOT NULL,
    created_at               timestamptz NOT NULL,
    UNIQUE (account_id, idempotency_key)
);

CREATE UNIQUE INDEX cards_one_live_per_type ON cards (account_id, type)
    WHERE status NOT IN ('lost', 'expired', 'cancelled');
CREATE INDEX cards_live_by_validity ON cards (valid_until)
    WHERE status NOT IN ('lost', 'expired', 'cancelled');
CREATE INDEX cards_awaiting_production ON cards (id)
    WHERE last4 = '';
CREATE INDEX cards_awaiting_closure ON cards (id)
    WHERE status IN ('lost', 'expired', 'cancelled') AND NOT is_closed_at_partner;

CREATE TABLE card_authorizations (
    id                     uuid PRIMARY KEY,
    payment_id             text NOT NULL,
    account_id             uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    card_id                uuid NOT NULL REFERENCES cards ON DELETE CASCADE,
    transaction_id         uuid UNIQUE,
    status                 text NOT NULL CHECK (status IN
        ('challenged', 'held', 'declined', 'released', 'cleared')),
    decline_reason         text NOT NULL,
    channel                text NOT NULL CHECK (channel IN ('chip', 'contactless', 'online', 'atm')),
    merchant               text NOT NULL,
    merchant_category_code text NOT NULL,
    amount_minor           bigint NOT NULL CHECK (amount_minor > 0),
    currency               text NOT NULL,
    original_amount_minor  bigint NOT NULL,
    original_currency      text NOT NULL,
    held_minor             bigint NOT NULL,
    fee_minor              bigint NOT NULL,
    -- The plan whose free withdrawal this authorization uses, or empty.
    allowance_plan         text NOT NULL,
    created_at             timestamptz NOT NULL,
    UNIQUE (account_id, payment_id)
);

CREATE INDEX card_authorizations_by_card ON card_authorizations (card_id, created_at);
CREATE INDEX card_authorizations_held ON card_authorizations (created_at) WHERE status = 'held';

CREATE TABLE card_refunds (
    account_id     uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    refund_id      text NOT NULL,
    payment_id     text NOT NULL,
    transaction_id uuid NOT NULL,
    amount_minor   bigint NOT NULL CHECK (amount_minor > 0),
    created_at     timestamptz NOT NULL,
    PRIMARY KEY (account_id, refund_id)
);

CREATE INDEX card_refunds_by_payment ON card_refunds (account_id, payment_id);

CREATE TABLE card_challenges (
    id               uuid PRIMARY KEY,
    account_id       uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    authorization_id uuid NOT NULL UNIQUE REFERENCES card_authorizations ON DELETE CASCADE,
    result           text NOT NULL CHECK (result IN ('pending', 'approved', 'declined', 'expired')),
    is_reported      boolean NOT NULL,
    created_at       timestamptz NOT NULL,
    expires_at       timestamptz NOT NULL
);

CREATE INDEX card_challenges_by_account ON card_challenges (account_id, expires_at);
CREATE INDEX card_challenges_pending ON card_challenges (expires_at) WHERE result = 'pending';
CREATE INDEX card_challenges_unreported ON card_challenges (id) WHERE result <> 'pending' AND NOT is_reported;
