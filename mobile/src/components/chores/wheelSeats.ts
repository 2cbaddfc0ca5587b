import { isAway, type AwaySpan } from '@evenhouse/core/chores/rotation';
import type { Chore } from '@evenhouse/core/contracts/chores';

export type SeatState = 'now' | 'handed' | 'waiting' | 'skipped' | 'away';

export interface Seat {
  userId: string;
  state: SeatState;
}

export function seatsOf(chore: Chore, away: readonly AwaySpan[]): Seat[] {
  const stateOf = (userId: string, index: number): SeatState => {
    if (index === chore.currentIndex && chore.assigneeId !== null && chore.active) {
      return chore.handedToId ? 'handed' : 'now';
    }
    if (chore.skipped.includes(userId)) return 'skipped';
    return isAway(userId, chore.nextDue, away) ? 'away' : 'waiting';
  };
  return chore.rotation.map((userId, index) => ({ userId, state: stateOf(userId, index) }));
}
