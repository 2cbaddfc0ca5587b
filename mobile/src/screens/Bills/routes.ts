import type { Routes } from '../../navigation/routeTypes';

export type BillsParams = {
  Bills: undefined;
  BillEditor: { billId?: string } | undefined;
  BillDetail: { billId: string };
  BillPayment: { billId: string };
};

export const billsRoutes: Routes<BillsParams> = {
  Bills: {
    path: 'bills',
    needs: 'house',
    load: async () => (await import('./BillsScreen')).BillsScreen,
  },
  BillEditor: {
    path: 'bills/edit',
    needs: 'house',
    modal: true,
    load: async () => (await import('./BillEditorScreen')).BillEditorScreen,
  },
  BillDetail: {
    path: 'bills/:billId',
    needs: 'house',
    load: async () => (await import('./BillDetailScreen')).BillDetailScreen,
  },
  BillPayment: {
    path: 'bills/:billId/payment',
    needs: 'house',
    modal: true,
    load: async () => (await import('./BillPaymentScreen')).BillPaymentScreen,
  },
};
