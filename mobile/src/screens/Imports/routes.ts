import type { Routes } from '../../navigation/routeTypes';

export type ImportsParams = {
  Import: undefined;
};

export const importsRoutes: Routes<ImportsParams> = {};
