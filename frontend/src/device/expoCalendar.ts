import type { DeviceCalendar } from '@/features/calendar/deviceCalendar';

export const expoCalendar: DeviceCalendar = {};
