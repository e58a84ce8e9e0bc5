import type { DeviceCalendar } from '@/features/calendar/deviceCalendar';

export const calendarStandIn: DeviceCalendar = {};
