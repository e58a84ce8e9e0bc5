import type { IsoDate } from '@sanwen/core';

export type EventSchedule =
  { isAllDay: true; date: IsoDate } | { isAllDay: false; startsAt: Date; endsAt: Date };

export interface DeviceCalendarEvent {
  title: string;
  notes?: string;
  schedule: EventSchedule;
}

export type AddEventResult = 'added' | 'permission_denied' | 'no_writable_calendar';

export interface DeviceCalendar {
  /** Asks for permission if needed. Rejects only on an unexpected failure. */
  addEvent(event: DeviceCalendarEvent): Promise<AddEventResult>;
  openPermissionSettings(): Promise<void>;
}
