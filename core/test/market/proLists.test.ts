import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildProListPages, type MarketStock, type ProList } from '../../src';
import { createTestStock, getCodes } from './testStock';

function listCodes(stocks: MarketStock[], list: ProList) {
  return getCodes(buildProListPages(stocks, list).flatMap((page) => page.rows));
}

describe('Pro lists', () => {
  const valuedStocks = [
    createTestStock('1101', { valuation: { pe: 9, percentile: 12.4 } }),
    createTestStock('2330', { valuation: { pe: 27, percentile: 82.2 } }),
    createTestStock('2454', { valuation: { pe: 30, percentile: 82.4 } }),
    createTestStock('2498'),
  ];
  const tiedStocks = Array.from({ length: 230 }, (_, index) =>
    createTestStock(String(1000 + index), { health: { passedCount: index % 3, roe: null } }),
  );

  it('ranks the highest exact percentile first', () => {
    expect(listCodes(valuedStocks, 'highest_pe_percentile')).toEqual(['2454', '2330', '1101']);
  });

  it('ranks the lowest exact percentile first', () => {
    expect(listCodes(valuedStocks, 'lowest_pe_percentile')).toEqual(['1101', '2330', '2454']);
  });

  it('orders equal health counts by ROE, with a missing ROE last', () => {
    const stocks = [
      createTestStock('1101', { health: { passedCount: 8, roe: null } }),
      createTestStock('2317', { health: { passedCount: 8, roe: -2 } }),
      createTestStock('2330', { health: { passedCount: 8, roe: 30 } }),
      createTestStock('2412', { health: { passedCount: 9, roe: 10 } }),
      createTestStock('2881'),
    ];
    expect(listCodes(stocks, 'most_health_checks')).toEqual(['2412', '2330', '2317', '1101']);
  });

  it('lists only net buying over 20 days', () => {
    const stocks = [
      createTestStock('1101', { foreign: [900, -100] }),
      createTestStock('2317', { foreign: [-900, 100] }),
    ];
    expect(buildProListPages(stocks, 'foreign_net_buy_20d')[0]!.rows).toMatchObject([
      { code: '1101', value: 800, secondaryValue: 8000 },
    ]);
  });

  it('continues ranks across pages', () => {
    const pages = buildProListPages(tiedStocks, 'most_health_checks');
    expect(pages.map(({ page, rows }) => [page, rows[0]!.rank, rows.length])).toEqual([
      [1, 1, 100],
      [2, 101, 100],
      [3, 201, 30],
    ]);
  });

  it('gives the same order for any input order', () => {
    const expected = listCodes(tiedStocks, 'most_health_checks');
    const permutations = fc.shuffledSubarray(tiedStocks, { minLength: tiedStocks.length });
    fc.assert(
      fc.property(permutations, (stocks) => {
        expect(listCodes(stocks, 'most_health_checks')).toEqual(expected);
      }),
      { seed: 6, numRuns: 20 },
    );
  });

  it('has one page when the list is empty', () => {
    expect(buildProListPages([], 'most_health_checks')).toMatchObject([
      { page: 1, pageCount: 1, totalCount: 0, rows: [] },
    ]);
  });
});
