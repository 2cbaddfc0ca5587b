import type { Member } from '@evenhouse/core/contracts/member';
import type { Db } from '../config/database';

export interface Place {
  houseId: string;
  userId: string;
}

export async function membersOf(db: Db, houseId: string): Promise<Member[]> {
  const sql = 'SELECT current_members($1) AS members';
  return (await db.one<{ members: Member[] | null }>(sql, [houseId])).members ?? [];
}

export function findAddedMember(
  db: Db,
  houseId: string,
  clientId: string,
): Promise<{ userId: string } | undefined> {
  return db.maybeOne(
    'SELECT user_id AS "userId" FROM memberships WHERE house_id = $1 AND client_id = $2',
    [houseId, clientId],
  );
}

export async function netOf(db: Db, { houseId, userId }: Place): Promise<number> {
  const sql = 'SELECT net_minor AS net FROM memberships WHERE house_id = $1 AND user_id = $2';
  return (await db.one<{ net: number }>(sql, [houseId, userId])).net;
}

/** Someone who comes back keeps their place in the order, their history and their balance. */
export async function activateMembership(
  db: Db,
  {
    houseId,
    userId,
    role = 'member',
    clientId,
  }: Place & { role?: Member['role']; clientId?: string },
  now: Date,
): Promise<void> {
  await db.run(
    `INSERT INTO memberships (house_id, user_id, role, joined_at, client_id) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (house_id, user_id)
       DO UPDATE SET status = 'active', role = $3, joined_at = $4, ended_at = NULL`,
    [houseId, userId, role, now, clientId],
  );
}

export async function deactivateMembership(
  db: Db,
  { houseId, userId }: Place,
  status: 'left' | 'removed',
  now: Date,
): Promise<void> {
  await db.run(
    `UPDATE memberships SET status = $3, role = 'member', ended_at = $4
     WHERE house_id = $1 AND user_id = $2`,
    [houseId, userId, status, now],
  );
}

export async function saveRole(
  db: Db,
  { houseId, userId }: Place,
  role: Member['role'],
): Promise<void> {
  await db.run('UPDATE memberships SET role = $3 WHERE house_id = $1 AND user_id = $2', [
    houseId,
    userId,
    role,
  ]);
}

export async function insertNameOnlyUser(db: Db, displayName: string, now: Date): Promise<string> {
  const { id } = await db.one<{ id: string }>(
    `INSERT INTO users (display_name, name_only, notify_prefs, created_at)
     VALUES ($1, true, NULL, $2) RETURNING id`,
    [displayName, now],
  );
  return id;
}
