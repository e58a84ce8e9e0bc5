import type { DailyPe } from '@sanwen/core';
import { assertRowWidths, readDailyTable } from '../formats/json';
import { CODE_COLUMN, requireRows, selectCoveredRows } from '../formats/table';
import type { ParsedReply, Report } from '../report';
import { buildExchangeRequest } from '../requests';

function parsePeReply(body: Buffer): ParsedReply<DailyPe> {
  const { date, rows, isPartial } = readDailyTable(body, CODE_COLUMN);
  assertRowWidths(rows);
  const peRows = selectCoveredRows(rows).map((row) => ({
    code: row.getCode(),
    date,
    pe: row.findPositiveNumber('本益比'),
  }));
  return { period: date, isPartial, rows: requireRows(peRows) };
}

export const twsePeReport: Report<DailyPe> = {
  name: 'BWIBBU_d',
  firstPeriod: '2005-09-02',
  buildRequest: ({ period }) =>
    buildExchangeRequest('twse', 'afterTrading/BWIBBU_d', { date: period }, { selectType: 'ALL' }),
  parseReply: parsePeReply,
};

export const tpexPeReport: Report<DailyPe> = {
  name: 'peQryDate',
  firstPeriod: '2007-01-02',
  buildRequest: ({ period }) =>
    buildExchangeRequest('tpex', 'afterTrading/peQryDate', { date: period }),
  parseReply: parsePeReply,
};
