import type { calendar as english } from '../en/calendar';
import type { Translations } from '../languages';

export const calendar: Translations<typeof english> = {};
