-- Up Migration
CREATE TYPE paid_tier AS ENUM ('plus', 'pro');

CREATE TABLE entitlements (
  source text,
  purchase_id text,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  tier paid_tier NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (source, purchase_id)
);
CREATE INDEX ON entitlements (user_id);
