import { defineEndpoints } from '../api/endpoint';

export const calendarEndpoints = defineEndpoints({});
