import { type CalendarEvent, type IsoDate, isWeekday } from '@sanwen/core';
import type { ReactElement } from 'react';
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
const CELL_MAX_FONT_SCALE = 1.15;

export function SettlementMarker(): ReactElement {
  return <Column width={6} height={6} rotate="45deg" backgroundColor="$amber" />;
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
  const tones = useTones();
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
        paddingTop="$xs"
        alignItems="center"
        borderRadius={6}
        borderWidth={1}
        borderColor={isSelected ? '$accent' : idleOutline}
        backgroundColor={isSelected ? '$accentTint' : idleFill}
      >
        <Text fontWeight="700" tabular muted={!isOpen} maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}>
          {Number(date.slice(8))}
        </Text>
        <Row gap="$xs">
          {counts.has('holiday') ? (
            <Text variant="caption" muted maxFontSizeMultiplier={1}>
              {t('closed')}
            </Text>
          ) : (
            COUNTED_EVENT_TYPES.filter((type) => counts.has(type)).map((type) => (
              <Text
                key={type}
                variant="caption"
                fontWeight="700"
                color={tones[EVENT_APPEARANCES[type].tone].color}
                maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
              >
                {counts.get(type)}
              </Text>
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
