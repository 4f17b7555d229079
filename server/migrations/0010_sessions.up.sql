-- Revoking a session deletes its row.
CREATE TABLE sessions (
    id                          uuid PRIMARY KEY,
    user_id                     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    device_hash                 bytea NOT NULL,
    device_name                 text NOT NULL,
    refresh_token_hash          bytea NOT NULL,
    previous_refresh_token_hash bytea,
    encrypted_code_key          bytea,
    biometric_public_key        bytea,
    signature_failure_count     integer NOT NULL,
    created_at                  timestamptz NOT NULL,
    last_active_at              timestamptz NOT NULL,
    expires_at                  timestamptz NOT NULL
);

CREATE INDEX sessions_user_id_idx ON sessions (user_id);
CREATE INDEX sessions_expires_at_idx ON sessions (expires_at);

CREATE TABLE known_devices (
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    device_hash bytea NOT NULL,
    PRIMARY KEY (user_id, device_hash)
);

-- A row blocks the replay of its nonce and is the audit record, so it outlives its session.
CREATE TABLE confirmations (
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    nonce       uuid NOT NULL,
    session_id  uuid NOT NULL,
    key_type    text NOT NULL,
    http_method text NOT NULL,
    uri         text NOT NULL,
    created_at  timestamptz NOT NULL,
    PRIMARY KEY (user_id, nonce)
);
