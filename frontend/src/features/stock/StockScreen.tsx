import {
  searchEndpoints,
  stockCodeSchema,
  stockEndpoints,
  type StockPage,
  viewLimitReplySchema,
} from '@sanwen/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { StackFrame, StackScreen } from '@/components/screen/StackScreen';
import { useScrollProps } from '@/components/screen/useScrollProps';
import { SkeletonCard } from '@/components/Skeleton';
import { WatchStarButton } from '@/features/watchlist/WatchStarButton';
import { type Resource, useLoadedData, useResource } from '@/hooks/useResource';
import { useIsSignedIn } from '@/hooks/useSession';
import { useStockDescription } from '@/hooks/useStockDescription';
import { PaywallCard } from './access/PaywallCard';
import { SignInPrompt } from './access/SignInPrompt';
import { DisclaimerFooter } from './DisclaimerFooter';
import { Quote } from './overview/Quote';
import { VerdictsCard } from './overview/VerdictsCard';
import { StockPageView } from './StockPageView';

function UnknownStock(): ReactElement {
  const { t } = useTranslation('search');
  return (
    <EmptyState
      icon="search"
      title={t('noMatch')}
      detail={t('noMatchDetail')}
      action={{ label: t('open'), onPress: () => router.replace('/search') }}
    />
  );
}

/** Every state in which there is no page to show. */
function PageFallback({
  code,
  resource,
}: {
  code: string;
  resource: Resource<StockPage>;
}): ReactElement {
  const { t } = useTranslation('stock');
  const { error } = resource;
  if (!useIsSignedIn()) return <SignInPrompt code={code} />;
  if (!error)
    return (
      <>
        <SkeletonCard />
        <SkeletonCard chartHeight={220} />
      </>
    );
  if (error.code === 'stock_not_found') return <UnknownStock />;

  const limitReply = viewLimitReplySchema.safeParse(error.body).data;
  if (!limitReply) {
    return (
      <ErrorState
        error={error}
        title={error.code === 'offline' ? t('connectToLoad') : undefined}
        onRetry={resource.refresh}
      />
    );
  }
  return (
    <>
      <Quote stock={limitReply} />
      <VerdictsCard stock={limitReply} />
      <PaywallCard viewsResetAt={limitReply.viewsResetAt} />
    </>
  );
}

function StockFrame({ code }: { code: string }): ReactElement {
  const resource = useResource(
    stockEndpoints.getSnapshot,
    { params: { code } },
    { isMetered: true },
  );
  const listedStock = useLoadedData(searchEndpoints.listStocks)?.stocks.find(
    (stock) => stock.code === code,
  );
  const describeStock = useStockDescription();
  const isSignedIn = useIsSignedIn();
  const scrollProps = useScrollProps(resource.refresh);
  const stock = resource.data ?? listedStock;
  return (
    <StackFrame
      title={stock ? `${code} ${stock.name}` : code}
      subtitle={stock && describeStock(stock)}
      accessory={stock && isSignedIn && <WatchStarButton code={code} />}
    >
      {resource.data ? (
        <StockPageView page={resource.data} resource={resource} />
      ) : (
        <ScrollView {...scrollProps}>
          <PageFallback code={code} resource={resource} />
          <DisclaimerFooter />
        </ScrollView>
      )}
    </StackFrame>
  );
}

export function StockScreen(): ReactElement {
  const { t } = useTranslation();
  const code = stockCodeSchema.safeParse(useLocalSearchParams().code).data;
  if (code === undefined)
    return (
      <StackScreen title={t('appName')}>
        <UnknownStock />
      </StackScreen>
    );
  return <StockFrame key={code} code={code} />;
}
