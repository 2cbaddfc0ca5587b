import type { Net, Transfer } from '@evenhouse/core/contracts/balances';
import type { Db } from '../config/database';

export interface StoredBalances {
  nets: Net[];
  plan: Transfer[] | null;
  countedClientIds: string[];
}

export function readNets(
  db: Db,
  houseId: string,
  readerId?: string,
): Promise<StoredBalances | undefined> {
  return db.maybeOne(
    `SELECT settle_plan AS plan,
       (SELECT json_agg(json_build_object('userId', user_id, 'netMinor', net_minor) ORDER BY position)
        FROM memberships WHERE house_id = $1) AS nets,
       to_json(ARRAY(
         SELECT client_id FROM expenses
         WHERE house_id = $1 AND created_by = $2 AND client_id IS NOT NULL ORDER BY seq DESC LIMIT 20
       )) AS "countedClientIds"
     FROM houses WHERE id = $1`,
    [houseId, readerId],
  );
}

export async function addToNets(
  db: Db,
  houseId: string,
  deltas: [string, number][],
  plan: Transfer[] | null,
): Promise<void> {
  await db.run(
    `WITH replanned AS (
       UPDATE houses SET settle_plan = $4::jsonb WHERE id = $1 AND settle_plan IS DISTINCT FROM $4::jsonb
     )
     UPDATE memberships m SET net_minor = m.net_minor + d.delta
     FROM unnest($2::uuid[], $3::bigint[]) AS d (user_id, delta)
     WHERE m.house_id = $1 AND m.user_id = d.user_id`,
    [
      houseId,
      deltas.map(([userId]) => userId),
      deltas.map(([, delta]) => delta),
      plan && JSON.stringify(plan),
    ],
  );
}
