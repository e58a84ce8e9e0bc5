import { type RankingType, TIER_FEATURES } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type DatedResource, TabHeading } from '@/components/screen/TabScreen';
import { Column } from '@/components/Stack';
import { useSession } from '@/hooks/useSession';
import { ListTabs } from '../shared/ListTabs';
import { useMarketFilters } from '../shared/useMarketFilters';

type RankingTab = 'net_buy' | 'net_sell' | 'streak' | 'pro';

const TABS_BY_TYPE: Record<RankingType, RankingTab> = {
  net_buy: 'net_buy',
  net_sell: 'net_sell',
  buy_streak: 'streak',
  sell_streak: 'streak',
};

/** The screen's title, date and four tabs. */
export function RankingsHeading({ resource }: { resource?: DatedResource }): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const selectedTab = useMarketFilters((state) =>
    state.isProTabOpen ? 'pro' : TABS_BY_TYPE[state.rankingFilters.type],
  );
  const updateFilters = useMarketFilters((state) => state.updateRankingFilters);
  const openProTab = useMarketFilters((state) => state.openProTab);
  const hasProLists = useSession((state) => TIER_FEATURES[state.tier].hasProLists);

  function selectTab(tab: RankingTab): void {
    if (tab === selectedTab) return;
    if (tab === 'pro') openProTab();
    else updateFilters({ type: tab === 'streak' ? 'buy_streak' : tab });
  }

  return (
    <Column marginBottom="$xs">
      <TabHeading title={t('common:tabs.rankings')} resource={resource} />
      <ListTabs
        label={t('common:tabs.rankings')}
        options={[
          { value: 'net_buy', label: t('rankings.tabs.net_buy') },
          { value: 'net_sell', label: t('rankings.tabs.net_sell') },
          { value: 'streak', label: t('rankings.tabs.streak') },
          { value: 'pro', label: t('rankings.tabs.pro'), icon: hasProLists ? 'crown' : 'lock' },
        ]}
        value={selectedTab}
        onChange={selectTab}
      />
    </Column>
  );
}
