import { describe, expect, it } from 'vitest';
import { addMonths, buildDividendProfile, type SecurityKind, type StockHeader } from '../../src';

const HEADER: StockHeader = {
  asOf: '2026-08-21',
  isSample: false,
  code: '9001',
  name: '測試',
  nameEn: null,
  market: 'TWSE',
  kind: 'stock',
  industry: null,
  status: 'trading',
  close: 50,
  closeDate: '2026-08-21',
  change: 0,
  changePct: 0,
  verdicts: { valuation: null, institutions: null, health: null },
  healthPassed: null,
  healthCaveat: null,
};

/** A key of `cashByDate` is an ex-date, or a bare year for an undated dividend. */
function buildProfile(
  cashByDate: Record<string, number>,
  { kind = 'stock' as SecurityKind, firstTradingDate = '2010-01-04' } = {},
) {
  const dividends = Object.entries(cashByDate).map(([date, cashPerShare]) => ({
    code: HEADER.code,
    year: Number(date.slice(0, 4)),
    exDate: date.length > 4 ? date : null,
    cashPerShare,
    adjustedCashPerShare: cashPerShare,
  }));
  return buildDividendProfile({ ...HEADER, kind }, dividends, firstTradingDate);
}

/** Returns `payoutCount` payouts of NT$0.1, `monthInterval` months apart, ending in July 2026. */
function createRegularPayouts(payoutCount: number, monthInterval: number) {
  const months = Array.from({ length: payoutCount }, (_, index) =>
    addMonths('2026-07', -index * monthInterval),
  );
  return Object.fromEntries(months.map((month) => [`${month}-15`, 0.1]));
}

describe('the latest year of payouts', () => {
  it.each([
    { monthInterval: 12, payoutsPerYear: 1, cashPerShare: 0.1 },
    { monthInterval: 6, payoutsPerYear: 2, cashPerShare: 0.2 },
    { monthInterval: 3, payoutsPerYear: 4, cashPerShare: 0.4 },
    { monthInterval: 2, payoutsPerYear: 6, cashPerShare: 0.6 },
    { monthInterval: 1, payoutsPerYear: 12, cashPerShare: 1.2 },
  ])(
    'sums $payoutsPerYear payouts $monthInterval months apart',
    ({ monthInterval, ...expected }) => {
      expect(buildProfile(createRegularPayouts(15, monthInterval)).latest).toMatchObject(expected);
    },
  );

  it('counts an annual dividend once when its ex-date moves three months earlier', () => {
    const { latest } = buildProfile({ '2024-09-20': 2, '2025-09-18': 3, '2026-06-12': 4 });
    expect(latest?.payouts).toEqual([{ year: 2026, exDate: '2026-06-12', cashPerShare: 4 }]);
  });

  it('follows a change from half-yearly to annual payouts', () => {
    const { latest } = buildProfile({
      '2024-06-20': 2,
      '2024-12-05': 1,
      '2025-06-19': 2,
      '2026-06-18': 5,
    });
    expect(latest).toMatchObject({ payoutsPerYear: 1, cashPerShare: 5 });
  });

  it('follows a change from annual to half-yearly payouts', () => {
    const { latest } = buildProfile({
      '2024-07-10': 9,
      '2025-07-09': 9,
      '2026-01-07': 4,
      '2026-07-08': 6,
    });
    expect(latest).toMatchObject({ payoutsPerYear: 2, cashPerShare: 10 });
  });

  it('uses the amount adjusted for a later split', () => {
    const dividend = {
      code: '9001',
      year: 2026,
      exDate: '2026-03-02',
      cashPerShare: 8,
      adjustedCashPerShare: 2,
    };
    expect(buildDividendProfile(HEADER, [dividend], '2010-01-04').latest?.cashPerShare).toBe(2);
  });

  it('rounds each payout to four decimal places', () => {
    expect(buildProfile({ '2026-07-01': 7.000031 }).latest?.cashPerShare).toBe(7);
  });

  it('ignores an ex-date after asOf', () => {
    expect(buildProfile({ '2025-09-01': 3, '2026-09-01': 4 }).latest?.cashPerShare).toBe(3);
  });

  it("takes an undated dividend as its year's total", () => {
    const { latest } = buildProfile({ '2024-03-01': 1, '2024-09-02': 1, 2025: 3 });
    expect(latest?.payouts).toEqual([{ year: 2025, exDate: null, cashPerShare: 3 }]);
  });

  it('annualizes a fund that has made 5 of 12 monthly payouts', () => {
    const { latest } = buildProfile(createRegularPayouts(5, 1), { kind: 'etf' });
    expect(latest).toMatchObject({ payoutsPerYear: 12, cashPerShare: 1.2, isAnnualized: true });
  });

  it("does not annualize a company's two payouts a month apart", () => {
    expect(buildProfile(createRegularPayouts(2, 1)).latest?.cashPerShare).toBe(0.2);
  });

  it('is null after more than 15 months without a payout', () => {
    expect(buildProfile({ '2024-04-10': 2, '2025-04-10': 2 }).latest).toBeNull();
  });
});

describe('usual ex-dividend months', () => {
  it('lists the four months of a quarterly payer', () => {
    expect(buildProfile(createRegularPayouts(12, 3)).latest?.usualExMonths).toEqual([1, 4, 7, 10]);
  });

  it('prefers the most frequent month to the latest', () => {
    const { latest } = buildProfile({ '2024-07-03': 1, '2025-07-02': 1, '2026-06-30': 1 });
    expect(latest?.usualExMonths).toEqual([7]);
  });

  it('ignores the months of payouts before a long interruption', () => {
    const { latest } = buildProfile({ '2015-08-03': 1, '2016-08-02': 1, '2026-06-30': 1 });
    expect(latest?.usualExMonths).toEqual([6]);
  });

  it('takes the latest month in a tie', () => {
    expect(buildProfile({ '2025-07-02': 1, '2026-06-30': 1 }).latest?.usualExMonths).toEqual([6]);
  });
});

describe('completed years', () => {
  it('covers the five calendar years before the current one', () => {
    const { history } = buildProfile({
      2020: 0.5,
      2021: 2,
      2022: 1.1,
      2023: 3,
      2024: 4,
      2025: 5,
      '2026-07-01': 9,
    });
    expect(history).toMatchObject({
      averageCashPerShare: 3.02,
      lowest: { year: 2022, cashPerShare: 1.1 },
    });
  });

  it("counts a company's year without a payout as 0", () => {
    const { history } = buildProfile({ 2022: 2, 2023: 2, 2024: 2, 2025: 2 });
    expect(history).toMatchObject({
      averageCashPerShare: 1.6,
      lowest: { year: 2021, cashPerShare: 0 },
    });
  });

  it("leaves out the years up to a company's listing", () => {
    const { history } = buildProfile({ 2024: 2, 2025: 4 }, { firstTradingDate: '2023-11-01' });
    expect(history?.years.map(({ year }) => year)).toEqual([2024, 2025]);
  });

  it("leaves out a fund's partial listing year", () => {
    const { history } = buildProfile(createRegularPayouts(8, 3), {
      kind: 'etf',
      firstTradingDate: '2024-06-03',
    });
    expect(history?.years).toEqual([{ year: 2025, cashPerShare: 0.4 }]);
  });

  it("leaves out the years before a fund's first record", () => {
    const { history } = buildProfile(createRegularPayouts(7, 3), { kind: 'etf' });
    expect(history?.years).toEqual([{ year: 2025, cashPerShare: 0.4 }]);
  });

  it('is null for a stock that never paid', () => {
    expect(buildProfile({}).history).toBeNull();
  });
});
