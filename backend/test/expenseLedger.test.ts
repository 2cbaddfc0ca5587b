import {
  deleteExpense,
  listExpenses,
  restoreExpense,
  updateExpense,
  CATEGORIES,
  type Expense,
} from '@evenhouse/core/contracts/expenses';
import { MAX_AMOUNT_MINOR } from '@evenhouse/core/money/limits';
import { sum } from '@evenhouse/core/money/split';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { mergeExpensePlaces } from '../src/models/expenseMerge';
import { purgeExpenses } from '../src/models/expenseWrites';
import { netsSeenBy, spend } from './support/expenses';
import { startTestServer, type TestServer, type TestUser } from './support/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** The kept monthly totals that differ from a sum over the raw rows. */
function driftedTotals(houseId: string): Promise<unknown[]> {
  return server.app.db.many(
    `WITH live AS (
       SELECT *, date_trunc('month', date::timestamp)::date AS month,
         CASE WHEN refund THEN -1 ELSE 1 END AS sign
       FROM expenses WHERE house_id = $1 AND NOT deleted
     )
     SELECT month, name FROM (
       SELECT month, category, sign * amount_minor FROM live
       UNION ALL SELECT month, user_id::text, sign * share_minor
         FROM live JOIN expense_shares ON expense_id = id
       UNION ALL SELECT month, category, -total_minor FROM monthly_category_totals WHERE house_id = $1
       UNION ALL SELECT month, user_id::text, -share_minor FROM monthly_member_totals WHERE house_id = $1
     ) amounts (month, name, minor) GROUP BY month, name HAVING sum(minor) <> 0`,
    [houseId],
  );
}

function netByFormula(userId: string, expenses: Expense[]): number {
  return sum(
    expenses.map(({ payerId, amountMinor, shares, refund }) => {
      const paid = payerId === userId ? amountMinor : 0;
      const own = shares.find((share) => share.userId === userId)?.shareMinor ?? 0;
      return refund ? own - paid : paid - own;
    }),
  );
}

it('keeps nets and monthly totals equal to the formula through any run of changes', async () => {
  const house = await server.newHouse(['Ana', 'Ben', 'Cleo', 'Dev'], {
    timeZone: 'America/Los_Angeles',
  });
  const [ana] = house.members as [TestUser];
  const anyone = fc.constantFrom(...house.members.map(({ id }) => id));
  const step = fc.record({
    action: fc.constantFrom('add', 'edit', 'delete', 'restore'),
    target: fc.nat(),
    values: fc.record({
      amountMinor: fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
      refund: fc.boolean(),
      payerId: anyone,
      date: fc.constantFrom('2027-07-31', '2027-08-01', '2027-08-31', '2028-01-01'),
      category: fc.constantFrom(...CATEGORIES),
      splitMode: fc.constantFrom('equal', 'shares'),
      shares: fc.uniqueArray(
        fc.record({ userId: anyone, weight: fc.integer({ min: 1, max: 9 }) }),
        { minLength: 1, selector: (share) => share.userId },
      ),
    }),
  });

  const ledger = [await spend(ana, house.members)];
  for (const { action, target, values } of fc.sample(step, { seed: 2027, numRuns: 80 })) {
    const index = target % ledger.length;
    const { id, deleted, ...stored } = ledger[index] as Expense;
    const params = { id };
    if (action === 'add') ledger.push(await spend(ana, [], values));
    else if (action === 'delete') ledger[index] = await ana.call(deleteExpense, { params });
    else if (action === 'restore' || deleted)
      ledger[index] = await ana.call(restoreExpense, { params });
    else ledger[index] = await ana.call(updateExpense, { params, body: { ...stored, ...values } });

    const { items } = await ana.call(listExpenses);
    const nets = await netsSeenBy(ana);
    expect(nets).toEqual(house.members.map((member) => netByFormula(member.id, items)));
    expect(sum(nets)).toBe(0);
    expect(await driftedTotals(house.id)).toEqual([]);
  }

  await purgeExpenses(server.app.db, house.id, ledger);
  expect((await ana.call(listExpenses)).items).toEqual([]);
  expect(await driftedTotals(house.id)).toEqual([]);
});

it('adds two merged places up without moving anyone else', async () => {
  const house = await server.newHouse();
  const [ana, ben, cleo] = house.members as [TestUser, TestUser, TestUser];
  await spend(ana, [ana, ben], { payerId: ben.id });
  await spend(ana, [], {
    splitMode: 'shares',
    shares: house.members.map(({ id }) => ({ userId: id, weight: 2 })),
  });

  await mergeExpensePlaces(server.app.db, house.id, ben.id, cleo.id);

  expect((await ana.call(listExpenses)).items).toMatchObject([
    {
      splitMode: 'exact',
      shares: [
        { userId: ana.id, shareMinor: 334, weight: null },
        { userId: cleo.id, shareMinor: 666, weight: null },
      ],
    },
    {
      splitMode: 'equal',
      payerId: cleo.id,
      shares: [
        { userId: ana.id, shareMinor: 500 },
        { userId: cleo.id, shareMinor: 500 },
      ],
    },
  ]);
  expect(await driftedTotals(house.id)).toEqual([]);
});
