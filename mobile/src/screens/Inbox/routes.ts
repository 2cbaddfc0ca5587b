import type { Routes } from '../../navigation/routeTypes';

export type InboxParams = {
  Inbox: undefined;
};

export const inboxRoutes: Routes<InboxParams> = {
  Inbox: {
    path: 'inbox',
    needs: 'user',
    load: async () => (await import('./InboxScreen')).InboxScreen,
  },
};
