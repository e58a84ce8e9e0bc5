import type { IsoDate } from '@sanwen/core';
import { findSecurityKind } from '../securityKind';
import { SourceError } from '../sourceError';
import { parseDate } from './dates';

/** A column's header, or its aliases in order of preference, as `normalizeLabel` writes them. */
export type Column = string | readonly string[];

export const CODE_COLUMN = [
  '證券代號',
  '股票代號',
  '公司代號',
  '代號',
  'ETF代號',
  '上市編號',
  'SecuritiesCompanyCode',
];

export const NAME_COLUMN = ['證券名稱', '股票名稱', '名稱'];

/** PostgreSQL or an archive would refuse these. U+FFFD stands for a character that Big5 lacks. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Cs}\uFFFD]/gu;
const MISSING_NUMBER_PATTERN = /^(-*|N\/?A|null)$/;
const NUMBER_PATTERN = /^[+-]?(\d{1,15}(\.\d+)?|\.\d+)$/;

/** Folds full-width characters, and removes whitespace, line breaks and a trailing colon. */
export function normalizeLabel(label: string): string {
  return label.normalize('NFKC').replace(/\s|<br\s?\/?>|:$/g, '');
}

export class Table {
  readonly headers: string[];
  readonly rows: TableRow[] = [];

  constructor(headers: string[], cellRows: string[][] = []) {
    this.headers = headers.map(normalizeLabel);
    for (const cells of cellRows) this.addRow(cells);
  }

  addRow(cells: string[]): void {
    this.rows.push(new TableRow(this, cells));
  }

  findColumnIndex(column: Column): number | undefined {
    for (const alias of typeof column === 'string' ? [column] : column) {
      const index = this.headers.indexOf(alias);
      if (index >= 0) return index;
    }
    return undefined;
  }

  hasColumn(column: Column): boolean {
    return this.findColumnIndex(column) !== undefined;
  }
}

/** Reads cells by header or zero-based index. A missing or malformed cell throws `SourceError`. */
export class TableRow {
  constructor(
    readonly table: Table,
    readonly cells: string[],
  ) {}

  getText(column: Column | number): string {
    const index = typeof column === 'number' ? column : this.table.findColumnIndex(column);
    if (index === undefined) {
      throw new SourceError('changed_format', `no column ${column} among ${this.table.headers}`);
    }
    const cell = this.cells[index];
    if (cell === undefined) throw this.createCellError(column, 'is missing');
    return cell.trim().replace(UNSTORABLE_CHARACTER_PATTERN, '?');
  }

  getCode(): string {
    return this.getText(CODE_COLUMN);
  }

  getDate(column: Column): IsoDate {
    return parseDate(this.getText(column));
  }

  /** Returns null for a blank, dashes or N/A. */
  findNumber(column: Column | number): number | null {
    const text = this.getText(column).replaceAll(',', '');
    if (MISSING_NUMBER_PATTERN.test(text)) return null;
    if (!NUMBER_PATTERN.test(text))
      throw this.createCellError(column, `is "${text}", not a number`);
    return Number(text);
  }

  /** For prices and ratios, which the exchanges also publish as 0 when there is none. */
  findPositiveNumber(column: Column): number | null {
    const value = this.findNumber(column);
    return value !== null && value > 0 ? value : null;
  }

  getPositiveNumber(column: Column): number {
    const value = this.findPositiveNumber(column);
    if (value === null) throw this.createCellError(column, 'is not a positive number');
    return value;
  }

  findInteger(column: Column | number): number | null {
    const value = this.findNumber(column);
    if (value === null || Number.isInteger(value)) return value;
    throw this.createCellError(column, `is ${value}, not an integer`);
  }

  getCount(column: Column): number {
    const value = this.findInteger(column);
    if (value === null || value < 0) throw this.createCellError(column, 'is not a count');
    return value;
  }

  /** Reads the number that starts a cell such as `764(14)` or `0.46 元／股`. */
  getLeadingNumber(column: Column): number {
    const [text = ''] = this.getText(column)
      .replaceAll(',', '')
      .split(/[\s(元]/);
    if (NUMBER_PATTERN.test(text) && Number(text) >= 0) return Number(text);
    throw this.createCellError(column, 'does not start with a non-negative number');
  }

  private createCellError(column: Column | number, problem: string): SourceError {
    const rowLabel = this.cells.slice(0, 2).map((cell) => cell.trim());
    return new SourceError('changed_format', `column ${column} of row ${rowLabel} ${problem}`);
  }
}

/** Drops warrants, bonds and total rows. */
export function selectCoveredRows(rows: TableRow[]): TableRow[] {
  return rows.filter((row) => findSecurityKind(row.getCode()) !== undefined);
}

/** An empty report means that the market was closed or that the report is not out yet. */
export function requireRows<Row>(rows: Row[]): [Row, ...Row[]] {
  if (rows.length === 0) throw new SourceError('not_published', 'the reply has no rows');
  return rows as [Row, ...Row[]];
}
