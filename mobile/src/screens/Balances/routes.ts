import type { Routes } from '../../navigation/routeTypes';

export type BalancesParams = {
  Balances: undefined;
  Statement: { userId: string };
  PaymentEditor: { fromUserId: string; toUserId: string } | undefined;
  PaymentDetails: undefined;
};

export const balancesRoutes: Routes<BalancesParams> = {
  Balances: {
    path: 'balances',
    needs: 'house',
    load: async () => (await import('./screens')).BalancesScreen,
  },
  Statement: {
    path: 'balances/:userId',
    needs: 'house',
    load: async () => (await import('./screens')).StatementScreen,
  },
  PaymentEditor: {
    path: 'payments/new',
    needs: 'house',
    modal: true,
    load: async () => (await import('./screens')).PaymentEditorScreen,
  },
  PaymentDetails: {
    path: 'settings/payment-details',
    needs: 'user',
    modal: true,
    load: async () => (await import('./screens')).PaymentDetailsScreen,
  },
};
