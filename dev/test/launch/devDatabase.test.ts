import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Progress } from '@sanwen/backend/cli/progressReporter';
import { findHistoryOrigin } from '@sanwen/backend/history/writer';
import { FIXTURE_FILES, writeArchive } from '@sanwen/backend/test/archive/archiveFixture';
import {
  createScratchDatabase,
  type ScratchDatabase,
} from '@sanwen/backend/test/support/scratchDatabase';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { loadSampleMarket } from '../../sampleMarket';
import { getDevDatabaseName, prepareDevDatabase } from '../../server/launch/devDatabase';

let database: ScratchDatabase;
beforeEach(async () => {
  database = await createScratchDatabase();
});
afterEach(() => database.drop());

async function listEditions() {
  return (await database.pool.query('SELECT as_of, is_sample FROM editions ORDER BY id')).rows;
}

it('keeps nothing of a sample load that is interrupted', async () => {
  const failMidway = ({ completed }: Progress) => {
    if (completed === 5) throw new Error('interrupted');
  };
  await expect(prepareDevDatabase(database.url, undefined, failMidway)).rejects.toThrow(
    'interrupted',
  );
  expect(await findHistoryOrigin(database.pool)).toBeUndefined();
});

it('publishes a sample market that an earlier run only loaded', async () => {
  await loadSampleMarket(database.pool, { endDate: '2026-10-21', securityCount: 18 });
  await prepareDevDatabase(database.url, undefined);
  expect(await listEditions()).toEqual([{ as_of: '2026-10-21', is_sample: true }]);
});

it('imports and publishes an unchanged archive once', async () => {
  const directory = await writeArchive(FIXTURE_FILES);
  await prepareDevDatabase(database.url, directory);
  await prepareDevDatabase(database.url, directory);
  expect(await listEditions()).toEqual([{ as_of: '2024-03-04', is_sample: false }]);
});

it('imports an archive again after a file changes', async () => {
  const directory = await writeArchive(FIXTURE_FILES);
  await prepareDevDatabase(database.url, directory);
  const nextDayPrices = FIXTURE_FILES['prices-2024.csv'].replaceAll('03-04', '03-05');
  await writeFile(path.join(directory, 'prices-2024.csv'), nextDayPrices);
  await prepareDevDatabase(database.url, directory);
  expect((await listEditions()).at(-1)).toEqual({ as_of: '2024-03-05', is_sample: false });
});

it('gives the sample market and each archive a database of its own', async () => {
  const directories = [
    undefined,
    await writeArchive(FIXTURE_FILES),
    await writeArchive(FIXTURE_FILES),
  ];
  const names = await Promise.all(directories.map(getDevDatabaseName));
  expect(new Set(names).size).toBe(3);
});
