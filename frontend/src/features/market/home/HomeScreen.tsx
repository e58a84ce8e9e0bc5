import { marketEndpoints } from '@sanwen/core';
import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ResourceView } from '@/components/ResourceView';
import { TabScreen } from '@/components/screen/TabScreen';
import { useResource } from '@/hooks/useResource';
import { useSession } from '@/hooks/useSession';
import { MarketActivityCard } from '../shared/MarketActivityCard';
import { HomePreviews } from './HomePreviews';
import { IndexCard } from './IndexCard';
import { RequestedStockOffer } from './RequestedStockOffer';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const resource = useResource(marketEndpoints.getMarketToday);
  const requestedCode = useSession((state) => state.token && state.requestedStockCode);
  // The previews start below the first screenful, so they render after it.
  const previewData = useDeferredValue(resource.data ?? null, null);
  return (
    <TabScreen title={t('tabs.index')} resource={resource}>
      {requestedCode ? <RequestedStockOffer code={requestedCode} /> : null}
      <ResourceView resource={resource}>
        {(today) => (
          <>
            <IndexCard quote={today.index} series={today.indexSeries} />
            <MarketActivityCard day={today} />
            {previewData && <HomePreviews today={previewData} />}
          </>
        )}
      </ResourceView>
    </TabScreen>
  );
}
