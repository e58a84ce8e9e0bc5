import { defineEndpoints } from '../api/endpoint';

export const stockEndpoints = defineEndpoints({});
