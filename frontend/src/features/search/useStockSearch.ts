import {
  createStockMatcher,
  type ListedStock,
  searchEndpoints,
  type StockList,
} from '@sanwen/core';
import { useEffect, useMemo, useState } from 'react';
import { type Resource, useResource } from '@/hooks/useResource';
import { useRecentSearches } from './useRecentSearches';

/** About what fits above the keyboard. The other matches appear when typing pauses. */
const MATCH_COUNT_WHILE_TYPING = 8;
const TYPING_PAUSE_MS = 200;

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
  const [settledText, setSettledText] = useState('');
  const { recentCodes, addRecentCode, clearRecentCodes } = useRecentSearches();
  const stocks = stockList.data?.stocks;
  const matchStocks = useMemo(() => createStockMatcher(stocks ?? []), [stocks]);

  useEffect(() => {
    const timer = setTimeout(() => setSettledText(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return {
    stockList,
    text,
    setText,
    matches: matchStocks(text).slice(
      0,
      text === settledText ? undefined : MATCH_COUNT_WHILE_TYPING,
    ),
    recentStocks: recentCodes.flatMap((code) => stocks?.find((stock) => stock.code === code) ?? []),
    clearRecentStocks: clearRecentCodes,
    selectStock: (stock) => {
      onSelect(stock);
      addRecentCode(stock.code);
    },
  };
}
