import type { DeviceCalendar, DeviceCalendarEvent } from '@/features/calendar/deviceCalendar';

/** `granted`, `denied` or `no_writable_calendar`. While it is unset, a dialog asks. */
const ACCESS_KEY = 'calendarAccess';
const EVENTS_KEY = 'calendarEvents';

/** Keeps added events in the browser's localStorage. */
export const calendarStandIn: DeviceCalendar = {
  async addEvent(event) {
    if (
      !localStorage.getItem(ACCESS_KEY) &&
      window.confirm('Allow Sanwen to add events to your calendar?')
    ) {
      localStorage.setItem(ACCESS_KEY, 'granted');
    }
    const access = localStorage.getItem(ACCESS_KEY);
    if (access === 'no_writable_calendar') return access;
    if (access !== 'granted') return 'permission_denied';

    const events = JSON.parse(localStorage.getItem(EVENTS_KEY) ?? '[]') as DeviceCalendarEvent[];
    localStorage.setItem(EVENTS_KEY, JSON.stringify([...events, event]));
    return 'added';
  },
  async openPermissionSettings() {
    localStorage.setItem(ACCESS_KEY, 'granted');
    window.alert('Calendar access is now allowed.');
  },
};
