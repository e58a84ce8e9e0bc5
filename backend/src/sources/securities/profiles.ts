import type { IsoDate } from '@sanwen/core';
import { getRows, readExchangeReply } from '../formats/json';
import { readCompanyRows } from '../formats/mopsTables';
import { CODE_COLUMN, requireRows, selectCoveredRows } from '../formats/table';
import { decodeReply } from '../formats/text';
import type { Report } from '../report';

export interface CompanyProfile {
  code: string;
  nameEn: string | null;
  sharesOutstanding: number | null;
  sharesDate: IsoDate;
}

export const profilesReport: Report<CompanyProfile> = {
  name: 't187ap03',
  buildRequest: ({ market }) =>
    market === 'TWSE'
      ? { site: 'twseOpenApi', path: 'opendata/t187ap03_L' }
      : { site: 'tpexOpenApi', path: `mopsfin_t187ap03_${market === 'TPEx' ? 'O' : 'R'}` },
  parseReply(body) {
    const text = decodeReply(body);
    // The same feed is also published as CSV.
    const rows = text.startsWith('出表日期')
      ? readCompanyRows(text)
      : getRows(readExchangeReply(body), CODE_COLUMN).rows;
    const profiles = selectCoveredRows(rows).map((row) => {
      const shareCount = row.findInteger(['已發行普通股數或TDR原股發行股數', 'IssueShares']) ?? 0;
      return {
        code: row.getCode(),
        nameEn: row.getText(['英文簡稱', 'Symbol']) || null,
        sharesOutstanding: shareCount > 0 ? shareCount : null,
        sharesDate: row.getDate(['出表日期', 'Date']),
      };
    });
    return { rows: requireRows(profiles) };
  },
};
