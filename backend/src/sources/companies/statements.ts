import type { Statement } from '@sanwen/core';
import { formatRocYear, getSinglePeriod, parseYear } from '../formats/dates';
import { readCompanyRows } from '../formats/mopsTables';
import { type Column, requireRows, selectCoveredRows, type TableRow } from '../formats/table';
import { decodeReply } from '../formats/text';
import type { Report } from '../report';
import { buildMopsFormRequest } from '../requests';
import { SourceError } from '../sourceError';

/** `period` is null for the HTML page, which states no year. Ingest reads its CSV exports. */
type StatementPart<Field extends keyof Statement> = Pick<Statement, Field> & {
  code: string;
  period: string | null;
};

function readPeriod(row: TableRow): string {
  const quarter = row.getCount('季別');
  if (quarter < 1 || quarter > 4) throw new SourceError('changed_format', `季別 is ${quarter}`);
  return `${parseYear(row.getText('年度'))}Q${quarter}`;
}

function defineStatementReport<Field extends keyof Statement>(
  name: string,
  readFigures: (row: TableRow) => Pick<Statement, Field>,
): Report<StatementPart<Field>> {
  return {
    name,
    firstPeriod: '2013Q1',
    hasCsvExports: true,
    buildRequest: ({ market, period }) =>
      buildMopsFormRequest(name, market, {
        isQuery: 'Y',
        year: formatRocYear(period),
        season: `0${period.slice(5)}`,
      }),
    parseReply(body) {
      const rows = requireRows(selectCoveredRows(readCompanyRows(decodeReply(body))));
      const hasPeriod = rows[0].table.hasColumn(['年度', '季別']);
      const period = hasPeriod ? getSinglePeriod(rows.map(readPeriod)) : undefined;
      return {
        period,
        rows: rows.map((row) => ({
          code: row.getCode(),
          period: period ?? null,
          ...readFigures(row),
        })),
      };
    },
  };
}

/**
 * Reads a column that only some industry layouts have. A layout that has `companionColumn` must
 * have `column` too, so that a renamed header is refused rather than read as unreported.
 */
function findLayoutNumber(row: TableRow, column: Column, companionColumn: Column): number | null {
  const isExpected = row.table.hasColumn(column) || row.table.hasColumn(companionColumn);
  return isExpected ? row.findNumber(column) : null;
}

const PRETAX_INCOME_COLUMN = [
  '稅前淨利(淨損)',
  '繼續營業單位稅前淨利(淨損)',
  '繼續營業單位稅前損益',
  '繼續營業單位稅前純益(純損)',
];

export const incomeReport = defineStatementReport('t163sb04', (row) => ({
  revenueYtd: findLayoutNumber(row, ['營業收入', '收益', '淨收益', '收入'], '營業成本'),
  grossProfitYtd: findLayoutNumber(row, '營業毛利(毛損)淨額', '營業毛利(毛損)'),
  operatingIncomeYtd: findLayoutNumber(row, ['營業利益(損失)', '營業利益'], '營業成本'),
  pretaxIncomeYtd: row.findNumber(PRETAX_INCOME_COLUMN),
  netIncomeYtd: row.findNumber(['本期淨利(淨損)', '本期稅後淨利(淨損)']),
  netIncomeParentYtd: row.findNumber(['淨利(淨損)歸屬於母公司業主', '淨利(損)歸屬於母公司業主']),
  epsYtd: row.findNumber(['基本每股盈餘(元)', '基本每股盈餘']),
}));

export const balanceSheetReport = defineStatementReport('t163sb05', (row) => ({
  totalAssets: row.findNumber(['資產總計', '資產總額', '資產合計']),
  totalLiabilities: row.findNumber(['負債總計', '負債總額', '負債合計']),
  totalEquity: row.findNumber(['權益總計', '權益總額', '權益合計']),
  currentAssets: findLayoutNumber(row, '流動資產', '非流動資產'),
  currentLiabilities: findLayoutNumber(row, '流動負債', '非流動負債'),
  bookValuePerShare: row.findNumber('每股參考淨值'),
}));

export const cashFlowReport = defineStatementReport('t163sb20', (row) => ({
  operatingCashFlowYtd: row.findNumber('營業活動之淨現金流入(流出)'),
}));
