import { TIER_FEATURES } from '@sanwen/core';
import type { ReactElement } from 'react';
import { TabFrame } from '@/components/screen/TabScreen';
import { useEntitlementPolling } from '@/features/plans/useEntitlementPolling';
import { useSession } from '@/hooks/useSession';
import { useMarketFilters } from '../shared/useMarketFilters';
import { FlowRanking } from './FlowRanking';
import { LockedProLists } from './LockedProLists';
import { ProLists } from './ProLists';

export function RankingsScreen(): ReactElement {
  const isProTabOpen = useMarketFilters((state) => state.isProTabOpen);
  const hasProLists = useSession((state) => TIER_FEATURES[state.tier].hasProLists);
  const isConfirmingPurchase = useEntitlementPolling();
  const proTab = hasProLists ? (
    <ProLists />
  ) : (
    <LockedProLists isConfirmingPurchase={isConfirmingPurchase} />
  );
  return <TabFrame>{isProTabOpen ? proTab : <FlowRanking />}</TabFrame>;
}
