import type { Routes } from '../../navigation/routeTypes';

export type ChatParams = {
  Chat: undefined;
};

export const chatRoutes: Routes<ChatParams> = {
  Chat: {
    path: 'chat',
    needs: 'house',
    load: async () => (await import('./ChatScreen')).ChatScreen,
  },
};
