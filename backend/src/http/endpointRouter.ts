import type { Endpoint, EndpointOutput, EndpointResponse } from '@sanwen/core';
import { type Request, type RequestHandler, type Response, Router } from 'express';
import type { z } from 'zod';
import type { Session } from '../accounts/sessions';
import type { BaseServices } from '../services';
import { ApiError } from './apiError';
import { authenticateOperator, authenticateUser } from './authentication';
import { PreparedJson, sendPreparedJson } from './preparedJson';

export interface EndpointCall<E extends Endpoint> {
  params: EndpointOutput<E, 'params'>;
  query: EndpointOutput<E, 'query'>;
  body: EndpointOutput<E, 'body'>;
  session: E['access'] extends 'user' ? Session : undefined;
  request: Request;
  response: Response;
}

export type EndpointHandler<E extends Endpoint> = (
  call: EndpointCall<E>,
) => E extends { response: z.ZodType }
  ? Promise<EndpointResponse<E> | PreparedJson>
  : Promise<void>;

export interface EndpointRouter {
  /** For routes outside the JSON API, such as HTML pages. */
  expressRouter: Router;
  /** Runs `middleware`, checks access, validates the input and sends what `handler` returns. */
  mount<E extends Endpoint>(
    endpoint: E,
    handler: EndpointHandler<E>,
    middleware?: RequestHandler[],
  ): void;
}

/** Parses `value`, or throws an `invalid_request` error that names each invalid parameter. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  location: string,
): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const causes = result.error.issues
    .slice(0, 5)
    .map((issue) => `${[location, ...issue.path].join('.')}: ${issue.message}`);
  throw new ApiError('invalid_request', causes.join('; '));
}

export function createEndpointRouter(services: BaseServices): EndpointRouter {
  const expressRouter = Router();

  async function readCall(
    endpoint: Endpoint,
    request: Request,
    response: Response,
  ): Promise<object> {
    if (endpoint.access === 'operator') authenticateOperator(services, request);
    return {
      session: endpoint.access === 'user' ? await authenticateUser(services, request) : undefined,
      params: endpoint.params && parseInput(endpoint.params, request.params, 'params'),
      query: endpoint.query && parseInput(endpoint.query, request.query, 'query'),
      body: endpoint.body && parseInput(endpoint.body, request.body, 'body'),
      request,
      response,
    };
  }

  function mount<E extends Endpoint>(
    endpoint: E,
    handler: EndpointHandler<E>,
    middleware: RequestHandler[] = [],
  ): void {
    const method = endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>;
    const isCacheable = endpoint.access === 'public' && endpoint.method === 'GET';
    expressRouter[method](endpoint.path, ...middleware, async (request, response) => {
      response.set('Cache-Control', isCacheable ? 'no-cache' : 'no-store');
      const call = (await readCall(endpoint, request, response)) as EndpointCall<E>;
      const result: unknown = await handler(call);
      if (result instanceof PreparedJson) await sendPreparedJson(request, response, result);
      else if (endpoint.response) response.json(result);
      else response.status(204).end();
    });
  }

  return { expressRouter, mount };
}
