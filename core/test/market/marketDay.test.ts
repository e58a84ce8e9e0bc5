import { describe, expect, it } from 'vitest';
import {
  computeBoardFigures,
  getIndexQuote,
  listUnreportedBoards,
  type MarketTotals,
  toEpochDay,
} from '../../src';
import { createTestStock } from './testStock';

const STOCKS = [
  createTestStock('2330', { changePct: 1, foreign: [100], trust: [-20], closes: [1000] }),
  createTestStock('2412', { changePct: 0 }),
  createTestStock('1589', { changePct: null }),
  createTestStock('0050', { kind: 'etf', changePct: 2, dealer: [300], closes: [100] }),
  createTestStock('6488', { market: 'TPEx', changePct: -3, foreign: [-10], closes: [500] }),
];

const UNREPORTED_TPEX_STOCK = createTestStock('6488', { market: 'TPEx', foreign: [null] });

const TWSE_TOTALS: MarketTotals = {
  date: '2026-08-21',
  market: 'TWSE',
  advancers: 764,
  decliners: 150,
  unchanged: 50,
  foreignNetTwd: 7_000_000,
  trustNetTwd: 2_000_000,
  dealerNetTwd: -1_000_000,
};

describe('breadth', () => {
  it('counts the common stocks that traded', () => {
    expect(computeBoardFigures(STOCKS, []).breadth).toEqual({
      advancers: 1,
      decliners: 1,
      unchanged: 1,
    });
  });

  it("prefers an exchange's own counts, board by board", () => {
    expect(computeBoardFigures(STOCKS, [TWSE_TOTALS]).breadth).toEqual({
      advancers: 764,
      decliners: 151,
      unchanged: 50,
    });
  });

  it("keeps each board's counts", () => {
    expect(computeBoardFigures(STOCKS, [TWSE_TOTALS]).breadthByBoard).toEqual({
      TWSE: { advancers: 764, decliners: 150, unchanged: 50 },
      TPEx: { advancers: 0, decliners: 1, unchanged: 0 },
    });
  });
});

describe('institutional totals', () => {
  it('estimates from every security, ETFs included', () => {
    expect(computeBoardFigures(STOCKS, []).instTotals).toEqual({
      foreign: 95_000,
      trust: -20_000,
      dealer: 30_000,
      isEstimate: true,
    });
  });

  it('is exact when both exchanges give totals', () => {
    const totals = [TWSE_TOTALS, { ...TWSE_TOTALS, market: 'TPEx' as const }];
    expect(computeBoardFigures(STOCKS, totals).instTotals).toEqual({
      foreign: 14_000_000,
      trust: 4_000_000,
      dealer: -2_000_000,
      isEstimate: false,
    });
  });

  it('stays an estimate when one board is derived', () => {
    expect(computeBoardFigures(STOCKS, [TWSE_TOTALS]).instTotals).toMatchObject({
      foreign: 6_995_000,
      isEstimate: true,
    });
  });

  it('is null when a board has no report at all', () => {
    expect(computeBoardFigures([STOCKS[0]!, UNREPORTED_TPEX_STOCK], []).instTotals).toBeNull();
  });

  it('names the board whose report is missing', () => {
    expect(listUnreportedBoards([STOCKS[0]!, UNREPORTED_TPEX_STOCK], 5)).toEqual(['TPEx']);
  });
});

describe('index quote', () => {
  const market = {
    asOf: '2026-08-21',
    tradingDays: Int32Array.from(['2026-08-19', '2026-08-20', '2026-08-21'].map(toEpochDay)),
  };

  function quoteIndex(closesByDate: Record<string, number>) {
    const indexDays = Object.entries(closesByDate).map(([date, close]) => ({
      date,
      close,
      turnoverTwd: 500,
      foreignNetTwd: null,
    }));
    return getIndexQuote(indexDays, market);
  }

  it('compares with the previous trading day', () => {
    expect(quoteIndex({ '2026-08-20': 20_000, '2026-08-21': 20_100.1 })).toEqual({
      close: 20_100.1,
      change: 100.1,
      changePct: 0.5005,
      turnover: 500,
    });
  });

  it('has no change when the previous trading day is missing', () => {
    expect(quoteIndex({ '2026-08-19': 20_000, '2026-08-21': 20_100 })).toMatchObject({
      change: null,
      changePct: null,
    });
  });

  it("never presents an earlier close as today's", () => {
    expect(quoteIndex({ '2026-08-20': 20_000 })).toBeNull();
  });
});
