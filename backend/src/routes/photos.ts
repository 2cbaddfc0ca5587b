import type { Route } from './route';

export const photosRouter: Route[] = [];
