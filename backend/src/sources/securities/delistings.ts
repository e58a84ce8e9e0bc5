import type { IsoDate } from '@sanwen/core';
import { getRows, readExchangeReply } from '../formats/json';
import { CODE_COLUMN, selectCoveredRows } from '../formats/table';
import type { ParsedReply, Report } from '../report';
import { buildExchangeRequest } from '../requests';

/** The day a company left one board, possibly for another. */
export interface Delisting {
  code: string;
  delistedDate: IsoDate;
}

/** TPEx omits the headers from a reply to a paged request. */
const TPEX_HEADERS = ['股票代號', '公司名稱', '終止上櫃日期'];

function parseDelistings(body: Buffer, defaultHeaders?: string[]): ParsedReply<Delisting> {
  const reply = readExchangeReply(body);
  if (reply.data) reply.fields ??= defaultHeaders;
  const { rows, isPartial } = getRows(reply, CODE_COLUMN);
  const delistings = selectCoveredRows(rows).map((row) => ({
    code: row.getCode(),
    delistedDate: row.getDate(['終止上市日期', '終止上櫃日期']),
  }));
  return { rows: delistings, isPartial };
}

/** Every year in one reply. */
export const twseDelistingsReport: Report<Delisting> = {
  name: 'suspendListing',
  buildRequest: () => buildExchangeRequest('twse', 'company/suspendListing', {}),
  parseReply: parseDelistings,
};

/** One year, in a single page. */
export const tpexDelistingsReport: Report<Delisting> = {
  name: 'deListed',
  buildRequest({ period }) {
    const parameters = {
      date: period,
      'paging-table': '0',
      'paging-size': '1000',
      'paging-offset': '0',
    };
    return buildExchangeRequest('tpex', 'company/deListed', {}, parameters);
  },
  parseReply: (body) => parseDelistings(body, TPEX_HEADERS),
};
