import type { Bill } from '@evenhouse/core/contracts/bills';
import type { Page } from '@evenhouse/core/contracts/fields';
import * as z from 'zod';
import type { Db } from '../config/database';
import { PAGE_FETCH, readCursor, toPage } from './paging';

/** A bill's status depends on the day, so it is worked out on the way out. */
export interface BillRow extends Omit<Bill, 'status'> {
  photoId: string | null;
  touched: boolean;
  seq: number;
}

const OWN_SPLIT = `SELECT json_build_object(
    'splitMode', b.split_mode,
    'shares', json_agg(json_build_object('userId', s.user_id, 'shareMinor', s.share_minor,
      'weight', nullif(s.weight, 0)) ORDER BY m.position) FILTER (WHERE s.included),
    'leftOut', coalesce(json_agg(s.user_id ORDER BY m.position) FILTER (WHERE NOT s.included), '[]'))
  FROM bill_shares s JOIN memberships m USING (house_id, user_id) WHERE s.bill_id = b.id`;

const SELECT_BILLS = `SELECT b.id, b.seq, b.house_id AS "houseId", b.name,
    coalesce(b.paid_minor, b.planned_minor) AS "amountMinor", b.planned_minor AS "plannedMinor",
    b.due_date AS "dueDate", b.anchor_day AS "anchorDay", b.recurrence,
    b.remind_days_before AS "remindDaysBefore", b.category, b.photo_id AS "photoId",
    '/api/photos/' || b.photo_id AS "photoUrl", b.paid_by AS "paidBy", b.paid_at AS "paidAt",
    b.touched, b.deleted, b.version,
    CASE WHEN b.split_mode IS NOT NULL THEN (${OWN_SPLIT}) END AS "ownSplit",
    (SELECT id FROM expenses e WHERE e.bill_id = b.id AND NOT e.deleted) AS "expenseId",
    (SELECT id FROM bills n WHERE n.previous_id = b.id AND NOT n.deleted) AS "nextBillId"
  FROM bills b`;

export function findBill(db: Db, houseId: string, id: string): Promise<BillRow | undefined> {
  return db.maybeOne(`${SELECT_BILLS} WHERE b.house_id = $1 AND b.id = $2`, [houseId, id]);
}

export function findBillByClientId(
  db: Db,
  houseId: string,
  createdBy: string,
  clientId: string,
): Promise<BillRow | undefined> {
  return db.maybeOne(
    `${SELECT_BILLS} WHERE b.house_id = $1 AND b.created_by = $2 AND b.client_id = $3`,
    [houseId, createdBy, clientId],
  );
}

/** Also a deleted one. */
export function findSuccessor(db: Db, id: string): Promise<BillRow | undefined> {
  return db.maybeOne(`${SELECT_BILLS} WHERE b.previous_id = $1`, [id]);
}

export function selectUnpaidBills(db: Db, houseIds: string[]): Promise<BillRow[]> {
  return db.many(
    `${SELECT_BILLS} WHERE b.house_id = ANY ($1) AND b.paid_at IS NULL AND NOT b.deleted
     ORDER BY b.seq DESC`,
    [houseIds],
  );
}

export function selectBillsToRemind(db: Db, houseIds: string[], now: Date): Promise<BillRow[]> {
  return db.many(`${SELECT_BILLS} WHERE b.house_id = ANY ($1) AND b.remind_at <= $2`, [
    houseIds,
    now,
  ]);
}

const END_OF_TIME_MS = Date.UTC(9999, 0);
const paidPosition = z.tuple([z.int().min(0).max(END_OF_TIME_MS), z.int()]);

export async function selectPaidBills(
  db: Db,
  houseId: string,
  cursor?: string,
): Promise<Page<BillRow>> {
  const [paidMs, seq] = readCursor(cursor, paidPosition) ?? [END_OF_TIME_MS, 0];
  const rows = await db.many<BillRow & { paidAt: string }>(
    `${SELECT_BILLS} WHERE b.house_id = $1 AND b.paid_at IS NOT NULL AND (b.paid_at, b.seq) < ($2, $3)
     ORDER BY b.paid_at DESC, b.seq DESC LIMIT ${PAGE_FETCH}`,
    [houseId, new Date(paidMs), seq],
  );
  return toPage(rows, (row) => [Date.parse(row.paidAt), row.seq]);
}
