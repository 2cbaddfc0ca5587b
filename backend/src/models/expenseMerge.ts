import type { Db } from '../config/database';

/** In order; each takes the house, the place that goes and the place that stays. */
const MERGE_STEPS = [
  // Where both had a share, the sum is no longer an equal or weighted part, so the split turns exact.
  `WITH gone AS (
     DELETE FROM expense_shares s USING expense_shares kept
     WHERE s.house_id = $1 AND s.user_id = $2
       AND kept.house_id = $1 AND kept.user_id = $3 AND kept.expense_id = s.expense_id
     RETURNING s.expense_id, s.share_minor
   ), summed AS (
     UPDATE expense_shares s SET weight = NULL,
       share_minor = s.share_minor + CASE WHEN s.user_id = $3 THEN gone.share_minor ELSE 0 END
     FROM gone WHERE s.expense_id = gone.expense_id AND s.user_id <> $2
   )
   UPDATE expenses SET split_mode = 'exact', version = version + 1
   WHERE id IN (SELECT expense_id FROM gone)`,

  `WITH moved AS (
     UPDATE expense_shares SET user_id = $3 WHERE house_id = $1 AND user_id = $2
     RETURNING expense_id
   )
   UPDATE expenses SET version = version + 1,
     payer_id = CASE WHEN payer_id = $2 THEN $3 ELSE payer_id END
   WHERE house_id = $1 AND (payer_id = $2 OR id IN (SELECT expense_id FROM moved))`,

  `WITH gone AS (
     DELETE FROM monthly_member_totals WHERE house_id = $1 AND user_id = $2
     RETURNING month, share_minor
   )
   INSERT INTO monthly_member_totals AS t (house_id, month, user_id, share_minor)
   SELECT $1, month, $3, share_minor FROM gone
   ON CONFLICT (house_id, month, user_id)
     DO UPDATE SET share_minor = t.share_minor + excluded.share_minor`,

  'SELECT rename_in_history($1, $2, $3)',
];

/** Hands all that a name-only member paid and shared to another member. Nets are the caller's part. */
export async function mergeExpensePlaces(
  db: Db,
  houseId: string,
  fromId: string,
  intoId: string,
): Promise<void> {
  for (const sql of MERGE_STEPS) await db.run(sql, [houseId, fromId, intoId]);
}
