import {
  type BoardCoverage,
  FLOW_HISTORY_DAYS,
  FUND_KINDS,
  type IsoDate,
  type Market,
  type MarketContext,
  toEpochDay,
} from '@sanwen/core';
import { type Queryable, queryOne } from '../database/pool';
import { findHistoryOrigin } from '../history/writer';

/**
 * A board's report counts as stored when it lists this share of the rows of its fullest day.
 * Fewer rows come from stocks that have since changed board.
 */
const MIN_REPORT_RATIO = 0.1;

export interface EditionScope {
  market: MarketContext;
  firstFlowDate: IsoDate;
  /** History holds prices later than `market.asOf`. */
  isBackdated: boolean;
}

/** Reads the market as of `date`, or of the latest day with prices. Throws if that day has none. */
export async function readEditionScope(database: Queryable, date?: IsoDate): Promise<EditionScope> {
  const { asOf, isBackdated } = await resolveDate(database, date);
  const tradingDates = await listTradingDates(database, asOf);
  const [firstFlowDate = asOf] = tradingDates.slice(-FLOW_HISTORY_DAYS);
  const readBoard = async (board: Market): Promise<BoardCoverage> => ({
    latestPriceDay: await findLatestPriceDay(database, board, asOf),
    ...(await readFlowCoverage(database, board, firstFlowDate, asOf)),
  });
  const market = {
    asOf,
    isSample: (await findHistoryOrigin(database)) === 'sample',
    tradingDays: Int32Array.from(tradingDates, toEpochDay),
    boards: {
      TWSE: await readBoard('TWSE'),
      TPEx: await readBoard('TPEx'),
      emerging: await readBoard('emerging'),
    },
  };
  return { market, firstFlowDate, isBackdated };
}

async function resolveDate(
  database: Queryable,
  date?: IsoDate,
): Promise<{ asOf: IsoDate; isBackdated: boolean }> {
  const { firstDate, latestDate, asOf } = await queryOne<
    Record<'firstDate' | 'latestDate' | 'asOf', IsoDate | null>
  >(
    database,
    `SELECT min(date) AS "firstDate", max(date) AS "latestDate",
            (SELECT max(date) FROM history.prices WHERE date <= $1) AS "asOf"
     FROM history.prices`,
    [date ?? 'infinity'],
  );
  if (latestDate === null) {
    throw new Error(
      'Cannot publish: history holds no prices. Run "market import" or "market ingest" first.',
    );
  }
  if (asOf === null) throw new Error(`Cannot publish ${date}: prices start on ${firstDate}.`);
  if (date !== undefined && date !== asOf) {
    throw new Error(
      `Cannot publish ${date}: history holds no prices for that day. The latest earlier day with prices is ${asOf}.`,
    );
  }
  return { asOf, isBackdated: asOf < latestDate };
}

/** Each source lacks some days, so a trading day is one on which any of them has a row. */
async function listTradingDates(database: Queryable, asOf: IsoDate): Promise<IsoDate[]> {
  const selections = ['prices', 'pe', 'flows', 'index_days'].map(
    // Steps through the index on date, where DISTINCT would read every row.
    (table) => `(
      WITH RECURSIVE days (date) AS (
        SELECT min(date) FROM history.${table}
        UNION ALL
        SELECT (SELECT min(date) FROM history.${table} WHERE date > days.date)
        FROM days WHERE days.date < $1
      )
      SELECT date FROM days WHERE date <= $1
    )`,
  );
  const result = await database.query<{ date: IsoDate }>(
    `${selections.join(' UNION ')} ORDER BY date`,
    [asOf],
  );
  return result.rows.map((row) => row.date);
}

async function findLatestPriceDay(
  database: Queryable,
  board: Market,
  asOf: IsoDate,
): Promise<BoardCoverage['latestPriceDay']> {
  const { date } = await queryOne<{ date: IsoDate | null }>(
    database,
    `SELECT percentile_disc($3::float8) WITHIN GROUP (ORDER BY latest.date DESC) AS date
     FROM history.securities security,
     LATERAL (
       SELECT date FROM history.prices WHERE code = security.code AND date <= $2
       ORDER BY date DESC LIMIT 1
     ) latest
     WHERE market = $1`,
    [board, asOf, MIN_REPORT_RATIO],
  );
  return date === null ? null : toEpochDay(date);
}

async function readFlowCoverage(
  database: Queryable,
  board: Market,
  firstDate: IsoDate,
  lastDate: IsoDate,
): Promise<Pick<BoardCoverage, 'flowReportDays' | 'firstFundFlowDay'>> {
  const { rows } = await database.query<{ date: IsoDate; hasFunds: boolean }>(
    `WITH days AS (
       SELECT date, count(*) AS row_count, bool_or(kind = ANY($4)) AS "hasFunds"
       FROM history.flows JOIN history.securities USING (code)
       WHERE market = $1 AND date BETWEEN $2 AND $3 GROUP BY date
     )
     SELECT date, "hasFunds" FROM days
     WHERE row_count >= $5::float8 * (SELECT max(row_count) FROM days) ORDER BY date`,
    [board, firstDate, lastDate, FUND_KINDS, MIN_REPORT_RATIO],
  );
  const firstFundDate = rows.find((row) => row.hasFunds)?.date;
  return {
    flowReportDays: new Set(rows.map((row) => toEpochDay(row.date))),
    firstFundFlowDay: firstFundDate === undefined ? null : toEpochDay(firstFundDate),
  };
}
