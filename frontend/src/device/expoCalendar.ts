import { addDays } from '@sanwen/core';
import {
  EntityTypes,
  type ExpoCalendar,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
} from 'expo-calendar';
import { Linking, Platform } from 'react-native';
import type { DeviceCalendar, EventSchedule } from '@/features/calendar/deviceCalendar';

/** iOS then grants adding events without access to the user's existing ones. */
const IS_WRITE_ONLY = true;

type EventDetails = Parameters<ExpoCalendar['createEvent']>[0];

function findIosCalendar(): ExpoCalendar | undefined {
  try {
    return getDefaultCalendarSync();
  } catch {
    // Once permission is granted, it throws only when the phone has no default calendar.
    return undefined;
  }
}

async function findAndroidCalendar(): Promise<ExpoCalendar | undefined> {
  const calendars = await getCalendars(EntityTypes.EVENT);
  const writableCalendars = calendars.filter((calendar) => calendar.allowsModifications);
  return writableCalendars.find((calendar) => calendar.isPrimary) ?? writableCalendars[0];
}

function toScheduleDetails(schedule: EventSchedule): EventDetails {
  if (!schedule.isAllDay) {
    return { startDate: schedule.startsAt, endDate: schedule.endsAt, timeZone: 'Asia/Taipei' };
  }
  // Android stores an all-day event between UTC midnights; iOS reads its date in the phone's zone.
  if (Platform.OS === 'android') {
    const endDate = new Date(addDays(schedule.date, 1));
    return { allDay: true, startDate: new Date(schedule.date), endDate, timeZone: 'UTC' };
  }
  const localNoon = new Date(`${schedule.date}T12:00:00`);
  return { allDay: true, startDate: localNoon, endDate: localNoon };
}

export const expoCalendar: DeviceCalendar = {
  async addEvent({ title, notes, schedule }) {
    const { granted } = await requestCalendarPermissions(IS_WRITE_ONLY);
    if (!granted) return 'permission_denied';
    const calendar = Platform.OS === 'android' ? await findAndroidCalendar() : findIosCalendar();
    if (!calendar) return 'no_writable_calendar';
    await calendar.createEvent({ title, notes, ...toScheduleDetails(schedule) });
    return 'added';
  },
  openPermissionSettings: () => Linking.openSettings(),
};
