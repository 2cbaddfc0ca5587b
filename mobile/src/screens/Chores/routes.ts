import type { Routes } from '../../navigation/routeTypes';

export type ChoresParams = {
  Chores: { choreId?: string } | undefined;
  ChoreEditor: { choreId?: string; suggestion?: string } | undefined;
  ChoreDetail: { choreId: string };
  ChoreHistory: undefined;
  Away: undefined;
};

export const choresRoutes: Routes<ChoresParams> = {
  Chores: {
    path: 'chores',
    needs: 'house',
    load: async () => (await import('./ChoresScreen')).ChoresScreen,
  },
  ChoreEditor: {
    path: 'chores/edit',
    needs: 'house',
    modal: true,
    load: async () => (await import('./ChoreEditorScreen')).ChoreEditorScreen,
  },
  ChoreHistory: {
    path: 'chores/history',
    needs: 'house',
    load: async () => (await import('./ChoreHistoryScreen')).ChoreHistoryScreen,
  },
  Away: {
    path: 'chores/away',
    needs: 'house',
    load: async () => (await import('./AwayScreen')).AwayScreen,
  },
  ChoreDetail: {
    path: 'chores/:choreId',
    needs: 'house',
    load: async () => (await import('./ChoreDetailScreen')).ChoreDetailScreen,
  },
};
