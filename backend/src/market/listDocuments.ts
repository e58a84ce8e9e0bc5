/** Generates the reply to every combination of filters. */
import {
  buildIndustryFlows,
  buildProListPages,
  buildRanking,
  ETF_FILTERS,
  type IndustryFlowsReply,
  type IndustryStocksReply,
  INVESTOR_FILTERS,
  listLargestStocks,
  listUnreportedBoards,
  MARKET_WINDOWS,
  type MarketStock,
  PRO_LISTS,
  type ProListPage,
  RANKING_METRICS,
  RANKING_TYPES,
  type RankingReply,
} from '@sanwen/core';
import type { EditionContext } from '../publish/editionPart';
import {
  getIndustryFlowsKey,
  getIndustryStocksKey,
  getProListKey,
  getRankingKey,
} from './documentKeys';

interface ListDocument {
  key: string;
  value: RankingReply | IndustryFlowsReply | IndustryStocksReply | ProListPage;
}

type SharedFields = Omit<IndustryFlowsReply, 'industries' | 'largestStocks'>;

function* generateRankings(stocks: MarketStock[], fields: SharedFields): Iterable<ListDocument> {
  for (const type of RANKING_TYPES) {
    for (const metric of RANKING_METRICS) {
      for (const etfs of ETF_FILTERS) {
        const filters = { ...fields, type, metric, etfs };
        const rows = buildRanking(stocks, filters);
        yield { key: getRankingKey(filters), value: { ...filters, rows } };
      }
    }
  }
}

function* generateFlows(stocks: MarketStock[], fields: SharedFields): Iterable<ListDocument> {
  const industries = buildIndustryFlows(stocks, fields);
  yield {
    key: getIndustryFlowsKey(fields),
    value: {
      ...fields,
      industries: industries.map(({ stocks: _stocks, ...industry }) => industry),
      largestStocks: listLargestStocks(industries),
    },
  };
  for (const details of industries) {
    yield { key: getIndustryStocksKey(fields, details.industry), value: { ...fields, ...details } };
  }
}

export function* generateListDocuments(
  stocks: MarketStock[],
  { stamp, editionId }: EditionContext,
): Iterable<ListDocument> {
  for (const window of MARKET_WINDOWS) {
    const unreportedBoards = listUnreportedBoards(stocks, window);
    for (const investor of INVESTOR_FILTERS) {
      const fields = { ...stamp, investor, window, unreportedBoards };
      yield* generateRankings(stocks, fields);
      yield* generateFlows(stocks, fields);
    }
  }
  for (const page of PRO_LISTS.flatMap((list) => buildProListPages(stocks, list))) {
    yield { key: getProListKey(page.list, page.page), value: { ...stamp, editionId, ...page } };
  }
}
