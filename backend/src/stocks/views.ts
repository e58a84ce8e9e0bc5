import { addDays, getTaipeiDate, getTaipeiInstant, TIER_FEATURES } from '@sanwen/core';
import type { Session } from '../accounts/sessions';
import type { Queryable } from '../database/pool';

type Viewer = Pick<Session, 'userId' | 'tier'>;

/** Returns how many more stocks the user may open on the Taipei day of `now`; null is unlimited. */
export async function countViewsLeft(
  database: Queryable,
  { userId, tier }: Viewer,
  now: Date,
): Promise<number | null> {
  const limit = TIER_FEATURES[tier].dailyViewLimit;
  if (limit === null) return null;
  const result = await database.query<{ viewCount: number }>(
    'SELECT cardinality(codes) AS "viewCount" FROM view_logs WHERE user_id = $1 AND view_date = $2',
    [userId, getTaipeiDate(now)],
  );
  return Math.max(0, limit - (result.rows[0]?.viewCount ?? 0));
}

/** Returns the next midnight in Taipei. */
export function getViewsResetTime(now: Date): Date {
  return getTaipeiInstant(addDays(getTaipeiDate(now), 1));
}
