import { randomUUID } from 'node:crypto';
import { reviewReason, splitToUse } from '@evenhouse/core/bills/ownSplit';
import { mayUndoPayment, nextTerms, withOwnSplit } from '@evenhouse/core/bills/series';
import type { Bill, BillPayment } from '@evenhouse/core/contracts/bills';
import type { SplitInput } from '@evenhouse/core/contracts/expenses';
import { todayIn } from '@evenhouse/core/dates/today';
import { AppError } from '../appError';
import { findSuccessor, type BillRow } from '../models/bills';
import { insertBill, saveBill, setBillDeleted, setPayment } from '../models/billWrites';
import { activeIdsOf, billChanged, billOf, checkedSplit, presentBill } from './bills';
import { addExpense, removeExpense } from './expenses';
import { retireNotices } from './notices';
import { requireActiveMembers, type HouseTx } from './writeHouse';

/** The next bill, provided that nobody has edited, paid or deleted it and none follows it. */
async function untouchedSuccessor(tx: HouseTx, id: string): Promise<BillRow | undefined> {
  const next = await findSuccessor(tx.db, id);
  return next && !next.touched && !next.deleted && !next.paidAt && !next.nextBillId
    ? next
    : undefined;
}

async function continueSeries(tx: HouseTx, bill: BillRow): Promise<void> {
  const terms = nextTerms(bill);
  const earlier = await findSuccessor(tx.db, bill.id);
  if (!terms || earlier?.deleted === false) return;

  // Reusing a removed successor keeps it the only one, and keeps its reminders from repeating.
  const next = { ...terms, id: earlier?.id ?? randomUUID(), houseId: bill.houseId, photoId: null };
  if (earlier) await saveBill(tx.db, { ...next, touched: false });
  else await insertBill(tx.db, next, { createdBy: tx.actor.userId, previousId: bill.id });
  await billChanged(tx, next.id);
}

async function keepReviewedSplit(
  tx: HouseTx,
  bill: BillRow,
  input: SplitInput | null,
): Promise<BillRow> {
  const reviewed = { ...bill, ownSplit: checkedSplit(tx, input, bill.amountMinor) };
  await saveBill(tx.db, reviewed);
  const next = await untouchedSuccessor(tx, bill.id);
  if (next) await saveBill(tx.db, { ...next, ...withOwnSplit(next, reviewed.ownSplit) });
  return reviewed;
}

export async function splitPaidBill(
  tx: HouseTx,
  id: string,
  reviewed?: SplitInput | null,
): Promise<Bill> {
  const bill = await billOf(tx, id);
  const { paidBy, paidAt, amountMinor } = bill;
  if (!paidBy || !paidAt) throw new AppError(409, 'bill_not_paid');
  if (bill.expenseId) return presentBill(bill, tx.today);

  const { ownSplit } = reviewed === undefined ? bill : await keepReviewedSplit(tx, bill, reviewed);
  const reason = reviewReason(ownSplit, amountMinor, activeIdsOf(tx));
  if (reason) throw new AppError(409, reason).onField('ownSplit');
  await addExpense(tx, {
    ...splitToUse(ownSplit, activeIdsOf(tx)),
    title: bill.name,
    amountMinor,
    payerId: paidBy,
    date: todayIn(tx.house.timeZone, new Date(paidAt)),
    category: bill.category,
    billId: id,
  });
  return billChanged(tx, id);
}

export async function recordPayment(tx: HouseTx, id: string, payment: BillPayment): Promise<Bill> {
  const bill = await billOf(tx, id);
  if (bill.deleted) throw new AppError(404, 'not_found');
  const { paidBy, amountMinor = bill.amountMinor } = payment;

  if (!bill.paidAt) {
    requireActiveMembers(tx, [paidBy], 'paidBy');
    await setPayment(tx.db, id, { paidBy, paidAt: tx.now, amountMinor });
    await retireNotices(tx, id);
    await continueSeries(tx, bill);
    // So that nobody pays it a second time. A split tells them through its expense.
    if (!payment.split) {
      tx.notify({
        kind: 'bill_paid',
        category: 'bill',
        to: activeIdsOf(tx),
        key: `bill-paid:${id}:${bill.version}`,
        subject: { type: 'bill', id },
        params: { name: bill.name, amountMinor, payerUserId: paidBy },
      });
    }
  } else if (bill.paidBy !== paidBy || bill.amountMinor !== amountMinor) {
    // The same payment again is a retry, or a housemate recording it too, and is no error.
    throw new AppError(409, 'bill_already_paid', { current: presentBill(bill, tx.today) });
  }
  return payment.split ? splitPaidBill(tx, id, payment.ownSplit) : billChanged(tx, id);
}

export async function undoPayment(
  tx: HouseTx,
  id: string,
  confirmation: { confirmFormerMember?: boolean },
): Promise<Bill> {
  const bill = await billOf(tx, id);
  if (!bill.paidAt) return presentBill(bill, tx.today);
  if (!mayUndoPayment(tx.actor, bill)) throw new AppError(403, 'bill_not_your_payment');
  if (bill.expenseId) await removeExpense(tx, bill.expenseId, confirmation);
  await setPayment(tx.db, id, null);
  const next = await untouchedSuccessor(tx, id);
  if (next) await setBillDeleted(tx.db, next.id, { deleted: true, touched: false });
  return billChanged(tx, id);
}
