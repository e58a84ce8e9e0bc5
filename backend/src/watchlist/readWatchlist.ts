import { CHANGE_WINDOW_DAYS, type Watchlist } from '@sanwen/core';
import type { Queryable } from '../database/pool';
import { ApiError } from '../http/apiError';

/**
 * Uses one statement, so that a publication in between cannot mix two editions. `current_edition` is
 * read by a subquery: in a join the planner expects thousands of rows, and JIT-compiles the plan.
 */
export async function readWatchlist(database: Queryable, userId: string): Promise<Watchlist> {
  const result = await database.query<Watchlist>({
    name: 'read-watchlist',
    text: `WITH watched AS (SELECT code, position FROM watch_items WHERE user_id = $1)
           SELECT as_of AS "asOf", is_sample AS "isSample",
             ARRAY(SELECT code FROM watched ORDER BY position) AS codes,
             (SELECT coalesce(json_agg(header || jsonb_build_object('sparkline', closes)
                                       ORDER BY position), '[]')
              FROM watched JOIN stock_pages USING (code) JOIN sparklines USING (edition_id, code)
              WHERE edition_id = editions.id) AS items,
             (SELECT coalesce(json_agg(stock_changes ORDER BY date DESC, position), '[]')
              FROM watched JOIN stock_changes USING (code)
              WHERE date <= as_of AND date > as_of - $2::integer) AS "recentChanges"
           FROM editions WHERE id = (SELECT edition_id FROM current_edition)`,
    values: [userId, CHANGE_WINDOW_DAYS],
  });
  const [watchlist] = result.rows;
  if (!watchlist) throw new ApiError('no_edition', 'No edition has been published yet');
  return watchlist;
}
