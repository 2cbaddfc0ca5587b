import type { Routes } from '../../navigation/routeTypes';

export type BalancesParams = {
  Balances: undefined;
  Statement: { userId: string };
  PaymentDetails: undefined;
};

export const balancesRoutes: Routes<BalancesParams> = {};
