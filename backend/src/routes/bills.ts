import type { Route } from './route';

export const billsRouter: Route[] = [];
