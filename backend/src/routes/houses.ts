import type { Route } from './route';

export const housesRouter: Route[] = [];
