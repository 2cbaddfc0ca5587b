import type { Db } from '../config/database';

/** A session has one token, and a token belongs to whoever signed in on its device last. */
export async function savePushToken(db: Db, sessionId: string, token: string): Promise<void> {
  await db.run(
    `WITH replaced AS (DELETE FROM push_tokens WHERE session_id = $1 AND token <> $2)
     INSERT INTO push_tokens (session_id, token) SELECT id, $2 FROM sessions WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (token) DO UPDATE SET session_id = excluded.session_id`,
    [sessionId, token],
  );
}

export function selectPushSessions(
  db: Db,
  userIds: string[],
  now: Date,
): Promise<{ userId: string; sessionId: string }[]> {
  return db.many(
    `SELECT user_id AS "userId", id AS "sessionId" FROM sessions s
     WHERE user_id = ANY ($1) AND expires_at > $2
       AND EXISTS (SELECT FROM push_tokens WHERE session_id = s.id)`,
    [userIds, now],
  );
}

export async function findPushToken(db: Db, sessionId: string): Promise<string | undefined> {
  const row = await db.maybeOne<{ token: string }>(
    'SELECT token FROM push_tokens WHERE session_id = $1',
    [sessionId],
  );
  return row?.token;
}

export async function deletePushToken(db: Db, token: string): Promise<void> {
  await db.run('DELETE FROM push_tokens WHERE token = $1', [token]);
}
