import { deleteExpense } from '@evenhouse/core/contracts/expenses';
import { getStatement } from '@evenhouse/core/contracts/statements';
import { afterAll, expect, test } from 'vitest';
import { netsSeenBy, spend } from './support/expenses';
import { startTestServer } from './support/server';
import { settle } from './support/settlements';

const server = await startTestServer();
afterAll(() => server.close());

test('a statement holds what touches the member, newest first, with a running total', async () => {
  const { members } = await server.newHouse();
  const [ana, ben, cleo] = members;
  await spend(ana, members, { date: '2027-03-01' });
  await spend(ana, [cleo], { date: '2027-03-02' });
  await settle(ben, ben, ana, 300, { date: '2027-03-05' });
  await spend(ben, members, { date: '2027-03-03', amountMinor: 600, refund: true });
  await ana.call(deleteExpense, { params: { id: (await spend(ana, members)).id } });

  const { items } = await cleo.call(getStatement, { params: { userId: ben.id } });
  expect(items.map((line) => [line.kind, line.changeMinor, line.runningMinor])).toEqual([
    ['payment', 300, -433],
    ['refund', -400, -733],
    ['expense', -333, -333],
  ]);
});

test('over several pages the total runs from zero to the net', async () => {
  const { members } = await server.newHouse();
  for (let index = 0; index < 60; index += 1) {
    await spend(members[index % 3], members, {
      amountMinor: 100 + index * 7,
      date: `2027-0${1 + (index % 4)}-10`,
    });
  }
  const params = { userId: members[1].id };
  const first = await members[0].call(getStatement, { params });
  const second = await members[0].call(getStatement, {
    params,
    query: { cursor: first.nextCursor },
  });
  const oldestFirst = [...first.items, ...second.items].reverse();
  let total = 0;
  expect(oldestFirst.map((line) => line.runningMinor)).toEqual(
    oldestFirst.map((line) => (total += line.changeMinor)),
  );
  expect([oldestFirst.length, total]).toEqual([60, (await netsSeenBy(members[0]))[1]]);
});
