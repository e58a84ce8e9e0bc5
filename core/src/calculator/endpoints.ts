import { defineEndpoints } from '../api/endpoint';

export const CALCULATOR_ERROR_STATUSES = {} as const;

export const calculatorEndpoints = defineEndpoints({});
