import type { Route } from './route';

export const openapiRouter: Route[] = [];
