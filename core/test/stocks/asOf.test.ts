import { describe, expect, it } from 'vitest';
import { assessStockAsOf, dropFilingsDueAfter, truncateHistory } from '../../src';
import { createHistory, MARKET, repeatValue } from './fixtures';

const FILINGS = createHistory({
  revenue: [1, 2, 3],
  statements: { '2025Q4': {}, '2026Q1': {}, '2026Q2': {} },
});

describe('truncateHistory', () => {
  it('drops later prices, P/E, flows, dividends and events', () => {
    const history = createHistory({
      closes: [10, 11, 12],
      pe: [1, 2, 3],
      flows: [{ trust: 1 }, { trust: 2 }, { trust: 3 }],
      dividends: [{ year: 2026, exDate: '2026-08-21', cashPerShare: 1 }],
      shareEvents: [{ exDate: '2026-08-21', kind: 'split', factor: 0.5 }],
    });
    expect(truncateHistory(history, '2026-08-20')).toEqual(
      createHistory({
        closes: [10, 11, undefined],
        pe: [1, 2, undefined],
        flows: [{ trust: 1 }, { trust: 2 }, undefined],
      }),
    );
  });

  it('drops filings for periods that had not ended', () => {
    const { revenue, statements } = truncateHistory(FILINGS, '2026-06-30');
    expect([revenue.at(-1)?.month, statements.at(-1)?.period]).toEqual(['2026-05', '2026Q1']);
  });

  it('restates a share count that includes a later split', () => {
    const history = createHistory({
      shareEvents: [{ exDate: '2026-03-02', kind: 'split', factor: 0.25 }],
    });
    expect(truncateHistory(history, '2026-02-02').security.sharesOutstanding).toBe(250_000);
  });
});

describe('dropFilingsDueAfter', () => {
  it.each([
    ['2026-03-30', undefined, undefined],
    ['2026-03-31', undefined, '2025Q4'],
    ['2026-08-07', '2026-06', '2026Q1'],
    ['2026-08-10', '2026-07', '2026Q1'],
    ['2026-08-14', '2026-07', '2026Q2'],
  ])('on %s keeps revenue to %s and statements to %s', (date, month, period) => {
    const { revenue, statements } = dropFilingsDueAfter(FILINGS, date);
    expect([revenue.at(-1)?.month, statements.at(-1)?.period]).toEqual([month, period]);
  });
});

describe('assessStockAsOf', () => {
  it("gives the earlier day's verdicts", () => {
    const history = createHistory({
      closes: repeatValue(100, 4),
      pe: [10, 11, 9, 20],
      flows: [
        { foreign: 1, trust: 1 },
        { foreign: -9, trust: -9 },
      ],
    });
    expect(assessStockAsOf(history, MARKET, '2026-08-20').verdicts).toMatchObject({
      valuation: 'cheap',
      institutions: 'buying',
    });
  });

  it.each([
    ['2026-08-06', '2026-08-07', 7],
    ['2026-08-07', '2026-08-10', 6],
    ['2026-08-10', '2026-08-11', 7],
  ])(
    'treats July revenue as new only on its deadline: %s against %s',
    (date, asOf, latestMonth) => {
      expect(assessStockAsOf(FILINGS, { ...MARKET, asOf }, date).revenue).toMatchObject({
        latestMonth,
      });
    },
  );
});
