import type { HouseAtStake } from '@evenhouse/core/contracts/me';
import type { Member } from '@evenhouse/core/contracts/member';
import type { Db } from '../config/database';

export function findHousemates(
  db: Db,
  userId: string,
): Promise<{ houseId: string; members: Member[] }[]> {
  return db.many(
    `SELECT house_id AS "houseId", current_members(house_id) AS members
     FROM memberships WHERE user_id = $1 AND status = 'active'`,
    [userId],
  );
}

/** In id order, which is the order to lock them in. */
export function findHousesAtStake(db: Db, userId: string): Promise<HouseAtStake[]> {
  return db.many(
    `SELECT h.id AS "houseId", h.name, h.currency, m.net_minor AS "netMinor",
       NOT EXISTS (
         SELECT FROM house_members other WHERE other.house_id = h.id AND other."userId" <> $1
           AND other.status = 'active' AND NOT other."nameOnly"
       ) AS "willBeDeleted"
     FROM memberships m JOIN houses h ON h.id = m.house_id
     WHERE m.user_id = $1 AND m.status = 'active' ORDER BY h.id`,
    [userId],
  );
}
