import {
  type IndustryFlowFilters,
  industryFlowFiltersSchema,
  type RankingFilters,
  rankingFiltersSchema,
} from '@sanwen/core';
import { createStore, useStore } from 'zustand';
import { createRuntimeHook } from '@/services/runtime';

export const DEFAULT_RANKING_FILTERS = rankingFiltersSchema.parse({});
export const DEFAULT_FLOW_FILTERS = industryFlowFiltersSchema.parse({});

/** Shared, so that a preview opens its screen on the figures that it showed. */
interface MarketFilterState {
  rankingFilters: RankingFilters;
  isProTabOpen: boolean;
  flowFilters: IndustryFlowFilters;
  /** Also leaves the Pro tab. */
  updateRankingFilters(changes: Partial<RankingFilters>): void;
  openProTab(): void;
  updateFlowFilters(changes: Partial<IndustryFlowFilters>): void;
}

const useMarketFilterStore = createRuntimeHook(() =>
  createStore<MarketFilterState>((set, get) => ({
    rankingFilters: DEFAULT_RANKING_FILTERS,
    isProTabOpen: false,
    flowFilters: DEFAULT_FLOW_FILTERS,
    updateRankingFilters: (changes) =>
      set({ rankingFilters: { ...get().rankingFilters, ...changes }, isProTabOpen: false }),
    openProTab: () => set({ isProTabOpen: true }),
    updateFlowFilters: (changes) => set({ flowFilters: { ...get().flowFilters, ...changes } }),
  })),
);

export function useMarketFilters<Selected>(
  select: (state: MarketFilterState) => Selected,
): Selected {
  return useStore(useMarketFilterStore(), select);
}
