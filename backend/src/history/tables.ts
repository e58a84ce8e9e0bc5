import type {
  Conference,
  DailyPe,
  DailyPrice,
  Dividend,
  Holiday,
  IndexDay,
  InstitutionalFlow,
  MarketTotals,
  MonthlyRevenue,
  Security,
  ShareEvent,
  Statement,
} from '@sanwen/core';

export interface HistoryRows {
  securities: Security;
  prices: DailyPrice;
  pe: DailyPe;
  flows: InstitutionalFlow;
  revenue: MonthlyRevenue;
  statements: Statement;
  dividends: Dividend;
  shareEvents: ShareEvent;
  indexDays: IndexDay;
  conferences: Conference;
  holidays: Holiday;
  marketTotals: MarketTotals;
}

export type HistoryTable = keyof HistoryRows;

/** The fields that identify a row of each table. */
export const KEY_FIELDS = {
  securities: ['code'],
  prices: ['code', 'date'],
  pe: ['code', 'date'],
  flows: ['code', 'date'],
  revenue: ['code', 'month'],
  statements: ['code', 'period'],
  dividends: ['code', 'year', 'exDate'],
  shareEvents: ['code', 'exDate', 'kind'],
  indexDays: ['date'],
  conferences: ['code', 'date', 'time'],
  holidays: ['date'],
  marketTotals: ['date', 'market'],
} as const satisfies { [Table in HistoryTable]: (keyof HistoryRows[Table])[] };

/** Converts a table or field name to its SQL identifier. */
export function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Converts a column name to its field name. */
export function toCamelCase(name: string): string {
  return name.replace(/_([a-z])/g, (_match, letter: string) => letter.toUpperCase());
}

export function getRelationName(table: HistoryTable): string {
  return `history.${toSnakeCase(table)}`;
}

/** Returns the SQL column list for `fields`, each qualified by `alias` if one is given. */
export function listColumns(fields: readonly string[], alias?: string): string {
  return fields.map((field) => (alias ? `${alias}.` : '') + toSnakeCase(field)).join(', ');
}
