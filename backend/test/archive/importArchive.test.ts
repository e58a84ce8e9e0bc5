import { gzipSync } from 'node:zlib';
import { addDays } from '@sanwen/core';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { importArchive } from '../../src/archive/importArchive';
import type { Progress } from '../../src/cli/progressReporter';
import { findHistoryOrigin } from '../../src/history/writer';
import { createScratchDatabase, type ScratchDatabase } from '../support/scratchDatabase';
import {
  type ArchiveContents,
  clearHistory,
  digestHistory,
  FIXTURE_FILES,
  PRICES_HEADER,
  writeArchive,
} from './archiveFixture';

const SECURITIES = { 'securities.csv': FIXTURE_FILES['securities.csv'] };
const PRICES = FIXTURE_FILES['prices-2024.csv'];

let database: ScratchDatabase;
beforeAll(async () => {
  database = await createScratchDatabase();
});
afterAll(() => database.drop());
beforeEach(() => clearHistory(database.pool));

async function importFiles(contents: ArchiveContents) {
  return importArchive(database.pool, await writeArchive(contents));
}

async function queryRows(text: string) {
  return (await database.pool.query({ text, rowMode: 'array' })).rows;
}

function mapCells(csv: string, transform: (cells: string[]) => string[]) {
  return csv.replace(/.+/g, (line) => transform(line.split(',')).join());
}

it('stores the values of each row, and null for a blank cell', async () => {
  await importFiles({ ...SECURITIES, 'prices-2024.csv': PRICES });
  expect(await queryRows('SELECT * FROM history.prices ORDER BY code')).toEqual([
    ['0050', '2024-03-04', 140.1, 141.25, 139.9, 141, 9_000_000],
    ['00632R', '2024-03-04', 4.1, 4.12, 4.01, 4.02, 123_456],
    ['2330', '2024-03-04', 1000, 1025, 995, 1020, 30_000_000],
    ['7981', '2024-03-04', null, 31.5, 30, 30.77, 2000],
  ]);
});

it('changes nothing the second time', async () => {
  await importFiles(FIXTURE_FILES);
  const expectedDigest = await digestHistory(database.pool);
  const { tables } = await importFiles(FIXTURE_FILES);
  expect(tables.map((table) => table.changedCount)).toEqual(Array(12).fill(0));
  expect(await digestHistory(database.pool)).toEqual(expectedDigest);
});

it('applies a partial archive to the securities already stored', async () => {
  await importFiles(FIXTURE_FILES);
  await importFiles({ 'pe-2024.csv': 'code,date,pe\n2330,2024-03-05,22\n2330,2024-03-06,-3\n' });
  expect(await queryRows('SELECT pe FROM history.pe ORDER BY date')).toEqual([[21.37], [22], [-3]]);
});

it('leaves an empty database empty when the last file is bad', async () => {
  const expectedDigest = await digestHistory(database.pool);
  await expect(importFiles({ ...FIXTURE_FILES, 'pe-2025.csv': 'code\n' })).rejects.toThrow();
  expect(await digestHistory(database.pool)).toEqual(expectedDigest);
  expect(await findHistoryOrigin(database.pool)).toBeUndefined();
});

it('keeps no update from an import whose last file is bad', async () => {
  await importFiles(FIXTURE_FILES);
  const expectedDigest = await digestHistory(database.pool);
  const contents = { 'prices-2024.csv': PRICES.replace('1020', '1015'), 'pe-2024.csv': '' };
  await expect(importFiles(contents)).rejects.toThrow('pe-2024.csv');
  expect(await digestHistory(database.pool)).toEqual(expectedDigest);
});

it('reports the entries that hold no data', async () => {
  const result = await importFiles({ ...SECURITIES, 'README.md': '', '._securities.csv': '' });
  expect(result.ignoredNames).toEqual(['README.md']);
});

it('reports progress in bytes', async () => {
  const reports: Progress[] = [];
  await importArchive(database.pool, await writeArchive(SECURITIES), (progress) =>
    reports.push(progress),
  );
  const total = Buffer.byteLength(SECURITIES['securities.csv']);
  expect(reports).toContainEqual({
    label: 'Importing',
    completed: total,
    total,
    detail: 'securities.csv',
  });
});

describe('a file of many read chunks', () => {
  const ROW_COUNT = 20_000;
  const lines = Array.from(
    { length: ROW_COUNT },
    (_, index) => `"${addDays('1970-01-01', index)}","中華民國開國紀念日"\r\n`,
  );
  const holidays = `\uFEFF"date","name"\r\n${lines.join('')}`;

  it('keeps characters and quoted cells that span chunks', async () => {
    await importFiles({ 'holidays.csv.gz': gzipSync(holidays) });
    expect(await queryRows('SELECT name, count(*) FROM history.holidays GROUP BY name')).toEqual([
      ['中華民國開國紀念日', ROW_COUNT],
    ]);
  });

  it('counts lines across chunks', async () => {
    await expect(importFiles({ 'holidays.csv': `${holidays}soon,x` })).rejects.toThrow(
      `holidays.csv, line ${ROW_COUNT + 2}, column date`,
    );
  });
});

it.each<[string, string, string | Buffer]>([
  ['gzip', 'prices-2024.csv.gz', gzipSync(PRICES)],
  ['an upper-case file name', 'PRICES-2024.CSV', PRICES],
  ['a file name without a year', 'prices.csv', PRICES],
  ['a byte-order mark', 'prices.csv', `\uFEFF${PRICES}`],
  ['CRLF', 'prices.csv', PRICES.replaceAll('\n', '\r\n')],
  ['CR', 'prices.csv', PRICES.replaceAll('\n', '\r')],
  ['mixed line endings', 'prices.csv', PRICES.replace('\n', '\r\n')],
  ['no final line break', 'prices.csv', PRICES.trimEnd()],
  ['blank lines', 'prices.csv', `\n${PRICES.replaceAll('\n', '\n \n,,,,,,\n')}`],
  ['header case', 'prices.csv', PRICES.replace(PRICES_HEADER, PRICES_HEADER.toUpperCase())],
  ['column order', 'prices.csv', mapCells(PRICES, (cells) => cells.reverse())],
  ['an empty extra column', 'prices.csv', mapCells(PRICES, (cells) => [...cells, ''])],
  ['quoted cells', 'prices.csv', mapCells(PRICES, (cells) => cells.map((cell) => `"${cell}"`))],
  ['padded cells', 'prices.csv', mapCells(PRICES, (cells) => cells.map((cell) => ` ${cell} `))],
  ['a lower-case code', 'prices.csv', PRICES.toLowerCase()],
  ['full-width digits', 'prices.csv', PRICES.replaceAll('0', '０')],
  [
    'thousands separators',
    'prices.csv',
    PRICES.replace('1020,30000000', '"1,020.00","30,000,000"'),
  ],
  ['an integer with a zero decimal', 'prices.csv', PRICES.replace('123456', '123456.0')],
  ['dates with slashes', 'prices.csv', PRICES.replaceAll('2024-03-04', '2024/3/4')],
  ['compact dates', 'prices.csv', PRICES.replaceAll('2024-03-04', '20240304')],
  [
    'a month saved as a date',
    'revenue.csv',
    FIXTURE_FILES['revenue.csv'].replaceAll('2024-02', '2024/2/1'),
  ],
  [
    'a time with seconds',
    'conferences.csv',
    FIXTURE_FILES['conferences.csv'].replace('09:00', '9:00:00'),
  ],
])('reads the same rows despite %s', async (_description, fileName, content) => {
  const { 'revenue.csv': revenue, 'conferences.csv': conferences } = FIXTURE_FILES;
  const reference = await importFiles({
    ...SECURITIES,
    'prices.csv': PRICES,
    'revenue.csv': revenue,
    'conferences.csv': conferences,
  });
  const [variant] = (await importFiles({ [fileName]: content })).tables;
  const expectedResult = reference.tables.find(({ table }) => table === variant!.table);
  expect(variant).toEqual({ ...expectedResult, changedCount: 0 });
});

it('stores rows once that two files repeat', async () => {
  const { tables } = await importFiles({
    ...SECURITIES,
    'prices-2024.csv': PRICES,
    'prices-2024.csv.gz': gzipSync(PRICES),
  });
  expect(tables).toContainEqual({ table: 'prices', rowCount: 8, changedCount: 4 });
});
