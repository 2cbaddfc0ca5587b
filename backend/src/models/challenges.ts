import type { Db } from '../config/database';
import type { Identity } from './identities';
import type { NewUser } from './users';

export type Purpose = 'sign_up' | 'social' | 'reset' | 'new_email' | 'proof';

/** The account that a right code creates, and the identity that it joins to one. */
export interface Newcomer extends Omit<NewUser, 'email'> {
  identity?: Identity;
}

export interface ChallengeRow {
  id: string;
  purpose: Purpose;
  email: string;
  userId: string | null;
  codeHash: string | null;
  newcomer: Newcomer | null;
}

export async function insertChallenge(db: Db, row: ChallengeRow, expiresAt: Date): Promise<void> {
  await db.run(
    `INSERT INTO challenges (id, purpose, email, user_id, code_hash, newcomer, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [row.id, row.purpose, row.email, row.userId, row.codeHash, row.newcomer, expiresAt],
  );
}

/** Counts a try before it is judged, so that parallel guesses get no more than their share. */
export function takeTry(
  db: Db,
  id: string,
  maxTries: number,
  now: Date,
): Promise<(ChallengeRow & { tries: number }) | undefined> {
  return db.maybeOne(
    `UPDATE challenges SET tries = tries + 1 WHERE id = $1 AND tries < $2 AND expires_at > $3
     RETURNING id, purpose, email, user_id AS "userId", code_hash AS "codeHash", newcomer, tries`,
    [id, maxTries, now],
  );
}

export async function deleteChallenge(db: Db, id: string): Promise<boolean> {
  return (await db.run('DELETE FROM challenges WHERE id = $1', [id])) === 1;
}

/** Voids every code that was asked for by this account or mailed to this address. */
export async function deleteChallengesOf(
  db: Db,
  user: { id: string; email: string },
): Promise<void> {
  await db.run('DELETE FROM challenges WHERE user_id = $1 OR email = $2', [user.id, user.email]);
}

export async function deleteExpiredChallenges(db: Db, now: Date): Promise<void> {
  await db.run('DELETE FROM challenges WHERE expires_at <= $1', [now]);
}
