import { marketEndpoints, type ProList, type ProListPage, TIER_FEATURES } from '@sanwen/core';
import type { Queryable } from '../database/pool';
import { ApiError } from '../http/apiError';
import type { EndpointRouter } from '../http/endpointRouter';
import { parsePreparedJson, type PreparedJson } from '../http/preparedJson';
import { findDocument, readDocument } from '../publish/documents';
import type { BaseServices } from '../services';
import {
  getIndustryFlowsKey,
  getIndustryStocksKey,
  getProListKey,
  getRankingKey,
  MARKET_TODAY_KEY,
} from './documentKeys';
import { readNewStreaks, readSummary } from './summaries';

/** A page past the end has the list's counts and no rows. */
async function readProListPage(
  database: Queryable,
  list: ProList,
  page: number,
): Promise<PreparedJson | ProListPage> {
  const document = await findDocument(database, getProListKey(list, page));
  if (document) return document;
  const firstPage = await readDocument(database, getProListKey(list, 1));
  return { ...(await parsePreparedJson<ProListPage>(firstPage)), page, rows: [] };
}

export function mountMarketRoutes(router: EndpointRouter, { pool }: BaseServices): void {
  router.mount(marketEndpoints.getMarketToday, () => readDocument(pool, MARKET_TODAY_KEY));

  router.mount(marketEndpoints.getRanking, ({ query }) => readDocument(pool, getRankingKey(query)));

  router.mount(marketEndpoints.getProList, async ({ query, session }) => {
    if (!TIER_FEATURES[session.tier].hasProLists) {
      throw new ApiError('upgrade_required', `The ${session.tier} tier has no Pro lists`);
    }
    return readProListPage(pool, query.list, query.page);
  });

  router.mount(marketEndpoints.getIndustryFlows, ({ query }) =>
    readDocument(pool, getIndustryFlowsKey(query)),
  );

  router.mount(marketEndpoints.getIndustryStocks, async ({ params: { industry }, query }) => {
    const document = await findDocument(pool, getIndustryStocksKey(query, industry));
    if (!document) throw new ApiError('not_found', `params.industry: "${industry}" has no stocks`);
    return document;
  });

  router.mount(marketEndpoints.getSummary, ({ query }) => readSummary(pool, query.date));

  router.mount(marketEndpoints.getNewStreaks, ({ query }) => readNewStreaks(pool, query.date));
}
