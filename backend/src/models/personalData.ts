import type { Db } from '../config/database';

const ERASURES = [
  'DELETE FROM identities WHERE user_id = $1',
  'DELETE FROM notifications WHERE user_id = $1',
  `DELETE FROM absences a USING memberships m
   WHERE m.user_id = $1 AND a.house_id = m.house_id AND a.user_id = $1`,
  `DELETE FROM import_columns c USING memberships m
   WHERE m.user_id = $1 AND c.house_id = m.house_id AND c.user_id = $1`,
];

/** Blanks the user's row, which house history points at, and deletes what is only about them. */
export async function erasePersonalData(db: Db, userId: string, now: Date): Promise<void> {
  for (const sql of ERASURES) await db.run(sql, [userId]);
  await db.run(
    `UPDATE users SET display_name = '', email = NULL, password_hash = NULL, notify_prefs = NULL,
       email_reminders = DEFAULT, language = DEFAULT, is_editor = DEFAULT,
       iban = NULL, account_holder = NULL, payment_note = NULL, deleted_at = $2
     WHERE id = $1`,
    [userId, now],
  );
}
