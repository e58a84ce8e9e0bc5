import { extent } from 'd3-array';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  decodeDayDeltas,
  encodeDayDeltas,
  getPricePoints,
  MARKETS,
  PRICE_RANGES,
  SECURITY_KINDS,
  SHARE_EVENT_KINDS,
  stockPageSchema,
} from '../../src';
import { createPage, listDates, requireAvailable } from './fixtures';

const RUN_OPTIONS = { seed: 2330, numRuns: 100 };

const priceArbitrary = fc.integer({ min: 1, max: 500_000 }).map((cents) => cents / 100);
const amountArbitrary = fc.oneof(fc.constant(0), fc.integer({ min: -1e9, max: 1e9 }));
const dateArbitrary = fc.constantFrom(...listDates(400), '2026-09-01');

function createDailyArbitrary<Value>(value: fc.Arbitrary<Value>, maxLength: number) {
  return fc.array(fc.option(value, { nil: undefined }), { maxLength, size: 'max' });
}

const STATEMENT_FIELDS = [
  'revenueYtd',
  'grossProfitYtd',
  'pretaxIncomeYtd',
  'netIncomeYtd',
  'operatingCashFlowYtd',
  'interestExpenseYtd',
  'totalAssets',
  'totalLiabilities',
  'totalEquity',
  'currentAssets',
  'currentLiabilities',
];

const stockArbitrary = fc.record({
  security: fc.record({
    kind: fc.constantFrom('stock', ...SECURITY_KINDS),
    market: fc.constantFrom(...MARKETS),
    listedDate: fc.option(dateArbitrary),
    sharesDate: fc.option(dateArbitrary),
  }),
  closes: fc.oneof(
    createDailyArbitrary(priceArbitrary, 3),
    createDailyArbitrary(priceArbitrary, 400),
  ),
  pe: createDailyArbitrary(fc.option(priceArbitrary, { nil: NaN }), 400),
  flows: createDailyArbitrary(fc.record({ foreign: amountArbitrary, trust: amountArbitrary }), 80),
  revenue: createDailyArbitrary(amountArbitrary, 30),
  statements: fc.dictionary(
    fc.constantFrom('2024Q4', '2025Q1', '2025Q2', '2025Q3', '2025Q4', '2026Q1'),
    fc.record(
      Object.fromEntries(STATEMENT_FIELDS.map((field) => [field, fc.option(amountArbitrary)])),
    ),
  ),
  dividends: fc.array(
    fc.record({
      year: fc.constant(2026),
      exDate: fc.option(dateArbitrary),
      cashPerShare: priceArbitrary,
    }),
    { maxLength: 1 },
  ),
  shareEvents: fc.array(
    fc.record({
      exDate: dateArbitrary,
      kind: fc.constantFrom(...SHARE_EVENT_KINDS),
      factor: fc.constantFrom(0.1, 0.97, 2.3),
    }),
    { maxLength: 1 },
  ),
});

it('gives any history a schema-valid page that survives JSON', () => {
  fc.assert(
    fc.property(stockArbitrary, (fixture) => {
      const page = createPage(fixture);
      expect(stockPageSchema.parse(JSON.parse(JSON.stringify(page)))).toEqual(page);
    }),
    RUN_OPTIONS,
  );
});

it("keeps each period's first, last, lowest and highest close when it thins", () => {
  fc.assert(
    fc.property(
      fc.array(priceArbitrary, { minLength: 1, maxLength: 3000, size: 'max' }),
      (closes) => {
        const price = requireAvailable(createPage({ closes }).price);
        for (const priceRange of PRICE_RANGES) {
          const { startDate } = price.ranges[priceRange];
          const expected = closes.slice(listDates(closes.length).indexOf(startDate));
          const actual = getPricePoints(price, startDate).closes;
          expect([actual[0], actual.at(-1), extent(actual)]).toEqual([
            expected[0],
            expected.at(-1),
            extent(expected),
          ]);
        }
      },
    ),
    { ...RUN_OPTIONS, numRuns: 25 },
  );
});

it('stays within the size budget when every bar is an unexplained jump', () => {
  const closes = listDates(3000).map((_date, index) => (index % 2 === 0 ? 100.25 : 300.75));
  expect(JSON.stringify(createPage({ closes })).length).toBeLessThan(50_000);
});

it('gives the same figures with and without a split', () => {
  const FIGURES = [
    'ma20',
    'bollUpper',
    'low60',
    'tenYearHigh',
    'tenYearPosition',
    'rsi14',
    'k',
    'macd',
    'changePct',
  ] as const;
  fc.assert(
    fc.property(
      fc.array(priceArbitrary, { minLength: 50, maxLength: 50 }),
      fc.nat(49),
      (closes, splitIndex) => {
        const expected = createPage({ closes });
        const actual = createPage({
          closes: closes.map((close, index) => (index < splitIndex ? close * 4 : close)),
          shareEvents: [{ exDate: listDates(50)[splitIndex]!, kind: 'split', factor: 0.25 }],
        });
        expect(FIGURES.map((name) => actual[name])).toEqual(FIGURES.map((name) => expected[name]));
      },
    ),
    RUN_OPTIONS,
  );
});

it('never ranks a higher P/E lower', () => {
  fc.assert(
    fc.property(
      fc.array(priceArbitrary, { minLength: 1 }),
      priceArbitrary,
      priceArbitrary,
      (earlier, pe, increase) => {
        const lower = createPage({ pe: [...earlier, pe] }).pePercentile!;
        expect(createPage({ pe: [...earlier, pe + increase] }).pePercentile).toBeGreaterThanOrEqual(
          lower,
        );
      },
    ),
    RUN_OPTIONS,
  );
});

it('decodes the days that it encodes', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(30_000)), (days) => {
      expect(decodeDayDeltas(encodeDayDeltas(days))).toEqual(days);
    }),
    RUN_OPTIONS,
  );
});
