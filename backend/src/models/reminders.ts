import type { NotifyPrefs } from '@evenhouse/core/contracts/user';
import type { Language } from '@evenhouse/core/locales/languages';
import type { Db } from '../config/database';

const HOUSES_PER_BATCH = 200;

// Both halves read a partial index that holds only reminders still to be sent.
const DUE_HOUSES = `SELECT id FROM houses WHERE id = ANY (ARRAY(
  (SELECT house_id FROM chores WHERE remind_at <= $1 ORDER BY remind_at LIMIT ${HOUSES_PER_BATCH})
  UNION ALL
  (SELECT house_id FROM bills WHERE remind_at <= $1 ORDER BY remind_at LIMIT ${HOUSES_PER_BATCH})))`;

/** Takes the write lock of some houses with a reminder due. None means that the sweep is done. */
export async function lockDueHouses(db: Db, now: Date): Promise<string[]> {
  const lock = async (clause: string): Promise<string[]> =>
    (await db.many<{ id: string }>(`${DUE_HOUSES} ${clause}`, [now])).map(({ id }) => id);
  const free = await lock('FOR NO KEY UPDATE SKIP LOCKED');
  // Busy houses come last and alone, so that no other house is held up during the wait.
  return free.length > 0 ? free : lock('LIMIT 1 FOR NO KEY UPDATE');
}

export interface Audience {
  houseId: string;
  houseName: string;
  currency: string;
  timeZone: string;
  /** The active members who have an account. */
  readers: Reader[];
}

export interface Reader {
  userId: string;
  notifyPrefs: NotifyPrefs;
  language: Language;
  /** Set only for those who asked for reminders by e-mail. */
  reminderEmail: string | null;
}

export function selectAudiences(db: Db, houseIds: string[]): Promise<Audience[]> {
  return db.many(
    `SELECT h.id AS "houseId", h.name AS "houseName", h.currency, h.time_zone AS "timeZone",
       (SELECT coalesce(json_agg(reader), '[]') FROM (
         SELECT u.id AS "userId", u.notify_prefs AS "notifyPrefs", u.language,
           CASE WHEN u.email_reminders THEN u.email END AS "reminderEmail"
         FROM memberships m JOIN users u ON u.id = m.user_id
         WHERE m.house_id = h.id AND m.status = 'active' AND NOT u.name_only
       ) reader) AS readers
     FROM houses h WHERE h.id = ANY ($1)`,
    [houseIds],
  );
}

export async function selectHouseIdsOf(db: Db, userId: string): Promise<string[]> {
  const rows = await db.many<{ id: string }>(
    `SELECT house_id AS id FROM memberships WHERE user_id = $1 AND status = 'active'`,
    [userId],
  );
  return rows.map(({ id }) => id);
}

/** Sets when the sweep next looks at each of these chores and bills. */
export async function setNextReminders(
  db: Db,
  next: { id: string; at: Date | null }[],
): Promise<void> {
  await db.run(
    `WITH chores_set AS (
       UPDATE chores SET remind_at = ($2::timestamptz[])[array_position($1, id)] WHERE id = ANY ($1))
     UPDATE bills SET remind_at = ($2::timestamptz[])[array_position($1, id)] WHERE id = ANY ($1)`,
    [next.map(({ id }) => id), next.map(({ at }) => at)],
  );
}

export async function selectSentKeys(
  db: Db,
  userId: string,
  houseIds: string[],
  keys: string[],
): Promise<string[]> {
  const rows = await db.many<{ key: string }>(
    `SELECT cause_key AS key FROM notifications
     WHERE house_id = ANY ($2) AND user_id = $1 AND cause_key = ANY ($3)`,
    [userId, houseIds, keys],
  );
  return rows.map(({ key }) => key);
}
