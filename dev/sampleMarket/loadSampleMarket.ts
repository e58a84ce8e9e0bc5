import type { ProgressListener } from '@sanwen/backend/cli/progressReporter';
import { vacuumHistory, writeHistory } from '@sanwen/backend/history/writer';
import { type DailyPe, type IndexDay, type IsoDate, isoDateSchema, isWeekday } from '@sanwen/core';
import type pg from 'pg';
import { z } from 'zod';
import { MarketAccumulator } from './marketAccumulator';
import { createMarketModel, type MarketModel } from './marketModel';
import { getItem } from './numbers';
import { createProfiles } from './profiles/createProfiles';
import type { SecurityProfile } from './profiles/profile';
import { SAMPLE_CODES } from './profiles/scenarios';
import type { Bar } from './simulation/bars';
import {
  calibrateValuation,
  FIXED_SIZE_TABLES,
  type FixedSizeRows,
  simulatePeRatios,
  simulateSecurity,
} from './simulation/simulateSecurity';
import { createTimeline } from './simulation/timeline';
import { getLatestClosedWeekday } from './tradingCalendar';

/** Every well-known security is listed by this date. */
const MIN_END_DATE = '2024-06-03';

const optionsSchema = z.object({
  /** The last trading day. */
  endDate: isoDateSchema
    .refine(
      (date) => isWeekday(date) && date >= MIN_END_DATE,
      `Expected a weekday from ${MIN_END_DATE}`,
    )
    .default(() => getLatestClosedWeekday(new Date())),
  /** SAMPLE_CODES come first, then the well-known securities by size, then invented ones. */
  securityCount: z.int().min(Object.keys(SAMPLE_CODES).length).max(4000).default(2760),
  /** Invented securities get this many trading days and up to 60 more, back to 2005 at most. */
  minHistoryDayCount: z.int().min(250).default(270),
});

export type SampleMarketOptions = z.input<typeof optionsSchema> & { onProgress?: ProgressListener };

/**
 * Writes a simulated market in one transaction. Equal options give equal rows. Daily rows are
 * held for one security at a time. Returns the trading dates, ascending.
 */
export async function loadSampleMarket(
  pool: pg.Pool,
  options: SampleMarketOptions = {},
): Promise<{ endDate: IsoDate; tradingDates: IsoDate[] }> {
  const { endDate, securityCount, minHistoryDayCount } = optionsSchema.parse(options);
  const model = createMarketModel(endDate);
  const profiles = createProfiles(model, securityCount, minHistoryDayCount).map((profile) =>
    calibrateValuation(model, profile),
  );
  const companies = profiles.filter((profile) => profile.business);
  const funds = profiles.filter((profile) => !profile.business);
  const accumulator = new MarketAccumulator(model);
  const fixedSizeRows: FixedSizeRows[] = [];

  let completed = 0;
  function* trackProgress(items: SecurityProfile[]): Generator<SecurityProfile> {
    const total = profiles.length + companies.length;
    for (const item of items) {
      options.onProgress?.({ label: 'Generating the sample market', completed, total });
      yield item;
      completed++;
    }
  }

  function* generatePrices(): Generator<Bar[]> {
    for (const profile of trackProgress(companies)) {
      const timeline = createTimeline(model, profile);
      const { bars, rows } = simulateSecurity(timeline);
      accumulator.addStock(timeline, bars, rows.flows);
      fixedSizeRows.push(rows);
      yield bars;
    }
    const fundModel = createFundModel(model, accumulator.listIndexDays());
    for (const profile of trackProgress(funds)) {
      const { bars, rows } = simulateSecurity(createTimeline(fundModel, profile));
      fixedSizeRows.push(rows);
      yield bars;
    }
  }

  function* generatePeRatios(): Generator<DailyPe[]> {
    for (const profile of trackProgress(companies)) yield simulatePeRatios(model, profile);
  }

  await writeHistory(pool, 'sample', async (writer) => {
    await writer.loadRows('prices', generatePrices());
    await writer.loadRows('pe', generatePeRatios());
    for (const table of FIXED_SIZE_TABLES) {
      const batches = fixedSizeRows.map((rows) => rows[table]);
      await writer.loadRows(table, batches);
    }
    await writer.loadRows('indexDays', [accumulator.listIndexDays()]);
    await writer.loadRows('marketTotals', [accumulator.listMarketTotals()]);
    await writer.loadRows('holidays', [model.holidays]);
  });
  await vacuumHistory(pool);
  return { endDate, tradingDates: model.days.map((day) => day.date) };
}

/** Funds follow the index that the simulated stocks add up to. */
function createFundModel(model: MarketModel, indexDays: IndexDay[]): MarketModel {
  const days = model.days.map((day, index) => ({
    ...day,
    marketCycle: Math.log(getItem(indexDays, index).close / model.endIndexLevel),
  }));
  return { ...model, days };
}
