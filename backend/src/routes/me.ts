import type { Route } from './route';

export const meRouter: Route[] = [];
