import type { IsoDate, Market, Security } from '@sanwen/core';
import { assertHtmlComplete, readHtmlRows } from '../formats/html';
import { requireRows, Table, type TableRow } from '../formats/table';
import { decodeReply } from '../formats/text';
import type { Report } from '../report';
import { findSecurityKind } from '../securityKind';
import { SourceError } from '../sourceError';

export interface Listing extends Pick<Security, 'code' | 'name' | 'market' | 'kind' | 'industry'> {
  listedDate: IsoDate;
}

const CODE_AND_NAME_COLUMN = '有價證券代號及名稱';
const PAGE_MODES: Record<Market, string> = { TWSE: '2', TPEx: '4', emerging: '5' };
const MARKETS_BY_LABEL: Record<string, Market> = { 上市: 'TWSE', 上櫃: 'TPEx', 興櫃: 'emerging' };
const RENAMED_INDUSTRIES = new Map([
  ['觀光事業', '觀光餐旅'],
  ['金融業', '金融保險'],
  ['電子商務', '數位雲端'],
]);

/** History names an industry without its suffix: 水泥工業 is 水泥, and 半導體業 is 半導體. */
function normalizeIndustry(label: string): string | null {
  return RENAMED_INDUSTRIES.get(label) ?? (label.replace(/工?業$/, '') || null);
}

function readListing(row: TableRow): Listing[] {
  const [code = '', ...nameParts] = row.getText(CODE_AND_NAME_COLUMN).split(/\s+/);
  const kind = findSecurityKind(code);
  // Section headings have no code, and warrants no kind.
  if (!kind) return [];
  const marketLabel = row.getText('市場別');
  const market = MARKETS_BY_LABEL[/上市|上櫃|興櫃/.exec(marketLabel)?.[0] ?? ''];
  if (!market) throw new SourceError('changed_format', `${code} has the 市場別 "${marketLabel}"`);
  const industry = normalizeIndustry(row.getText('產業別'));
  const listedDate = row.getDate(['上市日', '登錄日']);
  return [{ code, name: nameParts.join(' '), market, kind, industry, listedDate }];
}

/** The ISIN register: every security currently listed on one board. */
export const listingsReport: Report<Listing> = {
  name: 'C_public',
  buildRequest: ({ market }) => ({
    site: 'isin',
    path: 'C_public.jsp',
    parameters: { strMode: PAGE_MODES[market] },
  }),
  parseReply(body) {
    const html = decodeReply(body);
    assertHtmlComplete(html, '</table>');
    const [headers = [], ...cellRows] = readHtmlRows(html).filter((cells) => cells.length > 0);
    const table = new Table(headers, cellRows);
    if (!table.hasColumn(CODE_AND_NAME_COLUMN)) {
      throw new SourceError('changed_format', `no table has a column ${CODE_AND_NAME_COLUMN}`);
    }
    const listings = requireRows(table.rows.flatMap(readListing));
    const industries = new Map(listings.map(({ code, industry }) => [code, industry]));
    for (const listing of listings.filter(({ kind }) => kind === 'preferred_stock')) {
      listing.industry = industries.get(listing.code.slice(0, 4)) ?? listing.industry;
    }
    return { rows: listings };
  },
};
