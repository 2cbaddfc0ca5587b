import { randomUUID } from 'node:crypto';
import {
  handTurnTo,
  isAway,
  mayHandOver,
  returnTurn,
  turnOn,
} from '@evenhouse/core/chores/rotation';
import { catchUp, completeTurn } from '@evenhouse/core/chores/schedule';
import { editedChore, newChore, withAssignee } from '@evenhouse/core/chores/storedChore';
import { MAX_CHORES, type Chore, type ChoreDetails } from '@evenhouse/core/contracts/chores';
import { AppError, assertVersion, found } from '../appError';
import { deleteCompletion, insertCompletion, isTurnDone } from '../models/choreCompletions';
import {
  findChoreByClientId,
  insertChore,
  markChoreDeleted,
  saveChore,
  type ChoreRow,
} from '../models/chores';
import { changeChore, changeChores, choreById } from './choreTurns';
import { requireActiveMembers, type HouseTx } from './writeHouse';

function checkSeats(tx: HouseTx, { rotation, skipped, currentIndex = 0 }: ChoreDetails): void {
  requireActiveMembers(tx, rotation, 'rotation');
  requireActiveMembers(tx, skipped, 'skipped');
  if (currentIndex >= rotation.length)
    throw new AppError(400, 'chore_not_on_wheel').onField('currentIndex');
}

function requireOpenTurn(chore: ChoreRow, dueDate: string): void {
  if (!chore.active) throw new AppError(409, 'chore_paused');
  if (chore.nextDue !== dueDate)
    throw new AppError(409, 'chore_turn_changed', { current: withAssignee(chore) });
}

export async function addChore(
  tx: HouseTx,
  clientId: string,
  details: ChoreDetails,
): Promise<Chore> {
  const first = await findChoreByClientId(tx.db, tx.house.id, tx.actor.userId, clientId);
  if (first) return withAssignee(first);

  checkSeats(tx, details);
  const chore = newChore(randomUUID(), tx.house.id, details);
  const chores = await changeChores(tx, async (existing) => {
    if (existing.length >= MAX_CHORES)
      throw new AppError(409, 'chore_limit', { limit: MAX_CHORES });
    await insertChore(tx.db, chore, tx.actor.userId, clientId);
  });
  return choreById(chores, chore.id);
}

export function editChore(
  tx: HouseTx,
  id: string,
  version: number,
  details: ChoreDetails,
): Promise<Chore> {
  return changeChore(tx, id, async (chore) => {
    assertVersion(withAssignee(chore), version);
    checkSeats(tx, details);
    await saveChore(tx.db, editedChore(chore, details, chore.away, tx.today));
  });
}

export async function removeChore(tx: HouseTx, id: string): Promise<void> {
  await changeChores(tx, async () => found(await markChoreDeleted(tx.db, tx.house.id, id)));
}

export function finishTurn(tx: HouseTx, id: string, dueDate: string): Promise<Chore> {
  return changeChore(tx, id, async (chore) => {
    // Two people tapped Done together, or a reply was lost.
    if (chore.nextDue !== dueDate && (await isTurnDone(tx.db, id, dueDate))) return;
    requireOpenTurn(chore, dueDate);

    const turn = turnOn(chore, dueDate, chore.away);
    await insertCompletion(tx.db, {
      choreId: id,
      houseId: tx.house.id,
      userId: tx.actor.userId,
      seatUserId: chore.rotation[turn.currentIndex] ?? null,
      assigneeId: turn.assigneeId,
      dueDate,
      doneAt: tx.now,
    });
    await saveChore(tx.db, completeTurn(chore, chore.away));
  });
}

export function reopenTurn(tx: HouseTx, id: string, completionId: string): Promise<Chore> {
  const reopen = async (chore: ChoreRow): Promise<void> => {
    const turn = found(await deleteCompletion(tx.db, id, completionId));
    if (chore.lastCompletion?.id !== completionId) throw new AppError(409, 'chore_not_latest');

    const assignee = tx.activeMembers.find(({ userId }) => userId === turn.assigneeId);
    const seating = returnTurn(chore, turn.seatUserId, assignee?.userId ?? null);
    await saveChore(tx.db, { ...chore, ...seating, nextDue: turn.dueDate });
  };
  return changeChore(tx, id, reopen, 'chore_reopened');
}

export function catchUpTurn(tx: HouseTx, id: string, dueDate: string): Promise<Chore> {
  return changeChore(tx, id, async (chore) => {
    if (chore.nextDue >= tx.today) return;
    requireOpenTurn(chore, dueDate);
    await saveChore(tx.db, catchUp(chore, chore.away, tx.today));
  });
}

export function handOverTurn(
  tx: HouseTx,
  id: string,
  dueDate: string,
  toUserId: string,
): Promise<Chore> {
  const handOver = async (chore: ChoreRow): Promise<void> => {
    requireOpenTurn(chore, dueDate);
    const turn = withAssignee(chore);
    if (!mayHandOver(tx.actor, turn)) throw new AppError(403, 'chore_not_your_turn');
    requireActiveMembers(tx, [toUserId], 'toUserId');
    if (isAway(toUserId, dueDate, chore.away)) throw new AppError(409, 'chore_receiver_away');
    await saveChore(tx.db, { ...chore, ...handTurnTo(chore, turn, toUserId) });
  };
  return changeChore(tx, id, handOver, 'chore_handed');
}
