import type { Db } from '../config/database';

export interface SocialAttempt {
  id: string;
  providerId: string;
  nonce: string;
  codeChallenge: string;
  returnUrl: string;
  displayName: string | null;
}

const COLUMNS = `id, provider_id AS "providerId", nonce, code_challenge AS "codeChallenge",
  return_url AS "returnUrl", display_name AS "displayName"`;

export function insertAttempt(
  db: Db,
  attempt: Pick<SocialAttempt, 'providerId' | 'codeChallenge' | 'returnUrl'>,
  expiresAt: Date,
): Promise<SocialAttempt> {
  return db.one(
    `INSERT INTO social_attempts (provider_id, code_challenge, return_url, expires_at)
     VALUES ($1, $2, $3, $4) RETURNING ${COLUMNS}`,
    [attempt.providerId, attempt.codeChallenge, attempt.returnUrl, expiresAt],
  );
}

export function nameAttempt(
  db: Db,
  id: string,
  displayName?: string,
): Promise<SocialAttempt | undefined> {
  return db.maybeOne(
    `UPDATE social_attempts SET display_name = $2 WHERE id = $1 RETURNING ${COLUMNS}`,
    [id, displayName],
  );
}

/** An attempt can be taken once, and only by the app that began it. */
export function takeAttempt(
  db: Db,
  id: string,
  codeChallenge: string,
  now: Date,
): Promise<SocialAttempt | undefined> {
  return db.maybeOne(
    `DELETE FROM social_attempts WHERE id = $1 AND code_challenge = $2 AND expires_at > $3
     RETURNING ${COLUMNS}`,
    [id, codeChallenge, now],
  );
}

export async function deleteExpiredAttempts(db: Db, now: Date): Promise<void> {
  await db.run('DELETE FROM social_attempts WHERE expires_at <= $1', [now]);
}
