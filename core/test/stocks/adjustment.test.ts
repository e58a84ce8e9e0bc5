import { describe, expect, it } from 'vitest';
import { toEpochDay } from '../../src';
import {
  AS_OF,
  createBoard,
  createMarket,
  createPage,
  createSnapshot,
  repeatValue,
} from './fixtures';

describe('change against the reference price', () => {
  it('is 0% when a par change takes 885 to 88.5', () => {
    const page = createPage({
      closes: [885, 88.5],
      shareEvents: [{ exDate: AS_OF, kind: 'split', factor: 0.1 }],
    });
    expect(page).toMatchObject({ close: 88.5, change: 0, changePct: 0 });
  });

  it('is 0% when a capital reduction takes 80.8 to 187', () => {
    const page = createPage({
      closes: [80.8, undefined, undefined, 187],
      shareEvents: [{ exDate: AS_OF, kind: 'capital_reduction', factor: 187 / 80.8 }],
    });
    expect(page.changePct).toBe(0);
  });

  it('subtracts the cash dividend from the previous close', () => {
    const page = createPage({
      closes: [91.9, 89.1],
      dividends: [{ year: 2026, exDate: AS_OF, cashPerShare: 0.45 }],
    });
    expect(page.changePct).toBeCloseTo(-2.57, 2);
  });

  it('subtracts the dividend before it applies the factor', () => {
    const page = createPage({
      closes: [110, 80],
      dividends: [{ year: 2026, exDate: AS_OF, cashPerShare: 10 }],
      shareEvents: [{ exDate: AS_OF, kind: 'ex_rights', factor: 0.8 }],
    });
    expect(page.changePct).toBe(0);
  });

  it.each([
    ['the next trading day', ['2026-08-18', '2026-08-20']],
    ['no later day', ['2026-08-18', '2026-08-20', '2026-08-21']],
  ])('applies a dividend dated on a typhoon day to %s', (_name, dates) => {
    const fixture = {
      closes: { '2026-08-18': 20, '2026-08-20': 19, '2026-08-21': 19 },
      dividends: [{ year: 2026, exDate: '2026-08-19', cashPerShare: 1 }],
    };
    expect(createPage(fixture, createMarket(createBoard(), dates)).changePct).toBe(0);
  });

  it('is null on the first bar', () => {
    expect(createPage({ closes: [50] })).toMatchObject({ change: null, changePct: null });
  });
});

describe('adjusted history', () => {
  const split = { exDate: '2026-08-20', kind: 'split', factor: 0.25 } as const;

  it('restates earlier prices and volumes in the shares of today', () => {
    const { adjustedBars } = createSnapshot({ closes: [200, 50, 51], shareEvents: [split] });
    expect([...adjustedBars.closes]).toEqual([50, 50, 51]);
    expect([...adjustedBars.volumeShares]).toEqual([40_000, 10_000, 10_000]);
  });

  it('compounds successive events', () => {
    const shareEvents = [split, { ...split, exDate: AS_OF, factor: 0.5 }];
    const { adjustedBars } = createSnapshot({ closes: [200, 50, 25], shareEvents });
    expect([...adjustedBars.closes]).toEqual([25, 25, 25]);
  });

  it('ignores cash dividends', () => {
    const dividends = [{ year: 2026, exDate: AS_OF, cashPerShare: 5 }];
    expect(createPage({ closes: [100, 95], dividends }).tenYearHigh).toBe(100);
  });

  it('ignores a future event', () => {
    const shareEvents = [{ ...split, exDate: '2026-08-24' }];
    expect(createPage({ closes: [200, 200], shareEvents })).toMatchObject({
      tenYearLow: 200,
      marketCap: 200_000_000,
    });
  });

  it('ignores an event until the stock trades again', () => {
    const page = createPage({ closes: [200, undefined, undefined], shareEvents: [split] });
    expect(page).toMatchObject({ close: 200, tenYearHigh: 200, marketCap: 200_000_000 });
  });

  it.each([
    ['dated before the event', '2026-03-02', 1],
    ['dated on the day of the event', '2026-08-20', 1],
    ['dated after the event', AS_OF, 4],
    ["undated, in the event's year", null, 1],
  ])('adjusts a dividend of 4 %s', (_name, exDate, expected) => {
    const dividends = [{ year: 2026, exDate, cashPerShare: 4 }];
    const { adjustedDividends } = createSnapshot({
      closes: [200, 50, 51],
      shareEvents: [split],
      dividends,
    });
    expect(adjustedDividends[0]).toMatchObject({ cashPerShare: 4, adjustedCashPerShare: expected });
  });

  it.each([
    ['before', '2026-07-01', 200_000_000],
    ['after', AS_OF, 50_000_000],
  ])('computes market cap from a share count dated %s a split', (_name, sharesDate, expected) => {
    const page = createPage({
      closes: [200, 50, 50],
      shareEvents: [split],
      security: { sharesDate },
    });
    expect(page.marketCap).toBe(expected);
  });

  it('has no market cap without a share count', () => {
    expect(createPage({ security: { sharesOutstanding: null } }).marketCap).toBeNull();
  });
});

describe('trading status', () => {
  it('shows a suspended stock with its last close and that date', () => {
    const page = createPage({ closes: [12.5, undefined, undefined] });
    expect(page).toMatchObject({ status: 'suspended', close: 12.5, closeDate: '2026-08-19' });
  });

  it("does not call a stock suspended when its board's data is late", () => {
    const market = createMarket(createBoard({ latestPriceDay: toEpochDay('2026-08-19') }));
    expect(createPage({ closes: [12.5, undefined, undefined] }, market).status).toBe('trading');
  });

  it.each([
    [5, 'trading'],
    [40, 'suspended'],
  ])('calls an emerging stock without a trade for %i days %s', (idleDayCount, expected) => {
    const closes = [30, ...repeatValue(undefined, idleDayCount)];
    expect(createPage({ closes, security: { market: 'emerging' } }).status).toBe(expected);
  });

  it.each([
    [AS_OF, 'delisted'],
    ['2026-09-01', 'trading'],
  ])('calls a stock with the delisting date %s %s', (delistedDate, expected) => {
    expect(createPage({ security: { delistedDate } }).status).toBe(expected);
  });

  it('gives a security without prices nulls and reasons, not zeros', () => {
    const absent = { isAvailable: false, reason: 'no_prices' };
    expect(createPage({ closes: [] })).toMatchObject({
      status: 'no_prices',
      close: null,
      marketCap: null,
      tenYearLow: null,
      low60: null,
      rsi14: null,
      inst20: null,
      price: absent,
      priceMap: absent,
      tenYear: absent,
      yearlyReturns: absent,
      technicals: absent,
      institutions: absent,
    });
  });
});
