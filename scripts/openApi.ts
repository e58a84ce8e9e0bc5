import { type Endpoint, ENDPOINT_GROUPS, ERROR_STATUSES, errorReplySchema } from '@sanwen/core';
import { z } from 'zod';

const SECURITY: Record<Endpoint['access'], object[]> = {
  public: [],
  user: [{ sessionToken: [] }],
  operator: [{ adminSecret: [] }],
};

function toJsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.JSONSchema {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return jsonSchema;
}

function describeContent(schema: z.ZodType, io: 'input' | 'output'): object {
  return { 'application/json': { schema: toJsonSchema(schema, io) } };
}

function describeParameters(schema: z.ZodType | undefined, location: 'path' | 'query'): object[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = toJsonSchema(schema, 'input');
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: property,
  }));
}

function describeOperation({ summary, access, params, query, body, response }: Endpoint): object {
  return {
    summary,
    security: SECURITY[access],
    parameters: [...describeParameters(params, 'path'), ...describeParameters(query, 'query')],
    requestBody: body && { required: true, content: describeContent(body, 'input') },
    responses: {
      ...(response
        ? { '2XX': { description: 'Success', content: describeContent(response, 'output') } }
        : { 204: { description: 'Success' } }),
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

/** Returns the text of docs/openapi.json. */
export function buildOpenApiDocument(): string {
  const paths: Record<string, object> = {};
  for (const [tag, endpoints] of Object.entries(ENDPOINT_GROUPS)) {
    for (const [operationId, endpoint] of Object.entries(endpoints)) {
      const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
      const operation = { operationId, tags: [tag], ...describeOperation(endpoint) };
      paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: operation };
    }
  }
  const errorCodes = Object.entries(ERROR_STATUSES).map(([code, status]) => `${code} (${status})`);
  const bearerScheme = { type: 'http', scheme: 'bearer' };
  const document = {
    openapi: '3.1.0',
    info: { title: 'Sanwen API', version: '1.0.0' },
    paths,
    components: {
      securitySchemes: { sessionToken: bearerScheme, adminSecret: bearerScheme },
      responses: {
        Error: {
          description: `error.code is one of: ${errorCodes.join(', ')}.`,
          content: describeContent(errorReplySchema, 'input'),
        },
      },
    },
  };
  return `${JSON.stringify(document, null, 2)}\n`;
}
