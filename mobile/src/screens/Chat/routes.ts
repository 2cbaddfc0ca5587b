import type { Routes } from '../../navigation/routeTypes';

export type ChatParams = {
  Chat: undefined;
};

export const chatRoutes: Routes<ChatParams> = {};
