import { withAssignee } from '@evenhouse/core/chores/storedChore';
import type { Chore } from '@evenhouse/core/contracts/chores';
import { found } from '../appError';
import { selectChores, type ChoreRow } from '../models/chores';
import { retireNotices } from './notices';
import { remindableChore, remindWithin } from './reminders';
import type { HouseTx } from './writeHouse';

type TurnNews = 'chore_turn' | 'chore_handed' | 'chore_reopened';

function announceTurn(tx: HouseTx, chore: Chore, kind: TurnNews): void {
  if (!chore.active || chore.assigneeId === null) return;
  // A turn is news once, but it can be handed back and forth, or reopened, many times.
  const occasion = kind === 'chore_turn' ? chore.nextDue : tx.now.getTime();
  tx.notify({
    kind,
    category: 'chore',
    to: [chore.assigneeId],
    key: `${kind}:${chore.id}:${occasion}`,
    subject: { type: 'chore', id: chore.id },
    params: { name: chore.name, day: chore.nextDue },
  });
}

const turnOf = (chore: Chore): string =>
  [chore.id, chore.active, chore.nextDue, chore.assigneeId].join();

/**
 * Runs any change that can move a turn. Wherever one has moved, it tells the assignee and sets the
 * reminder. Answers with the chores as they now are.
 */
export async function changeChores(
  tx: HouseTx,
  change: (chores: ChoreRow[]) => Promise<unknown>,
  news: TurnNews = 'chore_turn',
): Promise<Chore[]> {
  const before = await selectChores(tx.db, [tx.house.id]);
  const knownTurns = new Set(before.map(withAssignee).map(turnOf));
  await change(before);

  const chores = (await selectChores(tx.db, [tx.house.id])).map(withAssignee);
  const moved = chores.filter((chore) => !knownTurns.has(turnOf(chore)));
  const openTurns = chores.map(turnOf);
  for (const chore of before.map(withAssignee)) {
    if (!openTurns.includes(turnOf(chore))) await retireNotices(tx, chore.id);
  }
  const sent = await remindWithin(tx, moved.map(remindableChore));
  for (const chore of moved) {
    // A reminder that has just gone out says as much as the plain announcement would.
    const reminded = sent.some(({ subject }) => subject.id === chore.id);
    if (!reminded || news !== 'chore_turn') announceTurn(tx, chore, news);
  }
  tx.changed('chores');
  return chores;
}

export function choreById<C extends { id: string }>(chores: C[], id: string): C {
  return found(chores.find((chore) => chore.id === id));
}

export async function changeChore(
  tx: HouseTx,
  id: string,
  change: (chore: ChoreRow) => Promise<unknown>,
  news?: TurnNews,
): Promise<Chore> {
  return choreById(await changeChores(tx, (chores) => change(choreById(chores, id)), news), id);
}
