export const plans = { errors: {} };
