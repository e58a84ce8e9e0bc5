-- Up Migration
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_id text NOT NULL UNIQUE,
  -- The contact address, set only once it is confirmed.
  email text UNIQUE,
  created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  signed_in_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE passkeys (
  credential_id text PRIMARY KEY,
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  user_handle text NOT NULL,
  public_key bytea NOT NULL,
  signature_counter bigint NOT NULL
);
CREATE INDEX ON passkeys (user_handle);

CREATE TABLE apple_identities (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  email text,
  refresh_token text
);

-- One visit to the sign-in page, from the authorization request to the redirect.
CREATE TABLE sign_in_attempts (
  token_hash bytea PRIMARY KEY,
  method text NOT NULL,
  intent text NOT NULL,
  language text NOT NULL,
  redirect_uri text NOT NULL,
  state text NOT NULL,
  nonce text NOT NULL,
  code_challenge text NOT NULL,
  passkey_challenge text,
  -- The WebAuthn user handle that a passkey registered in this attempt gets.
  user_handle text NOT NULL,
  recovered_user_id uuid REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

CREATE TABLE authorization_codes (
  code_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  method text NOT NULL,
  nonce text NOT NULL,
  code_challenge text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE email_codes (
  -- The token of the session (confirmation) or sign-in attempt (recovery) that requested the code.
  requester_token_hash bytea PRIMARY KEY,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  code_hash bytea NOT NULL,
  guess_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- Unlogged: a crash only resets the counters.
CREATE UNLOGGED TABLE rate_limits (
  key_hash bytea PRIMARY KEY,
  hit_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
