import type pg from 'pg';
import type { ProgressListener } from '../cli/progressReporter';
import { ConflictingRowsError } from '../history/keys';
import { type HistoryRows, type HistoryTable, toSnakeCase } from '../history/tables';
import { readKnownCodes, vacuumHistory, writeHistory } from '../history/writer';
import { ArchiveError } from './archiveError';
import { ARCHIVE_TABLES } from './layout';
import { type ArchiveFile, type ArchiveListing, listArchive } from './listArchive';
import { readRows } from './readRows';

export interface TableImport {
  table: HistoryTable;
  rowCount: number;
  /** Rows that were inserted, or updated to other values. */
  changedCount: number;
}

export interface ImportResult extends Pick<ArchiveListing, 'origin' | 'ignoredNames'> {
  /** The tables for which the archive has a file. */
  tables: TableImport[];
}

/** Inserts or updates the rows of the archive in `directory`: all of them, or none. */
export async function importArchive(
  pool: pg.Pool,
  directory: string,
  onProgress?: ProgressListener,
): Promise<ImportResult> {
  const { origin, files, ignoredNames } = await listArchive(directory);
  const total = files.reduce((byteCount, file) => byteCount + file.byteCount, 0);
  let completedBytes = 0;

  async function* readBatches(
    result: TableImport,
    tableFiles: ArchiveFile[],
    knownCodes: Set<string>,
  ): AsyncGenerator<HistoryRows[HistoryTable][]> {
    for (const file of tableFiles) {
      for await (const { rows, bytesRead } of readRows(result.table, file, knownCodes)) {
        const completed = completedBytes + bytesRead;
        onProgress?.({ label: 'Importing', completed, total, detail: file.name });
        result.rowCount += rows.length;
        yield rows;
      }
      completedBytes += file.byteCount;
    }
  }

  const tables: TableImport[] = [];
  await writeHistory(pool, origin, async (writer) => {
    for (const table of ARCHIVE_TABLES) {
      const tableFiles = files.filter((file) => file.table === table);
      if (tableFiles.length === 0) continue;
      const knownCodes = await readKnownCodes(writer);
      const result: TableImport = { table, rowCount: 0, changedCount: 0 };
      try {
        const batches = readBatches(result, tableFiles, knownCodes);
        result.changedCount = await writer.loadRows(table, batches);
      } catch (error) {
        if (!(error instanceof ConflictingRowsError)) throw error;
        throw await locateConflict(error, tableFiles, knownCodes);
      }
      tables.push(result);
    }
  });
  onProgress?.({ label: 'Updating table statistics' });
  await vacuumHistory(pool);
  return { origin, tables, ignoredNames };
}

/** Reads `files` again to find the lines of the conflict, so that no import pays to track them. */
async function locateConflict(
  conflict: ConflictingRowsError,
  files: ArchiveFile[],
  knownCodes: Set<string>,
): Promise<Error> {
  const keyEntries = Object.entries(conflict.key);
  const keyText = keyEntries.map(([field, value]) => `${toSnakeCase(field)} ${value ?? 'blank'}`);
  let first: { row: Record<string, unknown>; location: string } | undefined;
  for (const file of files) {
    for await (const { rows, lines } of readRows(conflict.table, file, knownCodes)) {
      for (const [index, line] of lines.entries()) {
        const row: Record<string, unknown> = { ...rows[index] };
        if (keyEntries.some(([field, value]) => row[field] !== value)) continue;
        first ??= { row, location: `${file.name}, line ${line}` };
        const firstRow = first.row;
        const field = Object.keys(row).find((name) => row[name] !== firstRow[name]);
        if (!field) continue;
        return new ArchiveError(
          {
            fileName: file.name,
            line,
            column: toSnakeCase(field),
            value: String(row[field] ?? ''),
          },
          `conflicts with ${first.location}, which has ${firstRow[field] ?? 'a blank'} for the same ${keyText.join(', ')}; remove one of the duplicate rows`,
        );
      }
    }
  }
  return conflict;
}
