-- Every table that holds a user's data cascades from this one, so one DELETE wipes an account.
CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  -- Numbers this user's synced changes. The row's lock makes them commit in that order.
  last_seq bigint NOT NULL DEFAULT 0,
  -- Changed after a restore from backup. A phone that sees a new one sends all its records again.
  sync_epoch uuid NOT NULL DEFAULT gen_random_uuid()
);

-- One row for each address that has asked for a code and not yet used it.
CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  requests integer NOT NULL DEFAULT 1,
  requests_reset_at timestamptz NOT NULL,
  code_hash text,
  salt text,
  expires_at timestamptz,
  guesses integer NOT NULL DEFAULT 0
);

CREATE TABLE tokens (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX tokens_by_user ON tokens (user_id);
CREATE INDEX tokens_by_expiry ON tokens (expires_at);

CREATE TABLE identities (
  provider text NOT NULL CHECK (provider IN ('apple', 'google')),
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Apple's, kept only to be revoked when the account is deleted.
  refresh_token text,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX identities_by_user ON identities (user_id);
