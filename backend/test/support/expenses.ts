import { randomUUID } from 'node:crypto';
import { getBalances } from '@evenhouse/core/contracts/balances';
import { createExpense, type Expense, type NewExpense } from '@evenhouse/core/contracts/expenses';
import type { TestUser } from './server';

/** 10.00 of groceries, split equally, unless `changes` say otherwise. */
export function expenseBody(
  payer: { id: string },
  among: { id: string }[],
  changes: Partial<NewExpense> = {},
): NewExpense {
  return {
    clientId: randomUUID(),
    title: 'Groceries',
    amountMinor: 1000,
    payerId: payer.id,
    date: '2027-03-10',
    category: 'groceries',
    splitMode: 'equal',
    shares: among.map(({ id }) => ({ userId: id })),
    ...changes,
  };
}

export function spend(
  payer: TestUser,
  among: { id: string }[],
  changes?: Partial<NewExpense>,
): Promise<Expense> {
  return payer.call(createExpense, { body: expenseBody(payer, among, changes) });
}

/** In membership order. */
export async function netsSeenBy(member: TestUser): Promise<number[]> {
  const { nets } = await member.call(getBalances);
  return nets.map((net) => net.netMinor);
}
