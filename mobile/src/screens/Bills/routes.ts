import type { Routes } from '../../navigation/routeTypes';

export type BillsParams = {
  Bills: undefined;
  BillDetail: { billId: string };
};

export const billsRoutes: Routes<BillsParams> = {};
