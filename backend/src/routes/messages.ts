import type { Route } from './route';

export const messagesRouter: Route[] = [];
