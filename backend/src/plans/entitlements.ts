import {
  DAY_MS,
  type Entitlement,
  HOUR_MS,
  type PaidTier,
  type StoreName,
  storeNameSchema,
} from '@sanwen/core';
import { z } from 'zod';
import type { Queryable } from '../database/pool';
import type { PurchaseReference, Subscription } from './store';

/** Both stores stop retrying a failed payment within 60 days of expiry. */
const RECHECK_WINDOW_MS = 60 * DAY_MS;
const RECHECK_RETRY_DELAY_MS = HOUR_MS;

export interface EntitlementUpdate {
  userId: string;
  expiresAt: Date;
  checkedAt: Date;
  nextCheckAt: Date | null;
}

export interface DuePurchase extends PurchaseReference {
  store: StoreName;
}

interface EntitlementRow {
  source: string;
  tier: PaidTier;
  expiresAt: Date;
  renewalTier: PaidTier | null;
  isInGracePeriod: boolean;
}

/** Returns the highest unexpired entitlement of `userId`, or the free tier. */
export async function getEntitlement(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<Entitlement> {
  const result = await database.query<EntitlementRow>(
    `SELECT source, tier, expires_at AS "expiresAt", renewal_tier AS "renewalTier",
            is_in_grace_period AS "isInGracePeriod"
     FROM entitlements WHERE user_id = $1 AND expires_at > $2
     ORDER BY tier DESC, expires_at DESC LIMIT 1`,
    [userId, now],
  );
  const [row] = result.rows;
  if (!row) return { tier: 'free', expiresAt: null, subscription: null };
  const { source, tier, expiresAt, ...renewal } = row;
  const store = storeNameSchema.safeParse(source).data;
  return {
    tier,
    expiresAt: expiresAt.toISOString(),
    subscription: store ? { store, ...renewal } : null,
  };
}

/**
 * Returns the user whom `subscription` serves. In order of precedence: the account named at its
 * latest purchase, its current holder, and the holder of the purchase that it replaced.
 */
export async function findOwnerId(
  database: Queryable,
  { store, purchaseId, replacedPurchaseId, accountToken }: Subscription,
): Promise<string | undefined> {
  const result = await database.query<{ ownerId: string | null }>(
    `SELECT coalesce(
       (SELECT id FROM users WHERE id = $1),
       (SELECT user_id FROM entitlements WHERE source = $2 AND purchase_id = $3),
       (SELECT user_id FROM entitlements WHERE source = $2 AND purchase_id = $4)
     ) AS "ownerId"`,
    [z.guid().safeParse(accountToken).data, store, purchaseId, replacedPurchaseId],
  );
  return result.rows[0]?.ownerId ?? undefined;
}

export async function isReplaced(
  database: Queryable,
  { store, purchaseId }: Subscription,
): Promise<boolean> {
  const result = await database.query(
    'SELECT 1 FROM entitlements WHERE source = $1 AND replaced_purchase_id = $2',
    [store, purchaseId],
  );
  return result.rows.length > 0;
}

/** Saves `subscription` unless a later check is stored, and ends the purchase that it replaced. */
export async function saveEntitlement(
  database: Queryable,
  subscription: Subscription,
  update: EntitlementUpdate,
): Promise<void> {
  await database.query(
    `INSERT INTO entitlements (
       source, purchase_id, tier, renewal_tier, is_in_grace_period, is_sandbox,
       replaced_purchase_id, user_id, expires_at, checked_at, next_check_at
     ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT (source, purchase_id) DO UPDATE SET
       tier = excluded.tier,
       renewal_tier = excluded.renewal_tier,
       is_in_grace_period = excluded.is_in_grace_period,
       replaced_purchase_id =
         coalesce(excluded.replaced_purchase_id, entitlements.replaced_purchase_id),
       user_id = excluded.user_id,
       expires_at = excluded.expires_at,
       checked_at = excluded.checked_at,
       next_check_at = excluded.next_check_at
     WHERE entitlements.checked_at <= excluded.checked_at`,
    [
      subscription.store,
      subscription.purchaseId,
      subscription.tier,
      subscription.renewalTier,
      subscription.status === 'grace_period',
      subscription.isSandbox,
      subscription.replacedPurchaseId,
      update.userId,
      update.expiresAt,
      update.checkedAt,
      update.nextCheckAt,
    ],
  );
  if (subscription.replacedPurchaseId === null) return;
  await database.query(
    `UPDATE entitlements SET expires_at = least(expires_at, $3), next_check_at = NULL
     WHERE source = $1 AND purchase_id = $2`,
    [subscription.store, subscription.replacedPurchaseId, update.checkedAt],
  );
}

/** Returns up to `limit` purchases that are due a check, and schedules a retry for each. */
export async function claimDuePurchases(
  database: Queryable,
  now: Date,
  limit: number,
): Promise<DuePurchase[]> {
  const retryAt = new Date(now.getTime() + RECHECK_RETRY_DELAY_MS);
  const earliestExpiry = new Date(now.getTime() - RECHECK_WINDOW_MS);
  const result = await database.query<DuePurchase>(
    `UPDATE entitlements
     SET next_check_at = CASE WHEN expires_at > $3 THEN $2::timestamptz END
     WHERE (source, purchase_id) IN (
       SELECT source, purchase_id FROM entitlements WHERE next_check_at <= $1
       ORDER BY next_check_at LIMIT $4 FOR UPDATE SKIP LOCKED
     )
     RETURNING source AS store, purchase_id AS "purchaseId", is_sandbox AS "isSandbox"`,
    [now, retryAt, earliestExpiry, limit],
  );
  return result.rows;
}
