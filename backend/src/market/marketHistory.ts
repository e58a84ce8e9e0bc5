import { INDEX_SERIES_DAYS, type IndexDay, type IsoDate, type MarketTotals } from '@sanwen/core';
import type { Queryable } from '../database/pool';

export async function readRecentIndexDays(database: Queryable, asOf: IsoDate): Promise<IndexDay[]> {
  const result = await database.query<IndexDay>(
    `SELECT date, close, turnover_twd AS "turnoverTwd", foreign_net_twd AS "foreignNetTwd"
     FROM history.index_days WHERE date BETWEEN $1::date - $2::integer AND $1 ORDER BY date`,
    [asOf, INDEX_SERIES_DAYS],
  );
  return result.rows;
}

export async function readExchangeTotals(
  database: Queryable,
  date: IsoDate,
): Promise<MarketTotals[]> {
  const result = await database.query<MarketTotals>(
    `SELECT date, market, advancers, decliners, unchanged, foreign_net_twd AS "foreignNetTwd",
            trust_net_twd AS "trustNetTwd", dealer_net_twd AS "dealerNetTwd"
     FROM history.market_totals WHERE date = $1`,
    [date],
  );
  return result.rows;
}
