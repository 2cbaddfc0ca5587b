import { MAX_ACTIVE_MEMBERS, type Member } from '@evenhouse/core/contracts/member';
import { isLastAccount, successorOf } from '@evenhouse/core/houses/membership';
import type { Language } from '@evenhouse/core/locales/languages';
import { formatMoney } from '@evenhouse/core/money/formatMoney';
import { AppError } from '../appError';
import { deletePersonalInvite } from '../models/invites';
import { deactivateMembership, netOf, saveRole } from '../models/memberships';
import { announceDeparture, closeHouse } from './houses';
import { renewHouseCode } from './inviteCodes';
import { dropFromRotations } from './rotations';
import { unassignTodos } from './todos';
import type { HouseTx } from './writeHouse';

export function activeMember(tx: HouseTx, userId: string): Member {
  const member = tx.activeMembers.find((candidate) => candidate.userId === userId);
  if (!member) throw new AppError(404, 'not_a_member');
  return member;
}

export function requireFreePlace(members: Member[]): void {
  if (members.filter(({ status }) => status === 'active').length >= MAX_ACTIVE_MEMBERS) {
    throw new AppError(409, 'house_full', { limit: MAX_ACTIVE_MEMBERS });
  }
}

export function membersChanged(tx: HouseTx): void {
  tx.changed('members', 'houses', 'balances', 'paymentDetails', 'invites');
}

/** What leaving, removal and deleting an account have in common. The balance stays as it is. */
export async function endMembership(
  tx: HouseTx,
  userId: string,
  status: 'left' | 'removed',
): Promise<void> {
  if (isLastAccount(tx.members, userId)) return closeHouse(tx);
  const houseId = tx.house.id;
  const successor = successorOf(tx.members, userId);
  if (successor) await saveRole(tx.db, { houseId, userId: successor.userId }, 'admin');
  await deactivateMembership(tx.db, { houseId, userId }, status, tx.now);
  await deletePersonalInvite(tx.db, { houseId, userId });
  await dropFromRotations(tx, userId);
  await unassignTodos(tx, userId);
  membersChanged(tx);
  announceDeparture(tx, userId);
}

export async function leave(tx: HouseTx, language: Language): Promise<void> {
  const { userId } = tx.actor;
  // Deleting takes the house's name, which someone who thought that others remained has not given.
  if (isLastAccount(tx.members, userId)) throw new AppError(409, 'last_account');
  const netMinor = await netOf(tx.db, { houseId: tx.house.id, userId });
  if (netMinor !== 0) {
    const amount = formatMoney(Math.abs(netMinor), tx.house.currency, language);
    throw new AppError(409, netMinor < 0 ? 'leave_while_owing' : 'leave_while_owed', {
      amount,
      netMinor,
    });
  }
  await endMembership(tx, userId, 'left');
}

export async function remove(tx: HouseTx, userId: string): Promise<void> {
  if (activeMember(tx, userId) === tx.actor) throw new AppError(400, 'remove_self');
  await endMembership(tx, userId, 'removed');
  await renewHouseCode(tx);
}

export async function setRole(tx: HouseTx, userId: string, role: Member['role']): Promise<Member> {
  const member = activeMember(tx, userId);
  if (member.nameOnly) throw new AppError(400, 'admin_needs_account');
  const anAdminStays = tx.activeMembers.some((other) => other !== member && other.role === 'admin');
  if (role !== 'admin' && !anAdminStays) throw new AppError(409, 'last_admin');
  await saveRole(tx.db, { houseId: tx.house.id, userId }, role);
  tx.changed('members');
  return { ...member, role };
}
