import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { exportArchive } from '../../src/archive/exportArchive';
import { importArchive } from '../../src/archive/importArchive';
import { findHistoryOrigin } from '../../src/history/writer';
import { createScratchDatabase, type ScratchDatabase } from '../support/scratchDatabase';
import { clearHistory, digestHistory, FIXTURE_FILES, writeArchive } from './archiveFixture';

let database: ScratchDatabase;
let parentDirectory: string;
let outputDirectory: string;
beforeAll(async () => {
  database = await createScratchDatabase();
});
afterAll(() => database.drop());
beforeEach(async () => {
  await clearHistory(database.pool);
  await importArchive(database.pool, await writeArchive(FIXTURE_FILES));
  parentDirectory = await writeArchive();
  outputDirectory = path.join(parentDirectory, 'backup');
});

async function readExportedFiles() {
  const contents: Record<string, string> = {};
  for (const name of await readdir(outputDirectory)) {
    const bytes = gunzipSync(await readFile(path.join(outputDirectory, name)));
    contents[name.replace(/\.gz$/, '')] = bytes.toString();
  }
  return contents;
}

it('writes the text that was imported', async () => {
  await exportArchive(database.pool, outputDirectory);
  expect(await readExportedFiles()).toEqual(FIXTURE_FILES);
});

it('round-trips every table', async () => {
  const expectedDigest = await digestHistory(database.pool);
  await exportArchive(database.pool, outputDirectory);
  await clearHistory(database.pool);
  await importArchive(database.pool, outputDirectory);
  expect(await digestHistory(database.pool)).toEqual(expectedDigest);
});

it('keeps sample history marked as sample', async () => {
  await database.pool.query('UPDATE history.origin SET is_sample = true');
  await exportArchive(database.pool, outputDirectory);
  await clearHistory(database.pool);
  await importArchive(database.pool, outputDirectory);
  expect(await findHistoryOrigin(database.pool)).toBe('sample');
});

it('omits a write that commits after the export has begun', async () => {
  // The export takes its snapshot, and then waits for this lock to read history.origin.
  const writer = await database.pool.connect();
  await writer.query('BEGIN; LOCK history.origin; UPDATE history.pe SET pe = 99');
  const exporting = exportArchive(database.pool, outputDirectory);
  await vi.waitUntil(
    async () => {
      const waiters = await writer.query(
        'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
      );
      return waiters.rowCount === 1;
    },
    { timeout: 30_000 },
  );
  await writer.query('COMMIT');
  writer.release();
  await exporting;
  expect(await readExportedFiles()).toEqual(FIXTURE_FILES);
});

it('leaves nothing behind when it is aborted', async () => {
  const controller = new AbortController();
  const exporting = exportArchive(database.pool, outputDirectory, {
    signal: controller.signal,
    onProgress: ({ completed }) => completed === 3 && controller.abort(),
  });
  await expect(exporting).rejects.toThrow('aborted');
  expect(await readdir(parentDirectory)).toEqual([]);
});

it('fills an existing empty directory', async () => {
  await exportArchive(database.pool, parentDirectory);
  expect(await readdir(parentDirectory)).toHaveLength(Object.keys(FIXTURE_FILES).length);
});

it('rejects a directory that is not empty, and keeps its files', async () => {
  const directory = await writeArchive({ 'prices-2001.csv': '' });
  await expect(exportArchive(database.pool, directory)).rejects.toThrow('is not empty');
  expect(await readdir(directory)).toEqual(['prices-2001.csv']);
});

it('rejects a database without history', async () => {
  await clearHistory(database.pool);
  await expect(exportArchive(database.pool, outputDirectory)).rejects.toThrow('no history');
});
