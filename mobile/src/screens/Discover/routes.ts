import type { Routes } from '../../navigation/routeTypes';

export type DiscoverParams = {
  Discover: undefined;
  ContentDetail: { itemId: string };
};

export const discoverRoutes: Routes<DiscoverParams> = {
  Discover: {
    path: 'discover',
    needs: 'user',
    load: async () => (await import('./DiscoverScreen')).DiscoverScreen,
  },
  ContentDetail: {
    path: 'discover/:itemId',
    needs: 'user',
    load: async () => (await import('./ContentDetailScreen')).ContentDetailScreen,
  },
};
