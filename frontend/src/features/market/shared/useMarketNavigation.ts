import type { IndustryFlowFilters, RankingFilters } from '@sanwen/core';
import { router } from 'expo-router';
import { openTab } from '@/utils/openTab';
import {
  DEFAULT_FLOW_FILTERS,
  DEFAULT_RANKING_FILTERS,
  useMarketFilters,
} from './useMarketFilters';

/** Each function opens its screen with `filters`, or with the defaults. */
interface MarketNavigation {
  openRankings(filters?: RankingFilters): void;
  openMoneyFlow(): void;
  openIndustry(industry: string, filters?: IndustryFlowFilters): void;
}

export function useMarketNavigation(): MarketNavigation {
  const updateRankingFilters = useMarketFilters((state) => state.updateRankingFilters);
  const updateFlowFilters = useMarketFilters((state) => state.updateFlowFilters);
  return {
    openRankings: (filters = DEFAULT_RANKING_FILTERS) => {
      updateRankingFilters(filters);
      openTab('/rankings');
    },
    openMoneyFlow: () => {
      updateFlowFilters(DEFAULT_FLOW_FILTERS);
      openTab('/flows');
    },
    openIndustry: (industry, filters = DEFAULT_FLOW_FILTERS) => {
      updateFlowFilters(filters);
      router.navigate({ pathname: '/industry/[industry]', params: { industry } });
    },
  };
}
