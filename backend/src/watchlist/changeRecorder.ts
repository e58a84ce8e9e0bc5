import {
  assessStockAsOf,
  fromEpochDay,
  getTrackedStockState,
  type IsoDate,
  listStateChanges,
  listStreakChanges,
  type StockChange,
  toEventChange,
} from '@sanwen/core';
import type { Queryable } from '../database/pool';
import type { EditionContext, EditionPart } from '../publish/editionPart';
import {
  findBaselineDay,
  getOldestBaselineDate,
  pruneTrackedDays,
  replaceDayChanges,
  saveTrackedDay,
  type TrackedDay,
} from './trackedDays';
import { listUpcomingEvents } from './upcomingEvents';

/**
 * Returns the previous trading day if its states must be derived from history, because no recent
 * publication has stored a baseline.
 */
function getDateToDerive({ stamp, market, previousEdition }: EditionContext): IsoDate | undefined {
  const hasStoredBaseline =
    previousEdition !== null &&
    previousEdition.asOf >= getOldestBaselineDate(stamp.asOf) &&
    previousEdition.asOf <= stamp.asOf;
  const previousDay = market.tradingDays.at(-2);
  return hasStoredBaseline || previousDay === undefined ? undefined : fromEpochDay(previousDay);
}

/**
 * Records how each stock differs from the baseline, the latest earlier day. Every edition of one day
 * has the same baseline, so republishing replaces that day's changes with a complete new set.
 */
export function createChangeRecorder(context: EditionContext): EditionPart {
  const { stamp, market, historyDatabase } = context;
  const dateToDerive = getDateToDerive(context);
  const stockStates: TrackedDay['stockStates'] = {};
  const derivedStates: TrackedDay['stockStates'] = {};
  const streakChanges = new Map<string, StockChange[]>();

  async function ensureBaseline(client: Queryable): Promise<TrackedDay | undefined> {
    const storedDay = await findBaselineDay(client, stamp.asOf);
    if (storedDay || !dateToDerive) return storedDay;
    // An unpublished day announced no event.
    const derivedDay = { date: dateToDerive, stockStates: derivedStates, upcomingEventIds: [] };
    await saveTrackedDay(client, derivedDay);
    return derivedDay;
  }

  return {
    addStock({ header: { code }, history, snapshot }) {
      stockStates[code] = getTrackedStockState(snapshot.page);
      streakChanges.set(code, listStreakChanges(snapshot.streaks));
      if (dateToDerive) {
        derivedStates[code] = getTrackedStockState(assessStockAsOf(history, market, dateToDerive));
      }
    },
    async write(client) {
      const baseline = await ensureBaseline(client);
      const events = await listUpcomingEvents(historyDatabase, stamp.asOf);
      const announcedIds = new Set(baseline?.upcomingEventIds);
      const newEvents = events.filter((event) => !announcedIds.has(event.id));

      const stocks = Object.entries(stockStates).map(([code, state]) => ({
        code,
        changes: [
          ...listStateChanges(baseline?.stockStates[code] ?? state, state),
          ...newEvents.filter((event) => event.code === code).map(toEventChange),
          ...(streakChanges.get(code) ?? []),
        ],
      }));
      await replaceDayChanges(client, stamp.asOf, stocks);
      await saveTrackedDay(client, {
        date: stamp.asOf,
        stockStates,
        upcomingEventIds: events.map((event) => event.id),
      });
      await pruneTrackedDays(client, stamp.asOf);
    },
  };
}
