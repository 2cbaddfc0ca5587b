import type { House } from '@evenhouse/core/contracts/house';
import type { HouseEdit, ListedHouse, NewHouse } from '@evenhouse/core/contracts/houses';
import type { Db } from '../config/database';
import { HOUSE_COLUMNS } from './houseLock';
import type { InviteCode } from './invites';

export function housesOf(db: Db, userId: string): Promise<ListedHouse[]> {
  return db.many(
    `SELECT ${HOUSE_COLUMNS}, m.net_minor AS "netMinor",
       (SELECT count(*) FROM memberships WHERE house_id = h.id AND status = 'active') AS "memberCount"
     FROM houses h JOIN memberships m ON m.house_id = h.id
     WHERE m.user_id = $1 AND m.status = 'active' ORDER BY m.position DESC`,
    [userId],
  );
}

export function findHouse(db: Db, id: string): Promise<House | undefined> {
  return db.maybeOne(`SELECT ${HOUSE_COLUMNS} FROM houses h WHERE id = $1`, [id]);
}

export function findHouseByClientId(
  db: Db,
  userId: string,
  clientId?: string,
): Promise<House | undefined> {
  return db.maybeOne(
    `SELECT ${HOUSE_COLUMNS} FROM houses h WHERE created_by = $1 AND client_id = $2
       AND EXISTS (SELECT FROM memberships WHERE house_id = h.id AND user_id = $1 AND status = 'active')`,
    [userId, clientId],
  );
}

export function insertHouse(
  db: Db,
  house: NewHouse,
  invite: InviteCode,
  userId: string,
  now: Date,
): Promise<House> {
  const { name, currency, timeZone, address, clientId } = house;
  return db.one(
    `INSERT INTO houses AS h (name, currency, time_zone, address, client_id, invite_code,
       invite_code_expires_at, created_by, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) RETURNING ${HOUSE_COLUMNS}`,
    [name, currency, timeZone, address, clientId, invite.code, invite.expiresAt, userId, now],
  );
}

export function saveHouse(db: Db, id: string, edit: HouseEdit): Promise<House> {
  return db.one(
    `UPDATE houses h SET name = $2, currency = $3, time_zone = $4, address = $5, wifi_note = $6,
       rules = $7, version = version + 1
     WHERE id = $1 RETURNING ${HOUSE_COLUMNS}`,
    [id, edit.name, edit.currency, edit.timeZone, edit.address, edit.wifiNote, edit.rules],
  );
}

export function saveInviteCode(db: Db, id: string, invite: InviteCode): Promise<House> {
  return db.one(
    `UPDATE houses h SET invite_code = $2, invite_code_expires_at = $3
     WHERE id = $1 RETURNING ${HOUSE_COLUMNS}`,
    [id, invite.code, invite.expiresAt],
  );
}

/** Deleted rows count, since they can be restored. */
export async function holdsAmounts(db: Db, id: string): Promise<boolean> {
  const { holds } = await db.one<{ holds: boolean }>(
    `SELECT EXISTS (SELECT FROM expenses WHERE house_id = $1)
       OR EXISTS (SELECT FROM settlements WHERE house_id = $1)
       OR EXISTS (SELECT FROM bills WHERE house_id = $1) AS holds`,
    [id],
  );
  return holds;
}

export async function eraseHouse(db: Db, id: string): Promise<void> {
  // A name-only member exists only in their house, so their name goes with it.
  await db.run(
    `UPDATE users SET display_name = ''
     WHERE name_only AND id IN (SELECT user_id FROM memberships WHERE house_id = $1)`,
    [id],
  );
  await db.run('DELETE FROM houses WHERE id = $1', [id]);
}
