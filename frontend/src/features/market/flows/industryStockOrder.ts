import { type IndustryStock, sortRowsDescending } from '@sanwen/core';

export const INDUSTRY_STOCK_ORDERS = ['buying', 'selling', 'largest'] as const;
export type IndustryStockOrder = (typeof INDUSTRY_STOCK_ORDERS)[number];

/** `buying` and `selling` keep only their side, largest flow first. */
export function orderIndustryStocks(
  stocks: IndustryStock[],
  order: IndustryStockOrder,
): IndustryStock[] {
  if (order === 'largest') return sortRowsDescending(stocks, (stock) => stock.marketCap);
  const sign = order === 'buying' ? 1 : -1;
  const getScore = (stock: IndustryStock): number => sign * (stock.netFlow ?? 0);
  return sortRowsDescending(
    stocks.filter((stock) => getScore(stock) > 0),
    getScore,
  );
}
