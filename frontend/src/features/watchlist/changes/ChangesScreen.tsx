import { watchlistEndpoints } from '@sanwen/core';
import { groups } from 'd3-array';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { ResourceView } from '@/components/ResourceView';
import { StackFrame } from '@/components/screen/StackScreen';
import { useScrollProps } from '@/components/screen/useScrollProps';
import { StaleBanner } from '@/components/StaleBanner';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { useResource } from '@/hooks/useResource';
import { useIsSignedIn } from '@/hooks/useSession';
import { useWatchedCodes } from '../useWatchlist';
import { listChangeEntries } from './changeEntries';
import { ChangeEntryRow } from './ChangeEntryRow';

export function ChangesScreen(): ReactElement {
  const { t } = useTranslation(['watchlist', 'common']);
  const { formatDate, formatMonthDay, formatWeekday } = useFormat();
  const isSignedIn = useIsSignedIn();
  const resource = useResource(watchlistEndpoints.getWatchlist);
  const scrollProps = useScrollProps(resource.refresh, 0);
  const codes = useWatchedCodes();
  if (!isSignedIn) return <Redirect href="/watchlist" />;

  const watchlist = resource.data;
  const entries = watchlist ? listChangeEntries(watchlist, codes) : [];
  const sections = groups(entries, (entry) => entry.date).map(([key, data]) => ({ key, data }));
  return (
    <StackFrame
      title={t('changes.title')}
      subtitle={watchlist && t('common:asOf', { date: formatDate(watchlist.asOf) })}
    >
      <SectionList
        {...scrollProps}
        sections={sections}
        stickySectionHeadersEnabled={false}
        keyExtractor={(entry) => entry.code}
        ListHeaderComponent={
          watchlist && resource.isStale ? <StaleBanner asOf={watchlist.asOf} /> : null
        }
        ListEmptyComponent={
          <ResourceView resource={resource}>
            {() => <EmptyState icon="sparkle" title={t('changes.none')} />}
          </ResourceView>
        }
        renderSectionHeader={({ section }) => (
          <Text
            role="heading"
            aria-level={2}
            variant="value"
            color="$accent"
            paddingTop="$md"
            paddingBottom="$sm"
          >
            {formatMonthDay(section.key)} · {formatWeekday(section.key)}
          </Text>
        )}
        renderItem={({ item }) => <ChangeEntryRow entry={item} />}
      />
    </StackFrame>
  );
}
