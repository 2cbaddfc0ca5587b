import type { Db } from '../config/database';
import type { Notice } from '../services/notices';

export type NewNotification = Omit<Notice, 'to'> & { houseId: string; userId: string; actorId: string | null };

export async function insertNotifications(db: Db, rows: NewNotification[], now: Date): Promise<void> {
  await db.run(
    `INSERT INTO notifications (house_id, user_id, kind, category, cause_key, actor_id, subject_type, subject_id, params, created_at)
     SELECT n."houseId", n."userId", n.kind, n.category, n.key, n."actorId", n.subject->>'type',
       (n.subject->>'id')::uuid, coalesce(n.params, '{}'), $2
     FROM json_to_recordset($1) AS n ("houseId" uuid, "userId" uuid, kind text, category text,
       key text, "actorId" uuid, subject json, params jsonb)
     WHERE (SELECT (notify_prefs->n.category)::boolean FROM users WHERE id = n."userId")
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(rows), now],
  );
}
