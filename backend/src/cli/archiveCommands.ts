import type { Command } from 'commander';
import { exportArchive } from '../archive/exportArchive';
import { importArchive, type ImportResult } from '../archive/importArchive';
import { ARCHIVE_LAYOUT, ARCHIVE_TABLES } from '../archive/layout';
import { runWithProgress } from './progressReporter';
import { resolveUserPath } from './resolveUserPath';
import { runWithDatabase } from './runWithDatabase';
import { createShutdownSignal } from './shutdownSignal';

export function addArchiveCommands(program: Command): void {
  program
    .command('import')
    .description('Add or update history from an archive: all of its rows, or none.')
    .argument('<directory>', 'a directory of plain or gzipped CSV files', resolveUserPath)
    .action((directory: string) =>
      runWithDatabase(async (pool) => {
        const result = await runWithProgress((onProgress) =>
          importArchive(pool, directory, onProgress),
        );
        console.log(formatImportResult(result));
      }),
    );

  program
    .command('export')
    .description('Save all history as an archive of gzipped CSV files.')
    .argument('<directory>', 'a new or empty directory', resolveUserPath)
    .action((directory: string) =>
      runWithDatabase(async (pool) => {
        const signal = createShutdownSignal();
        const { origin, rowCount, fileCount } = await runWithProgress((onProgress) =>
          exportArchive(pool, directory, { onProgress, signal }),
        );
        console.log(
          `Exported ${formatCount(rowCount)} rows of ${origin} history to ${fileCount} files in ${directory}.`,
        );
      }),
    );
}

function formatImportResult({ origin, tables, ignoredNames }: ImportResult): string {
  const lines = ARCHIVE_TABLES.map((table) => {
    const result = tables.find((candidate) => candidate.table === table);
    const counts = result
      ? `${formatCount(result.rowCount).padStart(10)} rows, ${formatCount(result.changedCount)} changed`
      : 'no file'.padStart(15);
    return ARCHIVE_LAYOUT[table].baseName.padEnd(14) + counts;
  });
  if (ignoredNames.length > 0) lines.push(`Ignored: ${ignoredNames.join(', ')}`);
  lines.push(
    tables.some((result) => result.changedCount > 0)
      ? `Imported ${origin} history. Run "market publish" to show it in the app.`
      : 'Nothing changed: the database already holds these rows.',
  );
  return lines.join('\n');
}

function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}
