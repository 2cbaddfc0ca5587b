import type { Route } from './route';

export const todosRouter: Route[] = [];
