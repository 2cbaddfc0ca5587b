import { splitBill, undoBillPayment, updateBill } from '@evenhouse/core/contracts/bills';
import { listExpenses } from '@evenhouse/core/contracts/expenses';
import { joinHouse } from '@evenhouse/core/contracts/houses';
import { leaveHouse, removeMember } from '@evenhouse/core/contracts/members';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { addBill, pay, unpaidBills } from './support/schedules';
import { startTestServer, type TestHouse, type TestServer, type TestUser } from './support/server';

let server: TestServer;
let house: TestHouse;
let a: TestUser, e: TestUser;

beforeAll(async () => {
  server = await startTestServer({ now: '2027-03-01T12:00:00Z' });
});
afterAll(() => server.close());
beforeEach(async () => {
  house = await server.newHouse(['Ana', 'Ben', 'Cleo', 'Dev', 'Eli']);
  [a, , , , e] = house.members;
});

const ROOMS = [60_000, 55_000, 50_000, 45_000, 40_000];

const byRooms = (rents: number[]) => ({
  splitMode: 'exact',
  shares: rents.map((shareMinor, index) => ({ userId: house.members[index].id, shareMinor })),
});

const addRent = () =>
  addBill(a, { name: 'Rent', amountMinor: 250_000, category: 'rent', ownSplit: byRooms(ROOMS) });

async function latestSplit() {
  const [expense] = (await a.call(listExpenses)).items;
  return [expense.category, expense.shares.map((share) => share.shareMinor)];
}

it('splits rent of 2,500 by its rooms every month, set once', async () => {
  await addRent();
  for (let month = 0; month < 3; month++) {
    await pay(a, (await unpaidBills(a))[0].id);
    expect(await latestSplit()).toEqual(['rent', ROOMS]);
  }
});

it('applies a split by shares to whatever was paid', async () => {
  const shares = [
    { userId: e.id, weight: 1 },
    { userId: a.id, weight: 3 },
  ];
  const { id } = await addBill(a, { ownSplit: { splitMode: 'shares', shares } });
  await pay(a, id, { amountMinor: 10_000 });
  expect(await latestSplit()).toEqual(['utilities', [7500, 2500]]);
});

it('refuses exact amounts that do not add up, and an outsider', async () => {
  await expect(addBill(a, { ownSplit: byRooms(ROOMS) })).rejects.toMatchObject({
    code: 'split_sum_mismatch',
  });
  const shares = [{ userId: (await server.newUser()).id }];
  await expect(addBill(a, { ownSplit: { splitMode: 'equal', shares } })).rejects.toMatchObject({
    code: 'not_a_member',
  });
});

it.each([
  ['left', () => e.call(leaveHouse)],
  [
    'joined',
    async () => (await server.newUser()).call(joinHouse, { body: { code: house.inviteCode } }),
  ],
])('asks for a review once someone has %s, and keeps the reviewed split', async (_how, change) => {
  const rent = await addRent();
  await change();
  await a.call(updateBill, {
    params: { id: rent.id },
    body: { ...rent, name: 'Flat', ownSplit: undefined },
  });
  await expect(pay(a, rent.id)).rejects.toMatchObject({ status: 409, code: 'bill_people_changed' });
  expect(await unpaidBills(a)).toMatchObject([{ id: rent.id }]);

  const rents = [70_000, 65_000, 60_000, 55_000];
  const { nextBillId } = await pay(a, rent.id, { ownSplit: byRooms(rents) });
  await pay(a, nextBillId ?? '');
  expect(await latestSplit()).toEqual(['rent', rents]);
});

it('carries a raised rent on to the next bill, also when it is split afterwards', async () => {
  const { id } = await pay(a, (await addRent()).id, { amountMinor: 255_000, split: false });
  await expect(a.call(splitBill, { params: { id }, body: {} })).rejects.toMatchObject({
    code: 'bill_amount_changed',
  });
  const ownSplit = byRooms(ROOMS.map((rent) => rent + 1000));
  await a.call(splitBill, { params: { id }, body: { ownSplit } });
  expect(await unpaidBills(a)).toMatchObject([{ amountMinor: 255_000, ownSplit }]);
});

it('warns before an undo moves a former member’s balance', async () => {
  const { id } = await pay(a, (await addRent()).id);
  await a.call(removeMember, { params: { userId: e.id } });
  await expect(a.call(undoBillPayment, { params: { id } })).rejects.toMatchObject({
    code: 'former_member_net',
  });
  const undone = await a.call(undoBillPayment, {
    params: { id },
    query: { confirmFormerMember: true },
  });
  expect(undone.status).toBe('upcoming');
});
