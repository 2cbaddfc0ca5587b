import { randomUUID } from 'node:crypto';
import { updateExpense } from '@evenhouse/core/contracts/expenses';
import { listHistory } from '@evenhouse/core/contracts/history';
import { createSettlement } from '@evenhouse/core/contracts/settlements';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { spend } from './support/expenses';
import { startTestServer, type TestServer, type TestUser } from './support/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const twoHousemates = async () =>
  (await server.newHouse(['Ana', 'Ben'])).members as [TestUser, TestUser];

it('pages through expenses and payments together, newest first', async () => {
  const [ana, ben] = await twoHousemates();
  const ids = [];
  for (let count = 0; count < 52; count++) ids.unshift((await spend(ana, [ben])).id);
  const payment = { fromUserId: ben.id, toUserId: ana.id, amountMinor: 500, date: '2027-03-11' };
  const settlement = await ben.call(createSettlement, {
    body: { ...payment, clientId: randomUUID(), suggested: false },
  });

  const first = await ana.call(listHistory);
  const second = await ana.call(listHistory, { query: { cursor: first.nextCursor } });

  expect(first.items[0]).toMatchObject({ subject: 'settlement', actorId: ben.id, values: payment });
  expect([...first.items, ...second.items].map((entry) => entry.subjectId)).toEqual([
    settlement.id,
    ...ids,
  ]);
});

it('names the new holder of a claimed place in old values too', async () => {
  const [ana, ben] = await twoHousemates();
  const claimant = await server.newUser('Bea');
  const expense = await spend(ben, [ben]);
  await ana.call(updateExpense, {
    params: { id: expense.id },
    body: { ...expense, payerId: ana.id },
  });

  await server.app.db.run('UPDATE memberships SET user_id = $2 WHERE user_id = $1', [
    ben.id,
    claimant.id,
  ]);

  const { items } = await ana.call(listHistory);
  expect(items[0]).toMatchObject({ previous: { payerId: claimant.id } });
  expect(JSON.stringify(items)).not.toContain(ben.id);
});
