import type { settings as english } from '../en/settings';
import type { Translations } from '../languages';

export const settings: Translations<typeof english> = {};
