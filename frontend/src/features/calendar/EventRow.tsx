import type { CalendarEvent, CompanyEvent, IsoDate } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, IconTile } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { COLORS } from '@/constants/tokens';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage } from '@/hooks/useLanguage';
import { useTones } from '@/hooks/useTones';
import { EVENT_APPEARANCES } from './eventAppearances';
import { useCalendarText } from './useCalendarText';

const CODE_COLUMN_WIDTH = 54;

const ROW_LAYOUT = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: '$sm',
  minHeight: 48,
  paddingVertical: 6,
  borderTopWidth: 1,
  borderColor: '$gridline',
} as const;

interface EventRowProps<Event> {
  event: Event;
  /** The listed day, which a conference of several days may have begun before. */
  date: IsoDate;
  isWatched: boolean;
}

function CompanyEventContent({
  event,
  date,
  isWatched,
}: EventRowProps<CompanyEvent>): ReactElement {
  const { t } = useTranslation('calendar');
  const { formatMonthDay, formatNumber } = useFormat();
  const language = useLanguage();
  const { color } = useTones()[EVENT_APPEARANCES[event.type].tone];
  return (
    <>
      <Text variant="control" muted tabular minWidth={CODE_COLUMN_WIDTH}>
        {event.code}
      </Text>
      <Column flex={1}>
        <Row gap={6}>
          <Text variant="strong" numberOfLines={1} flexShrink={1}>
            {event.title}
          </Text>
          {isWatched && <Icon name="star" size={13} color={COLORS.amber} isFilled />}
        </Row>
        {language === 'en' && event.titleEn !== null && (
          <Text variant="caption" muted numberOfLines={1}>
            {event.titleEn}
          </Text>
        )}
      </Column>
      <Column alignItems="flex-end">
        {event.date === date && (
          <Text variant="control" tabular color={color}>
            {event.type === 'conference'
              ? event.time
              : t('cashAmount', {
                  amount: formatNumber(event.cashPerShare, { digits: 2, maxDigits: 3 }),
                })}
          </Text>
        )}
        {event.endDate > event.date && (
          <Text variant="caption" muted>
            {formatMonthDay(event.date)} – {formatMonthDay(event.endDate)}
          </Text>
        )}
      </Column>
    </>
  );
}

export function EventRow({
  event,
  onSelect,
  ...contentProps
}: EventRowProps<CalendarEvent> & { onSelect(event: CalendarEvent): void }): ReactElement {
  const { t } = useTranslation('calendar');
  const { getEventTitle } = useCalendarText();
  const { icon, tone } = EVENT_APPEARANCES[event.type];
  return (
    <Touchable
      testID={`event-${event.type}`}
      accessibilityHint={t('event.add')}
      layout={ROW_LAYOUT}
      onPress={() => onSelect(event)}
    >
      {event.code === null ? (
        <>
          <Column minWidth={CODE_COLUMN_WIDTH}>
            <IconTile name={icon} tone={tone} />
          </Column>
          <Text variant="strong" flex={1}>
            {getEventTitle(event)}
          </Text>
        </>
      ) : (
        <CompanyEventContent event={event} {...contentProps} />
      )}
      <Icon name="chevronRight" size={16} />
    </Touchable>
  );
}
