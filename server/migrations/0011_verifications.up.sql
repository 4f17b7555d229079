CREATE TABLE verifications (
    id            uuid PRIMARY KEY,
    purpose       text NOT NULL,
    user_id       uuid REFERENCES users ON DELETE CASCADE,
    session_id    uuid REFERENCES sessions ON DELETE CASCADE,
    email         text NOT NULL,
    phone         text NOT NULL,
    language      text NOT NULL,
    payload       jsonb NOT NULL,
    step_index    integer NOT NULL,
    code_hash     bytea NOT NULL,
    failure_count integer NOT NULL,
    sent_at       timestamptz NOT NULL,
    created_at    timestamptz NOT NULL
);

CREATE INDEX verifications_user_id_idx ON verifications (user_id);
CREATE INDEX verifications_session_id_idx ON verifications (session_id);
CREATE INDEX verifications_created_at_idx ON verifications (created_at);

-- A row is deleted once its message is sent.
CREATE TABLE outbox_messages (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    channel         text NOT NULL CHECK (channel IN ('email', 'sms')),
    recipient       text NOT NULL,
    subject         text NOT NULL,
    body            text NOT NULL,
    attempt_count   integer NOT NULL,
    next_attempt_at timestamptz NOT NULL
);

CREATE INDEX outbox_messages_user_id_idx ON outbox_messages (user_id);
CREATE INDEX outbox_messages_next_attempt_at_idx ON outbox_messages (next_attempt_at);
