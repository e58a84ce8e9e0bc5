import { describe, expect, it } from 'vitest';
import { compareLots } from '@/features/calculator/lotComparison';
import { getLotGridGeometry } from '@/features/calculator/lotGridGeometry';

function createProfile(lowestCashPerShare: number) {
  return {
    latest: {
      cashPerShare: 4,
      payoutsPerYear: 1,
      payouts: [],
      isAnnualized: false,
      usualExMonths: [],
    },
    history: {
      years: [],
      averageCashPerShare: 3,
      lowest: { year: 2022, cashPerShare: lowestCashPerShare },
    },
  };
}

describe('compareLots', () => {
  const inputs = { targetMonthly: 10_000, dividendPerShare: 4 };

  it('scales the bars to the largest number of lots', () => {
    expect(compareLots(inputs, createProfile(1.5))).toEqual([
      { basis: 'latest', dividendPerShare: 4, lots: 30, fraction: 0.375 },
      { basis: 'average', dividendPerShare: 3, lots: 40, fraction: 0.5 },
      { basis: 'lowest', dividendPerShare: 1.5, lots: 80, fraction: 1 },
    ]);
  });

  it('adds a row for an entered dividend that differs from the latest', () => {
    const [firstRow] = compareLots({ ...inputs, dividendPerShare: 6 }, createProfile(1.5));
    expect(firstRow).toMatchObject({ basis: 'entered', lots: 20 });
  });

  it('gives no lots and no bar for an unpaid year', () => {
    expect(compareLots(inputs, createProfile(0)).at(-1)).toMatchObject({ lots: null, fraction: 0 });
  });
});

describe('getLotGridGeometry', () => {
  it.each([
    [1, 1],
    [50, 1],
    [51, 2],
    [101, 5],
    [251, 10],
    [50_000, 1000],
    [1.2e8, 5e6],
  ])('draws %i lots at %i a cell', (lots, expectedLotsPerCell) => {
    expect(getLotGridGeometry(lots).lotsPerCell).toBe(expectedLotsPerCell);
  });

  it('fills the last cell in proportion to the remainder', () => {
    const fractions = getLotGridGeometry(59).cells.map(({ filledFraction }) => filledFraction);
    expect(fractions.slice(28, 31)).toEqual([1, 0.5, 0]);
  });
});
