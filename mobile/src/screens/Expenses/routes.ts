import type { Routes } from '../../navigation/routeTypes';

export type ExpensesParams = {
  Expenses: undefined;
  ExpenseEditor: { expenseId?: string } | undefined;
  ExpenseDetail: { expenseId: string };
};

export const expensesRoutes: Routes<ExpensesParams> = {};
