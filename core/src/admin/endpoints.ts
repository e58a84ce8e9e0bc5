import { defineEndpoints } from '../api/endpoint';

export const adminEndpoints = defineEndpoints({});
