import type { BillTerms } from '@evenhouse/core/bills/series';
import type { Db } from '../config/database';

export interface BillValues extends BillTerms {
  id: string;
  houseId: string;
  photoId: string | null;
}

interface BillOrigin {
  createdBy: string;
  clientId?: string;
  previousId?: string;
}

const WRITTEN_COLUMNS = `name, planned_minor, due_date, anchor_day, recurrence, remind_days_before,
  category, split_mode, photo_id`;
const WRITTEN_VALUES = '$3, $4, $5, $6, $7, $8, $9, $10, $11';

function valuesOf(bill: BillValues): unknown[] {
  const { id, houseId, name, plannedMinor, dueDate, anchorDay, recurrence } = bill;
  const { remindDaysBefore, category, ownSplit, photoId } = bill;
  return [
    id,
    houseId,
    name,
    plannedMinor,
    dueDate,
    anchorDay,
    recurrence,
    remindDaysBefore,
    category,
    ownSplit?.splitMode,
    photoId,
  ];
}

async function insertShares(db: Db, { id, houseId, ownSplit }: BillValues): Promise<void> {
  if (!ownSplit) return;
  const people = [...ownSplit.shares, ...ownSplit.leftOut.map((userId) => ({ userId }))];
  await db.run(
    `INSERT INTO bill_shares (bill_id, house_id, user_id, included, share_minor, weight)
     SELECT $1, $2, "userId", "shareMinor" IS NOT NULL, coalesce("shareMinor", 0), coalesce(weight, 0)
     FROM json_to_recordset($3) AS person ("userId" uuid, "shareMinor" bigint, weight integer)`,
    [id, houseId, JSON.stringify(people)],
  );
}

export async function insertBill(db: Db, bill: BillValues, origin: BillOrigin): Promise<void> {
  await db.run(
    `INSERT INTO bills (id, house_id, ${WRITTEN_COLUMNS}, created_by, client_id, previous_id)
     VALUES ($1, $2, ${WRITTEN_VALUES}, $12, $13, $14)`,
    [...valuesOf(bill), origin.createdBy, origin.clientId, origin.previousId],
  );
  await insertShares(db, bill);
}

/** Also brings back a deleted bill, as paying again does for a successor that an undo removed. */
export async function saveBill(db: Db, bill: BillValues & { touched: boolean }): Promise<void> {
  await db.run(
    `WITH old_shares AS (DELETE FROM bill_shares WHERE bill_id = $1)
     UPDATE bills SET (${WRITTEN_COLUMNS}) = (${WRITTEN_VALUES}), touched = $12, deleted = false,
       version = version + 1
     WHERE id = $1 AND house_id = $2`,
    [...valuesOf(bill), bill.touched],
  );
  await insertShares(db, bill);
}

export async function setPayment(
  db: Db,
  id: string,
  payment: { paidBy: string; paidAt: Date; amountMinor: number } | null,
): Promise<void> {
  await db.run(
    'UPDATE bills SET paid_by = $2, paid_at = $3, paid_minor = $4, version = version + 1 WHERE id = $1',
    [id, payment?.paidBy, payment?.paidAt, payment?.amountMinor],
  );
}

export async function setBillDeleted(
  db: Db,
  id: string,
  state: { deleted: boolean; touched: boolean },
): Promise<void> {
  await db.run(
    'UPDATE bills SET deleted = $2, touched = $3, remind_at = NULL, version = version + 1 WHERE id = $1',
    [id, state.deleted, state.touched],
  );
}
