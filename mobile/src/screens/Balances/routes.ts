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
    load: async () => (await import('./BalancesScreen')).BalancesScreen,
  },
  Statement: {
    path: 'balances/:userId',
    needs: 'house',
    load: async () => (await import('./StatementScreen')).StatementScreen,
  },
  PaymentEditor: {
    path: 'payments/new',
    needs: 'house',
    modal: true,
    load: async () => (await import('./PaymentEditorScreen')).PaymentEditorScreen,
  },
  PaymentDetails: {
    path: 'settings/payment-details',
    needs: 'user',
    modal: true,
    load: async () => (await import('./PaymentDetailsScreen')).PaymentDetailsScreen,
  },
};
