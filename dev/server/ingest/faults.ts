import { ERROR_PAGES } from '@sanwen/backend/test/support/sourceReplies';
import { addDays } from '@sanwen/core';
import type { Response } from 'express';
import type { StandInRequest } from './standInRequest';

export interface FaultContext {
  request: StandInRequest;
  response: Response;
  /** Returns the body that the stand-in would send for `request` without the fault. */
  readBody(request: StandInRequest): Promise<Buffer>;
}

export type Fault = (context: FaultContext) => unknown;

export const FAULTS = {
  serverError: ({ response }) => response.sendStatus(500),
  forbidden: ({ response }) => response.sendStatus(403),
  timeout: () => undefined,
  droppedConnection: ({ response }) => response.destroy(),
  blockPage: ({ response }) => response.send(ERROR_PAGES.blocked),
  throttlePage: ({ response }) => response.send(ERROR_PAGES.throttled),
  noData: ({ response }) => response.send(ERROR_PAGES.noExchangeData),
  truncatedBody: async ({ request, response, readBody }) => {
    const body = await readBody(request);
    response.send(body.subarray(0, body.length - 10));
  },
  wrongDay: async ({ request, response, readBody }) => {
    response.send(await readBody({ ...request, period: addDays(request.period, -7) }));
  },
} satisfies Record<string, Fault>;

/** Returns a fault that sends the normal reply's text after passing it through `edit`. */
export function editReply(edit: (text: string) => string): Fault {
  return async ({ request, response, readBody }) =>
    response.send(edit(String(await readBody(request))));
}
