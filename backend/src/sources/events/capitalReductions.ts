import type { TableRow } from '../formats/table';
import type { Report } from '../report';
import { buildExchangeRequest, buildYearRequest } from '../requests';
import {
  type ActionDetail,
  type CorporateAction,
  parseActionDetail,
  parseActionList,
  readDetailDate,
} from './corporateAction';

/** When a rights issue follows the reduction, trading resumes at 除權參考價. */
function readReduction(row: TableRow): { kind: 'capital_reduction'; referencePrice?: number } {
  const kind = 'capital_reduction';
  const referencePrice = row.findPositiveNumber('除權參考價');
  return referencePrice === null ? { kind } : { kind, referencePrice };
}

export const twseReductionsReport: Report<CorporateAction> = {
  name: 'TWTAUU',
  firstPeriod: '2011',
  // "reducation" is TWSE's spelling.
  buildRequest: ({ period }) => buildYearRequest('twse', 'reducation/TWTAUU', period),
  parseReply: (body) =>
    parseActionList(body, (row) =>
      // A refund of capital can include a cash dividend, which TWT49U then omits.
      row.getText('減資原因').includes('退還')
        ? { ...readReduction(row), cashPerShare: null, detailDate: readDetailDate(row) }
        : { ...readReduction(row), cashPerShare: 0 },
    ),
};

export const twseReductionDetailReport: Report<ActionDetail> = {
  name: 'TWTAVUDetail',
  buildRequest: ({ period, code = '' }) =>
    buildExchangeRequest(
      'twse',
      'reducation/TWTAVUDetail',
      { FILE_DATE: period },
      { STK_NO: code },
    ),
  parseReply: (body) => parseActionDetail(body, '原股每股配發現金股利'),
};

export const tpexReductionsReport: Report<CorporateAction> = {
  name: 'revivt',
  firstPeriod: '2013',
  buildRequest: ({ period }) => buildYearRequest('tpex', 'bulletin/revivt', period),
  parseReply: (body) =>
    parseActionList(body, (row) => ({ ...readReduction(row), cashPerShare: 0 })),
};
