import type { Routes } from '../../navigation/routeTypes';

export type ImportsParams = { Import: undefined };

export const importsRoutes: Routes<ImportsParams> = {
  Import: {
    path: 'import',
    needs: 'house',
    load: async () => (await import('./ImportScreen')).ImportScreen,
  },
};
