import type { Route } from './route';

export const contentRouter: Route[] = [];
