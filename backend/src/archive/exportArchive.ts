import { randomBytes } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, readdir, realpath, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import type pg from 'pg';
import { to as copyTo } from 'pg-copy-streams';
import type { ProgressListener } from '../cli/progressReporter';
import { getRelationName, type HistoryTable, KEY_FIELDS, listColumns } from '../history/tables';
import { findHistoryOrigin, type HistoryOrigin } from '../history/writer';
import { ARCHIVE_LAYOUT, ARCHIVE_TABLES, SAMPLE_MARKER_FILE } from './layout';

const SAMPLE_NOTICE =
  'This archive holds simulated figures. This file makes an import mark them as sample data.\n';

export interface ExportOptions {
  onProgress?: ProgressListener;
  signal?: AbortSignal;
}

export interface ExportResult {
  origin: HistoryOrigin;
  fileCount: number;
  rowCount: number;
}

interface PlannedFile {
  name: string;
  selectSql: string;
}

/**
 * Writes all history to `directory`, which must be absent or empty. The files are written beside
 * it and renamed into place, so `directory` holds either a whole archive or nothing.
 */
export async function exportArchive(
  pool: pg.Pool,
  directory: string,
  options: ExportOptions = {},
): Promise<ExportResult> {
  const outputDirectory = await resolveOutputDirectory(directory);
  const stagingName = `.${path.basename(outputDirectory)}.partial-${randomBytes(4).toString('hex')}`;
  const stagingDirectory = path.join(path.dirname(outputDirectory), stagingName);
  const client = await pool.connect();
  try {
    await mkdir(stagingDirectory, { recursive: true });
    const result = await writeFiles(client, stagingDirectory, options);
    await rename(stagingDirectory, outputDirectory);
    return result;
  } finally {
    // Closing the connection ends its read-only transaction, even in the middle of a COPY.
    client.release(true);
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}

async function resolveOutputDirectory(directory: string): Promise<string> {
  const names = await readdir(directory).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOTDIR') throw new Error(`${directory} is a file: pass a new directory`);
    if (error.code !== 'ENOENT') throw error;
  });
  if (names?.length) {
    throw new Error(`${directory} is not empty: export to a new or empty directory`);
  }
  return names ? realpath(directory) : path.resolve(directory);
}

async function writeFiles(
  client: pg.PoolClient,
  directory: string,
  { onProgress, signal }: ExportOptions,
): Promise<ExportResult> {
  // The locks precede the snapshot: the rows of a bulk load (COPY FREEZE) are visible even to a
  // snapshot taken before its commit.
  await client.query(
    `BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY;
     LOCK ${ARCHIVE_TABLES.map(getRelationName).join()} IN ACCESS SHARE MODE;
     SET LOCAL DateStyle = ISO; SET LOCAL extra_float_digits = 1; SET LOCAL work_mem = '128MB'`,
  );
  const origin = await findHistoryOrigin(client);
  if (!origin) throw new Error('The database at DATABASE_URL holds no history to export');
  if (origin === 'sample') {
    await writeFile(path.join(directory, SAMPLE_MARKER_FILE), SAMPLE_NOTICE, { flush: true });
  }

  const files: PlannedFile[] = [];
  for (const table of ARCHIVE_TABLES) files.push(...(await planFiles(client, table)));

  let rowCount = 0;
  for (const [completed, { name, selectSql }] of files.entries()) {
    onProgress?.({ label: 'Exporting', completed, total: files.length, detail: name });
    const copyStream = client.query(copyTo(`COPY (${selectSql}) TO STDOUT (FORMAT csv, HEADER)`));
    const fileStream = createWriteStream(path.join(directory, name), { flush: true });
    await pipeline(copyStream, createGzip({ level: 4 }), fileStream, { signal });
    rowCount += copyStream.rowCount;
  }
  return { origin, fileCount: files.length, rowCount };
}

async function planFiles(client: pg.PoolClient, table: HistoryTable): Promise<PlannedFile[]> {
  const { baseName, isYearly, columns } = ARCHIVE_LAYOUT[table];
  const relation = getRelationName(table);
  const buildSelect = (condition: string): string =>
    `SELECT ${listColumns(Object.keys(columns))} FROM ${relation}
     WHERE ${condition} ORDER BY ${listColumns(KEY_FIELDS[table])}`;
  if (!isYearly) return [{ name: `${baseName}.csv.gz`, selectSql: buildSelect('true') }];

  const years = await client.query<{ year: number }>(
    `SELECT year FROM generate_series(
       (SELECT extract(year FROM min(date))::integer FROM ${relation}),
       (SELECT extract(year FROM max(date))::integer FROM ${relation})) AS year
     WHERE (SELECT min(date) FROM ${relation} WHERE date >= make_date(year, 1, 1))
           <= make_date(year, 12, 31)`,
  );
  return years.rows.map(({ year }) => ({
    name: `${baseName}-${year}.csv.gz`,
    selectSql: buildSelect(`date BETWEEN '${year}-01-01' AND '${year}-12-31'`),
  }));
}
