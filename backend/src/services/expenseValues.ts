import type { Expense, ExpenseInput, ExpenseValues } from '@evenhouse/core/contracts/expenses';
import { nameableMembers } from '@evenhouse/core/expenses/people';
import { splitAmount, type Share, type SplitRequest } from '@evenhouse/core/money/split';
import { AppError } from '../appError';
import { resolvePhoto } from './photos';
import type { HouseTx } from './writeHouse';

function requireNameable(
  tx: HouseTx,
  input: ExpenseInput,
  refund: boolean,
  before?: Expense,
): void {
  const nameable = nameableMembers(tx.members, refund, before);
  const check = (userId: string, field: string): void => {
    const member = tx.members.find((candidate) => candidate.userId === userId);
    if (member && nameable.includes(member)) return;
    throw new AppError(400, member ? 'expense_names_former_member' : 'not_a_member').onField(field);
  };
  check(input.payerId, 'payerId');
  for (const share of input.shares) check(share.userId, 'shares');
}

export function workOutShares(tx: HouseTx, request: SplitRequest): Share[] {
  const split = splitAmount(
    request,
    tx.members.map((member) => member.userId),
  );
  if (!split.ok) {
    const { ok, problem, ...details } = split;
    throw new AppError(400, problem, details).onField('shares');
  }
  return split.shares;
}

/** Checks what was entered against the house and works out the split. An edit passes `before`. */
export async function workOutValues(
  tx: HouseTx,
  input: ExpenseInput,
  before?: Expense,
): Promise<ExpenseValues> {
  const { title, amountMinor, payerId, date, category, splitMode } = input;
  const { refund = before?.refund ?? false, photoUrl = before?.photoUrl ?? null } = input;
  requireNameable(tx, input, refund, before);

  const shares = workOutShares(tx, input);
  // Keeping a photo is free for anyone; only attaching one is checked.
  if (photoUrl !== before?.photoUrl) await resolvePhoto(tx, photoUrl);

  return { title, amountMinor, refund, payerId, date, category, splitMode, shares, photoUrl };
}
