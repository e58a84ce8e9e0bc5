/**
 * Each parser takes a trimmed, non-empty cell and throws `CellError` with the cause. It tests for
 * the canonical spelling first, because an import calls it tens of millions of times.
 */
import { type IsoDate, isoDateSchema, STOCK_CODE_PATTERN, stockCodeSchema } from '@sanwen/core';
import { MAX_TEXT_LENGTH } from '../history/copyRows';

export class CellError extends Error {}

export type CellParser<Value> = (cell: string) => Value;

/** PostgreSQL exports a value below 0.0001 with a negative exponent, and loses no digit. */
const PLAIN_NUMBER = /^-?\d{1,15}(?:\.\d+)?(?:e-\d\d)?$/;
const FORMATTED_NUMBER = /^[+-]?(?:(?:\d+|[1-9]\d{0,2}(?:,\d{3})+)(?:\.\d*)?|\.\d+)$/;
const SCIENTIFIC_NUMBER = /^[+-]?[\d.]+e[+-]?\d+$/i;
const ZERO_CHAR_CODE = '0'.charCodeAt(0);
const MAX_MAGNITUDE = 1e15;
const YEAR_FIRST_DATE = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})(?:[ T]0?0:00(?::00)?)?$/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const MISSING_VALUE_WORD = /^(?:null|none|nan|#?n\/a|-+|#[a-z/0]+[!?])$/i;
const LEAVE_BLANK_HINT = 'leave the cell blank if the value is unavailable';

export const ENCODING_REASON =
  'the bytes are not UTF-8 text (Big5, UTF-16 or compressed?); save the file as CSV UTF-8';
export const LEADING_ZEROS_HINT =
  'a spreadsheet may have dropped leading zeros (0050 becomes 50); open the column as text';

export function parseNumber(cell: string): number {
  return readShortDecimal(cell) ?? parseAnyNumber(cell);
}

/**
 * Reads unsigned digits with an optional point, several times faster than a pattern and Number().
 * Up to 15 digits, both operands of the division are exact, so the result is the same.
 */
function readShortDecimal(cell: string): number | undefined {
  if (cell.length > 15 || cell === '.') return undefined;
  let digits = 0;
  let divisor = 0;
  for (let index = 0; index < cell.length; index++) {
    const digit = cell.charCodeAt(index) - ZERO_CHAR_CODE;
    if (digit >= 0 && digit <= 9) {
      digits = 10 * digits + digit;
      divisor *= 10;
    } else if (cell[index] === '.' && divisor === 0) {
      divisor = 1;
    } else {
      return undefined;
    }
  }
  return digits / (divisor || 1);
}

function parseAnyNumber(cell: string): number {
  if (PLAIN_NUMBER.test(cell)) return Number(cell);
  const text = cell.normalize('NFKC').replace('\u2212', '-');
  if (SCIENTIFIC_NUMBER.test(text)) {
    throw new CellError('scientific notation may have lost digits; write the number in full');
  }
  if (!FORMATTED_NUMBER.test(text)) {
    const hint = MISSING_VALUE_WORD.test(text) ? `; ${LEAVE_BLANK_HINT}` : '';
    throw new CellError(`expected a number such as 1234.5, with a point for decimals${hint}`);
  }
  const value = Number(text.replaceAll(',', ''));
  if (Math.abs(value) >= MAX_MAGNITUDE) throw new CellError('expected at most 15 integer digits');
  return value;
}

export function parseInteger(cell: string): number {
  const value = parseNumber(cell);
  // "12.000" is an integer, but may be twelve thousand with a point as the thousands separator.
  if (!Number.isInteger(value) || cell.endsWith('.000')) {
    throw new CellError('expected a whole number without decimals');
  }
  return value;
}

export function createIntegerParser(min: number, max: number): CellParser<number> {
  return (cell) => {
    const value = parseInteger(cell);
    if (value < min) throw new CellError(`expected at least ${min}`);
    if (value > max) throw new CellError(`expected at most ${max}`);
    return value;
  };
}

export function parsePrice(cell: string): number {
  const value = parseNumber(cell);
  if (value <= 0) throw new CellError('expected a price above 0; a day without a trade has no row');
  return value;
}

export function parsePe(cell: string): number {
  const value = parseNumber(cell);
  if (value === 0) throw new CellError(`a P/E cannot be 0; ${LEAVE_BLANK_HINT}`);
  return value;
}

/** For columns that often have three decimals, where "2,500" could mean 2.5 or 2500. */
export function parsePerShareAmount(cell: string): number {
  if (cell.includes(','))
    throw new CellError('a comma is ambiguous here; use a point for decimals');
  const value = parseNumber(cell);
  if (value < 0) throw new CellError('expected at least 0');
  return value;
}

export function parseFactor(cell: string): number {
  const value = parsePerShareAmount(cell);
  if (value === 0) throw new CellError('expected a factor above 0');
  return value;
}

export function parseCode(cell: string): string {
  if (STOCK_CODE_PATTERN.test(cell)) return cell;
  const code = stockCodeSchema.safeParse(cell).data;
  if (code !== undefined) return code;
  const hint = /^\d{1,3}$/.test(cell) ? `; ${LEADING_ZEROS_HINT}` : '';
  throw new CellError(`expected a code of 4 to 6 characters, such as 2330 or 00632R${hint}`);
}

const canonicalDates = new Map<string, IsoDate>();

/** Accepts only year-first dates: 01/02/2024 is ambiguous. */
export function parseDate(cell: string): IsoDate {
  const knownDate = canonicalDates.get(cell);
  if (knownDate !== undefined) return knownDate;
  const text = cell.normalize('NFKC');
  const match = YEAR_FIRST_DATE.exec(text) ?? COMPACT_DATE.exec(text);
  if (!match) throw new CellError('expected a date as YYYY-MM-DD, with the Gregorian year first');
  const date = isoDateSchema.safeParse(joinPadded(match, '-')).data;
  if (date === undefined) throw new CellError('expected a date that exists, in 1900 or later');
  canonicalDates.set(date, date);
  return date;
}

export function parseMonth(cell: string): string {
  // A spreadsheet turns 2024-03 into the first day of that month.
  const match = /^((?:19|20)\d\d)[-/](0?[1-9]|1[0-2])(?:[-/]0?1)?$/.exec(cell.normalize('NFKC'));
  if (!match) throw new CellError('expected a month as YYYY-MM');
  return joinPadded(match, '-');
}

export function parsePeriod(cell: string): string {
  const period = cell.normalize('NFKC').toUpperCase();
  if (!/^(?:19|20)\d\dQ[1-4]$/.test(period))
    throw new CellError('expected a quarter such as 2024Q1');
  return period;
}

export function parseTime(cell: string): string {
  const match = /^([01]?\d|2[0-3]):([0-5]\d)(?::00)?$/.exec(cell.normalize('NFKC'));
  if (!match) throw new CellError('expected a 24-hour time as HH:MM');
  return joinPadded(match, ':');
}

export function parseText(cell: string): string {
  if (cell.length > MAX_TEXT_LENGTH) {
    throw new CellError(`expected at most ${MAX_TEXT_LENGTH} characters`);
  }
  if (hasEncodingDamage(cell)) throw new CellError(ENCODING_REASON);
  if (MISSING_VALUE_WORD.test(cell)) throw new CellError(LEAVE_BLANK_HINT);
  return cell;
}

export function createEnumParser<Value extends string>(
  values: readonly Value[],
): CellParser<Value> {
  return (cell) => {
    const text = cell.normalize('NFKC').toLowerCase();
    const value = values.find((candidate) => candidate.toLowerCase() === text);
    if (value === undefined) throw new CellError(`expected one of ${values.join(', ')}`);
    return value;
  };
}

/** Decoding as UTF-8 leaves U+FFFD for Big5 bytes and NUL for UTF-16 ones. */
export function hasEncodingDamage(text: string): boolean {
  return text.includes('\uFFFD') || text.includes('\0');
}

function joinPadded(match: RegExpExecArray, separator: string): string {
  return match
    .slice(1)
    .map((part) => part.padStart(2, '0'))
    .join(separator);
}
