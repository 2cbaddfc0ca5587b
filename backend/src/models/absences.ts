import type { Absence } from '@evenhouse/core/contracts/absences';
import type { Db } from '../config/database';

const COLUMNS = 'id, user_id AS "userId", first_day AS "firstDay", last_day AS "lastDay"';

export interface AbsenceOrigin {
  houseId: string;
  createdBy: string;
  clientId: string;
}

/** Those that reach `from`, or the due date of a turn that is older still. */
export function selectAbsences(db: Db, houseId: string, from: string): Promise<Absence[]> {
  return db.many(
    `SELECT ${COLUMNS} FROM absences WHERE house_id = $1 AND NOT deleted AND last_day >= least($2,
       (SELECT min(next_due) FROM chores c WHERE c.house_id = $1 AND NOT c.deleted))
     ORDER BY first_day, last_day, id`,
    [houseId, from],
  );
}

export function findAbsenceByOrigin(db: Db, origin: AbsenceOrigin): Promise<Absence | undefined> {
  return db.maybeOne(
    `SELECT ${COLUMNS} FROM absences WHERE house_id = $1 AND created_by = $2 AND client_id = $3`,
    [origin.houseId, origin.createdBy, origin.clientId],
  );
}

export async function insertAbsence(
  db: Db,
  origin: AbsenceOrigin,
  absence: Absence,
): Promise<void> {
  const { id, userId, firstDay, lastDay } = absence;
  await db.run(
    `INSERT INTO absences (house_id, created_by, client_id, id, user_id, first_day, last_day)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [origin.houseId, origin.createdBy, origin.clientId, id, userId, firstDay, lastDay],
  );
}

export function markAbsenceDeleted(
  db: Db,
  houseId: string,
  id: string,
): Promise<Absence | undefined> {
  return db.maybeOne(
    `UPDATE absences SET deleted = true WHERE house_id = $1 AND id = $2 RETURNING ${COLUMNS}`,
    [houseId, id],
  );
}

export async function deleteAbsencesOf(db: Db, houseId: string, userId: string): Promise<void> {
  await db.run('DELETE FROM absences WHERE house_id = $1 AND user_id = $2', [houseId, userId]);
}
