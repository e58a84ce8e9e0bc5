import { defineEndpoints } from '../api/endpoint';

export const marketEndpoints = defineEndpoints({});
