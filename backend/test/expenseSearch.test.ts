import {
  deleteExpense,
  listExpenses,
  sumExpenses,
  type ExpenseFilter,
} from '@evenhouse/core/contracts/expenses';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { spend } from './support/expenses';
import { startTestServer, type TestServer, type TestUser } from './support/server';

let server: TestServer;
let ana: TestUser, ben: TestUser, cleo: TestUser;

beforeAll(async () => {
  server = await startTestServer();
  [ana, ben, cleo] = (await server.newHouse()).members as [TestUser, TestUser, TestUser];
  await spend(ana, [ana, ben], { title: 'Café Crème', category: 'fun', date: '2027-01-31' });
  await spend(ben, [ben], { title: 'İSTANBUL Fırın', date: '2027-02-01' });
  await spend(cleo, [ana], { title: 'Straßenfest, 50% off', category: 'fun', date: '2027-02-28' });
  await spend(ana, [cleo], {
    title: 'Cafe deposit',
    refund: true,
    amountMinor: 300,
    date: '2027-03-01',
  });
  const { id } = await spend(ana, [ana], { title: 'Cafe by mistake' });
  await ana.call(deleteExpense, { params: { id } });
});
afterAll(() => server.close());

async function titles(query: ExpenseFilter): Promise<string[]> {
  return (await ana.call(listExpenses, { query })).items.map((expense) => expense.title);
}

describe('searching expenses', () => {
  it.each([
    ['CAFE', ['Cafe deposit', 'Café Crème']],
    ['creme café', ['Café Crème']],
    ['istanbul firin', ['İSTANBUL Fırın']],
    ['strasse', ['Straßenfest, 50% off']],
    ['%', ['Straßenfest, 50% off']],
    ['_', []],
    ['\\', []],
  ])('finds %j', async (q, expected) => {
    expect(await titles({ q })).toEqual(expected);
  });

  it('filters by person, category and dates', async () => {
    expect(await titles({ personId: cleo.id })).toEqual(['Cafe deposit', 'Straßenfest, 50% off']);
    expect(await titles({ payerId: ben.id })).toEqual(['İSTANBUL Fırın']);
    expect(await titles({ from: '2027-02-01', to: '2027-02-28' })).toEqual([
      'Straßenfest, 50% off',
      'İSTANBUL Fırın',
    ]);
    expect(await titles({ q: 'caf', category: 'fun', personId: ben.id })).toEqual(['Café Crème']);
  });

  it('adds the matches up, less refunds', async () => {
    expect(await ana.call(sumExpenses, { query: { q: 'cafe' } })).toEqual({
      count: 2,
      totalMinor: 700,
    });
    expect(await ana.call(sumExpenses, { query: { q: 'yacht' } })).toEqual({
      count: 0,
      totalMinor: 0,
    });
  });
});

describe('paging', () => {
  it('neither repeats nor skips an expense when one arrives between pages', async () => {
    const [solo] = (await server.newHouse(['Solo'])).members as [TestUser];
    for (let number = 1; number <= 55; number++)
      await spend(solo, [solo], { title: String(number) });

    const first = await solo.call(listExpenses);
    await spend(solo, [solo], { title: 'Late' });
    const second = await solo.call(listExpenses, { query: { cursor: first.nextCursor } });

    expect([first.items.length, second.nextCursor]).toEqual([50, null]);
    expect([...first.items, ...second.items].map(({ title }) => Number(title))).toEqual(
      Array.from({ length: 55 }, (_, index) => 55 - index),
    );
  });

  it('refuses a cursor that it did not hand out', async () => {
    await expect(ana.call(listExpenses, { query: { cursor: 'nonsense' } })).rejects.toMatchObject({
      code: 'bad_cursor',
    });
  });
});
