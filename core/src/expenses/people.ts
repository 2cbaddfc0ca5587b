import type { ExpenseInput } from '../contracts/expenses';
import type { Member } from '../contracts/member';

type Naming = Pick<ExpenseInput, 'payerId' | 'shares'>;

/** The payer and the participants. Someone who is both appears twice. */
export function peopleIn(expense: Naming): string[] {
  return [expense.payerId, ...expense.shares.map((share) => share.userId)];
}

/** Who may edit, delete or restore an expense. */
export function mayChangeExpense(
  member: Pick<Member, 'userId' | 'role'>,
  expense: { payerId: string },
): boolean {
  return member.role === 'admin' || member.userId === expense.payerId;
}

/** Who an expense may name: former members only in a refund, or where it named them before. */
export function nameableMembers(
  members: readonly Member[],
  refund: boolean,
  before?: Naming,
): Member[] {
  const named = before ? peopleIn(before) : [];
  return members.filter(
    ({ userId, status }) => status === 'active' || refund || named.includes(userId),
  );
}
