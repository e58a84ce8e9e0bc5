import { range } from 'd3-array';
import { describe, expect, it } from 'vitest';
import { getPricePoints, toEpochDay } from '../../src';
import {
  AS_OF,
  createPage,
  listDates,
  repeatValue,
  requireAvailable,
  type StockFixture,
} from './fixtures';

describe('ranges', () => {
  it('places the close between the dated intraday extremes', () => {
    const page = createPage({
      closes: [{ high: 120, low: 100, close: 110 }, { high: 105, low: 80, close: 100 }, 90],
    });
    expect(page).toMatchObject({
      tenYearHigh: 120,
      tenYearLow: 80,
      pctFromHigh: -25,
      tenYearPosition: 0.25,
      tenYear: { highDate: '2026-08-19', lowDate: '2026-08-20' },
    });
  });

  it('counts market days, not bars', () => {
    const closes = [500, 200, ...repeatValue(undefined, 58), 100];
    expect(createPage({ closes }).high60).toBe(200);
  });

  it('ends on the last traded day of a suspended stock', () => {
    const closes = [200, 100, ...repeatValue(undefined, 100)];
    expect(createPage({ closes })).toMatchObject({ high60: 200, low60: 100 });
  });

  it('drops a high that is 2,521 trading days old', () => {
    expect(createPage({ closes: [500, 200, ...repeatValue(100, 2519)] }).tenYearHigh).toBe(200);
  });

  it.each([
    [2519, true],
    [2520, false],
  ])('marks %i days as less than ten years: %s', (dayCount, expected) => {
    const { tenYear } = createPage({ closes: repeatValue(100, dayCount) });
    expect(requireAvailable(tenYear).isLessThanTenYears).toBe(expected);
  });

  it('has no position when the high equals the low', () => {
    expect(createPage({ closes: [100, 100] })).toMatchObject({
      tenYearPosition: null,
      pctFromHigh: 0,
    });
  });
});

describe('price chart', () => {
  it('starts a period on the last bar on or before its first day', () => {
    const closes = { '2026-02-19': 70, '2026-02-20': 80, '2026-02-23': 90, [AS_OF]: 100 };
    const { ranges } = requireAvailable(createPage({ closes }).price);
    expect(ranges['6M']).toMatchObject({
      startDate: '2026-02-20',
      startClose: 80,
      changePct: 25,
      isPartial: false,
    });
  });

  it('starts a month before 31 March at the end of February', () => {
    const closes = { '2026-02-27': 80, '2026-03-02': 90, '2026-03-31': 100 };
    expect(requireAvailable(createPage({ closes }).price).ranges['1M'].startDate).toBe(
      '2026-02-27',
    );
  });

  it('marks a period that is longer than the history as partial', () => {
    const { ranges } = requireAvailable(createPage({ closes: [80, 100] }).price);
    expect(ranges['1Y']).toMatchObject({ startDate: '2026-08-20', changePct: 25, isPartial: true });
  });

  it('keeps every bar of the last year', () => {
    const price = requireAvailable(createPage({ closes: range(1000, 4000) }).price);
    const { days } = getPricePoints(price, price.ranges['1Y'].startDate);
    expect(days).toEqual(listDates(262).map(toEpochDay));
  });

  it('gives a thinned point the mean daily volume', () => {
    const price = requireAvailable(createPage({ closes: range(1000, 4000) }).price);
    expect(new Set(price.longTerm?.volumeShares)).toEqual(new Set([10_000]));
  });
});

describe('price marks', () => {
  const flatCloses = repeatValue(100, 10);
  const listMarks = (fixture: StockFixture) => requireAvailable(createPage(fixture).price).marks;

  it('marks a move that the daily limit rules out', () => {
    expect(listMarks({ closes: [...flatCloses, 80] })).toEqual([
      { date: AS_OF, kind: 'unexplained_jump', factor: 0.8, close: 80 },
    ]);
  });

  it('marks a jump across a suspension', () => {
    const closes = [...flatCloses, ...repeatValue(undefined, 7), 150];
    expect(listMarks({ closes })).toMatchObject([{ kind: 'unexplained_jump', factor: 1.5 }]);
  });

  it('marks a known split as a split', () => {
    const shareEvents = [{ exDate: AS_OF, kind: 'split', factor: 0.25 } as const];
    expect(listMarks({ closes: [...flatCloses, 25], shareEvents })).toEqual([
      { date: AS_OF, kind: 'split', factor: 0.25, close: 25 },
    ]);
  });

  it.each<[string, StockFixture]>([
    ['a move to the limit', { closes: [...flatCloses, 110] }],
    [
      'a dated dividend',
      { closes: [...flatCloses, 85], dividends: [{ year: 2026, exDate: AS_OF, cashPerShare: 10 }] },
    ],
    [
      'an undated dividend',
      { closes: [...flatCloses, 85], dividends: [{ year: 2026, exDate: null, cashPerShare: 10 }] },
    ],
    [
      'the first days of a listing',
      { closes: [...flatCloses, 150], security: { listedDate: '2026-08-19' } },
    ],
    ['an emerging stock', { closes: [...flatCloses, 150], security: { market: 'emerging' } }],
    ['a leveraged ETF', { closes: [...flatCloses, 120], security: { kind: 'etf' } }],
  ])('does not mark %s', (_name, fixture) => {
    expect(listMarks(fixture)).toEqual([]);
  });

  it('flags only the figures that span the jump', () => {
    const page = createPage({ closes: [...repeatValue(100, 500), ...repeatValue(50, 60)] });
    const isFlagged = (figure: { spansUnexplainedJump: boolean }) => figure.spansUnexplainedJump;
    const { ranges } = requireAvailable(page.price);
    expect({
      levels: requireAvailable(page.priceMap)
        .levels.filter(isFlagged)
        .map(({ id }) => id),
      years: requireAvailable(page.yearlyReturns)
        .years.filter(isFlagged)
        .map(({ year }) => year),
      periods: [ranges['1M'], ranges['6M'], requireAvailable(page.tenYear)].map(isFlagged),
    }).toEqual({ levels: ['ma120'], years: [2026], periods: [false, true, true] });
  });
});

describe('yearly returns', () => {
  const closes = { '2024-12-31': 100, '2025-12-31': 80, [AS_OF]: 88 };
  const listYears = (fixture: StockFixture) =>
    requireAvailable(createPage(fixture).yearlyReturns).years;

  it("adds the year's dividends, over the prior year-end close, to the price change", () => {
    const dividends = [
      { year: 2025, exDate: '2025-03-18', cashPerShare: 2 },
      { year: 2025, exDate: '2025-09-16', cashPerShare: 3 },
    ];
    expect(listYears({ closes, dividends })[1]).toMatchObject({
      year: 2025,
      priceChangePct: -20,
      dividendPerShare: 5,
      yieldPct: 5,
      totalPct: -15,
    });
  });

  it('gives the listing year no return', () => {
    expect(listYears({ closes })[0]).toMatchObject({
      year: 2024,
      priceChangePct: null,
      totalPct: null,
    });
  });

  it('marks only the current year as year-to-date', () => {
    expect(listYears({ closes }).map((year) => year.isYearToDate)).toEqual([false, false, true]);
  });

  it('adjusts the price and the dividend alike across a split', () => {
    const years = listYears({
      closes: { '2024-12-31': 200, '2025-12-31': 60 },
      dividends: [{ year: 2025, exDate: '2025-01-17', cashPerShare: 4 }],
      shareEvents: [{ exDate: '2025-06-18', kind: 'split', factor: 0.25 }],
    });
    expect(years[1]).toMatchObject({
      priceChangePct: 20,
      dividendPerShare: 4,
      adjustedDividendPerShare: 1,
      yieldPct: 2,
    });
  });

  it('leaves the yield blank before dividend records begin, and zero after', () => {
    const years = listYears({
      closes: { '2016-12-30': 100, '2017-12-29': 100, '2018-12-28': 100, '2019-12-31': 100 },
      dividends: [{ year: 2018, exDate: null, cashPerShare: 3 }],
    });
    expect(years.map((year) => year.yieldPct)).toEqual([null, null, 3, 0]);
  });

  it('is absent in the listing year', () => {
    expect(createPage({ closes: [100, 101] }).yearlyReturns).toEqual({
      isAvailable: false,
      reason: 'short_history',
    });
  });
});
