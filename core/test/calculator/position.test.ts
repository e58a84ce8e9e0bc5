import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateDividendPosition, estimateHealthPremium } from '../../src';

describe('calculateDividendPosition', () => {
  it.each([
    { targetMonthly: 10_000, dividendPerShare: 4, shares: 30_000, lots: 30 },
    { targetMonthly: 7000, dividendPerShare: 2.8, shares: 30_000, lots: 30 },
    { targetMonthly: 23_000, dividendPerShare: 2.3, shares: 120_000, lots: 120 },
    { targetMonthly: 10_001, dividendPerShare: 4, shares: 30_003, lots: 31 },
    { targetMonthly: 1, dividendPerShare: 1000, shares: 1, lots: 1 },
    { targetMonthly: 10_000_000, dividendPerShare: 0.001, shares: 1.2e11, lots: 1.2e8 },
  ])('$targetMonthly a month at $dividendPerShare is $lots lots', ({ shares, lots, ...inputs }) => {
    expect(calculateDividendPosition(inputs)).toMatchObject({ shares, lots });
  });

  it('prices whole lots at the close', () => {
    expect(
      calculateDividendPosition({ targetMonthly: 10_000, dividendPerShare: 2.2 }, 35.2),
    ).toEqual({
      shares: 54_546,
      lots: 55,
      annualIncome: 121_000,
      capital: 1_936_000,
      yieldPct: 6.25,
    });
  });

  it('gives no capital or yield without a close', () => {
    const position = calculateDividendPosition({ targetMonthly: 10_000, dividendPerShare: 4 });
    expect(position).toMatchObject({ capital: null, yieldPct: null });
  });

  it('adds no lot when whole lots pay exactly the target', () => {
    const lotTriples = fc.integer({ min: 1, max: 200 });
    const dividendDimes = fc.integer({ min: 1, max: 2000 });
    fc.assert(
      fc.property(lotTriples, dividendDimes, (tripleCount, dimeCount) => {
        // 3 lots × NT$0.1 a share is NT$25 a month.
        const inputs = {
          targetMonthly: 25 * tripleCount * dimeCount,
          dividendPerShare: dimeCount / 10,
        };
        expect(calculateDividendPosition(inputs).lots).toBe(3 * tripleCount);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('agrees with integer arithmetic for dividends with 8 decimal places', () => {
    const targets = fc.integer({ min: 1, max: 10_000_000 });
    const scaledDividends = fc.bigInt({ min: 10n ** 5n, max: 10n ** 11n });
    fc.assert(
      fc.property(targets, scaledDividends, (targetMonthly, scaledDividend) => {
        const scaledTarget = BigInt(targetMonthly) * 12n * 10n ** 8n;
        const expectedShares = Number((scaledTarget + scaledDividend - 1n) / scaledDividend);
        const inputs = { targetMonthly, dividendPerShare: Number(scaledDividend) / 1e8 };
        expect(calculateDividendPosition(inputs).shares).toBe(expectedShares);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('estimateHealthPremium', () => {
  it.each([
    { payment: 19_999, annualPremium: 0 },
    { payment: 20_000, annualPremium: 422 },
    { payment: 25_000, annualPremium: 528 },
    { payment: 12_000_000, annualPremium: 211_000 },
  ])('charges $annualPremium on a single payment of $payment', ({ payment, annualPremium }) => {
    expect(estimateHealthPremium(payment, [1]).annualPremium).toBe(annualPremium);
  });

  it('charges only the payments that reach the threshold', () => {
    expect(estimateHealthPremium(48_000, [1, 0.6])).toEqual({
      annualPremium: 633,
      chargedPaymentCount: 1,
    });
  });

  it('charges equal payments that are exactly at the threshold', () => {
    expect(estimateHealthPremium(240_000, Array(12).fill(0.07))).toEqual({
      annualPremium: 5064,
      chargedPaymentCount: 12,
    });
  });
});
