import type { Route } from './route';

export const remindersRouter: Route[] = [];
