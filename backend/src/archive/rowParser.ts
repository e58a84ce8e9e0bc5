import { toSnakeCase } from '../history/tables';
import { ArchiveError, quoteValue } from './archiveError';
import { CellError, ENCODING_REASON, hasEncodingDamage } from './cellParsers';
import type { ColumnLayout, FileLayout, RowRule } from './layout';
import type { CsvRecord } from './readCsv';

const OTHER_DELIMITERS = { semicolons: ';', tabs: '\t', 'vertical bars': '|' };

interface Column extends ColumnLayout {
  field: string;
  name: string;
  cellIndex: number;
}

export type RowParser<Row> = (record: CsvRecord) => Row;

/** Checks `header` against `layout`, and returns a parser for the records that follow it. */
export function createRowParser<Row>(
  fileName: string,
  header: CsvRecord,
  layout: FileLayout<Row>,
  rules: RowRule<Row>[],
): RowParser<Row> {
  const names = header.cells.map((cell) => cell.trim().toLowerCase().replace(/[ -]/g, '_'));
  const columns = Object.entries<ColumnLayout>(layout.columns).map(([field, column]): Column => {
    const name = toSnakeCase(field);
    return { ...column, field, name, cellIndex: names.indexOf(name) };
  });
  const headerDefect = findHeaderDefect(header, names, columns);
  if (headerDefect) throw new ArchiveError({ fileName, line: header.line }, headerDefect);
  // Spreadsheets add columns without a name or values.
  const unnamedIndexes = names.flatMap((name, index) => (name ? [] : [index]));

  function createCellError(record: CsvRecord, field: string, reason: string): ArchiveError {
    const column = toSnakeCase(field);
    const value = record.cells[names.indexOf(column)];
    return new ArchiveError({ fileName, line: record.line, column, value }, reason);
  }

  function parseColumn(record: CsvRecord, column: Column): unknown {
    const cell = record.cells[column.cellIndex]?.trim();
    if (!cell && column.isNullable) return null;
    if (!cell) throw createCellError(record, column.field, 'a value is required');
    try {
      return column.parseCell(cell);
    } catch (error) {
      throw error instanceof CellError
        ? createCellError(record, column.field, error.message)
        : error;
    }
  }

  return (record) => {
    const shapeDefect = findShapeDefect(record, names.length, unnamedIndexes);
    if (shapeDefect) throw new ArchiveError({ fileName, line: record.line }, shapeDefect);
    const fields: Record<string, unknown> = {};
    for (const column of columns) fields[column.field] = parseColumn(record, column);
    const row = fields as Row;
    for (const rule of rules) {
      if (!rule.isValid(row)) throw createCellError(record, rule.field, rule.reason);
    }
    return row;
  };
}

function findHeaderDefect(
  header: CsvRecord,
  names: string[],
  columns: Column[],
): string | undefined {
  const headerText = header.cells.join();
  if (hasEncodingDamage(headerText)) return ENCODING_REASON;
  const expectedNames = columns.map((column) => column.name);
  const expectation = `expected the columns ${expectedNames.join()}`;
  const missingNames = expectedNames.filter((name) => !names.includes(name));
  if (missingNames.length === expectedNames.length) {
    const delimiter = Object.entries(OTHER_DELIMITERS).find(([, mark]) =>
      headerText.includes(mark),
    );
    return delimiter
      ? `columns are separated by ${delimiter[0]}; save the file with commas`
      : `${quoteValue(headerText)} is not a header row; ${expectation}`;
  }
  if (header.syntaxError) return header.syntaxError;
  const duplicateName = names.find((name, index) => name && names.indexOf(name) < index);
  if (duplicateName) return `the column ${quoteValue(duplicateName)} appears twice`;
  const defects = [
    ...missingNames.map((name) => `missing column ${name}`),
    ...names
      .filter((name) => name && !expectedNames.includes(name))
      .map((name) => `unknown column ${quoteValue(name)}`),
  ];
  return defects.length > 0 ? `${defects.join(', ')}; ${expectation}` : undefined;
}

function findShapeDefect(
  { cells, syntaxError }: CsvRecord,
  expectedCellCount: number,
  unnamedIndexes: number[],
): string | undefined {
  if (syntaxError) return syntaxError;
  if (cells.length !== expectedCellCount) {
    return `expected ${expectedCellCount} cells as in the header, found ${cells.length} in ${quoteValue(cells.join())}`;
  }
  for (const index of unnamedIndexes) {
    if (cells[index]?.trim()) return `column ${index + 1} has a value but no name in the header`;
  }
  return undefined;
}
