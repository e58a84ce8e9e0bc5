import type { Holiday } from '@sanwen/core';
import { getRows, readExchangeReply } from '../formats/json';
import { requireRows, type TableRow } from '../formats/table';
import type { Report } from '../report';
import { buildExchangeRequest } from '../requests';

/** The schedule also lists the first and last trading days around each new year. */
const TRADING_DAY_PATTERN = /開始交易|最後交易/;

const DATE_COLUMN = ['日期', 'Date'];
const SETTLEMENT_ONLY_LABEL = '市場無交易';

function readHoliday(row: TableRow): Holiday[] {
  const date = row.getDate(DATE_COLUMN);
  const name = row.getText(['名稱', 'Name']);
  if (!TRADING_DAY_PATTERN.test(name)) return [{ date, name }];
  // Until 2022, a settlement-only day has the last trading day's name and differs in its note.
  const closureNote = `${Number(date.slice(5, 7))}月${Number(date.slice(8))}日${SETTLEMENT_ONLY_LABEL}`;
  const isClosed = row.getText(['說明', 'Description']).startsWith(closureNote);
  return isClosed ? [{ date, name: SETTLEMENT_ONLY_LABEL }] : [];
}

export const holidaysReport: Report<Holiday> = {
  name: 'holidaySchedule',
  firstPeriod: '2021',
  buildRequest: ({ period }) =>
    buildExchangeRequest('twse', 'holidaySchedule/holidaySchedule', { date: `${period}-01-01` }),
  parseReply(body) {
    const { rows, isPartial } = getRows(readExchangeReply(body), DATE_COLUMN);
    const holidays = requireRows(rows.flatMap(readHoliday));
    return { period: holidays[0].date.slice(0, 4), isPartial, rows: holidays };
  },
};
