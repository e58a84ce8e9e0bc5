-- Up Migration
CREATE TYPE paid_tier AS ENUM ('plus', 'pro');

-- One row per subscription, so one purchase serves one account.
CREATE TABLE entitlements (
  source text,
  -- The App Store's originalTransactionId, or Google Play's purchase token.
  purchase_id text,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  tier paid_tier NOT NULL,
  -- The end of access: it includes a grace period, and a refund moves it earlier.
  expires_at timestamptz NOT NULL,
  -- NULL when automatic renewal is off.
  renewal_tier paid_tier,
  is_in_grace_period boolean NOT NULL DEFAULT false,
  is_sandbox boolean NOT NULL DEFAULT false,
  replaced_purchase_id text,
  -- When the request that returned this state was sent to the store.
  checked_at timestamptz NOT NULL DEFAULT '-infinity',
  -- NULL once the subscription has ended.
  next_check_at timestamptz,
  PRIMARY KEY (source, purchase_id)
);
CREATE INDEX ON entitlements (user_id);
CREATE INDEX ON entitlements (replaced_purchase_id) WHERE replaced_purchase_id IS NOT NULL;
CREATE INDEX ON entitlements (next_check_at) WHERE next_check_at IS NOT NULL;
