import { type ListedStock, searchEndpoints } from '@sanwen/core';
import { useResource } from './useResource';

/** Returns a function that finds a stock in the list stored on the device. */
export function useStockLookup(): (code: string) => ListedStock | undefined {
  const stocks = useResource(searchEndpoints.listStocks).data?.stocks;
  return (code) => stocks?.find((stock) => stock.code === code);
}
