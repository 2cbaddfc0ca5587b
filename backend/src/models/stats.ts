import type { Db } from '../config/database';

export interface TotalRow {
  /** A category, or a member's id. */
  of: string;
  /** `YYYY-MM-01` for a category; null for a member, whose total is for the whole period. */
  month: string | null;
  minor: number;
}

/** Reads only the running monthly totals, so its cost does not grow with the number of expenses. */
export function findTotals(
  db: Db,
  houseId: string,
  months: { previousFrom: string; from: string; to: string },
): Promise<TotalRow[]> {
  return db.many(
    `SELECT category AS of, month, total_minor AS minor FROM monthly_category_totals
     WHERE house_id = $1 AND month BETWEEN $2 AND $4
     UNION ALL
     SELECT user_id::text, NULL, sum(share_minor)::bigint FROM monthly_member_totals
     WHERE house_id = $1 AND month BETWEEN $3 AND $4 GROUP BY user_id`,
    [houseId, `${months.previousFrom}-01`, `${months.from}-01`, `${months.to}-01`],
  );
}
