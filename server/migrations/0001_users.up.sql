-- A row exists once both contacts are verified. Erasure sets email, phone and referral_code to ''.
CREATE TABLE users (
    id                    uuid PRIMARY KEY,
    email                 text NOT NULL,
    phone                 text NOT NULL,
    password_hash         bytea,
    residence_country     text NOT NULL,
    currency              text NOT NULL,
    language              text NOT NULL DEFAULT 'en',
    referral_code         text NOT NULL DEFAULT '',
    referred_by           uuid REFERENCES users ON DELETE SET NULL,
    device_hash           bytea,
    first_name            text NOT NULL DEFAULT '',
    last_name             text NOT NULL DEFAULT '',
    date_of_birth         date,
    address_line1         text NOT NULL DEFAULT '',
    address_line2         text NOT NULL DEFAULT '',
    address_city          text NOT NULL DEFAULT '',
    address_postal_code   text NOT NULL DEFAULT '',
    identity_hash         bytea,
    kyc_status            text NOT NULL DEFAULT 'none' CHECK (kyc_status IN ('none', 'pending', 'approved', 'rejected')),
    kyc_attempt_count     integer NOT NULL DEFAULT 0,
    kyc_rejection_reason  text NOT NULL DEFAULT '',
    restricted_until      timestamptz,
    created_at            timestamptz NOT NULL,
    deletion_requested_at timestamptz
);

CREATE UNIQUE INDEX users_email_key ON users (email) WHERE email <> '';
CREATE UNIQUE INDEX users_phone_key ON users (phone) WHERE phone <> '';
CREATE UNIQUE INDEX users_referral_code_key ON users (referral_code) WHERE referral_code <> '';
CREATE INDEX users_referred_by_idx ON users (referred_by) WHERE referred_by IS NOT NULL;
CREATE INDEX users_device_hash_idx ON users (device_hash);
CREATE INDEX users_identity_hash_idx ON users (identity_hash);
