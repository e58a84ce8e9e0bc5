export type DeviceCalendar = object;
