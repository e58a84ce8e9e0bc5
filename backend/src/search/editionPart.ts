import type { ListedStock, StockList } from '@sanwen/core';
import { writeDocument } from '../publish/documents';
import type { EditionContext, EditionPart } from '../publish/editionPart';

export const STOCK_LIST_KEY = 'stocks';

interface SizedStock {
  stock: ListedStock;
  marketCap: number;
  /** Orders funds and emerging stocks, which have no market cap. */
  lastTurnover: number;
}

function compareBySize(first: SizedStock, second: SizedStock): number {
  return (
    Number(second.stock.isActive) - Number(first.stock.isActive) ||
    second.marketCap - first.marketCap ||
    second.lastTurnover - first.lastTurnover
  );
}

export function createSearchPart({ editionId, stamp }: EditionContext): EditionPart {
  const sizedStocks: SizedStock[] = [];
  return {
    addStock({ header, history, snapshot }) {
      const { code, name, nameEn, market, kind, industry } = header;
      sizedStocks.push({
        stock: {
          code,
          name,
          nameEn,
          market,
          kind,
          industry,
          isActive: header.status !== 'delisted',
        },
        marketCap: snapshot.marketCap ?? 0,
        lastTurnover: (header.close ?? 0) * (history.bars.volumeShares.at(-1) ?? 0),
      });
    },
    write(client) {
      const list: StockList = {
        ...stamp,
        stocks: sizedStocks.sort(compareBySize).map(({ stock }) => stock),
      };
      return writeDocument(client, editionId, STOCK_LIST_KEY, list);
    },
  };
}
