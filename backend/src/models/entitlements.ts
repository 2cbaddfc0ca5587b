import type { Entitlement } from '@evenhouse/core/contracts/premium';
import type { Db } from '../config/database';
import type { VerifiedPurchase } from '../services/providers';

export async function findEntitlement(db: Db, userId: string, now: Date): Promise<Entitlement> {
  const longest = await db.maybeOne<Entitlement>(
    `SELECT user_id AS "userId", coalesce(expires_at > $2, true) AS premium,
       expires_at AS "expiresAt", source
     FROM entitlements WHERE user_id = $1 ORDER BY expires_at DESC NULLS FIRST LIMIT 1`,
    [userId, now],
  );
  return longest ?? { userId, premium: false, expiresAt: null, source: 'none' };
}

/** Stores a purchase or its renewal. False when it already serves another user. */
export async function saveEntitlement(
  db: Db,
  userId: string,
  { source, purchaseId, expiresAt }: VerifiedPurchase,
): Promise<boolean> {
  const saved = await db.run(
    `INSERT INTO entitlements (source, purchase_id, user_id, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (source, purchase_id) DO UPDATE SET expires_at = excluded.expires_at
     WHERE entitlements.user_id = excluded.user_id`,
    [source, purchaseId, userId, expiresAt],
  );
  return saved > 0;
}

export async function deleteEntitlements(db: Db, userId: string): Promise<void> {
  await db.run('DELETE FROM entitlements WHERE user_id = $1', [userId]);
}
