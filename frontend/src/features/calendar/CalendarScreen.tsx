import { calendarEndpoints, isoDateSchema } from '@sanwen/core';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ResourceView } from '@/components/ResourceView';
import { StackFrame, StackScreen } from '@/components/screen/StackScreen';
import { useWatchedCodes } from '@/features/watchlist/useWatchlist';
import { useFormat } from '@/hooks/useFormat';
import { useResource } from '@/hooks/useResource';
import { useIsSignedIn } from '@/hooks/useSession';
import { CalendarView } from './CalendarView';
import { WatchlistFilterToggle } from './WatchlistFilterToggle';

/** `?date=YYYY-MM-DD` selects a day. */
export function CalendarScreen(): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const { formatDate } = useFormat();
  const initialDate = isoDateSchema.safeParse(useLocalSearchParams().date).data;
  const resource = useResource(calendarEndpoints.getMonth);
  const watchedCodes = useWatchedCodes();
  const isSignedIn = useIsSignedIn();
  const [isFilterSelected, setIsFilterSelected] = useState(false);
  const isWatchlistOnly = isFilterSelected && isSignedIn;

  if (!resource.data) {
    return (
      <StackScreen title={t('title')} resource={resource}>
        <ResourceView resource={resource}>{() => null}</ResourceView>
      </StackScreen>
    );
  }
  return (
    <StackFrame
      title={t('title')}
      subtitle={t('common:asOf', { date: formatDate(resource.data.asOf) })}
      accessory={<WatchlistFilterToggle isOn={isWatchlistOnly} onChange={setIsFilterSelected} />}
    >
      <CalendarView
        key={initialDate}
        edition={resource.data}
        initialDate={initialDate}
        codes={isWatchlistOnly ? watchedCodes : undefined}
      />
    </StackFrame>
  );
}
