/** Derives quarters and trailing years from year-to-date statements. Missing amounts are NaN. */
import type { Statement } from '../../history';
import { TWD_PER_THOUSAND } from '../numbers';

/** Year × 4 + the zero-based quarter, so that consecutive quarters are consecutive integers. */
export type QuarterIndex = number;

export type StatementsByQuarter = Map<QuarterIndex, Statement>;

export type AmountField = Exclude<
  keyof Statement,
  'code' | 'period' | 'epsYtd' | 'bookValuePerShare'
>;
type YearToDateField = Extract<AmountField, `${string}Ytd`>;

function toQuarterIndex(period: string): QuarterIndex {
  return Number(period.slice(0, 4)) * 4 + Number(period.slice(5)) - 1;
}

export function formatQuarterIndex(quarter: QuarterIndex): string {
  return `${Math.floor(quarter / 4)}Q${(quarter % 4) + 1}`;
}

export function indexStatements(statements: Statement[]): StatementsByQuarter {
  return new Map(statements.map((statement) => [toQuarterIndex(statement.period), statement]));
}

/** Returns the amount as filed, in TWD. */
export function getAmount(
  statements: StatementsByQuarter,
  quarter: QuarterIndex,
  field: AmountField,
): number {
  return (statements.get(quarter)?.[field] ?? NaN) * TWD_PER_THOUSAND;
}

export function computeSingleQuarter(
  statements: StatementsByQuarter,
  quarter: QuarterIndex,
  field: YearToDateField,
): number {
  const yearToDate = getAmount(statements, quarter, field);
  return quarter % 4 === 0 ? yearToDate : yearToDate - getAmount(statements, quarter - 1, field);
}

export function computeTrailingYear(
  statements: StatementsByQuarter,
  quarter: QuarterIndex,
  field: YearToDateField,
): number {
  const yearToDate = getAmount(statements, quarter, field);
  if (quarter % 4 === 3) return yearToDate;
  const lastFourthQuarter = quarter - (quarter % 4) - 1;
  return (
    yearToDate +
    getAmount(statements, lastFourthQuarter, field) -
    getAmount(statements, quarter - 4, field)
  );
}
