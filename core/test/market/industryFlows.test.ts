import { describe, expect, it } from 'vitest';
import {
  buildIndustryFlows,
  listLargestStocks,
  type MarketStock,
  pickTopIndustries,
} from '../../src';
import { createTestStock, getCodes } from './testStock';

function buildTodayFlows(stocks: MarketStock[]) {
  return buildIndustryFlows(stocks, { investor: 'foreign', window: 1 });
}

describe('industry flows', () => {
  const industries = buildTodayFlows([
    createTestStock('2303', { foreign: [-1000], closes: [50], marketCap: 90, changePct: -10 }),
    createTestStock('2330', { foreign: [300], closes: [1000], marketCap: 660, changePct: 10 }),
    createTestStock('2603', { industry: '航運', foreign: [-500], closes: [200], marketCap: 250 }),
    createTestStock('2330A', { kind: 'preferred_stock', foreign: [9000] }),
    createTestStock('0050', { kind: 'etf', industry: null, foreign: [9000] }),
  ]);

  it('sums net shares × close over common stocks only', () => {
    expect(industries).toMatchObject([
      { industry: '半導體', netFlow: 250_000, stockCount: 2 },
      { industry: '航運', netFlow: -100_000, stockCount: 1 },
    ]);
  });

  it('gives each industry its share of the total market cap', () => {
    expect(industries.map((industry) => industry.capShare)).toEqual([75, 25]);
  });

  it("measures the change of an industry's total market cap", () => {
    expect(industries[0]!.changePct).toBeCloseTo((750 / 700 - 1) * 100, 3);
  });

  it("orders an industry's stocks by flow", () => {
    expect(getCodes(industries[0]!.stocks)).toEqual(['2330', '2303']);
  });

  it('lists the largest stocks across industries', () => {
    expect(getCodes(listLargestStocks(industries))).toEqual(['2330', '2603', '2303']);
  });

  it('never lists a sold industry among the most bought', () => {
    expect(pickTopIndustries(industries, 3)).toEqual({
      bought: [{ industry: '半導體', netFlow: 250_000 }],
      sold: [{ industry: '航運', netFlow: -100_000 }],
    });
  });

  it('groups a stock without an industry under "other"', () => {
    expect(buildTodayFlows([createTestStock('9999', { industry: null })])).toMatchObject([
      { industry: '其他', capShare: 100 },
    ]);
  });

  it('reports null, not zero, when the report is missing', () => {
    expect(buildTodayFlows([createTestStock('2330', { foreign: [null] })])).toMatchObject([
      { netFlow: null },
    ]);
  });
});
