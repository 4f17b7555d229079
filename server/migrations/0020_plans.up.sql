CREATE TABLE subscriptions (
    user_id       uuid PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
    purchase_id   text    NOT NULL,
    receipt       text    NOT NULL,
    billed_period text    NOT NULL CHECK (billed_period IN ('', 'month', 'year')),
    paid_through  date,
    will_renew    boolean NOT NULL,
    bonus_start   date    NOT NULL,
    bonus_months  integer NOT NULL CHECK (bonus_months >= 0),
    bonus_days    integer NOT NULL CHECK (bonus_days >= 0),
    premium_until date    NOT NULL
);

CREATE INDEX subscriptions_renewal_idx ON subscriptions (paid_through) WHERE will_renew;

CREATE TABLE store_purchases (
    id      text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE
);

CREATE INDEX store_purchases_user_idx ON store_purchases (user_id);

CREATE TABLE usage_counters (
    user_id             uuid    NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    month               text    NOT NULL,
    plan                text    NOT NULL CHECK (plan IN ('free', 'premium')),
    free_transfers_used integer NOT NULL,
    free_atm_used       integer NOT NULL,
    sent_minor          bigint  NOT NULL,
    PRIMARY KEY (user_id, month, plan)
);
