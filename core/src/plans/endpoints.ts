import { defineEndpoints } from '../api/endpoint';

export const PLAN_ERROR_STATUSES = {} as const;

export const planEndpoints = defineEndpoints({});
