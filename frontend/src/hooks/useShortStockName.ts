import type { StockQuote } from '@sanwen/core';
import { useLanguage } from './useLanguage';

/** Returns a function that picks one of a stock's names, for a space that fits only one. */
export function useShortStockName(): (stock: Pick<StockQuote, 'name' | 'nameEn'>) => string {
  const language = useLanguage();
  return ({ name, nameEn }) => (language === 'en' && nameEn) || name;
}
