import type { Report } from '../report';
import { buildYearRequest, type ExchangeSite } from '../requests';
import { type CorporateAction, parseActionList } from './corporateAction';

function defineSplitReport(
  site: ExchangeSite,
  directory: string,
  name: string,
  firstPeriod: string,
): Report<CorporateAction> {
  return {
    name,
    firstPeriod,
    buildRequest: ({ period }) => buildYearRequest(site, `${directory}/${name}`, period),
    parseReply: (body) => parseActionList(body, () => ({ kind: 'split', cashPerShare: 0 })),
  };
}

/** Par value changes, then ETF splits and reverse splits. */
export const twseSplitReports = [
  defineSplitReport('twse', 'change', 'TWTB8U', '2019'),
  defineSplitReport('twse', 'split', 'TWTCAU', '2020'),
];

/** Par value changes, ETF splits, then ETF reverse splits. */
export const tpexSplitReports = [
  defineSplitReport('tpex', 'bulletin', 'pvChgRslt', '2019'),
  defineSplitReport('tpex', 'bulletin', 'etfSplitRslt', '2020'),
  defineSplitReport('tpex', 'bulletin', 'etfRvsRslt', '2020'),
];
