import { expect, it } from 'vitest';
import { createPage, repeatValue, requireAvailable } from './fixtures';

const LAST_YEAR = repeatValue(100, 12);

function createRevenue(revenue: (number | undefined)[], lastRevenueMonth: string) {
  return requireAvailable(createPage({ revenue, lastRevenueMonth }).revenue);
}

it('sets each month beside the same month of last year', () => {
  const { months } = createRevenue([...LAST_YEAR, 150], '2026-01');
  expect(months[0]).toMatchObject({
    month: 1,
    currentTwd: 150_000,
    previousTwd: 100_000,
    growthPct: 50,
  });
});

it('leaves an unfiled month blank', () => {
  const { months } = createRevenue([...LAST_YEAR, 150], '2026-01');
  expect(months[1]).toMatchObject({ currentTwd: null, previousTwd: 100_000, growthPct: null });
});

it('combines January and February', () => {
  const { januaryFebruary } = createRevenue([...LAST_YEAR, 150, 60, 120], '2026-03');
  expect(januaryFebruary).toEqual({ currentTwd: 210_000, previousTwd: 200_000, growthPct: 5 });
});

it('compares the year to date with the same months of last year', () => {
  const { yearToDate } = createRevenue([...LAST_YEAR, 150, 60, 120], '2026-03');
  expect(yearToDate).toEqual({ currentTwd: 330_000, previousTwd: 300_000, growthPct: 10 });
});

it('has no year-to-date sum across a missing month', () => {
  const { yearToDate } = createRevenue([...LAST_YEAR, 150, undefined, 120], '2026-03');
  expect(yearToDate).toMatchObject({ currentTwd: null, growthPct: null });
});

it.each([0, -5])('gives no percentage on a base of %i', (base) => {
  expect(createRevenue([base, ...LAST_YEAR], '2026-01').months[0]?.growthPct).toBeNull();
});

it('stays on last year until January is filed', () => {
  expect(createRevenue(LAST_YEAR, '2025-12')).toMatchObject({ year: 2025, latestMonth: 12 });
});

it('marks the months that exceed every earlier one', () => {
  const { months } = createRevenue([...LAST_YEAR, 100, 150, 120, 151], '2026-04');
  expect(months.filter((month) => month.isRecord).map(({ month }) => month)).toEqual([2, 4]);
});

it('marks no record within the first year of filings', () => {
  const { months } = createRevenue([100, 110, 120], '2026-03');
  expect(months.filter((month) => month.isRecord)).toEqual([]);
});

it('is absent for a fund', () => {
  expect(createPage({ security: { kind: 'etf' } }).revenue).toEqual({
    isAvailable: false,
    reason: 'fund',
  });
});
