import { randomUUID } from 'node:crypto';
import { keptSplit } from '@evenhouse/core/bills/ownSplit';
import { billStatus, termsFrom } from '@evenhouse/core/bills/series';
import {
  MAX_UNPAID_BILLS,
  type Bill,
  type BillDetails,
  type OwnSplit,
} from '@evenhouse/core/contracts/bills';
import type { SplitInput } from '@evenhouse/core/contracts/expenses';
import { AppError, assertVersion, found } from '../appError';
import { findBill, findBillByClientId, selectUnpaidBills, type BillRow } from '../models/bills';
import { insertBill, saveBill, setBillDeleted } from '../models/billWrites';
import { workOutShares } from './expenseValues';
import { retireNotices } from './notices';
import { resolvePhoto } from './photos';
import { remindableBill, remindWithin } from './reminders';
import { requireActiveMembers, type HouseTx } from './writeHouse';

export function presentBill(row: BillRow, today: string): Bill {
  const { photoId: _photoId, touched: _touched, seq: _seq, ...bill } = row;
  return { ...bill, status: billStatus(bill, today) };
}

export async function billOf(tx: HouseTx, id: string): Promise<BillRow> {
  return found(await findBill(tx.db, tx.house.id, id));
}

/** Ends every change to a bill: sets its reminders, tells the house and answers with it. */
export async function billChanged(tx: HouseTx, id: string): Promise<Bill> {
  const bill = await billOf(tx, id);
  await remindWithin(tx, bill.deleted ? [] : [remindableBill(bill)]);
  tx.changed('bills');
  return presentBill(bill, tx.today);
}

export function activeIdsOf(tx: HouseTx): string[] {
  return tx.activeMembers.map(({ userId }) => userId);
}

export function checkedSplit(
  tx: HouseTx,
  input: SplitInput | null,
  amountMinor: number,
): OwnSplit | null {
  if (!input) return null;
  requireActiveMembers(
    tx,
    input.shares.map(({ userId }) => userId),
    'ownSplit',
  );
  return keptSplit(input.splitMode, workOutShares(tx, { ...input, amountMinor }), activeIdsOf(tx));
}

async function requireRoomForBill(tx: HouseTx): Promise<void> {
  if ((await selectUnpaidBills(tx.db, [tx.house.id])).length >= MAX_UNPAID_BILLS) {
    throw new AppError(409, 'bill_limit', { limit: MAX_UNPAID_BILLS });
  }
}

async function unpaidBill(tx: HouseTx, id: string): Promise<BillRow> {
  const bill = await billOf(tx, id);
  if (bill.paidAt)
    throw new AppError(409, 'bill_is_paid', { current: presentBill(bill, tx.today) });
  return bill;
}

export async function addBill(tx: HouseTx, clientId: string, details: BillDetails): Promise<Bill> {
  const createdBy = tx.actor.userId;
  const first = await findBillByClientId(tx.db, tx.house.id, createdBy, clientId);
  if (first) return presentBill(first, tx.today);

  await requireRoomForBill(tx);
  const bill = {
    ...termsFrom(details, checkedSplit(tx, details.ownSplit ?? null, details.amountMinor)),
    id: randomUUID(),
    houseId: tx.house.id,
    photoId: await resolvePhoto(tx, details.photoUrl),
  };
  await insertBill(tx.db, bill, { createdBy, clientId });
  return billChanged(tx, bill.id);
}

export async function editBill(
  tx: HouseTx,
  id: string,
  version: number,
  details: BillDetails,
): Promise<Bill> {
  const before = await unpaidBill(tx, id);
  if (before.deleted) throw new AppError(404, 'not_found');
  assertVersion(presentBill(before, tx.today), version);

  const { ownSplit, amountMinor, photoUrl = before.photoUrl } = details;
  const split = ownSplit === undefined ? before.ownSplit : checkedSplit(tx, ownSplit, amountMinor);
  const photoId = await resolvePhoto(tx, photoUrl, before.photoId);
  await saveBill(tx.db, {
    ...before,
    ...termsFrom(details, split, before),
    photoId,
    touched: true,
  });
  return billChanged(tx, id);
}

/** Deletes or restores. Doing either twice changes nothing more. */
export async function markBillDeleted(tx: HouseTx, id: string, deleted: boolean): Promise<Bill> {
  const bill = await unpaidBill(tx, id);
  if (bill.deleted === deleted) return presentBill(bill, tx.today);
  if (!deleted) {
    // One that an undo removed comes back only when the bill before it is paid again.
    if (!bill.touched) throw new AppError(409, 'bill_awaits_payment');
    await requireRoomForBill(tx);
  }
  await setBillDeleted(tx.db, id, { deleted, touched: true });
  if (deleted) await retireNotices(tx, id);
  return billChanged(tx, id);
}
