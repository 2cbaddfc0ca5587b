import { MAX_WEIGHT } from '@evenhouse/core/money/limits';
import type { Db } from '../config/database';

const PERSON_COLUMNS = {
  chores: ['created_by', 'handed_to'],
  chore_completions: ['user_id', 'seat_user_id', 'assignee_id'],
  absences: ['created_by', 'user_id'],
  bills: ['created_by', 'paid_by'],
};

/** Expects the wheels of chores that still exist to have been reseated. */
export async function mergeChoreAndBillRows(
  db: Db,
  houseId: string,
  fromId: string,
  intoId: string,
): Promise<void> {
  const ids = [houseId, fromId, intoId];
  for (const [table, columns] of Object.entries(PERSON_COLUMNS)) {
    for (const column of columns) {
      await db.run(
        `UPDATE ${table} SET ${column} = $3 WHERE house_id = $1 AND ${column} = $2`,
        ids,
      );
    }
  }
  await db.run('DELETE FROM chore_seats WHERE house_id = $1 AND user_id = $2', [houseId, fromId]);
  await db.run(
    `WITH moved AS (DELETE FROM bill_shares WHERE house_id = $1 AND user_id = $2 RETURNING *)
     INSERT INTO bill_shares AS kept (bill_id, house_id, user_id, included, share_minor, weight)
     SELECT bill_id, house_id, $3, included, share_minor, weight FROM moved
     ON CONFLICT (bill_id, user_id) DO UPDATE SET included = kept.included OR excluded.included,
       share_minor = kept.share_minor + excluded.share_minor,
       weight = least(kept.weight + excluded.weight, ${MAX_WEIGHT})`,
    ids,
  );
}
