import type { HistoryRows, HistoryTable } from '../history/tables';
import { ArchiveError } from './archiveError';
import { ARCHIVE_LAYOUT, type FileLayout, type RowRule } from './layout';
import type { ArchiveFile } from './listArchive';
import { type CsvRecord, readCsv } from './readCsv';
import { createRowParser, type RowParser } from './rowParser';

export interface RowChunk<Row> {
  rows: Row[];
  /** The line of each of `rows`. */
  lines: number[];
  /** The number of the file's bytes read so far. */
  bytesRead: number;
}

/** Streams the validated rows of `file`. Throws `ArchiveError` at the first defect. */
export async function* readRows<Table extends HistoryTable>(
  table: Table,
  file: ArchiveFile,
  knownCodes: Set<string>,
): AsyncGenerator<RowChunk<HistoryRows[Table]>> {
  type Row = HistoryRows[Table];
  const layout: FileLayout<Row> = ARCHIVE_LAYOUT[table];
  const rules = listContextRules(file, knownCodes) as RowRule<Row>[];
  if (layout.rule) rules.push(layout.rule);

  let parseRow: RowParser<Row> | undefined;
  for await (const { records, bytesRead } of readCsv(file)) {
    const chunk: RowChunk<Row> = { rows: [], lines: [], bytesRead };
    for (const record of records) {
      if (isBlank(record)) continue;
      if (parseRow) {
        chunk.rows.push(parseRow(record));
        chunk.lines.push(record.line);
      } else {
        parseRow = createRowParser(file.name, record, layout, rules);
      }
    }
    yield chunk;
  }
  if (!parseRow) {
    throw new ArchiveError({ fileName: file.name }, 'the file is empty; expected a header row');
  }
}

function isBlank({ cells, syntaxError }: CsvRecord): boolean {
  return !syntaxError && cells.every((cell) => cell.trim() === '');
}

/** The rules that depend on the file's name or on other files. */
function listContextRules(
  file: ArchiveFile,
  knownCodes: Set<string>,
): RowRule<{ code: string; date: string }>[] {
  const rules: ReturnType<typeof listContextRules> = [];
  const { table, year } = file;
  if (table !== 'securities' && 'code' in ARCHIVE_LAYOUT[table].columns) {
    rules.push({
      field: 'code',
      isValid: (row) => knownCodes.has(row.code),
      reason: 'this code is in neither the securities file nor the database',
    });
  }
  if (year) {
    rules.push({
      field: 'date',
      isValid: (row) => row.date.startsWith(year),
      reason: `expected a date in ${year}, the year in the file name`,
    });
  }
  return rules;
}
