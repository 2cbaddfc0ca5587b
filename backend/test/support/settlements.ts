import { randomUUID } from 'node:crypto';
import { createSettlement, type NewSettlement } from '@evenhouse/core/contracts/settlements';
import { spend } from './expenses';
import type { TestUser } from './server';

type Person = { id: string };

export function settle(
  recorder: TestUser,
  from: Person,
  to: Person,
  amountMinor: number,
  changes: Partial<NewSettlement> = {},
) {
  return recorder.call(createSettlement, {
    body: {
      clientId: randomUUID(),
      fromUserId: from.id,
      toUserId: to.id,
      amountMinor,
      date: '2027-03-12',
      suggested: false,
      ...changes,
    },
  });
}

/** An expense that the debtor owes in full. */
export function lend(lender: TestUser, debtor: Person, amountMinor: number, title = 'Groceries') {
  return spend(lender, [debtor], { amountMinor, title });
}
