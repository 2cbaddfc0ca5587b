import {
  createExpense,
  deleteExpense,
  getExpense,
  listExpenses,
  restoreExpense,
  sumExpenses,
  updateExpense,
} from '@evenhouse/core/contracts/expenses';
import { found } from '../appError';
import { findExpense, pageOfExpenses, totalOfExpenses } from '../models/expenses';
import { addExpenseOnce, changeableExpense, editExpense, setDeleted } from '../services/expenses';
import { route, type Route } from './route';

export const expensesRouter: Route[] = [
  route(listExpenses, ({ app, houseId, query }) => pageOfExpenses(app.db, houseId, query)),

  route(sumExpenses, ({ app, houseId, query }) => totalOfExpenses(app.db, houseId, query)),

  route(getExpense, async ({ app, houseId, params }) =>
    found(await findExpense(app.db, houseId, params.id)),
  ),

  route(createExpense, ({ write, body }) => write((tx) => addExpenseOnce(tx, body))),

  route(updateExpense, ({ write, params, query, body }) =>
    write(async (tx) => editExpense(tx, await changeableExpense(tx, params.id), body, query)),
  ),

  route(deleteExpense, ({ write, params, query }) =>
    write(async (tx) => setDeleted(tx, await changeableExpense(tx, params.id), true, query)),
  ),

  route(restoreExpense, ({ write, params, query }) =>
    write(async (tx) => setDeleted(tx, await changeableExpense(tx, params.id), false, query)),
  ),
];
