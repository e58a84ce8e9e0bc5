import { Platform } from 'react-native';
import type { DeviceCalendar, DeviceCalendarEvent } from '@/features/calendar/deviceCalendar';

// The presets claim to be Expo Go, where expo-calendar replaces itself with a stub.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const nativeModule = {
  ExpoCalendar: jest.fn(),
  ExpoCalendarEvent: jest.fn(),
  ExpoCalendarAttendee: jest.fn(),
  ExpoCalendarReminder: jest.fn(),
  requestCalendarPermissions: jest.fn(),
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
};
// Only the native module is replaced, so the adapter runs against expo-calendar's own JavaScript.
jest.spyOn(require('expo-modules-core'), 'requireNativeModule').mockReturnValue(nativeModule);
const expoCalendar: DeviceCalendar = require('@/device/expoCalendar').expoCalendar;

const createEvent = jest.fn(async () => ({}));

const PERSONAL_CALENDAR = { id: 'personal', allowsModifications: true, isPrimary: true };
const WORK_CALENDAR = { id: 'work', allowsModifications: true, isPrimary: false };
const READ_ONLY_CALENDAR = { id: 'holidays', allowsModifications: false, isPrimary: true };

const CONFERENCE: DeviceCalendarEvent = {
  title: '2330 TSMC investor conference',
  schedule: {
    isAllDay: false,
    startsAt: new Date('2026-03-18T14:00+08:00'),
    endsAt: new Date('2026-03-18T15:00+08:00'),
  },
};

function setDeviceCalendars(calendars: (typeof PERSONAL_CALENDAR)[], iosDefaultCalendar?: object) {
  nativeModule.getCalendars.mockResolvedValue(calendars.map((calendar) => ({ ...calendar })));
  nativeModule.getDefaultCalendarSync.mockImplementation(() => {
    if (!iosDefaultCalendar) throw new Error('Could not find the default calendar');
    return { ...iosDefaultCalendar };
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.ExpoCalendar.prototype.createEvent = createEvent;
  nativeModule.requestCalendarPermissions.mockResolvedValue({ granted: true });
  setDeviceCalendars([READ_ONLY_CALENDAR, WORK_CALENDAR, PERSONAL_CALENDAR], PERSONAL_CALENDAR);
});

test('requests write-only permission', async () => {
  await expoCalendar.addEvent(CONFERENCE);

  expect(nativeModule.requestCalendarPermissions).toHaveBeenCalledWith(true);
});

test('adds a timed event in the Taipei zone', async () => {
  expect(await expoCalendar.addEvent(CONFERENCE)).toBe('added');
  expect(createEvent).toHaveBeenCalledWith({
    title: '2330 TSMC investor conference',
    startDate: '2026-03-18T06:00:00.000Z',
    endDate: '2026-03-18T07:00:00.000Z',
    timeZone: 'Asia/Taipei',
  });
});

test("adds an all-day event in the platform's own form", async () => {
  const localNoon = new Date(2026, 1, 23, 12).toISOString();
  const expectedDates = Platform.select<object>({
    ios: { startDate: localNoon, endDate: localNoon },
    android: {
      startDate: '2026-02-23T00:00:00.000Z',
      endDate: '2026-02-24T00:00:00.000Z',
      timeZone: 'UTC',
    },
  });

  await expoCalendar.addEvent({
    title: 'Settlement',
    schedule: { isAllDay: true, date: '2026-02-23' },
  });

  expect(createEvent).toHaveBeenCalledWith({ title: 'Settlement', allDay: true, ...expectedDates });
});

test('prefers the primary writable calendar', async () => {
  await expoCalendar.addEvent(CONFERENCE);

  expect(createEvent.mock.contexts).toMatchObject([{ id: 'personal' }]);
});

test('uses another writable calendar when the primary one is read-only', async () => {
  setDeviceCalendars([READ_ONLY_CALENDAR, WORK_CALENDAR], WORK_CALENDAR);

  await expoCalendar.addEvent(CONFERENCE);

  expect(createEvent.mock.contexts).toMatchObject([{ id: 'work' }]);
});

test('reports denied permission without adding the event', async () => {
  nativeModule.requestCalendarPermissions.mockResolvedValue({ granted: false });

  expect(await expoCalendar.addEvent(CONFERENCE)).toBe('permission_denied');
  expect(createEvent).not.toHaveBeenCalled();
});

test('reports a phone without a writable calendar', async () => {
  setDeviceCalendars([READ_ONLY_CALENDAR]);

  expect(await expoCalendar.addEvent(CONFERENCE)).toBe('no_writable_calendar');
});
