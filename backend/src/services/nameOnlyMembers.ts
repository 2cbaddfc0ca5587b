import type { Member } from '@evenhouse/core/contracts/member';
import { AppError, found } from '../appError';
import {
  activateMembership,
  deactivateMembership,
  findAddedMember,
  insertNameOnlyUser,
  membersOf,
} from '../models/memberships';
import { updateUser } from '../models/users';
import { activeMember, membersChanged, requireFreePlace } from './memberships';
import { addToFullRotations } from './rotations';
import type { HouseTx } from './writeHouse';

export function nameOnlyMember(tx: HouseTx, userId: string): Member {
  const member = activeMember(tx, userId);
  if (!member.nameOnly) throw new AppError(400, 'member_has_account');
  return member;
}

async function reread(tx: HouseTx, userId: string): Promise<Member> {
  return found((await membersOf(tx.db, tx.house.id)).find((member) => member.userId === userId));
}

/** An import adds several in one transaction, so this does not rely on `tx.members`. */
export async function addNameOnlyMember(
  tx: HouseTx,
  displayName: string,
  status: 'active' | 'left',
  clientId?: string,
): Promise<Member> {
  const houseId = tx.house.id;
  const repeated = clientId && (await findAddedMember(tx.db, houseId, clientId));
  if (repeated) return reread(tx, repeated.userId);

  if (status === 'active') requireFreePlace(await membersOf(tx.db, houseId));
  const userId = await insertNameOnlyUser(tx.db, displayName, tx.now);
  await activateMembership(tx.db, { houseId, userId, clientId }, tx.now);
  if (status === 'active') await addToFullRotations(tx, userId);
  else await deactivateMembership(tx.db, { houseId, userId }, status, tx.now);
  membersChanged(tx);
  return reread(tx, userId);
}

export async function renameNameOnlyMember(
  tx: HouseTx,
  userId: string,
  displayName: string,
): Promise<Member> {
  const member = nameOnlyMember(tx, userId);
  await updateUser(tx.db, userId, { displayName });
  tx.changed('members');
  return { ...member, displayName };
}
