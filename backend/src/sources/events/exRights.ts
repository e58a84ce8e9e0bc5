import type { TableRow } from '../formats/table';
import type { ParsedReply, Report } from '../report';
import { buildExchangeRequest, buildYearRequest } from '../requests';
import { SourceError } from '../sourceError';
import {
  type ActionDetail,
  type CorporateAction,
  parseActionDetail,
  parseActionList,
  readDetailDate,
} from './corporateAction';

/** TPEx always has one of these columns, and TWSE only in its early layout. */
const CASH_COLUMN = ['現金股利', '息值'];

function readActionType(row: TableRow): { hasRights: boolean; hasCash: boolean } {
  const type = row.getText('權/息');
  if (!/^除?(權|息|權息)$/.test(type)) {
    throw new SourceError('changed_format', `${row.getCode()} has the unknown 權/息 "${type}"`);
  }
  return { hasRights: type.includes('權'), hasCash: type.includes('息') };
}

function parseExRightsReply(body: Buffer): ParsedReply<CorporateAction> {
  return parseActionList(body, (row) => {
    const { hasRights, hasCash } = readActionType(row);
    const kind = hasRights ? 'ex_rights' : null;
    if (!hasCash) return { kind, cashPerShare: 0 };
    if (row.table.hasColumn(CASH_COLUMN)) {
      const cashPerShare = row.findPositiveNumber(CASH_COLUMN) ?? row.findPositiveNumber('息值');
      return { kind, cashPerShare: cashPerShare ?? 0 };
    }
    // 權值+息值 is the cash dividend only when there are no rights.
    if (!hasRights) return { kind, cashPerShare: row.findPositiveNumber('權值+息值') ?? 0 };
    return { kind, cashPerShare: null, detailDate: readDetailDate(row) };
  });
}

export const twseExRightsReport: Report<CorporateAction> = {
  name: 'TWT49U',
  firstPeriod: '2005',
  buildRequest: ({ period }) => buildYearRequest('twse', 'exRight/TWT49U', period),
  parseReply: parseExRightsReply,
};

export const twseExRightsDetailReport: Report<ActionDetail> = {
  name: 'TWT49UDetail',
  buildRequest: ({ period, code = '' }) =>
    buildExchangeRequest('twse', 'exRight/TWT49UDetail', { T1: period }, { STK_NO: code }),
  parseReply: (body) => parseActionDetail(body, '(每股配發現金股利)除息'),
};

export const tpexExRightsReport: Report<CorporateAction> = {
  name: 'exDailyQ',
  firstPeriod: '2008',
  buildRequest: ({ period }) => buildYearRequest('tpex', 'bulletin/exDailyQ', period),
  parseReply: parseExRightsReply,
};
