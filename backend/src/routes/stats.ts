import type { Route } from './route';

export const statsRouter: Route[] = [];
