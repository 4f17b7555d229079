-- One row for each user who is leaving. A prospect has no account, so only erasure_due_at is set.
CREATE TABLE closures (
    user_id                  uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    beneficiary_id           uuid REFERENCES beneficiaries ON DELETE SET NULL,
    payout_id                uuid,
    is_beneficiary_requested boolean NOT NULL,
    closed_at                timestamptz,
    notified_payable_minor   bigint NOT NULL,
    erasure_due_at           timestamptz,
    erased_at                timestamptz,
    purge_due_at             timestamptz
);

CREATE INDEX closures_by_beneficiary ON closures (beneficiary_id) WHERE beneficiary_id IS NOT NULL;
CREATE INDEX closures_in_progress ON closures (user_id) WHERE closed_at IS NULL;
CREATE INDEX closures_awaiting_erasure ON closures (erasure_due_at) WHERE erased_at IS NULL;
CREATE INDEX closures_by_purge ON closures (purge_due_at);
