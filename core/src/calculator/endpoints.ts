import { z } from 'zod';
import { stockCodeSchema } from '../api/commonSchemas';
import { defineEndpoints } from '../api/endpoint';
import {
  dividendProfileSchema,
  MAX_SCENARIO_COUNT,
  scenarioFieldsSchema,
  scenarioSchema,
} from './schemas';

export const CALCULATOR_ERROR_STATUSES = {
  scenario_not_found: 404,
  scenario_limit_reached: 409,
} as const;

const scenarioParamsSchema = z.object({ id: z.uuid() });

export const calculatorEndpoints = defineEndpoints({
  getDividendProfile: {
    method: 'GET',
    path: '/stocks/:code/dividends',
    summary: "A stock's close and cash dividends for the calculator; costs no view",
    access: 'public',
    params: z.object({ code: stockCodeSchema }),
    response: dividendProfileSchema,
  },
  listScenarios: {
    method: 'GET',
    path: '/scenarios',
    summary: "The user's saved scenarios, newest first",
    access: 'user',
    response: z.object({ scenarios: z.array(scenarioSchema) }),
  },
  createScenario: {
    method: 'POST',
    path: '/scenarios',
    summary: `Save a scenario (at most ${MAX_SCENARIO_COUNT}), or return the identical saved one`,
    access: 'user',
    body: scenarioFieldsSchema,
    response: scenarioSchema,
  },
  updateScenario: {
    method: 'PUT',
    path: '/scenarios/:id',
    summary: "Replace a saved scenario's stock and amounts",
    access: 'user',
    params: scenarioParamsSchema,
    body: scenarioFieldsSchema,
    response: scenarioSchema,
  },
  deleteScenario: {
    method: 'DELETE',
    path: '/scenarios/:id',
    summary: "Delete one of the user's scenarios; succeeds when it is already absent",
    access: 'user',
    params: scenarioParamsSchema,
  },
});
