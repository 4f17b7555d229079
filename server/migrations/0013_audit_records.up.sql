CREATE TABLE audit_records (
    id         uuid PRIMARY KEY,
    operator   text NOT NULL,
    action     text NOT NULL,
    user_id    uuid REFERENCES users ON DELETE CASCADE,
    detail     text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE INDEX audit_records_user_id_idx ON audit_records (user_id);
