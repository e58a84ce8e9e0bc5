export const SHARES_PER_LOT = 1000;
