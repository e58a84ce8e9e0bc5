import { type CalendarEvent, type CalendarEventType, type IsoDate, isWeekday } from '@sanwen/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTones } from '@/hooks/useTones';
import { countDayEvents } from './calendarModel';
import { EVENT_APPEARANCES } from './eventAppearances';
import { useCalendarText } from './useCalendarText';

export const COUNTED_EVENT_TYPES = ['conference', 'ex_dividend'] as const;

/** Seven columns leave no room for larger text; the day list repeats the counts at full scale. */
const CELL_MAX_FONT_SCALE = 1.1;

export function SettlementMarker(): ReactElement {
  return <Column width={6} height={6} rotate="45deg" backgroundColor="$amber" />;
}

export function CountBadge({
  type,
  children,
}: {
  type: CalendarEventType;
  children: ReactNode;
}): ReactElement {
  const { color, tint } = useTones()[EVENT_APPEARANCES[type].tone];
  return (
    <Column minWidth={16} paddingHorizontal={1.5} borderRadius={4} backgroundColor={tint}>
      <Text
        variant="caption"
        fontWeight="700"
        textAlign="center"
        color={color}
        maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
      >
        {children}
      </Text>
    </Column>
  );
}

interface DayCellProps {
  date: IsoDate;
  /** The month's events. */
  events: CalendarEvent[];
  isSelected: boolean;
  isToday: boolean;
  onSelect(date: IsoDate): void;
}

export function DayCell({
  date,
  events,
  isSelected,
  isToday,
  onSelect,
}: DayCellProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { getDayTitle, getDaySummary } = useCalendarText();
  const counts = countDayEvents(events, date);
  const isOpen = isWeekday(date) && !counts.has('holiday');
  const idleFill = isOpen ? '$inset' : 'transparent';
  const idleOutline = isToday ? '$muted' : 'transparent';
  return (
    <Touchable
      testID={`day-${date}`}
      role="radio"
      aria-checked={isSelected}
      aria-label={[isToday && t('today'), getDayTitle(date), getDaySummary(counts)]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onSelect(date)}
      layout={{ flex: 1, minWidth: 0, padding: 1 }}
    >
      <Column
        flexGrow={1}
        minHeight={46}
        paddingTop={3}
        alignItems="center"
        borderRadius={6}
        borderWidth={1.5}
        borderColor={isSelected ? '$accent' : idleOutline}
        backgroundColor={isSelected ? '$page' : idleFill}
      >
        <Text fontWeight="700" tabular muted={!isOpen} maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}>
          {Number(date.slice(8))}
        </Text>
        <Row gap={1}>
          {counts.has('holiday') ? (
            <Text variant="caption" muted maxFontSizeMultiplier={1}>
              {t('closed')}
            </Text>
          ) : (
            COUNTED_EVENT_TYPES.filter((type) => counts.has(type)).map((type) => (
              <CountBadge key={type} type={type}>
                {counts.get(type)}
              </CountBadge>
            ))
          )}
        </Row>
        {counts.has('futures_settlement') && (
          <Column position="absolute" top={4} right={4}>
            <SettlementMarker />
          </Column>
        )}
      </Column>
    </Touchable>
  );
}
