import type { CalendarEvent } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/Toast';
import { useFormat } from '@/hooks/useFormat';
import { usePendingAction } from '@/hooks/usePendingAction';
import { useRuntime } from '@/services/runtime';
import { openStock } from '@/utils/navigation';
import { EVENT_APPEARANCES } from './eventAppearances';
import { getEventSchedule } from './eventSchedule';
import { useCalendarText } from './useCalendarText';

interface EventSheetProps {
  event: CalendarEvent;
  onClose(): void;
}

export function EventSheet({ event, onClose }: EventSheetProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { formatDate, formatWeekday } = useFormat();
  const { getEventTitle, getEventNotes } = useCalendarText();
  const { calendar } = useRuntime().services;
  const { code } = event;
  const title = getEventTitle(event);
  const notes = getEventNotes(event);
  const time = event.type === 'conference' ? event.time : null;

  const [isAdding, startAdding] = usePendingAction(async () => {
    const result = await calendar
      .addEvent({ title, notes, schedule: getEventSchedule(event) })
      .catch(() => 'failed' as const);
    const settingsAction = {
      label: t('openSettings'),
      onPress: () => void calendar.openPermissionSettings(),
    };
    onClose();
    showToast({
      message: t(`results.${result}`),
      kind: result === 'added' ? 'success' : 'warning',
      action: result === 'permission_denied' ? settingsAction : undefined,
    });
  });

  return (
    <Sheet title={title} onClose={onClose}>
      <ListRow
        {...EVENT_APPEARANCES[event.type]}
        title={`${formatDate(event.date)} · ${formatWeekday(event.date)}`}
        detail={time ? t('event.taipeiTime', { time }) : undefined}
      />
      {notes !== undefined && <Notice text={notes} />}
      <Button icon="plus" label={t('event.add')} isBusy={isAdding} onPress={startAdding} />
      {code !== null && (
        <Button
          variant="neutral"
          label={t('event.openStock', { code })}
          onPress={() => {
            onClose();
            openStock(code);
          }}
        />
      )}
    </Sheet>
  );
}
