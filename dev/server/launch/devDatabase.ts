import { createHash } from 'node:crypto';
import { realpath, stat } from 'node:fs/promises';
import { importArchive } from '@sanwen/backend/archive/importArchive';
import { listArchive } from '@sanwen/backend/archive/listArchive';
import type { ProgressListener } from '@sanwen/backend/cli/progressReporter';
import { migrateDatabase } from '@sanwen/backend/database/migrate';
import { createPool } from '@sanwen/backend/database/pool';
import { findHistoryOrigin } from '@sanwen/backend/history/writer';
import { findEditionStatus } from '@sanwen/backend/ingest/publication';
import { createLogger } from '@sanwen/backend/logger';
import { publishEdition } from '@sanwen/backend/publish/publishEdition';
import { loadSampleMarket } from '../../sampleMarket';

const SAMPLE_DATABASE_NAME = 'sanwen_dev';

/** Each archive directory has a database of its own. Throws if it holds no archive. */
export async function getDevDatabaseName(archiveDirectory: string | undefined): Promise<string> {
  if (!archiveDirectory) return SAMPLE_DATABASE_NAME;
  await listArchive(archiveDirectory);
  const pathHash = createHash('sha256').update(await realpath(archiveDirectory));
  return `${SAMPLE_DATABASE_NAME}_${pathHash.digest('hex').slice(0, 8)}`;
}

/**
 * Migrates the database and performs whichever of loading and publishing is still to be done.
 * Each is one transaction, so an interrupted run resumes at the step that it did not finish.
 */
export async function prepareDevDatabase(
  databaseUrl: string,
  archiveDirectory: string | undefined,
  onProgress?: ProgressListener,
): Promise<void> {
  const pool = createPool(databaseUrl, createLogger('warn'));
  try {
    await migrateDatabase(pool);
    const edition = await findEditionStatus(pool);
    const publishedAt = edition && new Date(edition.publishedAt);
    if (archiveDirectory) {
      if (publishedAt && publishedAt > (await getLastChangeTime(archiveDirectory))) return;
      await importArchive(pool, archiveDirectory, onProgress);
    } else {
      if (publishedAt) return;
      if (!(await findHistoryOrigin(pool))) await loadSampleMarket(pool, { onProgress });
    }
    await publishEdition(pool, { onProgress });
  } finally {
    await pool.end();
  }
}

/** Uses ctime, because a copied or unpacked file may keep an old mtime. */
async function getLastChangeTime(archiveDirectory: string): Promise<Date> {
  const { files } = await listArchive(archiveDirectory);
  const fileStats = await Promise.all(files.map((file) => stat(file.path)));
  return new Date(Math.max(...fileStats.map((fileStat) => fileStat.ctimeMs)));
}
