import type { CalendarEvent, IsoDate } from '@sanwen/core';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { useScrollProps } from '@/components/screen/useScrollProps';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useWatchedCodes } from '@/features/watchlist/useWatchlist';
import { countDayEvents, listDaySections } from './calendarModel';
import { EventRow } from './EventRow';
import { EventSheet } from './EventSheet';
import { useCalendarText } from './useCalendarText';

interface DayEventListProps {
  date: IsoDate;
  /** The month's events. */
  events: CalendarEvent[];
  header: ReactNode;
  emptyState: ReactElement;
  onRefresh(): Promise<void>;
}

export function DayEventList({
  date,
  events,
  header,
  emptyState,
  onRefresh,
}: DayEventListProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { getDayTitle, getDaySummary } = useCalendarText();
  const scrollProps = useScrollProps(onRefresh, 0);
  const watchedCodes = useWatchedCodes();
  const [selectedEvent, setSelectedEvent] = useState<CalendarEvent>();
  const counts = countDayEvents(events, date);
  return (
    <>
      <SectionList
        {...scrollProps}
        sections={listDaySections(events, date)}
        stickySectionHeadersEnabled={false}
        keyExtractor={(event) => event.id}
        ListHeaderComponent={
          <Column gap="$sm">
            {header}
            <Column testID="day-heading" paddingVertical="$sm">
              <Text role="heading" aria-level={2} variant="figure">
                {getDayTitle(date)}
              </Text>
              {counts.size > 0 && (
                <Text variant="note" muted>
                  {getDaySummary(counts)}
                </Text>
              )}
            </Column>
          </Column>
        }
        ListEmptyComponent={emptyState}
        renderSectionHeader={({ section }) => (
          <Row justifyContent="space-between" paddingVertical="$sm">
            <Text role="heading" aria-level={3} variant="label" flex={1}>
              {t(`sections.${section.key}`)}
            </Text>
            <Text variant="label" tabular>
              {section.data.length}
            </Text>
          </Row>
        )}
        renderItem={({ item: event }) => (
          <EventRow
            event={event}
            date={date}
            isWatched={event.code !== null && watchedCodes.includes(event.code)}
            onSelect={setSelectedEvent}
          />
        )}
      />
      {selectedEvent && (
        <EventSheet event={selectedEvent} onClose={() => setSelectedEvent(undefined)} />
      )}
    </>
  );
}
