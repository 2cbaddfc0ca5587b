import type { Routes } from '../../navigation/routeTypes';

export type SettingsParams = {
  Settings: undefined;
};

export const settingsRoutes: Routes<SettingsParams> = {};
