import type { Routes } from '../../navigation/routeTypes';

export type ChoresParams = {
  Chores: { choreId?: string } | undefined;
};

export const choresRoutes: Routes<ChoresParams> = {};
