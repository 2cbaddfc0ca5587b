import type { Route } from './route';

export const notificationsRouter: Route[] = [];
