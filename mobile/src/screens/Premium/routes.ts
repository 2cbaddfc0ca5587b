import type { Routes } from '../../navigation/routeTypes';

export type PremiumParams = {
  Paywall: undefined;
  Stats: undefined;
};

export const premiumRoutes: Routes<PremiumParams> = {};
