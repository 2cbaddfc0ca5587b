import type { Route } from './route';

export const socialRouter: Route[] = [];
