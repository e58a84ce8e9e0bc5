import {
  addDays,
  getTaipeiDate,
  getTaipeiInstant,
  type StockHeader,
  type Tier,
  TIER_FEATURES,
} from '@sanwen/core';
import type { Session } from '../accounts/sessions';
import type { Queryable } from '../database/pool';

type Viewer = Pick<Session, 'userId' | 'tier'>;

/** Returns how many more stocks the user may open on the Taipei day of `now`; null is unlimited. */
export async function countViewsLeft(
  database: Queryable,
  { userId, tier }: Viewer,
  now: Date,
): Promise<number | null> {
  const result = await database.query<{ viewCount: number }>(
    'SELECT cardinality(codes) AS "viewCount" FROM view_logs WHERE user_id = $1 AND view_date = $2',
    [userId, getTaipeiDate(now)],
  );
  return computeViewsLeft(tier, result.rows[0]?.viewCount ?? 0);
}

/** Returns the next midnight in Taipei. */
export function getViewsResetTime(now: Date): Date {
  return getTaipeiInstant(addDays(getTaipeiDate(now), 1));
}

export type ViewResult =
  | { outcome: 'allowed'; editionId: number; viewsLeft: number | null }
  | { outcome: 'limit_reached'; header: StockHeader }
  | { outcome: 'no_page' };

/**
 * Returns no row, and counts nothing, for a code without a page. Reopening writes nothing.
 * A first view takes the day's row lock, under which the limit is checked.
 */
const RECORD_VIEW_SQL = `
  WITH page AS (
    SELECT edition_id, header, (
      SELECT cardinality(codes) FROM view_logs
      WHERE user_id = $1 AND view_date = $2 AND $3 = ANY(codes)
    ) AS reopened_view_count
    FROM stock_pages WHERE edition_id = (SELECT edition_id FROM current_edition) AND code = $3
  ), counted AS (
    INSERT INTO view_logs AS log (user_id, view_date, codes)
    SELECT $1, $2, ARRAY[$3] FROM page WHERE reopened_view_count IS NULL
    ON CONFLICT (user_id, view_date) DO UPDATE SET codes = array_remove(log.codes, $3) || $3
    WHERE $4::integer IS NULL OR cardinality(log.codes) < $4 OR $3 = ANY(log.codes)
    RETURNING cardinality(codes) AS view_count
  )
  SELECT edition_id AS "editionId", coalesce(reopened_view_count, view_count) AS "viewCount",
         CASE WHEN coalesce(reopened_view_count, view_count) IS NULL THEN header END AS header
  FROM page LEFT JOIN counted ON true`;

type ViewRow = { editionId: number } & (
  { viewCount: number } | { viewCount: null; header: StockHeader }
);

/** Uses one of the viewer's views on `code`, unless they already opened it on that Taipei day. */
export async function recordView(
  database: Queryable,
  { userId, tier }: Viewer,
  code: string,
  now: Date,
): Promise<ViewResult> {
  const result = await database.query<ViewRow>({
    name: 'record-view',
    text: RECORD_VIEW_SQL,
    values: [userId, getTaipeiDate(now), code, TIER_FEATURES[tier].dailyViewLimit],
  });
  const [row] = result.rows;
  if (!row) return { outcome: 'no_page' };
  if (row.viewCount === null) return { outcome: 'limit_reached', header: row.header };
  return {
    outcome: 'allowed',
    editionId: row.editionId,
    viewsLeft: computeViewsLeft(tier, row.viewCount),
  };
}

/** Yesterday's rows stay, since a server whose clock lags may still count against them. */
export async function deleteOldViewLogs(database: Queryable, now: Date): Promise<void> {
  await database.query('DELETE FROM view_logs WHERE view_date < $1', [
    addDays(getTaipeiDate(now), -1),
  ]);
}

function computeViewsLeft(tier: Tier, viewCount: number): number | null {
  const limit = TIER_FEATURES[tier].dailyViewLimit;
  return limit === null ? null : Math.max(0, limit - viewCount);
}
