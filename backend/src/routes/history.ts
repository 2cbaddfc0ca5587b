import type { Route } from './route';

export const historyRouter: Route[] = [];
