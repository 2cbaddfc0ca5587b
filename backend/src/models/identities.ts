import type { Db } from '../config/database';

/** Who someone is at a sign-in provider. Their address there may change; this never does. */
export interface Identity {
  issuer: string;
  subject: string;
}

export function findIdentityOwner(
  db: Db,
  { issuer, subject }: Identity,
): Promise<{ id: string } | undefined> {
  return db.maybeOne('SELECT user_id AS id FROM identities WHERE issuer = $1 AND subject = $2', [
    issuer,
    subject,
  ]);
}

export async function insertIdentity(
  db: Db,
  userId: string,
  { issuer, subject }: Identity,
): Promise<void> {
  await db.run(
    'INSERT INTO identities (issuer, subject, user_id) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [issuer, subject, userId],
  );
}
