import type { Transfer } from '../contracts/balances';
import type { Member } from '../contracts/member';

type Parties = Pick<Transfer, 'fromUserId' | 'toUserId'>;

/** Recording a payment and undoing one. */
export function maySettle(actor: Member, { fromUserId, toUserId }: Parties): boolean {
  return actor.role === 'admin' || actor.userId === fromUserId || actor.userId === toUserId;
}

/** An admin stands in only for someone who cannot act for themselves. */
export function mayForgive(actor: Member, owed: Member): boolean {
  return actor.userId === owed.userId || (actor.role === 'admin' && !isReachable(owed));
}

export function isReachable(member: Member): boolean {
  return member.status === 'active' && !member.nameOnly;
}
