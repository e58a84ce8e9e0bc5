export const watchlist = { errors: {} };
