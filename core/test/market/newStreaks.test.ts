import { describe, expect, it } from 'vitest';
import { buildDailySummary, computeBoardFigures, listNewStreaks } from '../../src';
import { createTestStock, getCodes } from './testStock';

describe('new streaks', () => {
  it('lists a streak on its third day with its three-day total', () => {
    const stock = createTestStock('2330', { trust: [-50, 1, 2, 3] });
    expect(listNewStreaks([stock]).trust.buying).toMatchObject([
      { code: '2330', netShares: 6, netAmount: 60 },
    ]);
  });

  it.each([
    ['its second day', [1, 1]],
    ['its fourth day', [1, 1, 1, 1]],
    ['a zero inside it', [1, 1, 0, 1]],
    ['a missing report before it', [null, 1, 1, 1]],
  ])('leaves out a streak with %s', (_, foreign) => {
    expect(listNewStreaks([createTestStock('2330', { foreign })]).foreign.buying).toEqual([]);
  });

  it('puts the largest selling first', () => {
    const stocks = [
      createTestStock('1101', { dealer: [-1, -1, -1] }),
      createTestStock('2330', { dealer: [-5, -5, -5] }),
    ];
    expect(getCodes(listNewStreaks(stocks).dealer.selling)).toEqual(['2330', '1101']);
  });

  it('counts a stock once for each investor with a new streak', () => {
    const stocks = [createTestStock('2330', { foreign: [1, 1, 1], trust: [-1, -1, -1] })];
    const summary = buildDailySummary(
      { asOf: '2026-08-21', isSample: false },
      { index: null, ...computeBoardFigures(stocks, []) },
      stocks,
      listNewStreaks(stocks),
    );
    expect(summary.newStreakCount).toBe(2);
  });
});
