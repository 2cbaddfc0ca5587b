import type { Db } from '../config/database';

/** The houses that each session may hear from. A session that has ended is left out. */
export async function selectSessionHouses(
  db: Db,
  sessionIds: string[],
  now: Date,
): Promise<Map<string, string[]>> {
  const rows = await db.many<{ id: string; houseIds: string[] }>(
    `SELECT id, ARRAY(
       SELECT house_id FROM memberships WHERE user_id = s.user_id AND status = 'active'
     ) AS "houseIds"
     FROM sessions s WHERE id = ANY ($1) AND expires_at > $2`,
    [sessionIds, now],
  );
  return new Map(rows.map(({ id, houseIds }) => [id, houseIds]));
}
