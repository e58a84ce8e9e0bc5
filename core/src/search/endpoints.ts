import { defineEndpoints } from '../api/endpoint';

export const searchEndpoints = defineEndpoints({});
