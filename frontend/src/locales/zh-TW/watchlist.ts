import type { watchlist as english } from '../en/watchlist';
import type { Translations } from '../languages';

export const watchlist: Translations<typeof english> = { errors: {} };
