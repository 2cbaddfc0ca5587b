import {
  createBill,
  deleteBill,
  getBill,
  listBills,
  payBill,
  restoreBill,
  splitBill,
  undoBillPayment,
  updateBill,
} from '@evenhouse/core/contracts/bills';
import { found } from '../appError';
import { findBill, selectPaidBills, selectUnpaidBills } from '../models/bills';
import { recordPayment, splitPaidBill, undoPayment } from '../services/billPayments';
import { addBill, editBill, markBillDeleted, presentBill } from '../services/bills';
import { todayOfHouse } from '../services/houseToday';
import { route, type Route } from './route';

export const billsRouter: Route[] = [
  route(listBills, async ({ app, houseId, query }) => {
    const today = await todayOfHouse(app, houseId);
    const unpaid = query.cursor ? [] : await selectUnpaidBills(app.db, [houseId]);
    const { items: paid, nextCursor } = await selectPaidBills(app.db, houseId, query.cursor);
    // A bill that was paid between the two reads is in both.
    const bills = [...unpaid.filter((bill) => !paid.some(({ id }) => id === bill.id)), ...paid];
    return { items: bills.map((bill) => presentBill(bill, today)), nextCursor };
  }),

  route(getBill, async ({ app, houseId, params }) =>
    presentBill(
      found(await findBill(app.db, houseId, params.id)),
      await todayOfHouse(app, houseId),
    ),
  ),

  route(createBill, ({ write, body }) => write((tx) => addBill(tx, body.clientId, body))),

  route(updateBill, ({ write, params, body }) =>
    write((tx) => editBill(tx, params.id, body.version, body)),
  ),

  route(deleteBill, ({ write, params }) => write((tx) => markBillDeleted(tx, params.id, true))),

  route(restoreBill, ({ write, params }) => write((tx) => markBillDeleted(tx, params.id, false))),

  route(payBill, ({ write, params, body }) => write((tx) => recordPayment(tx, params.id, body))),

  route(undoBillPayment, ({ write, params, query }) =>
    write((tx) => undoPayment(tx, params.id, query)),
  ),

  route(splitBill, ({ write, params, body }) =>
    write((tx) => splitPaidBill(tx, params.id, body.ownSplit)),
  ),
];
