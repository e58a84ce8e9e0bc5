import { watchlistEndpoints } from '@sanwen/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { ResourceView } from '@/components/ResourceView';
import { TabFrame, TabHeading, TabScreen } from '@/components/screen/TabScreen';
import { useResource } from '@/hooks/useResource';
import { useIsSignedIn } from '@/hooks/useSession';
import { ChangesCard } from './changes/ChangesCard';
import { useWatchedCodes } from './useWatchlist';
import { WatchedStockList } from './WatchedStockList';

export function WatchlistScreen(): ReactElement {
  const { t } = useTranslation(['watchlist', 'common']);
  const isSignedIn = useIsSignedIn();
  const resource = useResource(watchlistEndpoints.getWatchlist);
  const codes = useWatchedCodes();
  const title = t('common:tabs.watchlist');

  if (!isSignedIn) {
    return (
      <TabScreen title={title}>
        <EmptyState
          icon="star"
          tone="amber"
          title={t('signedOut.title')}
          detail={t('empty.detail')}
          action={{ label: t('common:actions.signIn'), onPress: () => router.navigate('/sign-in') }}
        />
      </TabScreen>
    );
  }

  if (!resource.data || codes.length === 0) {
    return (
      <TabScreen title={title} resource={resource}>
        <ResourceView resource={resource}>
          {() => (
            <EmptyState
              icon="star"
              tone="amber"
              title={t('empty.title')}
              detail={t('empty.detail')}
              action={{ label: t('empty.action'), onPress: () => router.navigate('/search') }}
            />
          )}
        </ResourceView>
      </TabScreen>
    );
  }

  return (
    <TabFrame>
      <WatchedStockList
        codes={codes}
        items={resource.data.items}
        onRefresh={resource.refresh}
        header={
          <>
            <TabHeading title={title} resource={resource} />
            <ChangesCard watchlist={resource.data} />
          </>
        }
      />
    </TabFrame>
  );
}
