import type { Routes } from '../../navigation/routeTypes';

export type ExpensesParams = {
  Expenses: undefined;
  /** Edits a stored expense, starts from a copy of one, or edits one that is still in the outbox. */
  ExpenseEditor: { expenseId?: string; copyOf?: string; clientId?: string } | undefined;
  ExpenseDetail: { expenseId: string };
  ExpenseSearch: undefined;
  History: undefined;
};

export const expensesRoutes: Routes<ExpensesParams> = {
  Expenses: {
    path: 'expenses',
    needs: 'house',
    load: async () => (await import('./ExpensesScreen')).ExpensesScreen,
  },
  ExpenseEditor: {
    path: 'expenses/edit',
    needs: 'house',
    modal: true,
    load: async () => (await import('./ExpenseEditorScreen')).ExpenseEditorScreen,
  },
  ExpenseSearch: {
    path: 'expenses/search',
    needs: 'house',
    load: async () => (await import('./ExpenseSearchScreen')).ExpenseSearchScreen,
  },
  ExpenseDetail: {
    path: 'expenses/:expenseId',
    needs: 'house',
    load: async () => (await import('./ExpenseDetailScreen')).ExpenseDetailScreen,
  },
  History: {
    path: 'history',
    needs: 'house',
    load: async () => (await import('./HistoryScreen')).HistoryScreen,
  },
};
