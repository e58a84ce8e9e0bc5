import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { ConflictingRowsError } from '../../src/history/keys';
import type { HistoryRows, HistoryTable } from '../../src/history/tables';
import { findHistoryOrigin, writeHistory } from '../../src/history/writer';
import { createScratchDatabase, type ScratchDatabase } from '../support/scratchDatabase';

const MONDAY = { code: '2330', date: '2024-03-04', pe: 20.5 };
const TUESDAY = { code: '2330', date: '2024-03-05', pe: null };

let database: ScratchDatabase;
beforeAll(async () => {
  database = await createScratchDatabase();
});
afterAll(() => database.drop());
beforeEach(() =>
  database.pool.query(
    'DELETE FROM history.origin; DELETE FROM history.pe; DELETE FROM history.dividends',
  ),
);

function upsertRows<Table extends HistoryTable>(table: Table, rows: Partial<HistoryRows[Table]>[]) {
  return writeHistory(database.pool, 'real', (writer) => writer.upsertRows(table, rows));
}

function loadRows<Table extends HistoryTable>(table: Table, rows: HistoryRows[Table][]) {
  const batches = rows.map((row) => [row]);
  return writeHistory(database.pool, 'real', (writer) => writer.loadRows(table, batches));
}

async function queryRows(sql: string) {
  return (await database.pool.query(sql)).rows;
}

const readPeRows = () => queryRows('SELECT * FROM history.pe ORDER BY date');

describe.each([
  ['upsertRows', upsertRows as typeof loadRows],
  ['loadRows', loadRows],
])('%s', (_name, writeRows) => {
  it('stores new rows', async () => {
    expect(await writeRows('pe', [MONDAY, TUESDAY])).toBe(2);
    expect(await readPeRows()).toEqual([MONDAY, TUESDAY]);
  });

  it('counts only the rows that differ from the stored ones', async () => {
    await writeRows('pe', [MONDAY, TUESDAY]);
    expect(await writeRows('pe', [MONDAY, { ...TUESDAY, pe: 21 }])).toBe(1);
    expect(await readPeRows()).toEqual([MONDAY, { ...TUESDAY, pe: 21 }]);
  });

  it('stores identical rows once', async () => {
    expect(await writeRows('pe', [TUESDAY, MONDAY, TUESDAY, TUESDAY])).toBe(2);
    expect(await readPeRows()).toEqual([MONDAY, TUESDAY]);
  });

  it('rejects rows that share a key but differ', async () => {
    await expect(writeRows('pe', [MONDAY, TUESDAY, { ...TUESDAY, pe: 9 }])).rejects.toEqual(
      new ConflictingRowsError('pe', { code: '2330', date: '2024-03-05' }),
    );
  });

  it('matches a key that contains null', async () => {
    const dividend = { code: '2330', year: 2019, exDate: null, cashPerShare: 8 };
    await writeRows('dividends', [dividend, dividend]);
    await writeRows('dividends', [{ ...dividend, cashPerShare: 12.5 }]);
    expect(await queryRows('SELECT cash_per_share FROM history.dividends')).toEqual([
      { cash_per_share: 12.5 },
    ]);
  });

  it.each([
    [{ pe: NaN }, 'Cannot store NaN as pe'],
    [{ date: '2024-02-30' }, 'Cannot store 2024-02-30 as date'],
  ])('keeps nothing of a write that contains %o', async (fields, expectedMessage) => {
    await expect(writeRows('pe', [MONDAY, { ...TUESDAY, ...fields }])).rejects.toThrow(
      expectedMessage,
    );
    expect(await readPeRows()).toEqual([]);
    expect(await findHistoryOrigin(database.pool)).toBeUndefined();
  });
});

it('keeps the stored value of an omitted field', async () => {
  await upsertRows('securities', [{ code: '2330', name: '台積電', market: 'TWSE', kind: 'stock' }]);
  await upsertRows('securities', [{ code: '2330', sharesOutstanding: 25_930_000_000 }]);
  expect(await queryRows('SELECT name, shares_outstanding FROM history.securities')).toEqual([
    { name: '台積電', shares_outstanding: 25_930_000_000 },
  ]);
});

it('restores every index after loading an empty table', async () => {
  const sql = `SELECT indexdef FROM pg_indexes WHERE tablename = 'prices' ORDER BY indexname`;
  const expectedIndexes = await queryRows(sql);
  await loadRows('prices', [
    { code: '2330', date: '2024-03-04', open: 1, high: 1, low: 1, close: 1, volumeShares: 1 },
  ]);
  expect(await queryRows(sql)).toEqual(expectedIndexes);
});

it('stores any safe integer and finite double exactly', async () => {
  const doubles = fc.double({ noNaN: true, min: 1e-9, max: 1e18 });
  const property = fc.asyncProperty(doubles, fc.maxSafeInteger(), async (close, foreignNetTwd) => {
    await upsertRows('indexDays', [{ date: '1999-12-28', close, foreignNetTwd }]);
    expect(await queryRows('SELECT date, close, foreign_net_twd FROM history.index_days')).toEqual([
      { date: '1999-12-28', close, foreign_net_twd: foreignNetTwd },
    ]);
  });
  await fc.assert(property, { seed: 1, numRuns: 25 });
});

it('serializes concurrent writers of one key', async () => {
  const changedCounts = await Promise.all([1, 2, 3].map(() => upsertRows('pe', [MONDAY])));
  expect(changedCounts.sort()).toEqual([0, 0, 1]);
});

it('rejects sample history in a database of real history', async () => {
  await upsertRows('pe', [MONDAY]);
  await expect(writeHistory(database.pool, 'sample', async () => undefined)).rejects.toThrow(
    'this database holds real history',
  );
});
