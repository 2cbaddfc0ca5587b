import { defineEndpoint } from '@evenhouse/core/contracts/endpoint';
import * as z from 'zod';
import { openApiDocument } from '../services/openApi';
import { route, type Route } from './route';

const getOpenApi = defineEndpoint({
  method: 'get',
  path: '/openapi.json',
  summary: 'This API as an OpenAPI document',
  access: 'public',
  resource: 'content',
  response: z.unknown(),
});

/** Serves the description of the given routes, made on first use. */
export function openApiRoute(described: Route[]): Route {
  let document: Promise<object> | undefined;
  return route(
    getOpenApi,
    () => (document ??= openApiDocument(described.map(({ endpoint }) => endpoint))),
  );
}
