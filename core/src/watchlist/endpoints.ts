import { defineEndpoints } from '../api/endpoint';

export const WATCHLIST_ERROR_STATUSES = {} as const;

export const watchlistEndpoints = defineEndpoints({});
