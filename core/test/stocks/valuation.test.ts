import { range } from 'd3-array';
import { describe, expect, it } from 'vitest';
import { getDisplayPercentile, getValuationVerdict } from '../../src';
import {
  createPage,
  listDates,
  repeatValue,
  requireAvailable,
  type StockFixture,
  TRADING_DAY_COUNT,
} from './fixtures';

const createValuation = (fixture: StockFixture) => requireAvailable(createPage(fixture).valuation);

describe('P/E percentile', () => {
  it('reads expensive at a P/E of 27 with 82% of earlier days below it', () => {
    const page = createPage({ pe: [...repeatValue(20, 82), ...repeatValue(30, 18), 27] });
    expect(page).toMatchObject({
      pePercentile: 82,
      verdicts: { valuation: 'expensive' },
      valuation: { pe: 27, displayPercentile: 82, dayCount: 100, lowerDayCount: 82 },
    });
  });

  it('counts only days strictly below today', () => {
    expect(createPage({ pe: [10, 15, 15, 15, 15] }).pePercentile).toBe(25);
  });

  it('leaves loss days out of both counts', () => {
    expect(createPage({ pe: [10, NaN, NaN, 20, 15] }).pePercentile).toBe(50);
  });

  it.each([
    ['not_published', [10, 12, NaN]],
    ['missing', [10, 12, undefined]],
    ['no_earlier_days', [NaN, NaN, 12]],
  ])('has no verdict, for the reason %s', (noPercentileReason, pe) => {
    expect(createPage({ pe })).toMatchObject({
      pePercentile: null,
      verdicts: { valuation: null },
      valuation: { noPercentileReason },
    });
  });

  it("uses the latest P/E published since a suspended stock's last trade", () => {
    const valuation = createValuation({
      closes: [100, undefined, undefined],
      pe: [10, 11, 12, NaN],
    });
    expect(valuation).toMatchObject({ pe: 12, peDate: '2026-08-20', dayCount: 2 });
  });

  it.each([
    [20, 'cheap', 20],
    [20.2, 'fair', 21],
    [79.8, 'fair', 79],
    [80, 'expensive', 80],
  ])('judges %d as %s and displays %i', (percentile, verdict, displayed) => {
    expect([getValuationVerdict(percentile), getDisplayPercentile(percentile)]).toEqual([
      verdict,
      displayed,
    ]);
  });

  it('ranks within the last five years beside the whole history', () => {
    const valuation = createValuation({
      pe: [...repeatValue(10, 1400), ...repeatValue(30, 1400), 20],
    });
    expect(valuation).toMatchObject({ displayPercentile: 50, fiveYearDisplayPercentile: 0 });
  });

  it('has no five-year percentile for a shorter history', () => {
    expect(createValuation({ pe: range(1, 300) }).fiveYearDisplayPercentile).toBeNull();
  });
});

describe('P/E history', () => {
  it('puts the bands at the values that rank 20th, 50th and 80th', () => {
    expect(createValuation({ pe: [...range(100, 0, -1), 5] }).bands).toEqual({
      cheap: 21,
      median: 51,
      expensive: 81,
    });
  });

  it.each([
    [249, true],
    [250, false],
  ])('marks %i earlier days as short: %s', (dayCount, expected) => {
    expect(createValuation({ pe: repeatValue(10, dayCount + 1) }).isShortHistory).toBe(expected);
  });

  it('starts on the first day with a P/E', () => {
    expect(createValuation({ pe: [NaN, 10, 11] }).firstDate).toBe('2026-08-20');
  });

  it.each<[string, string, StockFixture]>([
    ['complete', 'since_2005', { pe: repeatValue(10, TRADING_DAY_COUNT) }],
    [
      'complete since a later listing',
      'since_listing',
      { pe: repeatValue(10, 300), security: { listedDate: listDates(300)[0] } },
    ],
    ['late to start', 'incomplete', { pe: repeatValue(10, 300) }],
    [
      'missing two months',
      'incomplete',
      {
        pe: range(TRADING_DAY_COUNT).map((index) => (index > 900 && index < 945 ? undefined : 10)),
      },
    ],
    [
      'missing every tenth day',
      'incomplete',
      { pe: range(TRADING_DAY_COUNT).map((index) => (index % 10 === 5 ? undefined : 10)) },
    ],
  ])('describes a history that is %s as %s', (_name, expected, fixture) => {
    expect(createValuation(fixture).coverage).toBe(expected);
  });

  it.each([
    ['missing', undefined],
    ['not_published', NaN],
  ])('breaks the line at a gap of the kind %s', (kind, gapValue) => {
    const valuation = createValuation({ pe: [10, ...repeatValue(gapValue, 40), 12, 13] });
    expect(valuation).toMatchObject({
      series: { values: [10, null, 12, 13] },
      gaps: [{ kind, startDate: '2026-06-25', endDate: '2026-08-19' }],
    });
  });

  it.each([
    [{ kind: 'etf' }, 'fund'],
    [{ kind: 'preferred_stock' }, 'preferred_stock'],
    [{ market: 'emerging' }, 'emerging'],
    [{}, 'no_data'],
  ] as const)('is absent for %j with the reason %s', (security, reason) => {
    expect(createPage({ security }).valuation).toEqual({ isAvailable: false, reason });
  });
});
