import type { Entitlement } from '@evenhouse/core/contracts/premium';
import type { App } from '../app';
import { AppError } from '../appError';
import type { Db } from '../config/database';
import { findEntitlement, saveEntitlement } from '../models/entitlements';

/** Every premium call starts here, so expiry needs no job. */
export async function requirePremium(db: Db, userId: string, now: Date): Promise<void> {
  const { premium } = await findEntitlement(db, userId, now);
  if (!premium) throw new AppError(402, 'premium_required');
}

/** An operator's grant. It replaces their earlier one, and leaves purchases alone. */
export async function grantPremium(
  db: Db,
  userId: string,
  expiresAt: Date | null = null,
): Promise<void> {
  await saveEntitlement(db, userId, { source: 'operator', purchaseId: userId, expiresAt });
}

/** Serves a purchase, a renewal and a restore alike: only the store's word counts. */
export async function redeem(app: App, userId: string, receipt: string): Promise<Entitlement> {
  const { receiptCheck } = app.providers;
  if (!receiptCheck) throw new AppError(403, 'purchases_unavailable');

  const purchase = await receiptCheck.verify(receipt, userId).catch((error: unknown) => {
    // Only the message: a vendor's error object may carry the receipt or our keys.
    app.log.warn({ reason: String(error) }, 'receipt check failed');
    throw new AppError(503, 'receipt_unchecked');
  });
  if (!purchase) throw new AppError(400, 'receipt_rejected');
  if (!(await saveEntitlement(app.db, userId, purchase))) throw new AppError(409, 'purchase_taken');
  app.realtime.userChanged([userId], ['entitlement']);

  // Stored all the same, since a refund moves the end of a purchase into the past.
  const now = app.clock.now();
  if (purchase.expiresAt && purchase.expiresAt <= now) throw new AppError(400, 'purchase_expired');
  return findEntitlement(app.db, userId, now);
}
