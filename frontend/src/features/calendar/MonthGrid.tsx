import type { CalendarEvent, IsoDate } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { listMonthWeeks } from './calendarModel';
import { CountBadge, COUNTED_EVENT_TYPES, DayCell, SettlementMarker } from './DayCell';

function GridLegend(): ReactElement {
  const { t } = useTranslation('calendar');
  return (
    <Row aria-hidden justifyContent="center" flexWrap="wrap" columnGap="$lg" paddingVertical="$sm">
      {COUNTED_EVENT_TYPES.map((type) => (
        <Row key={type} gap={6}>
          <CountBadge type={type}>#</CountBadge>
          <Text variant="caption" muted>
            {t(`filters.${type}`)}
          </Text>
        </Row>
      ))}
      <Row gap={6}>
        <SettlementMarker />
        <Text variant="caption" muted>
          {t('filters.futures_settlement')}
        </Text>
      </Row>
    </Row>
  );
}

interface MonthGridProps {
  month: string;
  events: CalendarEvent[];
  selectedDate: IsoDate;
  today: IsoDate;
  onSelect(date: IsoDate): void;
}

export function MonthGrid({
  month,
  events,
  selectedDate,
  today,
  onSelect,
}: MonthGridProps): ReactElement {
  const { formatMonth, formatWeekday } = useFormat();
  const weeks = listMonthWeeks(month);
  const fullWeek = weeks.find((week) => !week.includes(null)) ?? [];
  return (
    <>
      <Row aria-hidden paddingBottom="$xs">
        {fullWeek.map((date) => (
          <Text key={date} variant="caption" muted textAlign="center" flex={1}>
            {date && formatWeekday(date)}
          </Text>
        ))}
      </Row>
      <Column role="radiogroup" aria-label={formatMonth(month)}>
        {weeks.map((week, weekIndex) => (
          <Row key={weekIndex} alignItems="stretch">
            {week.map((date, dayIndex) =>
              date ? (
                <DayCell
                  key={dayIndex}
                  date={date}
                  events={events}
                  isSelected={date === selectedDate}
                  isToday={date === today}
                  onSelect={onSelect}
                />
              ) : (
                <Column key={dayIndex} flex={1} padding={1} />
              ),
            )}
          </Row>
        ))}
      </Column>
      <GridLegend />
    </>
  );
}
