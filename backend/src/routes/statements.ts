import type { Route } from './route';

export const statementsRouter: Route[] = [];
