import type { Route } from './route';

export const importsRouter: Route[] = [];
