import { marketEndpoints } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ResourceView } from '@/components/ResourceView';
import { TabScreen } from '@/components/screen/TabScreen';
import { SkeletonCard } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useResource } from '@/hooks/useResource';
import { UnreportedBoardsNotice } from '../shared/UnreportedBoardsNotice';
import { useMarketFilters } from '../shared/useMarketFilters';
import { useMarketNavigation } from '../shared/useMarketNavigation';
import { OUTDATED_OPACITY, useRetainedResource } from '../shared/useRetainedResource';
import { FlowFilterBar } from './FlowFilterBar';
import { IndustryFlowCard } from './IndustryFlowCard';
import { MarketCapCard } from './MarketCapCard';

export function MoneyFlowScreen(): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const filters = useMarketFilters((state) => state.flowFilters);
  const resource = useRetainedResource(
    useResource(marketEndpoints.getIndustryFlows, { query: filters }),
  );
  const { openIndustry } = useMarketNavigation();
  const selectIndustry = (industry: string): void => openIndustry(industry, filters);
  return (
    <TabScreen title={t('common:tabs.flows')} resource={resource}>
      <FlowFilterBar />
      <ResourceView resource={resource} skeleton={<SkeletonCard chartHeight={320} />}>
        {(flows) => (
          <Column gap="$md" opacity={resource.isOutdated ? OUTDATED_OPACITY : 1}>
            <UnreportedBoardsNotice boards={flows.unreportedBoards} />
            <IndustryFlowCard industries={flows.industries} onSelect={selectIndustry} />
            <MarketCapCard flows={flows} onSelectIndustry={selectIndustry} />
            <Text variant="small" muted>
              {t('flows.method')}
            </Text>
          </Column>
        )}
      </ResourceView>
    </TabScreen>
  );
}
