import {
  createStockMatcher,
  searchEndpoints,
  type StockList,
  type StockMatcher,
} from '@sanwen/core';
import type { EndpointRouter } from '../http/endpointRouter';
import { parsePreparedJson } from '../http/preparedJson';
import { readDocument } from '../publish/documents';
import type { BaseServices } from '../services';
import { STOCK_LIST_KEY } from './editionPart';

export function mountSearchRoutes(router: EndpointRouter, { pool }: BaseServices): void {
  let index: { etag: string; list: StockList; matchStocks: StockMatcher } | undefined;

  router.mount(searchEndpoints.listStocks, async ({ query }) => {
    const document = await readDocument(pool, STOCK_LIST_KEY);
    if (!query.search) return document;
    if (index?.etag !== document.etag) {
      const list = await parsePreparedJson<StockList>(document);
      index = { etag: document.etag, list, matchStocks: createStockMatcher(list.stocks) };
    }
    return { ...index.list, stocks: index.matchStocks(query.search) };
  });
}
