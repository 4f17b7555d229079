CREATE TABLE identity_checks (
    id               uuid PRIMARY KEY,
    user_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    details          jsonb NOT NULL,
    document_type    text NOT NULL,
    document_country text NOT NULL,
    status           text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
    rejection_reason text NOT NULL,
    submitted_at     timestamptz NOT NULL,
    decided_at       timestamptz
);

CREATE INDEX identity_checks_user_id_idx ON identity_checks (user_id);
CREATE UNIQUE INDEX identity_checks_pending_key ON identity_checks (user_id) WHERE status = 'pending';

CREATE TABLE identity_photos (
    id             uuid PRIMARY KEY,
    check_id       uuid NOT NULL REFERENCES identity_checks ON DELETE CASCADE,
    kind           text NOT NULL CHECK (kind IN ('document', 'selfie')),
    content_type   text NOT NULL,
    encrypted_data bytea NOT NULL,
    UNIQUE (check_id, kind)
);

-- Ciphertext does not compress.
ALTER TABLE identity_photos ALTER COLUMN encrypted_data SET STORAGE EXTERNAL;
