import { exportArchive } from '@sanwen/backend/archive/exportArchive';
import { importArchive } from '@sanwen/backend/archive/importArchive';
import {
  clearHistory,
  digestHistory,
  writeArchive,
} from '@sanwen/backend/test/archive/archiveFixture';
import {
  createScratchDatabase,
  type ScratchDatabase,
} from '@sanwen/backend/test/support/scratchDatabase';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { getLatestClosedWeekday, loadSampleMarket, SAMPLE_CODES } from '../../sampleMarket';
import { createMarketModel } from '../../sampleMarket/marketModel';
import { createProfiles } from '../../sampleMarket/profiles/createProfiles';
import {
  calibrateValuation,
  simulatePeRatios,
  simulateSecurity,
} from '../../sampleMarket/simulation/simulateSecurity';
import { createTimeline } from '../../sampleMarket/simulation/timeline';
import { createTradingCalendar } from '../../sampleMarket/tradingCalendar';

it.each([
  ['2026-10-21T13:30:00+08:00', '2026-10-21'],
  ['2026-10-21T13:29:00+08:00', '2026-10-20'],
  ['2026-10-25T20:00:00+08:00', '2026-10-23'],
  ['2026-10-26T09:00:00+08:00', '2026-10-23'],
])('at %s the latest closed weekday is %s', (instant, expectedDate) => {
  expect(getLatestClosedWeekday(new Date(instant))).toBe(expectedDate);
});

it('closes the market for Lunar New Year', () => {
  const { holidays } = createTradingCalendar('2026-10-21');
  expect(holidays).toContainEqual({ date: '2026-02-17', name: '農曆春節' });
});

it('gives every security of a full market its own code and name', () => {
  const profiles = createProfiles(createMarketModel('2026-10-21'), 2760, 270);
  expect(new Set(profiles.flatMap(({ code, name }) => [code, name])).size).toBe(2 * 2760);
});

it.each([
  ['a holiday', '2027-01-01'],
  ['a filing deadline', '2027-03-31'],
  ['the dividend season', '2028-07-17'],
  ['the last day of a year', '2030-12-31'],
])('keeps the P/E of 27 at the 82nd percentile when the end is %s', (_description, endDate) => {
  const model = createMarketModel(endDate);
  const profile = createProfiles(model, 18, 270).find(
    ({ code }) => code === SAMPLE_CODES.expensive,
  );
  const ratios = simulatePeRatios(model, calibrateValuation(model, profile!)).map((row) => row.pe!);
  expect(ratios.pop()).toBe(27);
  expect(ratios.filter((pe) => pe < 27).length / ratios.length).toBeCloseTo(0.82, 2);
});

it('keeps the fastest growers above NT$0.5 over a full-length history', () => {
  const model = createMarketModel('2026-10-21');
  const fastestGrowers = createProfiles(model, 2700, 5400)
    .filter((profile) => profile.business && profile.historyDayCount)
    .sort((first, second) => second.yearlyGrowth - first.yearlyGrowth)
    .slice(0, 20);
  const bars = fastestGrowers.flatMap(
    (profile) => simulateSecurity(createTimeline(model, profile)).bars,
  );
  expect(bars.every((bar) => bar.low > 0.5)).toBe(true);
});

describe('the smallest market', () => {
  const OPTIONS = { endDate: '2026-10-21', securityCount: 18 };
  let database: ScratchDatabase;
  let expectedDigest: Awaited<ReturnType<typeof digestHistory>>;
  beforeAll(async () => {
    database = await createScratchDatabase();
    await loadSampleMarket(database.pool, OPTIONS);
    expectedDigest = await digestHistory(database.pool);
  });
  afterAll(() => database.drop());

  it('has the same rows each time', async () => {
    await clearHistory(database.pool);
    await loadSampleMarket(database.pool, OPTIONS);
    expect(await digestHistory(database.pool)).toEqual(expectedDigest);
  });

  it('round-trips through an archive', async () => {
    const directory = await writeArchive();
    await exportArchive(database.pool, directory);
    await clearHistory(database.pool);
    await importArchive(database.pool, directory);
    expect(await digestHistory(database.pool)).toEqual(expectedDigest);
  });
});
