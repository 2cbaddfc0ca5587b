import type { Member } from '../contracts/member';
import { foldText } from '../text/foldText';

function otherAccounts(members: Member[], userId: string): Member[] {
  return members.filter(
    (member) => member.status === 'active' && !member.nameOnly && member.userId !== userId,
  );
}

/** Nobody else could open the house, so it goes when this member does. */
export function isLastAccount(members: Member[], userId: string): boolean {
  return otherAccounts(members, userId).length === 0;
}

/** Who becomes admin when this member goes: nobody if an admin stays, or else the longest-standing. */
export function successorOf(members: Member[], userId: string): Member | undefined {
  const staying = otherAccounts(members, userId);
  if (staying.some(({ role }) => role === 'admin')) return undefined;
  return staying.sort((a, b) => Date.parse(a.joinedAt) - Date.parse(b.joinedAt))[0];
}

/** The check before a house is deleted. It forgives case and accents, which keyboards get wrong. */
export function namesHouse(typed: string, house: { name: string }): boolean {
  return foldText(typed.trim()) === foldText(house.name);
}
