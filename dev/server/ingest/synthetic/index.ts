import type { ReplySource } from '../standInRequest';
import { buildCompanyReply } from './companyReplies';
import { buildDailyReply } from './dailyReplies';
import type { SyntheticMarket } from './market';
import { buildReferenceReply } from './referenceReplies';

export { streamFilingsZip } from './companyReplies';
export { createFullSizeMarket, createSmallMarket } from './market';

/** Generates every report, for any period, from `market`. */
export function createSyntheticReplies(market: SyntheticMarket): ReplySource {
  return (request) =>
    buildDailyReply(market, request) ??
    buildReferenceReply(market, request) ??
    buildCompanyReply(market, request);
}
