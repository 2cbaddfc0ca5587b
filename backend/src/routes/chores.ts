import type { Route } from './route';

export const choresRouter: Route[] = [];
