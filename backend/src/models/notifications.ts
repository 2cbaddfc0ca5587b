import type {
  NoticeCategory,
  NoticeSubject,
  ReadFilter,
  UnreadCount,
} from '@evenhouse/core/contracts/notifications';
import type { NoticeKind } from '@evenhouse/core/locales/catalog';
import type { Language } from '@evenhouse/core/locales/languages';
import type { NoticeFacts, NoticeParams } from '@evenhouse/core/notices/describeNotice';
import type { Db } from '../config/database';
import { PAGE_FETCH } from './paging';

export interface NewNotification {
  houseId: string;
  userId: string;
  /** Null for a reminder. */
  actorId: string | null;
  kind: NoticeKind;
  /** The preference that can turn it off. */
  category: NoticeCategory;
  /** Names the cause; a person is told once per key. */
  key: string;
  subject: NoticeSubject;
  /** For the text; `NoticeFacts` says how they fill it. */
  params?: NoticeParams;
}

/** A stored notification with all that its text needs. */
export type StoredNotice = NewNotification &
  NoticeFacts & { id: number; createdAt: string; read: boolean; language: Language };

const COLUMNS = `n.id, n.house_id AS "houseId", n.user_id AS "userId", n.actor_id AS "actorId",
  n.kind, n.category, n.cause_key AS key, n.params, n.created_at AS "createdAt",
  json_build_object('type', n.subject_type, 'id', n.subject_id) AS subject,
  n.read_at IS NOT NULL AS read, h.name AS "houseName", h.currency,
  (SELECT language FROM users WHERE id = n.user_id),
  (SELECT coalesce(json_agg(person), '[]') FROM (
    SELECT "userId", "displayName", status, "formerNumber" FROM house_members
    WHERE house_id = n.house_id AND "userId" = ANY (n.actor_id || ARRAY(
      SELECT value::uuid FROM jsonb_each_text(n.params) WHERE key LIKE '%UserId'))
  ) person) AS people`;

const STILL_A_MEMBER = `EXISTS (SELECT FROM memberships
  WHERE house_id = n.house_id AND user_id = n.user_id AND status = 'active')`;

// A busy chat would bury everything else, so its latest notice stands for the earlier ones.
const SUPERSEDED = `n.subject_type = 'chat' AND n.id < (SELECT max(id) FROM notifications
  WHERE house_id = n.house_id AND user_id = n.user_id AND subject_type = 'chat')`;

/** Answers with those that are new and that their reader has not turned off. */
export function insertNotifications(
  db: Db,
  rows: NewNotification[],
  now: Date,
): Promise<StoredNotice[]> {
  return db.many(
    `WITH n AS (
       INSERT INTO notifications (house_id, user_id, kind, category, cause_key, actor_id,
         subject_type, subject_id, params, created_at)
       SELECT r."houseId", r."userId", r.kind, r.category, r.key, r."actorId", r.subject->>'type',
         (r.subject->>'id')::uuid, coalesce(r.params, '{}'), $2
       FROM json_to_recordset($1) AS r ("houseId" uuid, "userId" uuid, kind text, category text,
         key text, "actorId" uuid, subject json, params jsonb)
       WHERE (SELECT (notify_prefs->r.category)::boolean FROM users WHERE id = r."userId")
       ON CONFLICT DO NOTHING RETURNING *)
     SELECT ${COLUMNS} FROM n JOIN houses h ON h.id = n.house_id`,
    [JSON.stringify(rows), now],
  );
}

export function selectInbox(db: Db, userId: string, beforeId?: number): Promise<StoredNotice[]> {
  return db.many(
    `SELECT ${COLUMNS} FROM (
       SELECT * FROM notifications n
       WHERE n.user_id = $1 AND n.id < $2 AND ${STILL_A_MEMBER} AND NOT (${SUPERSEDED})
       ORDER BY n.id DESC LIMIT ${PAGE_FETCH}
     ) n JOIN houses h ON h.id = n.house_id ORDER BY n.id DESC`,
    [userId, beforeId ?? Number.MAX_SAFE_INTEGER],
  );
}

export function findUnreadNotice(db: Db, id: number): Promise<StoredNotice | undefined> {
  return db.maybeOne(
    `SELECT ${COLUMNS} FROM notifications n JOIN houses h ON h.id = n.house_id
     WHERE n.id = $1 AND n.read_at IS NULL AND ${STILL_A_MEMBER}`,
    [id],
  );
}

export function countUnread(db: Db, userId: string): Promise<UnreadCount[]> {
  return db.many(
    `SELECT n.house_id AS "houseId", n.category, count(*), max(n.id) AS "latestId",
       (array_agg(n.subject_id ORDER BY n.id))[1] AS "firstSubjectId"
     FROM notifications n WHERE n.user_id = $1 AND n.read_at IS NULL AND ${STILL_A_MEMBER}
     GROUP BY n.house_id, n.category ORDER BY n.house_id, n.category`,
    [userId],
  );
}

/** Answers with the number that were unread. */
export function markRead(db: Db, userId: string, filter: ReadFilter, now: Date): Promise<number> {
  return db.run(
    `UPDATE notifications SET read_at = $2 WHERE user_id = $1 AND read_at IS NULL
       AND id = coalesce($3, id) AND id <= coalesce($4, id)
       AND house_id = coalesce($5, house_id) AND category = coalesce($6, category)`,
    [userId, now, filter.id, filter.upToId, filter.houseId, filter.category],
  );
}

/** Answers with the readers who had one unread. */
export async function markSubjectRead(
  db: Db,
  houseId: string,
  userIds: string[],
  subjectId: string,
  now: Date,
): Promise<string[]> {
  const rows = await db.many<{ userId: string }>(
    `UPDATE notifications SET read_at = $4
     WHERE house_id = $1 AND user_id = ANY ($2) AND subject_id = $3 AND read_at IS NULL
     RETURNING user_id AS "userId"`,
    [houseId, userIds, subjectId, now],
  );
  return rows.map(({ userId }) => userId);
}

export async function deleteSupersededRead(db: Db, userId: string): Promise<void> {
  await db.run(
    `DELETE FROM notifications n USING memberships m
     WHERE m.user_id = $1 AND n.house_id = m.house_id AND n.user_id = m.user_id
       AND n.read_at IS NOT NULL AND ${SUPERSEDED}`,
    [userId],
  );
}

export async function deleteByCause(
  db: Db,
  houseId: string,
  userIds: string[],
  key: string,
): Promise<void> {
  await db.run(
    'DELETE FROM notifications WHERE house_id = $1 AND user_id = ANY ($2) AND cause_key = $3',
    [houseId, userIds, key],
  );
}

/** Keeps each reader's last two reminders of a subject, or an item still open would get them again. */
export async function deleteOlderThan(db: Db, cutoff: Date): Promise<void> {
  await db.run(
    `DELETE FROM notifications WHERE id IN (
       SELECT id FROM (
         SELECT id, actor_id, row_number() OVER (
           PARTITION BY house_id, user_id, subject_id, actor_id ORDER BY id DESC) AS age
         FROM notifications WHERE created_at < $1
       ) old WHERE actor_id IS NOT NULL OR age > 2)`,
    [cutoff],
  );
}
