import type { Route } from './route';

export const membersRouter: Route[] = [];
