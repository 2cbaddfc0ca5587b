import { payBill, undoBillPayment } from '@evenhouse/core/contracts/bills';
import {
  createExpense,
  deleteExpense,
  getExpense,
  listExpenses,
  restoreExpense,
  updateExpense,
  type Expense,
} from '@evenhouse/core/contracts/expenses';
import { listHistory } from '@evenhouse/core/contracts/history';
import { listNotifications } from '@evenhouse/core/contracts/notifications';
import { MAX_AMOUNT_MINOR } from '@evenhouse/core/money/limits';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { addBill } from './support/schedules';
import { expenseBody, netsSeenBy, spend } from './support/expenses';
import { startTestServer, type TestServer, type TestUser } from './support/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function threeHousemates(details?: Record<string, string>) {
  const { members } = await server.newHouse(['Ana', 'Ben', 'Cleo'], details);
  return members as [TestUser, TestUser, TestUser];
}

function edit(
  editor: TestUser,
  expense: Expense,
  changes: object,
  query?: Record<string, unknown>,
) {
  return editor.call(updateExpense, {
    params: { id: expense.id },
    query,
    body: { ...expense, ...changes },
  });
}

function moveOut(member: TestUser) {
  return server.app.db.run(
    `UPDATE memberships SET status = 'removed', ended_at = $2 WHERE user_id = $1`,
    [member.id, server.clock.now()],
  );
}

const amountsOf = (expense: Expense) => expense.shares.map((share) => share.shareMinor);

describe('adding an expense', () => {
  it('splits equally, with the odd cent on the first member', async () => {
    const [ana, ben, cleo] = await threeHousemates();
    const expense = await spend(ana, [cleo, ben, ana], { category: undefined });
    expect(amountsOf(expense)).toEqual([334, 333, 333]);
    expect(expense.category).toBe('other');
    expect(await netsSeenBy(ben)).toEqual([666, -333, -333]);
    expect(await ben.call(listExpenses)).toEqual({ items: [expense], nextCursor: null });
  });

  it('keeps the largest amount and weight exact', async () => {
    const [ana, ben] = await threeHousemates({ currency: 'JPY' });
    const { id } = await spend(ana, [], {
      amountMinor: MAX_AMOUNT_MINOR,
      splitMode: 'shares',
      shares: [
        { userId: ben.id, weight: 10_000 },
        { userId: ana.id, weight: 1 },
      ],
    });
    expect(amountsOf(await ana.call(getExpense, { params: { id } }))).toEqual([
      99_990_001, 999_900_009_999,
    ]);
    expect(await netsSeenBy(ana)).toEqual([999_900_009_999, -999_900_009_999, 0]);
  });

  it('refuses bad input beside its field, and stores nothing', async () => {
    const [ana, ben] = await threeHousemates();
    const outsider = await server.newUser('Zed');
    const fiveEach = [ana, ben].map(({ id }) => ({ userId: id, shareMinor: 500 }));
    const cases = [
      ['shares', 'split_sum_mismatch', { amountMinor: 2000, splitMode: 'exact', shares: fiveEach }],
      ['shares', 'split_bad_share', { splitMode: 'exact' }],
      ['shares', 'split_bad_weight', { splitMode: 'shares' }],
      ['shares', 'split_repeated_member', { shares: [{ userId: ana.id }, { userId: ana.id }] }],
      ['shares', 'not_a_member', { shares: [{ userId: outsider.id }] }],
      ['shares', 'invalid_request', { shares: [] }],
      ['payerId', 'not_a_member', { payerId: outsider.id, refund: true }],
      ['amountMinor', 'invalid_request', { amountMinor: 0 }],
      ['amountMinor', 'invalid_request', { amountMinor: 10.5 }],
      ['amountMinor', 'invalid_request', { amountMinor: MAX_AMOUNT_MINOR + 1 }],
      ['title', 'invalid_request', { title: '   ' }],
      ['title', 'invalid_request', { title: 'x'.repeat(61) }],
      ['date', 'invalid_request', { date: '2027-02-30' }],
    ] as const;
    for (const [field, code, changes] of cases) {
      const reply = await ana.send(createExpense, {
        body: { ...expenseBody(ana, [ana, ben]), ...changes },
      });
      expect(reply).toMatchObject({
        status: 400,
        body: { code, fields: { [field]: expect.any(String) } },
      });
    }
    expect((await ana.call(listExpenses)).items).toEqual([]);
    expect(await netsSeenBy(ana)).toEqual([0, 0, 0]);
  });

  it('refuses one that was typed in another currency', async () => {
    const [ana, ben] = await threeHousemates();
    const { status, body } = await ana.send(createExpense, {
      body: expenseBody(ana, [ben], { currency: 'GBP' }),
    });
    expect(status).toBe(409);
    expect(body.message).toContain('entered in GBP, but the house now uses EUR');
  });

  it('counts a repeat once: at the same moment, with other values, and after a deletion', async () => {
    const [ana, ben] = await threeHousemates();
    const body = expenseBody(ana, [ben]);
    const [first, ...twins] = await Promise.all([
      ana.call(createExpense, { body }),
      ana.call(createExpense, { body }),
      ana.call(createExpense, { body }),
    ]);
    expect(twins).toEqual([first, first]);
    expect(await ana.call(createExpense, { body: { ...body, amountMinor: 5 } })).toEqual(first);
    expect(await netsSeenBy(ana)).toEqual([1000, -1000, 0]);

    await ana.call(deleteExpense, { params: { id: first.id } });
    await moveOut(ben);
    expect(await ana.call(createExpense, { body })).toMatchObject({ id: first.id, deleted: true });
    expect(await netsSeenBy(ana)).toEqual([0, 0, 0]);
  });

  it('keeps two authors with the same clientId apart', async () => {
    const [ana, ben] = await threeHousemates();
    const body = expenseBody(ana, [ben]);
    await ana.call(createExpense, { body });
    await ben.call(createExpense, { body });
    expect(await netsSeenBy(ana)).toEqual([2000, -2000, 0]);
  });

  it('turns a refund around, so that a full one cancels its expense', async () => {
    const { members } = await server.newHouse(['Ana', 'Ben', 'Cleo', 'Dev', 'Eva']);
    const [ana] = members as [TestUser];
    await spend(ana, members, { amountMinor: 10_003 });
    await spend(ana, members, { amountMinor: 10_003, refund: true });
    expect(await netsSeenBy(ana)).toEqual([0, 0, 0, 0, 0]);
    await spend(ana, members, { amountMinor: 10_000, refund: true });
    expect(await netsSeenBy(ana)).toEqual([-8000, 2000, 2000, 2000, 2000]);
  });
});

describe('changing an expense', () => {
  it('is for its payer or an admin', async () => {
    const [ana, ben, cleo] = await threeHousemates();
    const expense = await cleo.call(createExpense, { body: expenseBody(ben, [cleo]) });
    const params = { id: expense.id };
    const refusal = { status: 403, code: 'expense_not_yours' };
    await expect(edit(cleo, expense, { amountMinor: 1 })).rejects.toMatchObject(refusal);
    await expect(cleo.call(deleteExpense, { params })).rejects.toMatchObject(refusal);
    await edit(ben, expense, { amountMinor: 700 });
    await ana.call(deleteExpense, { params });
    await expect(cleo.call(restoreExpense, { params })).rejects.toMatchObject(refusal);
    await ben.call(restoreExpense, { params });
    expect(await netsSeenBy(ana)).toEqual([0, 700, -700]);
  });

  it('does not reach an expense of another house', async () => {
    const [ana, ben] = await threeHousemates();
    const [stranger] = await threeHousemates();
    const params = { id: (await spend(ana, [ben])).id };
    for (const endpoint of [getExpense, deleteExpense, restoreExpense]) {
      expect((await stranger.send(endpoint, { params })).status).toBe(404);
    }
    expect((await stranger.call(listHistory, { query: { subjectId: params.id } })).items).toEqual(
      [],
    );
  });

  it('answers a stale edit with the current record', async () => {
    const [ana, ben, cleo] = await threeHousemates();
    const expense = await spend(ben, [cleo]);
    const current = await edit(ben, expense, { amountMinor: 1200 });
    await expect(edit(ana, expense, { amountMinor: 50 })).rejects.toMatchObject({
      status: 409,
      code: 'stale_version',
      details: { current },
    });
    expect(await netsSeenBy(ana)).toEqual([0, 1200, -1200]);
  });

  it('keeps a refund a refund when an edit does not mention it', async () => {
    const [ana, ben] = await threeHousemates();
    const refund = await spend(ana, [ben], { refund: true });
    expect(await edit(ana, refund, { title: 'Deposit', refund: undefined })).toMatchObject({
      refund: true,
    });
  });

  it('moves the balance once, however often it is deleted or restored', async () => {
    const [ana, ben] = await threeHousemates();
    const expense = await spend(ana, [ben]);
    const params = { id: expense.id };
    const [deleted] = await Promise.all([
      ana.call(deleteExpense, { params }),
      ana.call(deleteExpense, { params }),
    ]);
    expect(await netsSeenBy(ana)).toEqual([0, 0, 0]);
    expect((await ana.call(listExpenses)).items).toEqual([]);
    await expect(edit(ana, deleted, { amountMinor: 5 })).rejects.toMatchObject({
      code: 'expense_is_deleted',
    });

    await Promise.all([ana.call(restoreExpense, { params }), ana.call(restoreExpense, { params })]);
    expect(await netsSeenBy(ana)).toEqual([1000, -1000, 0]);
  });

  it('restores the expense of a bill only while that bill is paid and has no other', async () => {
    const [ana] = await threeHousemates();
    const bill = await addBill(ana);
    const onBill = { params: { id: bill.id } };
    const payAndSplit = () =>
      ana.call(payBill, { ...onBill, body: { paidBy: ana.id, split: true } });
    const { expenseId } = await payAndSplit();
    const restore = () => ana.call(restoreExpense, { params: { id: String(expenseId) } });

    await ana.call(undoBillPayment, onBill);
    await expect(restore()).rejects.toMatchObject({ code: 'expense_bill_unpaid' });
    await payAndSplit();
    await expect(restore()).rejects.toMatchObject({ code: 'expense_bill_split_again' });
  });

  it('keeps who did what, with the old and new values', async () => {
    const [ana, ben] = await threeHousemates();
    const expense = await spend(ben, [ana]);
    const params = { id: expense.id };
    const changed = await edit(ana, expense, { title: 'Market', amountMinor: 1250 });
    await edit(ana, changed, {});
    await ben.call(deleteExpense, { params });
    await ben.call(restoreExpense, { params });
    await ana.call(deleteExpense, { params });

    expect((await ben.call(listHistory)).items).toMatchObject([
      { action: 'deleted', actorId: ana.id, stillDeleted: true },
      { action: 'restored', actorId: ben.id },
      { action: 'deleted', actorId: ben.id, stillDeleted: false },
      {
        action: 'changed',
        actorId: ana.id,
        previous: { title: 'Groceries', amountMinor: 1000 },
        values: { title: 'Market', amountMinor: 1250 },
      },
      { action: 'added', actorId: ben.id, previous: null },
    ]);
  });

  it('tells those it touches, and not whoever acted', async () => {
    const [ana, ben, cleo] = await threeHousemates();
    const noticesOf = async (member: TestUser) =>
      (await member.call(listNotifications)).items
        .filter(({ subject }) => subject.type === 'expense')
        .map(({ title, body }) => `${title}: ${body}`);

    const expense = await spend(ana, [ana, ben]);
    expect(await noticesOf(cleo)).toEqual([]);
    await edit(ana, expense, { shares: [{ userId: cleo.id }] });

    expect(await noticesOf(ana)).toEqual([]);
    expect(await noticesOf(ben)).toEqual([
      'Ana changed “Groceries”: Your share of €10.00 is €0.00.',
      'Ana added “Groceries”: Your share of €10.00 is €5.00.',
    ]);
    expect(await noticesOf(cleo)).toEqual([
      'Ana changed “Groceries”: Your share of €10.00 is €10.00.',
    ]);
  });
});

describe('former members', () => {
  async function afterCleoWent() {
    const [ana, ben, cleo] = await threeHousemates();
    const expense = await spend(ana, [ana, ben, cleo], { amountMinor: 900 });
    await moveOut(cleo);
    return { ana, ben, cleo, expense, params: { id: expense.id } };
  }

  it('keep their share when a title is fixed', async () => {
    const { ana, expense } = await afterCleoWent();
    expect((await edit(ana, expense, { title: 'Fixed' })).shares).toEqual(expense.shares);
    expect(await netsSeenBy(ana)).toEqual([600, -300, -300]);
  });

  it('can be newly named only in a refund', async () => {
    const { ana, ben, cleo } = await afterCleoWent();
    const refusal = { status: 400, code: 'expense_names_former_member' };
    await expect(spend(ana, [cleo])).rejects.toMatchObject(refusal);
    await expect(spend(ana, [ana], { payerId: cleo.id })).rejects.toMatchObject(refusal);
    const later = await spend(ana, [ana]);
    await expect(edit(ana, later, { shares: [{ userId: cleo.id }] })).rejects.toMatchObject(
      refusal,
    );

    await spend(ana, [ana, ben, cleo], { amountMinor: 900, refund: true });
    expect(await netsSeenBy(ana)).toEqual([0, 0, 0]);
  });

  it('have their net moved only after a confirmed warning', async () => {
    const { ana, cleo, expense, params } = await afterCleoWent();
    const query = { confirmFormerMember: true };
    const warning = (deltaMinor: number) => ({
      status: 409,
      code: 'former_member_net',
      details: { moves: [{ userId: cleo.id, deltaMinor }] },
    });

    await expect(edit(ana, expense, { amountMinor: 1200 })).rejects.toMatchObject(warning(-100));
    await edit(ana, expense, { amountMinor: 1200 }, query);
    await expect(ana.call(deleteExpense, { params })).rejects.toMatchObject(warning(400));
    await ana.call(deleteExpense, { params, query });
    await expect(ana.call(restoreExpense, { params })).rejects.toMatchObject(warning(-400));
    expect(await netsSeenBy(ana)).toEqual([0, 0, 0]);
    await ana.call(restoreExpense, { params, query });
    expect(await netsSeenBy(ana)).toEqual([800, -400, -400]);
  });
});
