import type { Route } from './route';

export const expensesRouter: Route[] = [];
