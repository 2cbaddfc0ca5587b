import { randomUUID } from 'node:crypto';
import { getBalances } from '@evenhouse/core/contracts/balances';
import { listNotifications } from '@evenhouse/core/contracts/notifications';
import { listSettlements, sendNudge, undoSettlement } from '@evenhouse/core/contracts/settlements';
import { afterAll, describe, expect, test } from 'vitest';
import { netsSeenBy } from './support/expenses';
import { startTestServer, type TestUser } from './support/server';
import { lend, settle } from './support/settlements';

const server = await startTestServer({ now: '2027-03-12T10:00:00Z' });
afterAll(() => server.close());

const suggested = { suggested: true };

/** Ana +30, Ben −10, Cleo −20. */
async function indebtedHouse() {
  const [ana, ben, cleo] = (await server.newHouse()).members;
  await lend(ana, ben, 1000);
  await lend(ana, cleo, 2000);
  return { ana, ben, cleo };
}

async function planOf(members: TestUser[]) {
  const name = (id: string) => members.find((member) => member.id === id)?.name;
  const { transfers } = await members[0].call(getBalances);
  return transfers.map(
    (each) => `${name(each.fromUserId)}→${name(each.toUserId)} ${each.amountMinor}`,
  );
}

async function noticesOf(user: TestUser, prefix: string) {
  const { items } = await user.call(listNotifications);
  return items.filter(({ kind }) => kind.startsWith(prefix)).map(({ body }) => body);
}

describe('suggested transfers', () => {
  test('paying one leaves the others as they are, until something else changes the nets', async () => {
    const { members } = await server.newHouse(['A', 'B', 'C', 'D', 'E']);
    const [a, b, c, d, e] = members;
    await lend(a, c, 50);
    await lend(a, d, 50);
    await lend(b, d, 10);
    await lend(b, e, 80);
    expect(await planOf(members)).toEqual(['E→A 80', 'D→B 60', 'C→B 30', 'C→A 20']);

    await settle(c, c, a, 20, suggested);
    expect(await planOf(members)).toEqual(['E→A 80', 'D→B 60', 'C→B 30']);

    await lend(b, c, 1);
    expect(await planOf(members)).toEqual(['E→B 80', 'D→A 60', 'C→A 20', 'C→B 11']);
  });

  test('sender and receiver marking one paid at once record it once', async () => {
    const { ana, ben } = await indebtedHouse();
    const results = await Promise.allSettled(
      [ana, ben].map((each) => settle(each, ben, ana, 1000, suggested)),
    );
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { status: 409, code: 'already_recorded' } },
    ]);
    expect(await netsSeenBy(ana)).toEqual([2000, 0, -2000]);
  });

  test('an equal payment of last month is no twin, and the payment can be recorded anyway', async () => {
    const { ana, ben } = await indebtedHouse();
    await settle(ben, ben, ana, 1000, suggested);
    server.clock.advance({ days: 30 });
    await lend(ana, ben, 1500);
    await expect(settle(ben, ben, ana, 1000, suggested)).rejects.toMatchObject({
      status: 409,
      code: 'balances_changed',
    });
    await settle(ben, ben, ana, 1000);
    expect(await netsSeenBy(ana)).toEqual([2500, -500, -2000]);
  });
});

describe('recording and undoing', () => {
  test('a repeat answers with the first record, also after an undo', async () => {
    const { ana, ben } = await indebtedHouse();
    const again = () => settle(ben, ben, ana, 1000, { ...suggested, clientId });
    const clientId = randomUUID();
    const first = await again();
    expect(await again()).toEqual(first);
    await ben.call(undoSettlement, { params: { id: first.id } });
    await ben.call(undoSettlement, { params: { id: first.id } });
    expect(await again()).toEqual({ ...first, deleted: true });
    expect(await netsSeenBy(ana)).toEqual([3000, -1000, -2000]);
    expect((await ana.call(listSettlements)).items).toEqual([]);
  });

  test('only the two people or an admin may, and the two are told', async () => {
    const { ana, ben, cleo } = await indebtedHouse();
    await expect(settle(cleo, ben, ana, 100)).rejects.toMatchObject({ status: 403 });
    const { id } = await settle(ben, ben, ana, 100);
    await expect(cleo.call(undoSettlement, { params: { id } })).rejects.toMatchObject({
      status: 403,
    });
    await settle(ana, cleo, ben, 250);
    expect(await noticesOf(ana, 'settlement')).toEqual(['Ben paid Ana €1.00.']);
    expect(await noticesOf(ben, 'settlement')).toEqual(['Cleo paid Ben €2.50.']);
    expect(await noticesOf(cleo, 'settlement')).toEqual(['Cleo paid Ben €2.50.']);
  });

  test('a payment to oneself or to an outsider is refused', async () => {
    const { ana } = await indebtedHouse();
    await expect(settle(ana, ana, ana, 100)).rejects.toMatchObject({
      fields: { toUserId: 'Choose two different people.' },
    });
    await expect(settle(ana, ana, await server.newUser(), 100)).rejects.toMatchObject({
      code: 'not_a_member',
    });
  });

  test("a former member's balance can be settled, and undoing that asks first", async () => {
    const { ana, ben } = await indebtedHouse();
    await ana.send({ method: 'delete', path: `/houses/:houseId/members/${ben.id}` });
    const params = { id: (await settle(ana, ben, ana, 1000, suggested)).id };
    await expect(ana.call(undoSettlement, { params })).rejects.toMatchObject({
      code: 'former_member_net',
    });
    expect(await netsSeenBy(ana)).toEqual([2000, 0, -2000]);
    await ana.call(undoSettlement, { params, query: { confirmFormerMember: true } });
    expect(await netsSeenBy(ana)).toEqual([3000, -1000, -2000]);
  });
});

test('only the one who is owed forgives, and no more than the debt', async () => {
  const { ana, ben } = await indebtedHouse();
  const forgiven = { forgiven: true };
  await expect(settle(ben, ben, ana, 1000, forgiven)).rejects.toMatchObject({
    code: 'forgive_not_yours',
  });
  await expect(settle(ana, ben, ana, 1001, forgiven)).rejects.toMatchObject({
    code: 'forgive_too_much',
  });
  await settle(ana, ben, ana, 1000, forgiven);
  expect((await ben.call(listSettlements)).items).toMatchObject([
    { forgiven: true, amountMinor: 1000 },
  ]);
  expect(await netsSeenBy(ana)).toEqual([2000, 0, -2000]);
});

test('the person owed can nudge each debtor once a day', async () => {
  const { ana, ben, cleo } = await indebtedHouse();
  const nudge = (from: TestUser, to: TestUser) => from.call(sendNudge, { body: { userId: to.id } });
  await expect(nudge(ben, cleo)).rejects.toMatchObject({ code: 'nudge_not_owed' });
  await nudge(ana, ben);
  await nudge(ana, cleo);
  await expect(nudge(ana, ben)).rejects.toMatchObject({ code: 'nudge_already_sent' });
  server.clock.advance({ days: 1 });
  await nudge(ana, ben);
  expect(await noticesOf(ben, 'nudge')).toEqual(
    Array(2).fill('Please send the €10.00 when you get a moment.'),
  );
});
