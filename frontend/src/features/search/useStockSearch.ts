import {
  createStockMatcher,
  type ListedStock,
  searchEndpoints,
  type StockList,
} from '@sanwen/core';
import { useMemo, useState } from 'react';
import { type Resource, useResource } from '@/hooks/useResource';
import { useRecentSearches } from './useRecentSearches';

export interface StockSearch {
  stockList: Resource<StockList>;
  text: string;
  setText(text: string): void;
  matches: ListedStock[];
  recentStocks: ListedStock[];
  clearRecentStocks(): void;
  selectStock(stock: ListedStock): void;
}

/** The state behind `SearchField` and `SearchResults`. */
export function useStockSearch(onSelect: (stock: ListedStock) => void): StockSearch {
  const stockList = useResource(searchEndpoints.listStocks);
  const [text, setText] = useState('');
  const { recentCodes, addRecentCode, clearRecentCodes } = useRecentSearches();
  const stocks = stockList.data?.stocks;
  const matchStocks = useMemo(() => createStockMatcher(stocks ?? []), [stocks]);
  return {
    stockList,
    text,
    setText,
    matches: matchStocks(text),
    recentStocks: recentCodes.flatMap((code) => stocks?.find((stock) => stock.code === code) ?? []),
    clearRecentStocks: clearRecentCodes,
    selectStock: (stock) => {
      onSelect(stock);
      addRecentCode(stock.code);
    },
  };
}
