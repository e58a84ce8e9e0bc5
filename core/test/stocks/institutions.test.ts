import { describe, expect, it } from 'vitest';
import { computeFlowStreak, toEpochDay } from '../../src';
import {
  AS_OF,
  createBoard,
  createMarket,
  createPage,
  listDates,
  repeatValue,
  requireAvailable,
} from './fixtures';

const ZERO_NETS = { foreign: 0, trust: 0, dealer: 0 };

function createMarketWithoutReport(missingDate: string) {
  const reportDates = listDates(250).filter((date) => date !== missingDate);
  return createMarket(createBoard({ flowReportDays: new Set(reportDates.map(toEpochDay)) }));
}

describe('flow windows', () => {
  it('sums shares over 5, 20 and 60 market days', () => {
    const page = createPage({ flows: repeatValue({ foreign: 953, trust: -2, dealer: 1 }, 100) });
    expect(page).toMatchObject({
      inst5: { foreign: 4765, trust: -10, dealer: 5 },
      inst20: { foreign: 19_060, trust: -40, dealer: 20 },
      inst60: { foreign: 57_180, trust: -120, dealer: 60 },
    });
  });

  it('counts absence from a complete report as zero', () => {
    const page = createPage({ flows: [{ foreign: 7 }, ...repeatValue(undefined, 5)] });
    expect(page).toMatchObject({ inst5: ZERO_NETS, inst20: { foreign: 7 } });
  });

  it('leaves a window with a missing report incomplete', () => {
    const page = createPage(
      { flows: [{ foreign: 7, trust: 7 }] },
      createMarketWithoutReport('2026-08-10'),
    );
    expect(page).toMatchObject({
      inst5: { foreign: 7 },
      inst20: null,
      verdicts: { institutions: null },
    });
    expect(requireAvailable(page.institutions).windows[1]).toMatchObject({
      dayCount: 20,
      reportedDayCount: 19,
      netShares: { foreign: 7 },
    });
  });

  it('charts a missing report as null', () => {
    const page = createPage({ flows: [{ foreign: 7 }] }, createMarketWithoutReport('2026-08-20'));
    expect(requireAvailable(page.institutions).daily.foreign.slice(-3)).toEqual([0, null, 7]);
  });

  it('does not count reports from before they covered funds', () => {
    const market = createMarket(createBoard({ firstFundFlowDay: toEpochDay('2026-07-06') }));
    expect(createPage({ security: { kind: 'etf' } }, market)).toMatchObject({
      inst20: ZERO_NETS,
      inst60: null,
    });
  });

  it('gives a suspended stock zeros', () => {
    const page = createPage({ closes: [10, ...repeatValue(undefined, 90)] });
    expect(page).toMatchObject({ inst60: ZERO_NETS, verdicts: { institutions: 'mixed' } });
  });

  it.each([
    [{ delistedDate: '2026-08-03' }, 'delisted'],
    [{ market: 'emerging' }, 'emerging'],
  ] as const)('gives %j no windows and no verdict', (security, reason) => {
    expect(createPage({ security })).toMatchObject({
      inst5: null,
      verdicts: { institutions: null },
      institutions: { isAvailable: false, reason },
    });
  });

  it.each([
    [-2500, -25],
    [20_000, undefined],
  ])('reports a daily net of %i in 10,000 shares as %s percent of volume', (foreign, expected) => {
    const page = createPage({ closes: repeatValue(100, 30), flows: repeatValue({ foreign }, 5) });
    expect(requireAvailable(page.institutions).windows[0]?.netPctOfVolume?.foreign).toBe(expected);
  });
});

describe('institutions verdict', () => {
  it.each([
    [953, 1, 'buying'],
    [-1, -953, 'selling'],
    [5000, -1, 'mixed'],
    [5000, 0, 'mixed'],
  ])('reads foreign %i and trust %i as %s', (foreign, trust, expected) => {
    expect(createPage({ flows: [{ foreign, trust, dealer: -1e6 }] }).verdicts.institutions).toBe(
      expected,
    );
  });
});

describe('streaks', () => {
  it.each([
    [
      'a change of sign',
      [5, -1, 2, 3],
      { direction: 'buying', dayCount: 2, netShares: 5, isLowerBound: false },
    ],
    [
      'a zero',
      [-5, 0, -2],
      { direction: 'selling', dayCount: 1, netShares: -2, isLowerBound: false },
    ],
    [
      'a zero today',
      [5, 5, 0],
      { direction: null, dayCount: 0, netShares: 0, isLowerBound: false },
    ],
    [
      'a missing report',
      [5, null, 5],
      { direction: 'buying', dayCount: 1, netShares: 5, isLowerBound: true },
    ],
    [
      'the start of history',
      [5, 5],
      { direction: 'buying', dayCount: 2, netShares: 10, isLowerBound: true },
    ],
  ])('end at %s', (_name, nets, expected) => {
    expect(computeFlowStreak(nets)).toEqual(expected);
  });

  it("are unknown while today's report is missing", () => {
    const page = createPage(
      { flows: [{ foreign: 7 }, undefined] },
      createMarketWithoutReport(AS_OF),
    );
    expect(requireAvailable(page.institutions).streaks).toBeNull();
  });
});
