import type { Route } from './route';

export const premiumRouter: Route[] = [];
