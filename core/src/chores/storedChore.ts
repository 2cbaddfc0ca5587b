import type { Chore, ChoreDetails } from '../contracts/chores';
import { reseat, turnOn, type AwaySpan } from './rotation';
import { catchUp, reschedule, startSchedule } from './schedule';

/** A chore before away dates are applied to it. */
export type StoredChore = Omit<Chore, 'assigneeId'>;

/** The chore as members see it: the wheel has passed over whoever is away. */
export function withAssignee({
  away,
  ...chore
}: StoredChore & { away: readonly AwaySpan[] }): Chore {
  const turn = turnOn(chore, chore.nextDue, away);
  const handedToId = chore.handedToId === turn.assigneeId ? chore.handedToId : null;
  return { ...chore, ...turn, handedToId };
}

export function newChore(id: string, houseId: string, details: ChoreDetails): StoredChore {
  const { name, description, rotation, skipped, active = true, currentIndex = 0 } = details;
  return {
    id,
    houseId,
    name,
    description,
    active,
    ...startSchedule(details.frequency, details.startDate),
    ...reseat({ rotation, skipped, currentIndex, handedToId: null }, rotation, skipped),
    lastCompletion: null,
    version: 1,
  };
}

export function editedChore(
  chore: StoredChore,
  details: ChoreDetails,
  away: readonly AwaySpan[],
  today: string,
): StoredChore {
  const { name, description, rotation, skipped, active = chore.active, currentIndex } = details;
  const pointed =
    currentIndex === undefined ? chore : { rotation, skipped, currentIndex, handedToId: null };
  const edited = {
    ...chore,
    name,
    description,
    active,
    ...reschedule(chore, details.frequency, details.startDate),
    ...reseat(pointed, rotation, skipped),
    version: chore.version + 1,
  };
  // Nobody is late for the weeks that a chore spent paused.
  return active && !chore.active ? catchUp(edited, away, today) : edited;
}
