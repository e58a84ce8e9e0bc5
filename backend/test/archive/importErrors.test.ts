import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { importArchive } from '../../src/archive/importArchive';
import { createScratchDatabase, type ScratchDatabase } from '../support/scratchDatabase';
import { type ArchiveContents, FIXTURE_FILES, PRICES_HEADER, writeArchive } from './archiveFixture';

const PRICES = FIXTURE_FILES['prices-2024.csv'];
const BIG5_NAME = Buffer.from([0xa4, 0xa4, 0xac, 0xee, 0xb8, 0x60]);

let database: ScratchDatabase;
beforeAll(async () => {
  database = await createScratchDatabase();
});
afterAll(() => database.drop());

async function importFiles(contents: ArchiveContents) {
  const securities = { 'securities.csv': FIXTURE_FILES['securities.csv'] };
  return importArchive(database.pool, await writeArchive({ ...securities, ...contents }));
}

it.each<[keyof typeof FIXTURE_FILES, string, string, string]>([
  ['prices-2024.csv', 'code', '50', 'dropped leading zeros'],
  ['prices-2024.csv', 'code', '9999', 'neither the securities file nor the database'],
  ['prices-2024.csv', 'date', '03/04/2024', 'YYYY-MM-DD'],
  ['prices-2024.csv', 'date', '113/03/04', 'Gregorian year'],
  ['prices-2024.csv', 'date', '45355', 'YYYY-MM-DD'],
  ['prices-2024.csv', 'date', '2024-02-30', 'a date that exists'],
  ['prices-2024.csv', 'date', '2042-03-04', 'the year in the file name'],
  ['prices-2024.csv', 'close', '0', 'a day without a trade has no row'],
  ['prices-2024.csv', 'close', '', 'a value is required'],
  ['prices-2024.csv', 'close', '141,5', 'a point for decimals'],
  ['prices-2024.csv', 'close', '0x8D', 'expected a number'],
  ['prices-2024.csv', 'open', '--', 'leave the cell blank'],
  ['prices-2024.csv', 'high', '100', 'high is below low'],
  ['prices-2024.csv', 'volume_shares', '9.12346E+11', 'may have lost digits'],
  ['prices-2024.csv', 'volume_shares', '9.000', 'a whole number'],
  ['prices-2024.csv', 'volume_shares', '-1', 'at least 0'],
  ['prices-2024.csv', 'volume_shares', '9'.repeat(20), 'at most 15 integer digits'],
  ['securities.csv', 'code', '6208', 'dropped leading zeros'],
  ['securities.csv', 'market', 'NYSE', 'one of TWSE, TPEx, emerging'],
  ['securities.csv', 'industry', 'NULL', 'leave the cell blank'],
  ['pe-2024.csv', 'pe', '0.00', 'a P/E cannot be 0'],
  ['revenue.csv', 'month', 'Feb-24', 'YYYY-MM'],
  ['statements.csv', 'period', '2023Q5', 'a quarter such as'],
  ['dividends.csv', 'cash_per_share', '2,500', 'a comma is ambiguous'],
  ['share-events.csv', 'factor', '0', 'above 0'],
  ['conferences.csv', 'time', '2:00 PM', '24-hour'],
  ['conferences.csv', 'end_date', '2024-04-17', 'on or after date'],
])(
  'names the location and cause in %s when %s is "%s"',
  async (fileName, column, value, expectedCause) => {
    const [header, firstRow] = FIXTURE_FILES[fileName].split('\n').map((line) => line.split(','));
    const badRow = firstRow!.with(header!.indexOf(column), `"${value}"`);
    const attempt = importFiles({ [fileName]: `${header!.join()}\n\n${badRow.join()}\n` });
    await expect(attempt).rejects.toThrow(
      `${fileName}, line 3, column ${column}, value "${value}": `,
    );
    await expect(attempt).rejects.toThrow(expectedCause);
  },
);

it.each<[string, ArchiveContents, string]>([
  [
    'semicolons',
    { 'prices.csv': PRICES.replaceAll(',', ';') },
    'prices.csv, line 1: columns are separated by semicolons',
  ],
  ['tabs', { 'prices.csv': PRICES.replaceAll(',', '\t') }, 'separated by tabs'],
  [
    'UTF-16',
    { 'prices.csv': Buffer.from(`\uFEFF${PRICES}`, 'utf16le') },
    'prices.csv, line 1: the bytes are not UTF-8',
  ],
  [
    'UTF-16 without a byte-order mark',
    { 'prices.csv': Buffer.from(PRICES, 'utf16le') },
    'not UTF-8',
  ],
  [
    'Big5',
    { 'holidays.csv': Buffer.concat([Buffer.from('date,name\n2024-09-17,'), BIG5_NAME]) },
    'not UTF-8',
  ],
  [
    'a truncated gzip file',
    { 'prices.csv.gz': gzipSync(PRICES).subarray(0, -12) },
    'prices.csv.gz: the gzip data is truncated',
  ],
  ['plain text named .gz', { 'prices.csv.gz': PRICES }, 'not gzip'],
  ['an empty file', { 'prices.csv': '' }, 'prices.csv: the file is empty'],
  [
    'a title row',
    { 'prices.csv': `Daily prices\n${PRICES}` },
    'line 1: "Daily prices" is not a header row',
  ],
  [
    'a misspelt column',
    { 'prices.csv': PRICES.replace('close', 'clsoe') },
    'missing column close, unknown column "clsoe"',
  ],
  ['a repeated column', { 'prices.csv': `${PRICES_HEADER},Close\n` }, '"close" appears twice'],
  [
    'an unquoted thousands separator',
    { 'prices.csv': PRICES.replace('1020', '1,020') },
    'line 4: expected 7 cells as in the header, found 8',
  ],
  ['a row cut short', { 'prices.csv': PRICES.slice(0, -9) }, 'line 5: expected 7 cells'],
  [
    'a value without a column name',
    { 'pe.csv': 'code,date,pe,\n2330,2024-03-04,1,021.5\n' },
    'line 2: column 4 has a value but no name',
  ],
  [
    'an unclosed quote',
    { 'prices.csv': PRICES.replace('2330', '"2330') },
    'line 4: a double quote is unclosed',
  ],
  [
    'an unclosed quote in a large file',
    { 'prices.csv': `${PRICES}"${PRICES.repeat(5000)}` },
    'line 6: the row exceeds',
  ],
  [
    'a bad row after a multi-line cell',
    { 'holidays.csv': `${FIXTURE_FILES['holidays.csv']}2024-10-10,\n` },
    'holidays.csv, line 5, column name',
  ],
  [
    'a dividend outside its year',
    { 'dividends.csv': FIXTURE_FILES['dividends.csv'].replace('2330,2024,', '2330,2023,') },
    'line 3, column year, value "2023": expected the year of ex_date',
  ],
  ['a misspelt file name', { 'price-2024.csv': PRICES }, 'price-2024.csv: unknown file name'],
  [
    'a two-digit year in a file name',
    { 'prices-24.csv': PRICES },
    'prices-24.csv: unknown file name',
  ],
  ['another file extension', { 'prices-2024.txt': PRICES }, 'prices-2024.txt: unknown file name'],
])('rejects %s', async (_description, contents, expectedMessage) => {
  await expect(importFiles(contents)).rejects.toThrow(expectedMessage);
});

it('names both lines of conflicting duplicate rows', async () => {
  const contents = {
    'prices-2024.csv': PRICES,
    'prices.csv': `${PRICES_HEADER}\n2330,2024-03-04,1000,1025,995,1010,30000000\n`,
  };
  await expect(importFiles(contents)).rejects.toThrow(
    'prices.csv, line 2, column close, value "1010": conflicts with prices-2024.csv, line 4, which has 1020 for the same code 2330, date 2024-03-04',
  );
});

it.each([
  ['.', 'contains no archive file'],
  ['absent', 'does not exist'],
  ['README.md', 'is a file'],
])('rejects the path %s, which %s', async (entryName, expectedMessage) => {
  const directory = await writeArchive({ 'README.md': '' });
  await expect(importArchive(database.pool, path.join(directory, entryName))).rejects.toThrow(
    expectedMessage,
  );
});
