import type { IndexDay } from '@sanwen/core';
import { getSinglePeriod } from '../formats/dates';
import { assertRowWidths, getRows, readExchangeReply } from '../formats/json';
import { requireRows } from '../formats/table';
import type { Report } from '../report';
import { buildExchangeRequest } from '../requests';

export type TradingDay = Omit<IndexDay, 'foreignNetTwd'>;

/** One month of TAIEX closes: the record of the days on which the market really traded. */
export const tradingDaysReport: Report<TradingDay> = {
  name: 'FMTQIK',
  buildRequest: ({ period }) =>
    buildExchangeRequest('twse', 'afterTrading/FMTQIK', { date: `${period}-01` }),
  parseReply(body) {
    const { rows } = getRows(readExchangeReply(body), '日期');
    assertRowWidths(rows);
    const days = requireRows(rows).map((row) => ({
      date: row.getDate('日期'),
      close: row.getPositiveNumber('發行量加權股價指數'),
      turnoverTwd: row.getCount('成交金額'),
    }));
    return { period: getSinglePeriod(days.map(({ date }) => date.slice(0, 7))), rows: days };
  },
};
