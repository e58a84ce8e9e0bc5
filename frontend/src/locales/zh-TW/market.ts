import type { market as english } from '../en/market';
import type { Translations } from '../languages';

export const market: Translations<typeof english> = {};
