import { randomUUID } from 'node:crypto';
import {
  deleteBill,
  getBill,
  listBills,
  restoreBill,
  splitBill,
  undoBillPayment,
  updateBill,
  type Bill,
} from '@evenhouse/core/contracts/bills';
import { deleteExpense, listExpenses, restoreExpense } from '@evenhouse/core/contracts/expenses';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { addBill, noticesOf, pay, unpaidBills } from './support/schedules';
import { startTestServer, type TestServer, type TestUser } from './support/server';

let server: TestServer;
let a: TestUser, b: TestUser, c: TestUser;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set('2027-03-01T12:00:00Z');
  [a, b, c] = (await server.newHouse()).members;
});

const on = (id: string | null) => ({ params: { id: id ?? '' } });
const edit = (bill: Bill, changes: object) =>
  c.call(updateBill, { ...on(bill.id), body: { ...bill, ...changes } });
const expenses = async () => (await a.call(listExpenses)).items;

describe('an unpaid bill', () => {
  it('turns overdue at midnight in the house', async () => {
    const { id } = await addBill(a);
    server.clock.set('2027-03-10T22:59:00Z');
    expect((await a.call(getBill, on(id))).status).toBe('upcoming');
    server.clock.set('2027-03-10T23:00:00Z');
    expect((await a.call(getBill, on(id))).status).toBe('overdue');
  });

  it('can be edited, deleted and restored by any member', async () => {
    const bill = await addBill(a);
    const edited = await edit(bill, { name: 'Gas' });
    await expect(edit(bill, { name: 'Late' })).rejects.toMatchObject({
      status: 409,
      details: { current: edited },
    });
    await b.call(deleteBill, on(bill.id));
    expect(await unpaidBills(a)).toEqual([]);
    await expect(pay(a, bill.id)).rejects.toMatchObject({ status: 404 });
    await c.call(restoreBill, on(bill.id));
    expect(await unpaidBills(a)).toMatchObject([{ name: 'Gas' }]);
  });

  it('is added once per clientId', async () => {
    const clientId = randomUUID();
    const [first, second] = await Promise.all([addBill(a, { clientId }), addBill(a, { clientId })]);
    expect(second).toEqual(first);
  });

  it.each([{ remindDaysBefore: 8 }, { amountMinor: 0 }, { dueDate: '2027-02-30' }, { name: ' ' }])(
    'refuses %o',
    async (changes) => {
      const [field] = Object.keys(changes);
      await expect(addBill(a, changes)).rejects.toMatchObject({
        status: 400,
        fields: { [field]: expect.any(String) },
      });
    },
  );
});

describe('Mark paid', () => {
  it('splits the real amount equally as utilities, links both ways and adds April’s bill', async () => {
    const paid = await pay(a, (await addBill(a)).id, { paidBy: b.id, amountMinor: 10_000 });
    expect(paid).toMatchObject({
      status: 'paid',
      paidBy: b.id,
      amountMinor: 10_000,
      plannedMinor: 9000,
    });
    const shares = [3334, 3333, 3333].map((shareMinor) => ({ shareMinor }));
    expect(await expenses()).toMatchObject([
      {
        id: paid.expenseId,
        billId: paid.id,
        title: 'Power',
        payerId: b.id,
        category: 'utilities',
        splitMode: 'equal',
        shares,
      },
    ]);
    expect(await unpaidBills(a)).toMatchObject([
      { id: paid.nextBillId, dueDate: '2027-04-10', amountMinor: 9000, status: 'upcoming' },
    ]);
  });

  it('tells the house, and can be split afterwards, once', async () => {
    const { id } = await pay(a, (await addBill(a, { recurrence: 'none' })).id, { split: false });
    expect(await noticesOf(b, 'bill_paid')).toMatchObject([{ body: 'Ana paid €90.00.' }]);
    expect([await expenses(), await unpaidBills(a)]).toEqual([[], []]);
    server.clock.advance({ days: 3 });
    await Promise.all([a, b].map((member) => member.call(splitBill, { ...on(id), body: {} })));
    expect(await expenses()).toMatchObject([{ billId: id, payerId: a.id, date: '2027-03-01' }]);
  });

  it('makes one payment, one expense and one next bill when two people pay at once', async () => {
    const { id } = await addBill(a);
    const results = await Promise.allSettled([pay(a, id), pay(b, id)]);
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'bill_already_paid' } },
    ]);
    expect([(await expenses()).length, (await unpaidBills(a)).length]).toEqual([1, 1]);
  });

  it('answers a retry with the same payment', async () => {
    const { id } = await addBill(a);
    expect(await pay(a, id)).toEqual(await pay(a, id));
  });

  it.each([
    ['monthly', '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
    ['quarterly', '2026-11-30', ['2027-02-28', '2027-05-30']],
  ])(
    'keeps the anchor of a %s series from %s, through edits too',
    async (recurrence, dueDate, following) => {
      let bill = await addBill(a, { recurrence, dueDate });
      for (const expected of following) {
        await pay(a, bill.id);
        bill = await edit((await unpaidBills(a))[0], { name: 'Renamed' });
        expect(bill.dueDate).toBe(expected);
      }
    },
  );

  it('lists unpaid bills on the first page only, and pages the paid ones', async () => {
    let id: string | null = (await addBill(a)).id;
    for (let month = 0; month < 51; month++)
      id = (await pay(a, id ?? '', { split: false })).nextBillId;
    const first = await b.call(listBills);
    expect(first.items).toHaveLength(51);
    expect(await b.call(listBills, { query: { cursor: first.nextCursor } })).toMatchObject({
      items: [{ dueDate: '2027-03-10' }],
      nextCursor: null,
    });
  });
});

describe('undoing a payment', () => {
  it('is for its payer or an admin, and removes the expense and the untouched next bill', async () => {
    const { id } = await addBill(a);
    for (const member of [b, a]) {
      await pay(b, id, { amountMinor: 12_000 });
      await expect(c.call(undoBillPayment, on(id))).rejects.toMatchObject({ status: 403 });
      await member.call(undoBillPayment, on(id));
      expect(await expenses()).toEqual([]);
      expect(await unpaidBills(a)).toMatchObject([
        { id, amountMinor: 9000, expenseId: null, nextBillId: null },
      ]);
    }
  });

  it('leaves an edited next bill, and paying again adds no second one', async () => {
    const { id } = await pay(a, (await addBill(a)).id);
    await edit((await unpaidBills(a))[0], { amountMinor: 9500 });
    await a.call(undoBillPayment, on(id));
    expect(await unpaidBills(a)).toHaveLength(2);
    await pay(a, id);
    expect(await unpaidBills(a)).toMatchObject([{ dueDate: '2027-04-10', amountMinor: 9500 }]);
  });

  it('lets the series go on when the next bill was deleted first', async () => {
    const { id, nextBillId } = await pay(a, (await addBill(a)).id);
    await a.call(deleteBill, on(nextBillId));
    await a.call(undoBillPayment, on(id));
    await pay(a, id);
    expect(await unpaidBills(a)).toMatchObject([{ dueDate: '2027-04-10' }]);
  });

  it('never leaves more than one successor or live expense, whatever follows', async () => {
    const { id, nextBillId, expenseId } = await pay(a, (await addBill(a)).id);
    const moves = [
      () => pay(a, id),
      () => pay(a, id, { split: false }),
      () => a.call(undoBillPayment, on(id)),
      () => a.call(splitBill, { ...on(id), body: {} }),
      () => a.call(deleteExpense, on(expenseId)),
      () => a.call(restoreExpense, on(expenseId)),
      () => a.call(deleteBill, on(nextBillId)),
      () => a.call(restoreBill, on(nextBillId)),
    ];
    for (const move of fc.sample(fc.constantFrom(...moves), { seed: 4, numRuns: 120 })) {
      await move().catch((refusal) => expect(refusal.status).toBe(409));
      const { items } = await a.call(listBills);
      const paid = items.some((bill) => bill.status === 'paid');
      expect(items.length).toBeLessThanOrEqual(2);
      expect((await expenses()).length).toBeLessThanOrEqual(paid ? 1 : 0);
    }
  });
});
