import type { IndustryFlowFilters, ProList, RankingFilters } from '@sanwen/core';

export const MARKET_TODAY_KEY = 'market/today';

export function getRankingKey({ type, investor, window, metric, etfs }: RankingFilters): string {
  return `rankings/${type}/${investor}/${window}/${metric}/${etfs}`;
}

export function getProListKey(list: ProList, page: number): string {
  return `rankings/pro/${list}/${page}`;
}

export function getIndustryFlowsKey({ investor, window }: IndustryFlowFilters): string {
  return `flows/${investor}/${window}`;
}

export function getIndustryStocksKey(filters: IndustryFlowFilters, industry: string): string {
  return `${getIndustryFlowsKey(filters)}/${industry}`;
}
