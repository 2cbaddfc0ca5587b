import {
  withMergedMember,
  withNewcomer,
  withoutMember,
  type Seating,
} from '@evenhouse/core/chores/rotation';
import { deleteAbsencesOf } from '../models/absences';
import { mergeChoreAndBillRows } from '../models/choreMerge';
import { saveChore, type ChoreRow } from '../models/chores';
import { changeChores } from './choreTurns';
import type { HouseTx } from './writeHouse';

const peopleOn = ({ rotation, handedToId }: Seating): string => [...rotation, handedToId].join();

async function reseatAll(
  tx: HouseTx,
  chores: ChoreRow[],
  reseat: (seating: Seating) => Seating,
): Promise<void> {
  for (const chore of chores) {
    const seating = reseat(chore);
    if (peopleOn(seating) === peopleOn(chore)) continue;
    // The new version stops an editor that is still open from putting the old order back.
    await saveChore(tx.db, { ...chore, ...seating, version: chore.version + 1 });
  }
}

/** Seats someone who has just joined at the end of each wheel that held every member. */
export async function addToFullRotations(tx: HouseTx, userId: string): Promise<void> {
  const housemateIds = tx.activeMembers
    .map((member) => member.userId)
    .filter((id) => id !== userId);
  await changeChores(tx, (chores) =>
    reseatAll(tx, chores, (seating) => withNewcomer(seating, userId, housemateIds)),
  );
}

export async function dropFromRotations(tx: HouseTx, userId: string): Promise<void> {
  await changeChores(tx, async (chores) => {
    await reseatAll(tx, chores, (seating) => withoutMember(seating, userId));
    await deleteAbsencesOf(tx.db, tx.house.id, userId);
  });
  tx.changed('absences');
}

/** Moves everything that chores, away dates and bills know of one place in a house to another. */
export async function mergeChorePlaces(tx: HouseTx, fromId: string, intoId: string): Promise<void> {
  await changeChores(tx, async (chores) => {
    await reseatAll(tx, chores, (seating) => withMergedMember(seating, fromId, intoId));
    await mergeChoreAndBillRows(tx.db, tx.house.id, fromId, intoId);
  });
  tx.changed('absences', 'bills');
}
