import type { Member } from '@evenhouse/core/contracts/member';
import type { Db } from '../config/database';

export interface SessionRow {
  expiresAt: string;
  isEditor: boolean;
  /** The user's role in the house asked about; null unless they are active in it. */
  role: Member['role'] | null;
}

export async function insertSession(
  db: Db,
  userId: string,
  now: Date,
  expiresAt: Date,
): Promise<string> {
  const { id } = await db.one<{ id: string }>(
    'INSERT INTO sessions (user_id, created_at, expires_at) VALUES ($1, $2, $3) RETURNING id',
    [userId, now, expiresAt],
  );
  return id;
}

/** Session and membership in one round trip, since every house call needs both. */
export function findSession(
  db: Db,
  sessionId: string,
  houseId: string | null,
): Promise<SessionRow | undefined> {
  return db.maybeOne(
    `SELECT s.expires_at AS "expiresAt", u.is_editor AS "isEditor",
       (SELECT role FROM memberships WHERE house_id = $2 AND user_id = s.user_id AND status = 'active') AS role
     FROM sessions s JOIN users u ON u.id = s.user_id WHERE s.id = $1 AND u.deleted_at IS NULL`,
    [sessionId, houseId],
  );
}

export async function extendSession(db: Db, sessionId: string, expiresAt: Date): Promise<void> {
  await db.run('UPDATE sessions SET expires_at = $2 WHERE id = $1', [sessionId, expiresAt]);
}

export async function deleteSession(db: Db, sessionId: string): Promise<void> {
  await db.run('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

/** Answers with the ids of the sessions that ended. */
export async function deleteSessionsOf(db: Db, userId: string, keptId?: string): Promise<string[]> {
  const rows = await db.many<{ id: string }>(
    'DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2 RETURNING id',
    [userId, keptId],
  );
  return rows.map(({ id }) => id);
}
