import { randomUUID } from 'node:crypto';
import {
  CATEGORIES,
  deleteExpense,
  restoreExpense,
  updateExpense,
  type Expense,
} from '@evenhouse/core/contracts/expenses';
import { createSettlement } from '@evenhouse/core/contracts/settlements';
import { getStats } from '@evenhouse/core/contracts/stats';
import { sum } from '@evenhouse/core/money/split';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { grantPremium } from '../src/services/premium';
import { expenseBody, spend } from './support/expenses';
import { startTestServer, type TestServer, type TestUser } from './support/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ now: '2027-03-10T12:00:00Z' });
});
afterAll(() => server.close());

async function premiumHouse(details?: Record<string, string>) {
  const { id, members } = await server.newHouse(undefined, details);
  await grantPremium(server.app.db, members[0]!.id);
  return { id, members, ana: members[0]!, ben: members[1]! };
}

const statsOf = (user: TestUser, to: string, months: number) =>
  user.call(getStats, { query: { to, months } });

test('settlements do not count, and a refund is subtracted even below zero', async () => {
  const { ana, ben } = await premiumHouse();
  await spend(ana, [ana, ben], { amountMinor: 3000, date: '2027-02-28' });
  await spend(ana, [ana], { amountMinor: 5000, category: 'rent' });
  await spend(ana, [ben], { amountMinor: 700, category: 'fun', refund: true });
  const payment = { fromUserId: ben.id, toUserId: ana.id, amountMinor: 100, suggested: false };
  await ana.call(createSettlement, {
    body: { ...payment, clientId: randomUUID(), date: '2027-03-10' },
  });

  const stats = await statsOf(ana, '2027-03', 1);
  expect(stats).toMatchObject({ months: ['2027-03'], totalMinor: 4300, previousMinor: 3000 });
  expect(stats.categories.find(({ category }) => category === 'fun')?.totalMinor).toBe(-700);
  expect(stats.members).toEqual([
    { userId: ana.id, shareMinor: 5000 },
    { userId: ben.id, shareMinor: -700 },
  ]);
});

test('an expense dated 1 August counts in August, also in Los Angeles', async () => {
  const { ana } = await premiumHouse({ timeZone: 'America/Los_Angeles' });
  await spend(ana, [ana], { date: '2026-08-01' });
  expect(await statsOf(ana, '2026-08', 1)).toMatchObject({ totalMinor: 1000, previousMinor: 0 });
});

test('premium is personal, and a period is at most 24 real months', async () => {
  const { ana, ben } = await premiumHouse();
  await expect(statsOf(ben, '2027-03', 1)).rejects.toMatchObject({ status: 402 });
  await expect(statsOf(ana, '2027-03', 25)).rejects.toMatchObject({ status: 400 });
  await expect(statsOf(ana, '2027-13', 1)).rejects.toMatchObject({ status: 400 });
  expect((await statsOf(ana, '1970-01', 24)).months[0]).toBe('1968-02');
});

const MONTHS = ['2026-10', '2026-11', '2026-12', '2027-01', '2027-02', '2027-03'];

const step = fc.record({
  action: fc.constantFrom('add', 'add', 'edit', 'edit', 'delete', 'restore'),
  pick: fc.nat(),
  among: fc.subarray([0, 1, 2], { minLength: 1 }),
  values: fc.record({
    amountMinor: fc.integer({ min: 1, max: 1e12 }),
    category: fc.constantFrom(...CATEGORIES),
    refund: fc.constantFrom(false, false, true),
    date: fc
      .tuple(fc.constantFrom(...MONTHS), fc.constantFrom('01', '28'))
      .map((parts) => parts.join('-')),
  }),
});

test('statistics equal the raw expenses through edits, deletions and restores', async () => {
  const steps = fc.array(step, { minLength: 12, maxLength: 24 });
  const property = fc.asyncProperty(steps, async (script) => {
    const { id, ana, members } = await premiumHouse();
    const expenses: Expense[] = [];
    for (const { action, pick, among, values } of script) {
      const sharing = among.map((index) => members[index]!);
      const index = pick % expenses.length;
      const target = expenses[index];
      if (action === 'add' || !target) {
        expenses.push(await spend(ana, sharing, values));
        continue;
      }
      const params = { id: target.id };
      const body = { ...expenseBody(ana, sharing, values), version: target.version };
      if (action === 'delete') expenses[index] = await ana.call(deleteExpense, { params });
      else if (target.deleted) expenses[index] = await ana.call(restoreExpense, { params });
      else expenses[index] = await ana.call(updateExpense, { params, body });
    }

    type Share = { month: string; category: string; userId: string; minor: number };
    const shares = await server.app.db.many<Share>(
      `SELECT to_char(date, 'YYYY-MM') AS month, category, user_id AS "userId",
         CASE WHEN refund THEN -share_minor ELSE share_minor END AS minor
       FROM expenses e JOIN expense_shares ON expense_id = e.id
       WHERE e.house_id = $1 AND NOT deleted`,
      [id],
    );
    const total = (months: string[], matches: (share: Share) => boolean = () => true) =>
      sum(shares.filter((s) => months.includes(s.month) && matches(s)).map((s) => s.minor));
    const [previous, months] = [MONTHS.slice(1, 3), MONTHS.slice(3, 5)];

    const stats = await statsOf(ana, '2027-02', 2);
    expect({ ...stats, members: new Set(stats.members) }).toEqual({
      months,
      totalMinor: total(months),
      previousMinor: total(previous),
      categories: CATEGORIES.map((category) => {
        const inCategory = (share: Share) => share.category === category;
        return {
          category,
          totalMinor: total(months, inCategory),
          previousMinor: total(previous, inCategory),
          monthlyMinor: months.map((month) => total([month], inCategory)),
        };
      }),
      members: new Set(
        members
          .map((m) => ({ userId: m.id, shareMinor: total(months, (s) => s.userId === m.id) }))
          .filter(({ shareMinor }) => shareMinor !== 0),
      ),
    });
  });
  await fc.assert(property, { seed: 6, numRuns: 12 });
});
