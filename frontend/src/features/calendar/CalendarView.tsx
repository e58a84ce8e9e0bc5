import { calendarEndpoints, type CalendarMonth, getTaipeiDate, type IsoDate } from '@sanwen/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { PillBar } from '@/components/PillBar';
import { ResourceView } from '@/components/ResourceView';
import { useGutter } from '@/components/screen/useGutter';
import { SkeletonCard } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { StaleBanner } from '@/components/StaleBanner';
import { useFormat } from '@/hooks/useFormat';
import { useResource } from '@/hooks/useResource';
import {
  type EventTypeFilter,
  filterEvents,
  findNearbyEventDate,
  getDefaultDate,
} from './calendarModel';
import { DayEventList } from './DayEventList';
import { MonthGrid } from './MonthGrid';
import { MonthNavigation } from './MonthNavigation';

const TYPE_FILTERS: EventTypeFilter[] = [
  'all',
  'conference',
  'ex_dividend',
  'futures_settlement',
  'holiday',
];

interface CalendarViewProps {
  /** The reply for the edition's own month. */
  edition: CalendarMonth;
  initialDate?: IsoDate;
  /** If set, other stocks' events are hidden. */
  codes?: string[];
}

export function CalendarView({ edition, initialDate, codes }: CalendarViewProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { formatMonthDay } = useFormat();
  const gutter = useGutter();
  const { firstMonth, lastMonth } = edition;
  const isInRange = (date: IsoDate): boolean => firstMonth <= date && date.slice(0, 7) <= lastMonth;

  const [today] = useState(() => getTaipeiDate(new Date()));
  const [typeFilter, setTypeFilter] = useState<EventTypeFilter>('all');
  const [preferredDate, setPreferredDate] = useState(initialDate ?? today);
  const [month, setMonth] = useState(
    initialDate && isInRange(initialDate) ? initialDate.slice(0, 7) : edition.month,
  );

  const resource = useResource(calendarEndpoints.getMonth, {
    query: { month: month === edition.month ? undefined : month },
  });
  const events = filterEvents(resource.data?.events ?? [], typeFilter, codes);
  const selectedDate = getDefaultDate(month, events, [preferredDate, today, edition.asOf]);
  const nearbyDate = findNearbyEventDate(events, selectedDate);
  const isFiltered = typeFilter !== 'all' || codes !== undefined;

  function selectToday(): void {
    setMonth(today.slice(0, 7));
    setPreferredDate(today);
  }

  const header = (
    <>
      {resource.data && resource.isStale && <StaleBanner asOf={resource.data.asOf} />}
      <Column marginHorizontal={-gutter}>
        <PillBar
          label={t('filterLabel')}
          options={TYPE_FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
          value={typeFilter}
          onChange={setTypeFilter}
          inset={gutter}
        />
      </Column>
      <Column
        paddingHorizontal={6}
        backgroundColor="$card"
        borderColor="$outline"
        borderWidth={1}
        borderRadius="$panel"
      >
        <MonthNavigation
          month={month}
          firstMonth={firstMonth}
          lastMonth={lastMonth}
          onChange={setMonth}
          onSelectToday={selectedDate !== today && isInRange(today) ? selectToday : undefined}
        />
        <MonthGrid
          month={month}
          events={events}
          selectedDate={selectedDate}
          today={today}
          onSelect={setPreferredDate}
        />
      </Column>
    </>
  );

  const emptyState = (
    <ResourceView resource={resource} skeleton={<SkeletonCard />}>
      {() => (
        <Column gap="$sm">
          <Notice icon="calendar" text={t(isFiltered ? 'empty.filteredTitle' : 'empty.title')} />
          {nearbyDate !== undefined && (
            <Button
              variant="neutral"
              label={t('empty.next', { date: formatMonthDay(nearbyDate) })}
              onPress={() => setPreferredDate(nearbyDate)}
            />
          )}
        </Column>
      )}
    </ResourceView>
  );

  return (
    <DayEventList
      date={selectedDate}
      events={events}
      header={header}
      emptyState={emptyState}
      onRefresh={resource.refresh}
    />
  );
}
