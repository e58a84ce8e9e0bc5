import { defineEndpoints } from '../api/endpoint';

export const ACCOUNT_ERROR_STATUSES = {} as const;

export const accountEndpoints = defineEndpoints({});
