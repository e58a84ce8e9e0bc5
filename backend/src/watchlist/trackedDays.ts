import {
  addDays,
  type IsoDate,
  MAX_CLOSURE_DAYS,
  type StockChange,
  type TrackedStockState,
} from '@sanwen/core';
import type { Queryable } from '../database/pool';

/** One trading day's baseline for change detection. */
export interface TrackedDay {
  date: IsoDate;
  stockStates: Record<string, TrackedStockState>;
  upcomingEventIds: string[];
}

/** An earlier day is too old to compare with `asOf`, and is pruned. */
export function getOldestBaselineDate(asOf: IsoDate): IsoDate {
  return addDays(asOf, -MAX_CLOSURE_DAYS);
}

/** Reads the latest tracked day before `asOf`. */
export async function findBaselineDay(
  database: Queryable,
  asOf: IsoDate,
): Promise<TrackedDay | undefined> {
  const result = await database.query<TrackedDay>(
    `SELECT date, stock_states AS "stockStates", upcoming_event_ids AS "upcomingEventIds"
     FROM tracked_days WHERE date >= $1 AND date < $2 ORDER BY date DESC LIMIT 1`,
    [getOldestBaselineDate(asOf), asOf],
  );
  return result.rows[0];
}

export async function saveTrackedDay(database: Queryable, day: TrackedDay): Promise<void> {
  await database.query(
    `INSERT INTO tracked_days (date, stock_states, upcoming_event_ids) VALUES ($1, $2, $3)
     ON CONFLICT (date) DO UPDATE SET stock_states = $2, upcoming_event_ids = $3`,
    [day.date, day.stockStates, day.upcomingEventIds],
  );
}

export async function replaceDayChanges(
  database: Queryable,
  date: IsoDate,
  stocks: { code: string; changes: StockChange[] }[],
): Promise<void> {
  await database.query('DELETE FROM stock_changes WHERE date = $1', [date]);
  await database.query(
    `INSERT INTO stock_changes (code, date, changes)
     SELECT code, $1, changes FROM json_to_recordset($2) AS stock (code text, changes json)`,
    [date, JSON.stringify(stocks.filter((stock) => stock.changes.length > 0))],
  );
}

export async function pruneTrackedDays(database: Queryable, asOf: IsoDate): Promise<void> {
  const oldestDate = getOldestBaselineDate(asOf);
  await database.query('DELETE FROM tracked_days WHERE date < $1', [oldestDate]);
  await database.query('DELETE FROM stock_changes WHERE date < $1', [oldestDate]);
}
