import { defineEndpoints } from '../api/endpoint';

export const pushEndpoints = defineEndpoints({});
