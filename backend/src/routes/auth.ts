import type { Route } from './route';

export const authRouter: Route[] = [];
