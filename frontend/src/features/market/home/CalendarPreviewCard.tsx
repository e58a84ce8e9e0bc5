import { type CalendarPreview, type IsoDate, isWeekday } from '@sanwen/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { EVENT_APPEARANCES } from '@/features/calendar/eventAppearances';
import { useCalendarText } from '@/features/calendar/useCalendarText';
import { useFormat } from '@/hooks/useFormat';
import { useTones } from '@/hooks/useTones';

/** Seven columns leave no room for larger text. */
const DAY_MAX_FONT_SCALE = 1.3;

function openCalendar(date?: IsoDate): void {
  router.push({ pathname: '/calendar', params: { date } });
}

function PreviewDay({ day }: { day: CalendarPreview['days'][number] }): ReactElement {
  const { t } = useTranslation('market');
  const { formatWeekday } = useFormat();
  const { getDayTitle } = useCalendarText();
  const tones = useTones();
  const isMarketOpen = isWeekday(day.date) && !day.eventTypes.includes('holiday');
  return (
    <Touchable
      aria-label={t('home.eventCount', { date: getDayTitle(day.date), count: day.eventCount })}
      onPress={() => openCalendar(day.date)}
      layout={{ flex: 1, minWidth: 0, paddingHorizontal: '$xxs' }}
    >
      <Column
        alignItems="center"
        paddingVertical={6}
        borderRadius="$tile"
        backgroundColor={isMarketOpen ? '$inset' : 'transparent'}
      >
        <Text variant="caption" muted maxFontSizeMultiplier={DAY_MAX_FONT_SCALE}>
          {formatWeekday(day.date)}
        </Text>
        <Text
          variant="strong"
          tabular
          muted={!isMarketOpen}
          maxFontSizeMultiplier={DAY_MAX_FONT_SCALE}
        >
          {Number(day.date.slice(8))}
        </Text>
        <Row height={10} gap={3}>
          {day.eventTypes.map((type) => (
            <Column
              key={type}
              width={5}
              height={5}
              borderRadius="$pill"
              backgroundColor={tones[EVENT_APPEARANCES[type].tone].color}
            />
          ))}
        </Row>
      </Column>
    </Touchable>
  );
}

export function CalendarPreviewCard({ preview }: { preview: CalendarPreview }): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const { getDayTitle, getEventTitle } = useCalendarText();
  const hasEvents = preview.days.some((day) => day.eventCount > 0);
  return (
    <Card
      tone="accent"
      icon="calendar"
      title={t('common:more.calendar')}
      subtitle={t(hasEvents ? 'home.calendarDetail' : 'home.noEvents')}
      onPress={openCalendar}
    >
      <Row marginHorizontal={-7}>
        {preview.days.map((day) => (
          <PreviewDay key={day.date} day={day} />
        ))}
      </Row>
      <Column>
        {preview.highlights.map((event) => (
          <ListRow
            key={event.id}
            {...EVENT_APPEARANCES[event.type]}
            title={getEventTitle(event)}
            detail={getDayTitle(event.date)}
            onPress={() => openCalendar(event.date)}
          />
        ))}
      </Column>
    </Card>
  );
}
