import type { Dividend } from '@sanwen/core';
import { formatRocYear, parseYear } from '../formats/dates';
import { readCompanyRows } from '../formats/mopsTables';
import type { TableRow } from '../formats/table';
import { decodeReply } from '../formats/text';
import type { Report } from '../report';
import { MOPS_MARKETS } from '../requests';
import { findSecurityKind } from '../securityKind';
import { SourceError } from '../sourceError';

/** One resolution. It has no ex-date, so `year` is the year in which it is normally paid. */
export interface DeclaredDividend extends Omit<Dividend, 'exDate'> {
  earningsYear: number;
}

const CASH_HEADER_PATTERN = /^股東配發-.*現金.*\(元\/股\)$/;
const PAID_IN_EARNINGS_YEAR_PATTERN = /第[12]季|上半年/;

/** Sums amounts of at most 8 decimal places without binary rounding residue. */
export function sumCashAmounts(amounts: number[]): number {
  return Number(amounts.reduce((total, amount) => total + amount, 0).toFixed(8));
}

function readDividend(row: TableRow): DeclaredDividend {
  const cashHeaders = row.table.headers.filter((header) => CASH_HEADER_PATTERN.test(header));
  if (cashHeaders.length < 2) {
    throw new SourceError('changed_format', `expected 2 or 3 cash columns, found ${cashHeaders}`);
  }
  const earningsPeriod = row.getText('股利所屬年(季)度');
  const earningsYear = parseYear(earningsPeriod.split('年')[0] ?? '');
  return {
    code: row.getText('公司代號名稱').split(/[\s-]/)[0] ?? '',
    earningsYear,
    year: PAID_IN_EARNINGS_YEAR_PATTERN.test(earningsPeriod) ? earningsYear : earningsYear + 1,
    cashPerShare: sumCashAmounts(cashHeaders.map((header) => row.findPositiveNumber(header) ?? 0)),
  };
}

/** Resolutions for one earnings year. The exchanges' reports omit the emerging board's dividends. */
export const declaredDividendsReport: Report<DeclaredDividend> = {
  name: 't05st09',
  hasCsvExports: true,
  buildRequest: ({ market, period }) => ({
    site: 'mops',
    path: 'server-java/t05st09sub',
    parameters: {
      step: '1',
      TYPEK: MOPS_MARKETS[market],
      YEAR: formatRocYear(period),
      qryType: '2',
    },
  }),
  parseReply(body) {
    const dividends = readCompanyRows(decodeReply(body), '公司代號名稱')
      .filter((row) => row.getText('決議(擬議)進度') !== '董事會擬議')
      .map(readDividend)
      .filter(({ code, cashPerShare }) => cashPerShare > 0 && findSecurityKind(code));
    return { period: dividends[0]?.earningsYear.toString(), rows: dividends };
  },
};
