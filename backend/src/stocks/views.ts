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
  | { outcome: 'opened'; gzippedJson: Buffer; viewsLeft: number | null }
  | { outcome: 'limit_reached'; header: StockHeader }
  | { outcome: 'unknown_code' | 'no_edition' };

/**
 * Counts the view and reads the page in one statement, so both see the same edition. Reopening
 * writes nothing. A first view takes the day's row lock, under which the limit is checked again.
 */
const OPEN_PAGE_SQL = `
  WITH page AS (
    SELECT code, header, CASE WHEN $5 THEN paid_gzipped_json ELSE free_gzipped_json END AS body
    FROM current_edition
    LEFT JOIN stock_pages ON stock_pages.edition_id = current_edition.edition_id AND code = $3
  ), reopened AS (
    SELECT cardinality(codes) AS view_count FROM view_logs
    WHERE user_id = $1 AND view_date = $2 AND $3 = ANY(codes)
  ), counted AS (
    INSERT INTO view_logs AS log (user_id, view_date, codes)
    SELECT $1, $2, ARRAY[$3] FROM page WHERE code IS NOT NULL AND NOT EXISTS (SELECT FROM reopened)
    ON CONFLICT (user_id, view_date) DO UPDATE SET codes = array_remove(log.codes, $3) || $3
    WHERE $4::integer IS NULL OR cardinality(log.codes) < $4 OR $3 = ANY(log.codes)
    RETURNING cardinality(codes) AS view_count
  )
  SELECT view_count AS "viewCount",
         CASE WHEN view_count IS NOT NULL THEN body END AS body,
         CASE WHEN view_count IS NULL THEN header END AS header
  FROM page LEFT JOIN (TABLE reopened UNION ALL TABLE counted) allowed ON true`;

/** Opens the current edition's page of `code` in the viewer's cut, using a view unless it is free. */
export async function openStockPage(
  database: Queryable,
  { userId, tier }: Viewer,
  code: string,
  now: Date,
): Promise<ViewResult> {
  const { dailyViewLimit, hasPaidSections } = TIER_FEATURES[tier];
  const result = await database.query<{
    viewCount: number | null;
    body: Buffer | null;
    header: StockHeader | null;
  }>({
    name: 'open-stock-page',
    text: OPEN_PAGE_SQL,
    values: [userId, getTaipeiDate(now), code, dailyViewLimit, hasPaidSections],
  });
  const [row] = result.rows;
  if (!row) return { outcome: 'no_edition' };
  if (row.body) {
    return {
      outcome: 'opened',
      gzippedJson: row.body,
      viewsLeft: computeViewsLeft(tier, row.viewCount ?? 0),
    };
  }
  return row.header
    ? { outcome: 'limit_reached', header: row.header }
    : { outcome: 'unknown_code' };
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
