import { randomUUID } from 'node:crypto';
import {
  expenseValuesSchema,
  type Expense,
  type ExpenseEdit,
  type ExpenseInput,
  type ExpenseValues,
  type NewExpense,
} from '@evenhouse/core/contracts/expenses';
import type { HistoryEntry } from '@evenhouse/core/contracts/history';
import { changedFields } from '@evenhouse/core/expenses/changes';
import { mayChangeExpense } from '@evenhouse/core/expenses/people';
import { expenseDeltas } from '@evenhouse/core/money/expenseEffect';
import { AppError, assertVersion, found } from '../appError';
import { findExpense, findExpenseByClientId, readBillStanding } from '../models/expenses';
import { insertExpenses, replaceExpense } from '../models/expenseWrites';
import { notifyOfExpense } from './expenseNotices';
import { workOutValues } from './expenseValues';
import { recordHistory } from './history';
import { moveNets } from './nets';
import type { HouseTx } from './writeHouse';

type Action = HistoryEntry['action'];
type Origin = Partial<Pick<Expense, 'clientId' | 'billId' | 'importId'>>;

interface Confirmation {
  confirmFormerMember?: boolean;
}

/** The first version of an expense that the actor adds now. */
export function firstVersion(tx: HouseTx, values: ExpenseValues, origin: Origin): Expense {
  return {
    ...values,
    id: randomUUID(),
    houseId: tx.house.id,
    clientId: origin.clientId ?? null,
    billId: origin.billId ?? null,
    importId: origin.importId ?? null,
    createdBy: tx.actor.userId,
    updatedAt: tx.now.toISOString(),
    deleted: false,
    version: 1,
  };
}

async function announce(
  tx: HouseTx,
  action: Action,
  expense: Expense,
  before?: Expense,
): Promise<void> {
  await recordHistory(tx, {
    subject: 'expense',
    subjectId: expense.id,
    action,
    values: expenseValuesSchema.parse(expense),
    previous: before && expenseValuesSchema.parse(before),
  });
  notifyOfExpense(tx, action, expense, before);
}

async function revise(
  tx: HouseTx,
  before: Expense,
  changes: Partial<Expense>,
  confirmation: Confirmation,
): Promise<Expense> {
  const after = {
    ...before,
    ...changes,
    updatedAt: tx.now.toISOString(),
    version: before.version + 1,
  };
  const counted = (expense: Expense): Expense[] => (expense.deleted ? [] : [expense]);
  await moveNets(tx, expenseDeltas(counted(after), counted(before)), confirmation);
  await replaceExpense(tx.db, before, after);
  tx.changed('expenses', 'stats');
  return after;
}

export async function addExpense(tx: HouseTx, input: ExpenseInput & Origin): Promise<Expense> {
  const expense = firstVersion(tx, await workOutValues(tx, input), input);
  await insertExpenses(tx.db, tx.house.id, [expense]);
  // Only a refund can name a former member here, and its author has just picked them.
  await moveNets(tx, expenseDeltas([expense]), { confirmFormerMember: true });
  await announce(tx, 'added', expense);
  tx.changed('expenses', 'stats');
  return expense;
}

/** A repeat answers with the first record, also where the house would refuse it by now. */
export async function addExpenseOnce(tx: HouseTx, input: NewExpense): Promise<Expense> {
  const first = await findExpenseByClientId(tx.db, tx.house.id, tx.actor.userId, input.clientId);
  if (first) return first;
  if (input.currency && input.currency !== tx.house.currency) {
    throw new AppError(409, 'expense_currency_changed', {
      entered: input.currency,
      current: tx.house.currency,
    });
  }
  return addExpense(tx, input);
}

/** The expense, provided that the actor is its payer or an admin. */
export async function changeableExpense(tx: HouseTx, id: string): Promise<Expense> {
  const expense = found(await findExpense(tx.db, tx.house.id, id));
  if (!mayChangeExpense(tx.actor, expense)) throw new AppError(403, 'expense_not_yours');
  return expense;
}

export async function editExpense(
  tx: HouseTx,
  before: Expense,
  edit: ExpenseEdit,
  confirmation: Confirmation,
): Promise<Expense> {
  if (before.deleted) throw new AppError(409, 'expense_is_deleted', { current: before });
  assertVersion(before, edit.version);
  const after = await revise(tx, before, await workOutValues(tx, edit, before), confirmation);
  if (changedFields(before, after).length > 0) await announce(tx, 'changed', after, before);
  return after;
}

/** A bill has at most one live expense, and none while it is unpaid. */
async function requireBillAwaitsExpense(tx: HouseTx, billId: string): Promise<void> {
  const { paid, split } = await readBillStanding(tx.db, billId);
  if (!paid) throw new AppError(409, 'expense_bill_unpaid');
  if (split) throw new AppError(409, 'expense_bill_split_again');
}

/** Deletes or restores. Doing either twice changes the ledger once. */
export async function setDeleted(
  tx: HouseTx,
  before: Expense,
  deleted: boolean,
  confirmation: Confirmation,
): Promise<Expense> {
  if (before.deleted === deleted) return before;
  if (!deleted && before.billId) await requireBillAwaitsExpense(tx, before.billId);
  const after = await revise(tx, before, { deleted }, confirmation);
  await announce(tx, deleted ? 'deleted' : 'restored', after);
  if (after.billId) tx.changed('bills');
  return after;
}

/** Deletes an expense for a caller that has checked the actor's right to it, as undoing a bill does. */
export async function removeExpense(
  tx: HouseTx,
  id: string,
  confirmation: Confirmation = {},
): Promise<Expense> {
  return setDeleted(tx, found(await findExpense(tx.db, tx.house.id, id)), true, confirmation);
}
