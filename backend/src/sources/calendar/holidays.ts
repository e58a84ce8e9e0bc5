import type { Holiday } from '@sanwen/core';
import { getRows, readExchangeReply } from '../formats/json';
import { requireRows } from '../formats/table';
import type { Report } from '../report';
import { buildExchangeRequest } from '../requests';

/** The schedule also lists the first and last trading days around each new year. */
const TRADING_DAY_PATTERN = /開始交易|最後交易/;

export const holidaysReport: Report<Holiday> = {
  name: 'holidaySchedule',
  firstPeriod: '2021',
  buildRequest: ({ period }) =>
    buildExchangeRequest('twse', 'holidaySchedule/holidaySchedule', { date: `${period}-01-01` }),
  parseReply(body) {
    const dateColumn = ['日期', 'Date'];
    const { rows, isPartial } = getRows(readExchangeReply(body), dateColumn);
    const holidays = requireRows(
      rows
        .map((row) => ({ date: row.getDate(dateColumn), name: row.getText(['名稱', 'Name']) }))
        .filter(({ name }) => !TRADING_DAY_PATTERN.test(name)),
    );
    return { period: holidays[0].date.slice(0, 4), isPartial, rows: holidays };
  },
};
