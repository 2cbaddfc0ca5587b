import { randomUUID } from 'node:crypto';
import { MAX_ABSENCES, type Absence, type createAbsence } from '@evenhouse/core/contracts/absences';
import type { BodyOf } from '@evenhouse/core/contracts/endpoint';
import { AppError, found } from '../appError';
import {
  findAbsenceByOrigin,
  insertAbsence,
  markAbsenceDeleted,
  selectAbsences,
} from '../models/absences';
import { changeChores } from './choreTurns';
import { requireActiveMembers, type HouseTx } from './writeHouse';

// Admins act for others, because a name-only member cannot sign in to set their own.
function requireSelfOrAdmin(tx: HouseTx, userId: string): void {
  if (userId !== tx.actor.userId && tx.actor.role !== 'admin')
    throw new AppError(403, 'away_not_yours');
}

export async function addAbsence(
  tx: HouseTx,
  body: BodyOf<typeof createAbsence>,
): Promise<Absence> {
  const { clientId, userId = tx.actor.userId, firstDay, lastDay } = body;
  const origin = { houseId: tx.house.id, createdBy: tx.actor.userId, clientId };
  const first = await findAbsenceByOrigin(tx.db, origin);
  if (first) return first;

  requireSelfOrAdmin(tx, userId);
  requireActiveMembers(tx, [userId], 'userId');
  const { today } = tx;
  if (lastDay < today) throw new AppError(400, 'away_over').onField('lastDay');
  const planned = (await selectAbsences(tx.db, tx.house.id, today)).filter(
    (other) => other.userId === userId && other.lastDay >= today,
  );
  if (planned.length >= MAX_ABSENCES)
    throw new AppError(409, 'away_limit', { limit: MAX_ABSENCES });

  const absence = { id: randomUUID(), userId, firstDay, lastDay };
  await changeChores(tx, () => insertAbsence(tx.db, origin, absence));
  tx.changed('absences');
  return absence;
}

export async function cancelAbsence(tx: HouseTx, id: string): Promise<void> {
  await changeChores(tx, async () => {
    const { userId } = found(await markAbsenceDeleted(tx.db, tx.house.id, id));
    requireSelfOrAdmin(tx, userId);
  });
  tx.changed('absences');
}
