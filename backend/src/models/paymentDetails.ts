import type { PaymentDetails } from '@evenhouse/core/contracts/paymentDetails';
import type { Db } from '../config/database';

const COLUMNS = 'iban, account_holder AS "accountHolder", payment_note AS note';

export function paymentDetailsOf(db: Db, userId: string): Promise<PaymentDetails> {
  return db.one(`SELECT ${COLUMNS} FROM users WHERE id = $1`, [userId]);
}

export function paymentDetailsInHouse(
  db: Db,
  houseId: string,
): Promise<(PaymentDetails & { userId: string })[]> {
  return db.many(
    `SELECT u.id AS "userId", ${COLUMNS} FROM memberships m JOIN users u ON u.id = m.user_id
     WHERE m.house_id = $1 AND m.status = 'active' ORDER BY m.position`,
    [houseId],
  );
}

/** Answers with everyone who can see the details. */
export async function storePaymentDetails(
  db: Db,
  userId: string,
  details: PaymentDetails,
): Promise<string[]> {
  const viewers = await db.many<{ id: string }>(
    `WITH saved AS (
       UPDATE users SET iban = $2, account_holder = $3, payment_note = $4
       WHERE id = $1 AND deleted_at IS NULL RETURNING id
     )
     SELECT id FROM saved
     UNION
     SELECT other.user_id FROM memberships own JOIN memberships other USING (house_id, status)
     WHERE own.user_id = $1 AND status = 'active'`,
    [userId, details.iban, details.accountHolder, details.note],
  );
  return viewers.map(({ id }) => id);
}
