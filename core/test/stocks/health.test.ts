import { range } from 'd3-array';
import { describe, expect, it } from 'vitest';
import { HEALTH_CHECK_IDS, type HealthCheckId, type Statement } from '../../src';
import { getHealthVerdict } from '../../src/stocks/health/health';
import { createPage, repeatValue, requireAvailable, type StockFixture } from './fixtures';

function runCheck(id: HealthCheckId, fixture: StockFixture) {
  return requireAvailable(createPage(fixture).health).checks.find((check) => check.id === id)!;
}

/** Returns the four statements of 2025, from each field's year-to-date values. */
function createYear(fields: Partial<Record<keyof Statement, number[]>>) {
  return Object.fromEntries(
    range(4).map((index) => [
      `2025Q${index + 1}`,
      Object.fromEntries(Object.entries(fields).map(([field, values]) => [field, values[index]])),
    ]),
  );
}

const createDividends = (years: number[]) =>
  years.map((year) => ({ year, exDate: null, cashPerShare: 1 }));

function createSoundCompany(overrides: Partial<Statement> = {}): StockFixture {
  const statements = range(18).map((index) => {
    const quarter = (index % 4) + 1;
    const statement = {
      revenueYtd: 100 * quarter,
      grossProfitYtd: 40 * quarter,
      pretaxIncomeYtd: 30 * quarter,
      netIncomeYtd: 25 * quarter,
      operatingCashFlowYtd: 30 * quarter,
      interestExpenseYtd: quarter,
      totalAssets: 1000,
      totalLiabilities: 500,
      totalEquity: 500,
      currentAssets: 400,
      currentLiabilities: 200,
    };
    return [`${2022 + Math.floor(index / 4)}Q${quarter}`, { ...statement, ...overrides }];
  });
  return {
    statements: Object.fromEntries(statements),
    revenue: repeatValue(30, 40),
    dividends: createDividends(range(2020, 2026)),
  };
}

describe('ROE', () => {
  it('divides trailing net income by the mean of two equities', () => {
    const statements = {
      '2025Q2': { netIncomeYtd: 40, totalEquity: 900 },
      '2025Q4': { netIncomeYtd: 100 },
      '2026Q2': { netIncomeYtd: 60, totalEquity: 1100 },
    };
    expect(runCheck('roe', { statements })).toMatchObject({
      status: 'pass',
      value: 12,
      threshold: 8,
      period: '2026Q2',
      inputs: [
        { name: 'ttmNetIncome', value: 120_000 },
        { period: '2026Q2', value: 1_100_000 },
        { period: '2025Q2', value: 900_000 },
      ],
    });
  });

  it('fails at exactly 8%', () => {
    expect(runCheck('roe', createSoundCompany({ totalEquity: 1250 }))).toMatchObject({
      status: 'fail',
      value: 8,
    });
  });

  it('fails a loss over negative equity', () => {
    const statements = {
      '2024Q4': { totalEquity: -100 },
      '2025Q4': { netIncomeYtd: -50, totalEquity: -150 },
    };
    expect(runCheck('roe', { statements })).toMatchObject({
      status: 'fail',
      value: null,
      note: 'non_positive_equity',
    });
  });
});

describe('single quarters', () => {
  it('fails a positive year-to-date cash flow with two negative quarters', () => {
    const check = runCheck('operatingCashFlow', {
      statements: createYear({ operatingCashFlowYtd: [100, 60, 30, 80] }),
    });
    expect(check).toMatchObject({ status: 'fail', value: 2 });
    expect(check.inputs.map((input) => input.value)).toEqual([100_000, -40_000, -30_000, 50_000]);
  });

  it('passes cash flow with three positive quarters', () => {
    const statements = createYear({ operatingCashFlowYtd: [100, 60, 70, 80] });
    expect(runCheck('operatingCashFlow', { statements }).status).toBe('pass');
  });

  it('judges EPS by profit when the share count doubles', () => {
    const statements = createYear({
      netIncomeParentYtd: [100, 200, 300, 400],
      epsYtd: [1, 2, 3, 2],
    });
    expect(runCheck('eps', { statements })).toMatchObject({ status: 'pass', value: 4 });
  });

  it("prefers the parent's profit to net income", () => {
    const statements = createYear({
      netIncomeParentYtd: [10, 20, 15, 40],
      netIncomeYtd: [10, 20, 30, 40],
    });
    expect(runCheck('eps', { statements })).toMatchObject({ status: 'fail', value: 3 });
  });

  it('has no data for a half-yearly filer', () => {
    const statements = { '2025Q2': { netIncomeYtd: 5 }, '2025Q4': { netIncomeYtd: 10 } };
    expect(runCheck('eps', { statements })).toMatchObject({ status: 'no_data', value: null });
  });
});

describe('balance-sheet ratios', () => {
  it.each([
    ['debtRatio', { totalLiabilities: 599 }, 'pass'],
    ['debtRatio', { totalLiabilities: 600 }, 'fail'],
    ['debtRatio', { totalAssets: null }, 'no_data'],
    ['currentRatio', { currentAssets: 301 }, 'pass'],
    ['currentRatio', { currentAssets: 300 }, 'fail'],
    ['currentRatio', { currentLiabilities: null }, 'no_data'],
  ] as const)('%s with %j is %s', (id, overrides, expected) => {
    expect(runCheck(id, createSoundCompany(overrides)).status).toBe(expected);
  });
});

describe('gross margin', () => {
  it.each([
    [353, 5, 'pass'],
    [253, -5, 'pass'],
    [354, 5.1, 'fail'],
    [252, -5.1, 'fail'],
  ])('from 303 to %i in 1,000 moves %d points: %s', (grossProfitYtd, value, status) => {
    const statements = {
      '2024Q4': { revenueYtd: 1000, grossProfitYtd: 303 },
      '2025Q4': { revenueYtd: 1000, grossProfitYtd },
    };
    expect(runCheck('grossMargin', { statements })).toMatchObject({ status, value });
  });
});

describe('revenue growth', () => {
  it.each([
    ['equal years', repeatValue(100, 24), 'pass'],
    ['a slight fall', [...repeatValue(100, 23), 99], 'fail'],
    [
      'six missing months',
      [...repeatValue(100, 20), ...repeatValue(undefined, 6), ...repeatValue(100, 10)],
      'no_data',
    ],
    ['23 months', repeatValue(100, 23), 'no_data'],
    ['growth from zero', [...repeatValue(0, 23), 5], 'pass'],
  ])('with %s', (_name, revenue, expected) => {
    expect(runCheck('revenueGrowth', { revenue }).status).toBe(expected);
  });
});

describe('dividend record', () => {
  it.each([
    [[2021, 2023, 2025], 'pass'],
    [[2020, 2024, 2025, 2026], 'fail'],
    [[], 'fail'],
  ])('with payouts in %j is %s', (years, expected) => {
    expect(runCheck('dividend', { dividends: createDividends(years) }).status).toBe(expected);
  });

  it('charts the years before records begin as blank', () => {
    const { trend } = runCheck('dividend', { dividends: createDividends([2020, 2025]) });
    expect(trend.values).toEqual([null, null, 1, 0, 0, 0, 0, 1]);
  });
});

describe('interest coverage', () => {
  it.each([
    [41, 10, { status: 'pass', value: 5.1 }],
    [40, 10, { status: 'fail', value: 5 }],
    [40, 0, { status: 'pass', value: null, note: 'no_interest_expense' }],
    [-40, 0, { status: 'fail', value: null, note: 'no_interest_expense' }],
    [40, null, { status: 'no_data', value: null, note: null }],
  ])('with pre-tax profit %i and interest %s', (pretaxIncomeYtd, interestExpenseYtd, expected) => {
    const statements = { '2025Q4': { pretaxIncomeYtd, interestExpenseYtd } };
    expect(runCheck('interestCoverage', { statements })).toMatchObject(expected);
  });
});

describe('health verdict', () => {
  it('passes a sound company on all nine checks, in order', () => {
    const page = createPage(createSoundCompany());
    expect(page).toMatchObject({
      healthChecks: repeatValue(true, 9),
      healthPassed: 9,
      verdicts: { health: 'strong' },
    });
    expect(requireAvailable(page.health).checks.map((check) => check.id)).toEqual(HEALTH_CHECK_IDS);
  });

  it('charts the last eight periods of a check', () => {
    expect(runCheck('debtRatio', createSoundCompany()).trend).toEqual({
      periods: ['2024Q3', '2024Q4', '2025Q1', '2025Q2', '2025Q3', '2025Q4', '2026Q1', '2026Q2'],
      values: repeatValue(50, 8),
    });
  });

  it.each([
    [8, 'strong'],
    [7, 'average'],
    [5, 'average'],
    [4, 'weak'],
  ])('reads %i passed checks as %s', (healthPassed, expected) => {
    expect(getHealthVerdict({ healthPassed, healthCaveat: null })).toBe(expected);
  });

  it.each<[string, StockFixture, number, string]>([
    [
      'a bank',
      { ...createSoundCompany({ grossProfitYtd: null }), security: { industry: '金融保險' } },
      8,
      'financial',
    ],
    [
      'an emerging company',
      { ...createSoundCompany(), security: { market: 'emerging' } },
      9,
      'limited_data',
    ],
    [
      'a company without statements',
      { ...createSoundCompany(), statements: {} },
      2,
      'limited_data',
    ],
  ])('gives %s a count but no verdict', (_name, fixture, healthPassed, healthCaveat) => {
    expect(createPage(fixture)).toMatchObject({
      healthPassed,
      healthCaveat,
      verdicts: { health: null },
    });
  });

  it('judges a financial-industry company that reports gross profit', () => {
    const page = createPage({ ...createSoundCompany(), security: { industry: '金融保險' } });
    expect(page.verdicts.health).toBe('strong');
  });

  it('does not apply to a fund', () => {
    expect(createPage({ security: { kind: 'etf' } })).toMatchObject({
      healthChecks: null,
      healthPassed: null,
      health: { isAvailable: false, reason: 'fund' },
    });
  });
});
