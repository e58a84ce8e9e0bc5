import type { Endpoint, EndpointInput, EndpointOutput } from '@sanwen/core';

export interface RequestInput<E extends Endpoint> {
  params?: EndpointOutput<E, 'params'>;
  query?: Partial<EndpointOutput<E, 'query'>>;
  body?: EndpointInput<E, 'body'>;
}

type Fields = Record<string, string | number | boolean | undefined>;

/** Query values that equal their defaults are omitted, so that each reply has one URL. */
export function buildRequestUrl<E extends Endpoint>(endpoint: E, input: RequestInput<E>): string {
  const params = (input.params ?? {}) as Fields;
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const defaults = (endpoint.query?.safeParse({}).data ?? {}) as Fields;
  const pairs = Object.entries((input.query ?? {}) as Fields)
    .filter(([name, value]) => value !== undefined && value !== defaults[name])
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .sort();
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}
