CREATE TABLE push_tokens (
    token      text PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    platform   text NOT NULL CHECK (platform IN ('ios', 'android'))
);

CREATE INDEX push_tokens_session_id_idx ON push_tokens (session_id);
CREATE INDEX push_tokens_user_id_idx ON push_tokens (user_id);

CREATE TABLE notification_preferences (
    user_id        uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    card_payments  boolean NOT NULL,
    money_received boolean NOT NULL,
    budget_alerts  boolean NOT NULL
);
