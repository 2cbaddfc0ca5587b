import type { Route } from './route';

export const invitesRouter: Route[] = [];
