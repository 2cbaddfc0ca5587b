import type { Routes } from '../../navigation/routeTypes';

export type HousesParams = {
  HousePicker: undefined;
  HouseInfo: undefined;
};

export const housesRoutes: Routes<HousesParams> = {};
