import type { z } from 'zod';

/** One API route, declared once for the server, the app and the OpenAPI document. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** An Express path, such as `/stocks/:code/snapshot`. */
  path: string;
  summary: string;
  /** `user` needs a session token and `operator` the admin secret, each as a bearer token. */
  access: 'public' | 'user' | 'operator';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without it, the route answers 204. */
  response?: z.ZodType;
}

type SchemaName = 'params' | 'query' | 'body' | 'response';

export type EndpointInput<E extends Endpoint, Name extends SchemaName> =
  E extends Record<Name, infer Schema extends z.ZodType> ? z.input<Schema> : undefined;

export type EndpointOutput<E extends Endpoint, Name extends SchemaName> =
  E extends Record<Name, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

export type EndpointResponse<E extends Endpoint> = EndpointOutput<E, 'response'>;

export function defineEndpoints<const Group extends Record<string, Endpoint>>(group: Group): Group {
  return group;
}
