import type { Route } from './route';

export const settlementsRouter: Route[] = [];
