/** The files and columns of an archive. docs/archive.md describes them. */
import { getYear, MARKETS, SECURITY_KINDS, SHARE_EVENT_KINDS } from '@sanwen/core';
import type { HistoryRows, HistoryTable } from '../history/tables';
import {
  type CellParser,
  createEnumParser,
  createIntegerParser,
  LEADING_ZEROS_HINT,
  parseCode,
  parseDate,
  parseFactor,
  parseInteger,
  parseMonth,
  parseNumber,
  parsePe,
  parsePeriod,
  parsePerShareAmount,
  parsePrice,
  parseText,
  parseTime,
} from './cellParsers';

/** The presence of this file marks an archive as sample history. */
export const SAMPLE_MARKER_FILE = 'SAMPLE.txt';

export interface ColumnLayout<Value = unknown> {
  parseCell: CellParser<Value>;
  /** A blank cell is null if true, and an error otherwise. */
  isNullable: boolean;
}

/** A condition on a whole row, reported against `field`. */
export interface RowRule<Row> {
  field: keyof Row & string;
  isValid(row: Row): boolean;
  reason: string;
}

export interface FileLayout<Row> {
  baseName: string;
  /** Exported as one file for each year of `date`. */
  isYearly?: boolean;
  /** In export order. A column's name is its field's name in snake case. */
  columns: { [Field in keyof Row]: ColumnLayout<NonNullable<Row[Field]>> };
  rule?: RowRule<Row>;
}

function requireCell<Value>(parseCell: CellParser<Value>): ColumnLayout<Value> {
  return { parseCell, isNullable: false };
}

function allowBlank<Value>(parseCell: CellParser<Value>): ColumnLayout<Value> {
  return { parseCell, isNullable: true };
}

const parseShareCount = createIntegerParser(0, Infinity);
const parseStockCount = createIntegerParser(0, 1_000_000);
const code = requireCell(parseCode);
const date = requireCell(parseDate);
const market = requireCell(createEnumParser(MARKETS));
const statementItem = allowBlank(parseNumber);
const KINDS_WITH_LEADING_ZERO = new Set(['etf', 'etn', 'reit']);

/** In import order: securities come first, because the other files refer to their codes. */
export const ARCHIVE_LAYOUT: { [Table in HistoryTable]: FileLayout<HistoryRows[Table]> } = {
  securities: {
    baseName: 'securities',
    columns: {
      code,
      name: requireCell(parseText),
      nameEn: allowBlank(parseText),
      market,
      kind: requireCell(createEnumParser(SECURITY_KINDS)),
      industry: allowBlank(parseText),
      listedDate: allowBlank(parseDate),
      delistedDate: allowBlank(parseDate),
      sharesOutstanding: allowBlank(parseShareCount),
      sharesDate: allowBlank(parseDate),
    },
    // 006208 without its zeros is 6208, which is a valid code of another security.
    rule: {
      field: 'code',
      isValid: (row) => !KINDS_WITH_LEADING_ZERO.has(row.kind) || row.code.startsWith('0'),
      reason: `the code of an ETF, ETN or REIT starts with 0; ${LEADING_ZEROS_HINT}`,
    },
  },
  flows: {
    baseName: 'flows',
    columns: {
      code,
      date,
      foreignNetShares: requireCell(parseInteger),
      trustNetShares: requireCell(parseInteger),
      dealerNetShares: requireCell(parseInteger),
    },
  },
  revenue: {
    baseName: 'revenue',
    columns: {
      code,
      month: requireCell(parseMonth),
      revenueThousandTwd: requireCell(parseInteger),
    },
  },
  statements: {
    baseName: 'statements',
    columns: {
      code,
      period: requireCell(parsePeriod),
      revenueYtd: statementItem,
      grossProfitYtd: statementItem,
      operatingIncomeYtd: statementItem,
      pretaxIncomeYtd: statementItem,
      netIncomeYtd: statementItem,
      netIncomeParentYtd: statementItem,
      epsYtd: statementItem,
      operatingCashFlowYtd: statementItem,
      interestExpenseYtd: statementItem,
      totalAssets: statementItem,
      totalLiabilities: statementItem,
      totalEquity: statementItem,
      currentAssets: statementItem,
      currentLiabilities: statementItem,
      bookValuePerShare: statementItem,
    },
  },
  dividends: {
    baseName: 'dividends',
    columns: {
      code,
      year: requireCell(createIntegerParser(1900, 9999)),
      exDate: allowBlank(parseDate),
      cashPerShare: requireCell(parsePerShareAmount),
    },
    rule: {
      field: 'year',
      isValid: (row) => row.exDate === null || getYear(row.exDate) === row.year,
      reason: 'expected the year of ex_date',
    },
  },
  shareEvents: {
    baseName: 'share-events',
    columns: {
      code,
      exDate: date,
      kind: requireCell(createEnumParser(SHARE_EVENT_KINDS)),
      factor: requireCell(parseFactor),
    },
  },
  indexDays: {
    baseName: 'index',
    columns: {
      date,
      close: requireCell(parsePrice),
      turnoverTwd: allowBlank(parseInteger),
      foreignNetTwd: allowBlank(parseInteger),
    },
  },
  conferences: {
    baseName: 'conferences',
    columns: { code, date, endDate: allowBlank(parseDate), time: allowBlank(parseTime) },
    rule: {
      field: 'endDate',
      isValid: (row) => row.endDate === null || row.endDate >= row.date,
      reason: 'expected end_date on or after date',
    },
  },
  holidays: { baseName: 'holidays', columns: { date, name: requireCell(parseText) } },
  marketTotals: {
    baseName: 'market-totals',
    columns: {
      date,
      market,
      advancers: allowBlank(parseStockCount),
      decliners: allowBlank(parseStockCount),
      unchanged: allowBlank(parseStockCount),
      foreignNetTwd: allowBlank(parseInteger),
      trustNetTwd: allowBlank(parseInteger),
      dealerNetTwd: allowBlank(parseInteger),
    },
  },
  // The large files come last, so that a defect in a small one is reported at once.
  prices: {
    baseName: 'prices',
    isYearly: true,
    columns: {
      code,
      date,
      open: allowBlank(parsePrice),
      high: requireCell(parsePrice),
      low: requireCell(parsePrice),
      close: requireCell(parsePrice),
      volumeShares: requireCell(parseShareCount),
    },
    rule: { field: 'high', isValid: (row) => row.high >= row.low, reason: 'high is below low' },
  },
  pe: { baseName: 'pe', isYearly: true, columns: { code, date, pe: allowBlank(parsePe) } },
};

export const ARCHIVE_TABLES = Object.keys(ARCHIVE_LAYOUT) as HistoryTable[];
