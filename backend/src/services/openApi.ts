import type { RouteConfig, ZodContentObject } from '@asteasolutions/zod-to-openapi';
import type { Access, Endpoint } from '@evenhouse/core/contracts/endpoint';
import { errorBodySchema } from '@evenhouse/core/contracts/errors';
import * as z from 'zod';
import backend from '../../package.json' with { type: 'json' };

const WHO_MAY_CALL: Record<Access, string> = {
  public: 'Needs no session.',
  user: 'For anyone who is signed in.',
  member: 'For active members of the house; others get 404.',
  admin: 'For admins of the house; its other members get 403.',
  editor: 'For content editors; others get 403.',
};

const json = (schema: z.ZodType): ZodContentObject => ({ 'application/json': { schema } });

const bytes = (types: readonly string[]): ZodContentObject =>
  Object.fromEntries(types.map((type) => [type, { schema: { type: 'string', format: 'binary' } }]));

function describe(endpoint: Endpoint, refusal: z.ZodType): RouteConfig {
  const { method, path, summary, access, resource, query, body, rawBody, response, responseType } =
    endpoint;
  const params = [...path.matchAll(/:(\w+)/g)].map(([, name]) => [name, z.string()]);
  const content = rawBody ? bytes(rawBody.contentTypes) : body && json(body);
  return {
    method,
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary,
    description: WHO_MAY_CALL[access],
    tags: [resource],
    security: access === 'public' ? [] : [{ session: [] }],
    request: {
      params: z.object(Object.fromEntries(params)),
      query,
      body: content && { content, required: true },
    },
    responses: {
      200: {
        description: 'Success',
        content: responseType ? bytes([responseType]) : json(response),
      },
      default: { description: 'A refusal or a failure', content: json(refusal) },
    },
  };
}

export async function openApiDocument(endpoints: Endpoint[]): Promise<object> {
  // Loaded here because few servers are ever asked for it.
  const { OpenAPIRegistry, OpenApiGeneratorV31 } = await import('@asteasolutions/zod-to-openapi');
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  const refusal = errorBodySchema.meta({ id: 'Error' });
  for (const endpoint of endpoints) registry.registerPath(describe(endpoint, refusal));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Evenhouse', version: backend.version },
    servers: [{ url: '/api' }],
  });
}
