import type { PersonalInvite } from '@evenhouse/core/contracts/invites';
import type { Db } from '../config/database';
import type { Place } from './memberships';

export interface InviteCode {
  code: string;
  expiresAt: string;
}

export interface InviteTarget {
  houseId: string;
  /** The name-only member whom a personal code is for. */
  placeId: string | null;
  expiresAt: string;
}

export function findInviteTarget(db: Db, code: string): Promise<InviteTarget | undefined> {
  return db.maybeOne(
    `SELECT house_id AS "houseId", user_id AS "placeId", expires_at AS "expiresAt"
     FROM personal_invites WHERE code = $1
     UNION ALL SELECT id, NULL, invite_code_expires_at FROM houses WHERE invite_code = $1`,
    [code],
  );
}

export function openPersonalInvites(db: Db, houseId: string, now: Date): Promise<PersonalInvite[]> {
  return db.many(
    `SELECT user_id AS "userId", code, expires_at AS "expiresAt" FROM personal_invites
     WHERE house_id = $1 AND expires_at > $2 ORDER BY expires_at DESC`,
    [houseId, now],
  );
}

export async function savePersonalInvite(db: Db, place: Place, invite: InviteCode): Promise<void> {
  await db.run(
    `INSERT INTO personal_invites (house_id, user_id, code, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (house_id, user_id) DO UPDATE SET code = $3, expires_at = $4`,
    [place.houseId, place.userId, invite.code, invite.expiresAt],
  );
}

export async function deletePersonalInvite(db: Db, { houseId, userId }: Place): Promise<void> {
  await db.run('DELETE FROM personal_invites WHERE house_id = $1 AND user_id = $2', [
    houseId,
    userId,
  ]);
}
