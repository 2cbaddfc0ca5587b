import { randomUUID } from 'node:crypto';
import { getBalances } from '@evenhouse/core/contracts/balances';
import {
  createExpense,
  deleteExpense,
  getExpense,
  listExpenses,
  restoreExpense,
  type Expense,
  type NewExpense,
} from '@evenhouse/core/contracts/expenses';
import { planTransfers } from '@evenhouse/core/ledger/transfers';
import { expenseDeltas } from '@evenhouse/core/money/expenseEffect';
import { splitAmount } from '@evenhouse/core/money/split';
import type { FakeHouse } from './house';
import { onePage, Refusal, serve } from './server';

/** Serves a house's expenses and the balances that follow from them. */
export function fakeExpenses({ house, members, user }: FakeHouse) {
  const stored: Expense[] = [];
  const live = () => stored.filter((expense) => !expense.deleted);

  function find(id: string): Expense {
    const expense = stored.find((candidate) => candidate.id === id);
    if (!expense) throw new Refusal(404, 'not_found');
    return expense;
  }

  function add(body: NewExpense): Expense {
    const first = stored.find((expense) => expense.clientId === body.clientId);
    if (first) return first;
    const split = splitAmount(
      body,
      members.map((member) => member.userId),
    );
    if (!split.ok) throw new Refusal(400, split.problem);
    const expense: Expense = {
      ...body,
      id: randomUUID(),
      houseId: house.id,
      shares: split.shares,
      refund: body.refund ?? false,
      photoUrl: null,
      billId: null,
      importId: null,
      createdBy: user.id,
      updatedAt: new Date().toISOString(),
      deleted: false,
      version: 1,
    };
    stored.unshift(expense);
    return expense;
  }

  const setDeleted = (id: string, deleted: boolean) =>
    Object.assign(find(id), { deleted, version: find(id).version + 1 });

  serve(listExpenses, () => onePage(live()));
  serve(getExpense, ({ params }) => find(params.id));
  serve(deleteExpense, ({ params }) => setDeleted(params.id, true));
  serve(restoreExpense, ({ params }) => setDeleted(params.id, false));
  serve(getBalances, () => {
    const deltas = expenseDeltas(live());
    const nets = members.map(({ userId }) => ({ userId, netMinor: deltas.get(userId) ?? 0 }));
    const countedClientIds = stored.flatMap((expense) => expense.clientId ?? []);
    return { nets, transfers: planTransfers(nets), countedClientIds };
  });
  return { stored, add, create: serve(createExpense, ({ body }) => add(body)) };
}
