-- invitee_id becomes NULL when the invitee is erased, so the inviter's total stays.
CREATE TABLE referrals (
    id            uuid PRIMARY KEY,
    inviter_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    invitee_id    uuid UNIQUE REFERENCES users ON DELETE SET NULL,
    status        text NOT NULL CHECK (status IN ('signed_up', 'rewarded', 'void')),
    months_earned integer NOT NULL,
    created_at    timestamptz NOT NULL,
    rewarded_at   timestamptz
);

CREATE INDEX referrals_by_inviter ON referrals (inviter_id, created_at);

-- Keyed hashes with no link to a user. They outlive erasure, so an identity earns one reward, ever.
CREATE TABLE rewarded_identities (
    identity_hash bytea PRIMARY KEY
);
