export const calculator = { errors: {} };
