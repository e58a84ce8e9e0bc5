import type { CalendarEventType } from '@sanwen/core';
import type { IconName } from '@/components/iconPaths';
import type { Tone } from '@/constants/tones';

export const EVENT_APPEARANCES: Record<CalendarEventType, { icon: IconName; tone: Tone }> = {
  holiday: { icon: 'minus', tone: 'neutral' },
  futures_settlement: { icon: 'clock', tone: 'amber' },
  conference: { icon: 'calendar', tone: 'accent' },
  ex_dividend: { icon: 'coins', tone: 'purple' },
};
