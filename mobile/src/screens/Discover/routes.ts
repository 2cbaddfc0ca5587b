import type { Routes } from '../../navigation/routeTypes';

export type DiscoverParams = {
  Discover: undefined;
};

export const discoverRoutes: Routes<DiscoverParams> = {};
