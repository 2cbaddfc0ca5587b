import type { BodyOf } from '@evenhouse/core/contracts/endpoint';
import type { updateMe } from '@evenhouse/core/contracts/me';
import type { User } from '@evenhouse/core/contracts/user';
import type { Db } from '../config/database';

const USER_COLUMNS = `id, display_name AS "displayName", email,
  '/api/photos/' || avatar_photo_id AS "avatarUrl", notify_prefs AS "notifyPrefs",
  email_reminders AS "emailReminders", language, password_hash IS NOT NULL AS "hasPassword",
  created_at AS "createdAt"`;

const CREDENTIALS = 'SELECT id, email, password_hash AS "passwordHash" FROM users';

export interface Credentials {
  id: string;
  email: string;
  passwordHash: string | null;
}

export type NewUser = Pick<User, 'email' | 'displayName' | 'language'> & { passwordHash?: string };

export type UserChanges = BodyOf<typeof updateMe> & { email?: string; passwordHash?: string };

export function findUser(db: Db, id: string): Promise<User | undefined> {
  return db.maybeOne(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1 AND deleted_at IS NULL`, [
    id,
  ]);
}

export function findCredentials(db: Db, id: string): Promise<Credentials | undefined> {
  return db.maybeOne(`${CREDENTIALS} WHERE id = $1 AND deleted_at IS NULL`, [id]);
}

export function findCredentialsByEmail(db: Db, email: string): Promise<Credentials | undefined> {
  return db.maybeOne(`${CREDENTIALS} WHERE email = $1`, [email]);
}

/** Makes other changes to this account wait for the transaction. */
export function lockCredentials(db: Db, id: string): Promise<Credentials | undefined> {
  return db.maybeOne(`${CREDENTIALS} WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE`, [id]);
}

/** Answers with nothing when the address is taken. */
export function insertUser(db: Db, user: NewUser, now: Date): Promise<{ id: string } | undefined> {
  return db.maybeOne(
    `INSERT INTO users (email, display_name, language, password_hash, created_at)
     VALUES ($1, $2, $3, $4, $5) ON CONFLICT (email) DO NOTHING RETURNING id`,
    [user.email, user.displayName, user.language, user.passwordHash, now],
  );
}

export function updateUser(db: Db, id: string, changes: UserChanges): Promise<User | undefined> {
  const { displayName, language, notifyPrefs = {}, emailReminders, email, passwordHash } = changes;
  return db.maybeOne(
    `UPDATE users SET display_name = coalesce($2, display_name), language = coalesce($3, language),
       notify_prefs = notify_prefs || $4, email_reminders = coalesce($5, email_reminders),
       email = coalesce($6, email), password_hash = coalesce($7, password_hash)
     WHERE id = $1 AND deleted_at IS NULL RETURNING ${USER_COLUMNS}`,
    [id, displayName, language, notifyPrefs, emailReminders, email, passwordHash],
  );
}
