import type { House } from '@evenhouse/core/contracts/house';
import type { NewHouse } from '@evenhouse/core/contracts/houses';
import type { Member } from '@evenhouse/core/contracts/member';
import type { Db } from '../config/database';
import { HOUSE_COLUMNS } from './houseLock';

export function housesOf(db: Db, userId: string): Promise<House[]> {
  return db.many(
    `SELECT ${HOUSE_COLUMNS} FROM houses h JOIN memberships m ON m.house_id = h.id
     WHERE m.user_id = $1 AND m.status = 'active' ORDER BY m.position`,
    [userId],
  );
}

export function findHouse(db: Db, id: string): Promise<House | undefined> {
  return db.maybeOne(`SELECT ${HOUSE_COLUMNS} FROM houses h WHERE id = $1`, [id]);
}

export function findHouseByCode(db: Db, code: string): Promise<House | undefined> {
  return db.maybeOne(`SELECT ${HOUSE_COLUMNS} FROM houses h WHERE invite_code = $1`, [code]);
}

export function insertHouse(
  db: Db,
  house: NewHouse,
  code: string,
  userId: string,
  now: Date,
): Promise<House> {
  return db.one(
    `INSERT INTO houses AS h (name, currency, time_zone, address, invite_code, created_by, created_at, invite_code_expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $7::timestamptz + interval '168 hours') RETURNING ${HOUSE_COLUMNS}`,
    [house.name, house.currency, house.timeZone, house.address, code, userId, now],
  );
}

export async function insertMembership(
  db: Db,
  houseId: string,
  userId: string,
  role: Member['role'],
  now: Date,
): Promise<void> {
  await db.run(
    'INSERT INTO memberships (house_id, user_id, role, joined_at) VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING',
    [houseId, userId, role, now],
  );
}

export async function membersOf(db: Db, houseId: string): Promise<Member[]> {
  return (await db.one<{ members: Member[] }>('SELECT current_members($1) AS members', [houseId]))
    .members;
}
