import { describe, expect, it } from 'vitest';
import {
  buildRanking,
  type MarketStock,
  type RankingFilters,
  rankingFiltersSchema,
} from '../../src';
import { createTestStock, getCodes } from './testStock';

function rankStocks(stocks: MarketStock[], filters: Partial<RankingFilters> = {}) {
  return buildRanking(stocks, rankingFiltersSchema.parse(filters));
}

describe('net rankings', () => {
  const stocks = [
    createTestStock('1101', { foreign: [9000], closes: [20] }),
    createTestStock('2330', { foreign: [1000], closes: [1000] }),
    createTestStock('2317', { foreign: [-4000] }),
    createTestStock('2303', { foreign: [-7000] }),
    createTestStock('2412', { foreign: [0] }),
  ];

  it('ranks net buying by shares', () => {
    expect(rankStocks(stocks)).toMatchObject([
      { rank: 1, code: '1101', netShares: 9000, netAmount: 180_000 },
      { rank: 2, code: '2330', netShares: 1000, netAmount: 1_000_000 },
    ]);
  });

  it('ranks by estimated amount on request', () => {
    expect(getCodes(rankStocks(stocks, { metric: 'amount' }))).toEqual(['2330', '1101']);
  });

  it('puts the largest net selling first', () => {
    expect(getCodes(rankStocks(stocks, { type: 'net_sell' }))).toEqual(['2303', '2317']);
  });

  it('counts a net of less than one lot as buying', () => {
    expect(rankStocks([createTestStock('1101', { foreign: [953] })])).toMatchObject([
      { netShares: 953 },
    ]);
  });

  it('adds the three investors for "all"', () => {
    const stock = createTestStock('1101', { foreign: [500], trust: [300], dealer: [-100] });
    expect(rankStocks([stock], { investor: 'all' })).toMatchObject([{ netShares: 700 }]);
  });

  it('sums only the days of the window', () => {
    const stock = createTestStock('1101', { foreign: [9999, 1, 2, 3, 4, 5] });
    expect(rankStocks([stock], { window: 5 })).toMatchObject([{ netShares: 15 }]);
  });

  it("values each day at that day's close across a split", () => {
    const stock = createTestStock('5904', { foreign: [1000, 10_000], closes: [800, 80] });
    expect(rankStocks([stock], { window: 5 })).toMatchObject([{ netAmount: 1_600_000 }]);
  });

  it('values a day without a bar at the latest earlier close', () => {
    const stock = createTestStock('1101', { foreign: [200], closes: [30, 35, null] });
    expect(rankStocks([stock])).toMatchObject([{ netAmount: 7000 }]);
  });

  it('leaves out a window that lacks a report', () => {
    const stock = createTestStock('1101', { foreign: [null, 1000] });
    expect(rankStocks([stock], { window: 5 })).toEqual([]);
  });

  it.each([
    ['include', ['0050', '1101']],
    ['exclude', ['1101']],
  ] as const)('applies etfs=%s', (etfs, expectedCodes) => {
    const securities = [
      createTestStock('0050', { foreign: [2000], kind: 'etf' }),
      createTestStock('1101', { foreign: [1000] }),
    ];
    expect(getCodes(rankStocks(securities, { etfs }))).toEqual(expectedCodes);
  });

  it('breaks ties by code', () => {
    const tied = ['2330', '1101', '2317'].map((code) => createTestStock(code, { foreign: [5] }));
    expect(getCodes(rankStocks(tied))).toEqual(['1101', '2317', '2330']);
  });

  it('stops at 50 rows', () => {
    const many = Array.from({ length: 60 }, (_, index) =>
      createTestStock(String(1000 + index), { foreign: [index + 1] }),
    );
    expect(rankStocks(many).at(-1)).toMatchObject({ rank: 50, code: '1010' });
  });
});

describe('streak rankings', () => {
  const stocks = [
    createTestStock('1101', { foreign: [-900, 1, 1, 1, 1] }),
    createTestStock('2330', { foreign: [500, 0, 500, 500] }),
    createTestStock('2454', { foreign: [700, 700] }),
    createTestStock('2317', { foreign: [5, -1, -1, -1] }),
  ];

  it('orders buying streaks by length, then by the total', () => {
    expect(rankStocks(stocks, { type: 'buy_streak' })).toMatchObject([
      { code: '1101', streakDays: 4 },
      { code: '2454', streakDays: 2 },
      { code: '2330', streakDays: 2 },
    ]);
  });

  it('reports a selling streak as negative days', () => {
    expect(rankStocks(stocks, { type: 'sell_streak' })).toMatchObject([
      { code: '2317', streakDays: -3 },
    ]);
  });

  it('shows the total of the window, whatever its sign', () => {
    const [first] = rankStocks(stocks, { type: 'buy_streak', window: 5 });
    expect(first).toMatchObject({ code: '1101', streakDays: 4, netShares: -896 });
  });

  it('marks a streak that reaches a missing report as a lower bound', () => {
    const stock = createTestStock('1101', { foreign: [null, 1, 1] });
    expect(rankStocks([stock], { type: 'buy_streak' })).toMatchObject([
      { streakDays: 2, isStreakLowerBound: true },
    ]);
  });
});
