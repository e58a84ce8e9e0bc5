import { type CalendarEvent, type CalendarPreview, type IsoDate, isWeekday } from '@sanwen/core';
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
import { useShortStockName } from '@/hooks/useShortStockName';
import { useTones } from '@/hooks/useTones';

/** Seven columns leave no room for larger text. */
const DAY_MAX_FONT_SCALE = 1.3;

function openCalendar(date?: IsoDate): void {
  router.navigate({ pathname: '/calendar', params: { date } });
}

function PreviewDay({ day }: { day: CalendarPreview['days'][number] }): ReactElement {
  const { t } = useTranslation('market');
  const { formatWeekday } = useFormat();
  const { getDayTitle } = useCalendarText();
  const tones = useTones();
  const [leadingType] = day.eventTypes;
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
        <Text
          variant="caption"
          fontWeight="700"
          color={leadingType ? tones[EVENT_APPEARANCES[leadingType].tone].color : '$muted'}
          maxFontSizeMultiplier={DAY_MAX_FONT_SCALE}
        >
          {day.eventCount || '–'}
        </Text>
      </Column>
    </Touchable>
  );
}

function PreviewEvent({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation('market');
  const { getDayTitle, getEventTitle } = useCalendarText();
  const getStockName = useShortStockName();
  const day = getDayTitle(event.date);
  const text =
    event.code === null
      ? { title: getEventTitle(event), detail: day }
      : {
          title: `${event.code} ${getStockName({ name: event.title, nameEn: event.titleEn })}`,
          detail: `${day} · ${t(`home.eventTypes.${event.type}`)}`,
        };
  return (
    <ListRow
      {...EVENT_APPEARANCES[event.type]}
      {...text}
      onPress={() => openCalendar(event.date)}
    />
  );
}

export function CalendarPreviewCard({ preview }: { preview: CalendarPreview }): ReactElement {
  const { t } = useTranslation(['market', 'common']);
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
          <PreviewEvent key={event.id} event={event} />
        ))}
      </Column>
    </Card>
  );
}
