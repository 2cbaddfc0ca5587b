import type { Member } from '../contracts/member';

/** Days on which a member is away, both ends included. */
export interface AwaySpan {
  userId: string;
  firstDay: string;
  lastDay: string;
}

/** Who sits where on a chore's wheel, and where it points. */
export interface Seating {
  rotation: string[];
  skipped: string[];
  currentIndex: number;
  /** Does the current turn in place of the member at `currentIndex`. */
  handedToId: string | null;
}

export interface Turn {
  /** The seat whose turn it is. */
  currentIndex: number;
  /** Null when everyone is skipped or away. */
  assigneeId: string | null;
}

export function isAway(userId: string, day: string, away: readonly AwaySpan[]): boolean {
  return away.some((span) => span.userId === userId && span.firstDay <= day && day <= span.lastDay);
}

/** The members in turn order, once round the wheel from a seat. */
export function roundFrom<Seat>(rotation: readonly Seat[], index: number): Seat[] {
  return [...rotation.slice(index), ...rotation.slice(0, index)];
}

/**
 * Whose turn is due on `day`. Away dates are applied here and never stored in the seating, so a
 * cancelled trip gives the turn back.
 */
export function turnOn(seating: Seating, day: string, away: readonly AwaySpan[]): Turn {
  const { rotation, skipped, currentIndex, handedToId } = seating;
  if (handedToId !== null && !isAway(handedToId, day, away)) {
    return { currentIndex, assigneeId: handedToId };
  }
  const assigneeId = roundFrom(rotation, currentIndex).find(
    (userId) => !skipped.includes(userId) && !isAway(userId, day, away),
  );
  return assigneeId === undefined
    ? { currentIndex, assigneeId: null }
    : { currentIndex: rotation.indexOf(assigneeId), assigneeId };
}

/** Moves on from the seat whose turn it was, whoever did the work. */
export function passTurn(seating: Seating, turn: Turn): Seating {
  const { rotation, skipped } = seating;
  // A turn that was nobody's uses up nobody's place.
  const from = turn.assigneeId === null ? turn.currentIndex : turn.currentIndex + 1;
  const nextId = roundFrom(rotation, from).find((userId) => !skipped.includes(userId));
  const currentIndex = nextId === undefined ? turn.currentIndex : rotation.indexOf(nextId);
  return { rotation, skipped, currentIndex, handedToId: null };
}

/** The assignee, an admin, or whoever gave the turn away and wants it back. */
export function mayHandOver(
  member: Pick<Member, 'userId' | 'role'>,
  chore: Seating & Turn,
): boolean {
  const holders = [chore.assigneeId, chore.handedToId && chore.rotation[chore.currentIndex]];
  return member.role === 'admin' || holders.includes(member.userId);
}

/** Gives one turn to someone else. Giving it to the seat's own member takes a hand-over back. */
export function handTurnTo(seating: Seating, turn: Turn, userId: string): Seating {
  const { rotation, skipped } = seating;
  const handedToId = rotation[turn.currentIndex] === userId ? null : userId;
  return { rotation, skipped, currentIndex: turn.currentIndex, handedToId };
}

/**
 * Applies a new order. The turn stays with its member; if they are now out or skipped, it goes to
 * whoever followed them.
 */
export function reseat(seating: Seating, rotation: string[], skipped: string[]): Seating {
  const queue = [...roundFrom(seating.rotation, seating.currentIndex), ...rotation].filter(
    (userId) => rotation.includes(userId),
  );
  const holderId = queue.find((userId) => !skipped.includes(userId)) ?? queue[0];
  return {
    rotation,
    skipped: rotation.filter((userId) => skipped.includes(userId)),
    currentIndex: holderId === undefined ? 0 : rotation.indexOf(holderId),
    handedToId: holderId === seating.rotation[seating.currentIndex] ? seating.handedToId : null,
  };
}

export function withoutMember(seating: Seating, goneId: string): Seating {
  const handedToId = seating.handedToId === goneId ? null : seating.handedToId;
  const rotation = seating.rotation.filter((userId) => userId !== goneId);
  return reseat({ ...seating, handedToId }, rotation, seating.skipped);
}

/** Seats a newcomer last, but only on a wheel that holds all their housemates. */
export function withNewcomer(
  seating: Seating,
  newcomerId: string,
  housemateIds: readonly string[],
): Seating {
  const { rotation, skipped } = seating;
  const holdsEveryone = housemateIds.every((userId) => rotation.includes(userId));
  if (!holdsEveryone || rotation.includes(newcomerId)) return seating;
  return reseat(seating, [...rotation, newcomerId], skipped);
}

/** For two places that turn out to be one person, who keeps the seat of `fromId`. */
export function withMergedMember(seating: Seating, fromId: string, intoId: string): Seating {
  const rename = (userId: string): string => (userId === fromId ? intoId : userId);
  const merge = (userIds: string[]): string[] =>
    userIds.filter((userId) => userId !== intoId || !seating.rotation.includes(fromId)).map(rename);
  const renamed = seating.rotation.map(rename);
  const handedToId = seating.handedToId && rename(seating.handedToId);
  return reseat(
    {
      ...seating,
      rotation: renamed,
      handedToId: handedToId === renamed[seating.currentIndex] ? null : handedToId,
    },
    merge(seating.rotation),
    merge(seating.skipped),
  );
}

/** Points the wheel back at an earlier turn, as far as its people are still there to take it. */
export function returnTurn(
  seating: Seating,
  seatUserId: string | null,
  assigneeId: string | null,
): Seating {
  const { rotation, skipped } = seating;
  const seat = rotation.findIndex((userId) => userId === seatUserId);
  if (seat < 0) return { rotation, skipped, currentIndex: seating.currentIndex, handedToId: null };
  return {
    rotation,
    skipped,
    currentIndex: seat,
    handedToId: assigneeId === seatUserId ? null : assigneeId,
  };
}
