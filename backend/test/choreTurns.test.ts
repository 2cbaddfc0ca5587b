import { randomUUID } from 'node:crypto';
import { deleteAbsence, listAbsences } from '@evenhouse/core/contracts/absences';
import {
  deleteChore,
  handOverChore,
  undoCompletion,
  type Chore,
} from '@evenhouse/core/contracts/chores';
import { joinHouse } from '@evenhouse/core/contracts/houses';
import { createPersonalInvite } from '@evenhouse/core/contracts/invites';
import { addMember, leaveHouse, removeMember } from '@evenhouse/core/contracts/members';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  addBill,
  addChore,
  choreSeenBy,
  goAway,
  noticesOf,
  pay,
  tapDone,
  unpaidBills,
} from './support/schedules';
import { startTestServer, type TestHouse, type TestServer, type TestUser } from './support/server';

let server: TestServer;
let house: TestHouse;
let a: TestUser, b: TestUser, c: TestUser;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set('2027-02-27T12:00:00Z');
  house = await server.newHouse();
  [a, b, c] = house.members;
});

/** B's turn, due on 8 March. */
const turnOfB = async () => tapDone(a, await addChore([a, b, c]));

const handOver = (from: TestUser, { id, nextDue }: Chore, to: TestUser) =>
  from.call(handOverChore, { params: { id }, body: { dueDate: nextDue, toUserId: to.id } });

describe('moving in and out', () => {
  it.each([
    ['leaves', () => b.call(leaveHouse)],
    ['is removed', () => a.call(removeMember, { params: { userId: b.id } })],
  ])('makes it C’s turn, and tells C, when B %s on B’s turn', async (_how, go) => {
    const chore = await turnOfB();
    await go();
    expect(await choreSeenBy(c, chore)).toMatchObject({
      assigneeId: c.id,
      rotation: [a.id, c.id],
      nextDue: '2027-03-08',
    });
    expect(await noticesOf(c, 'chore_turn')).toHaveLength(1);
  });

  it('leaves it B’s turn when A goes', async () => {
    const chore = await turnOfB();
    await a.call(leaveHouse);
    expect(await choreSeenBy(c, chore)).toMatchObject({ assigneeId: b.id, rotation: [b.id, c.id] });
  });

  it('does not give a turn back to someone who has gone', async () => {
    const { id, lastCompletion } = await tapDone(b, await turnOfB());
    await b.call(leaveHouse);
    const undone = await a.call(undoCompletion, {
      params: { id, completionId: lastCompletion?.id ?? '' },
    });
    expect(undone).toMatchObject({ assigneeId: c.id, nextDue: '2027-03-08' });
  });

  it('puts a newcomer at the end of each rotation that held every member', async () => {
    const [full, partial] = [await addChore([a, c, b]), await addChore([a, b])];
    const d = await server.newUser('Dev');
    await d.call(joinHouse, { body: { code: house.inviteCode } });
    expect((await choreSeenBy(a, full)).rotation).toEqual([a.id, c.id, b.id, d.id]);
    expect(await choreSeenBy(a, partial)).toEqual(partial);
  });
});

describe('claiming a name-only place', () => {
  it.each([
    ['as a newcomer', () => server.newUser('Dev'), 1],
    ['as a member, which merges two places', async () => c, 3],
  ])('keeps its turn, away dates and bill shares %s', async (_how, findClaimant, weight) => {
    const { userId } = await a.call(addMember, {
      body: { clientId: randomUUID(), displayName: 'Dev' },
    });
    const chore = await addChore([a], { rotation: [userId, a.id, c.id] });
    await tapDone(a, await addChore([a], { rotation: [userId] })).then(({ id }) =>
      a.call(deleteChore, { params: { id } }),
    );
    await goAway(a, '2027-05-01', '2027-05-09', { userId });
    const shares = [
      { userId, weight: 1 },
      { userId: c.id, weight: 2 },
    ];
    await pay(a, (await addBill(a, { ownSplit: { splitMode: 'shares', shares } })).id, {
      paidBy: userId,
    });

    const { code } = await a.call(createPersonalInvite, { params: { userId } });
    const claimant = await findClaimant();
    await claimant.call(joinHouse, { body: { code } });
    expect(await choreSeenBy(a, chore)).toMatchObject({
      assigneeId: claimant.id,
      rotation: [...new Set([claimant.id, a.id, c.id])],
    });
    expect((await a.call(listAbsences)).items).toMatchObject([{ userId: claimant.id }]);
    const { ownSplit } = await pay(a, (await unpaidBills(a))[0].id);
    expect(ownSplit?.shares.find((share) => share.userId === claimant.id)?.weight).toBe(weight);
  });
});

describe('away dates', () => {
  it('pass the turn on, and cancelling them gives it back', async () => {
    const chore = await turnOfB();
    const { id } = await goAway(b, '2027-03-06', '2027-03-08');
    expect(await choreSeenBy(a, chore)).toMatchObject({ assigneeId: c.id, currentIndex: 2 });
    expect(await noticesOf(c, 'chore_turn')).toHaveLength(1);
    await b.call(deleteAbsence, { params: { id } });
    expect(await choreSeenBy(a, chore)).toEqual(chore);
  });

  it('are your own to set, or an admin’s', async () => {
    const refusal = { status: 403, code: 'away_not_yours' };
    await expect(goAway(b, '2027-03-06', '2027-03-08', { userId: c.id })).rejects.toMatchObject(
      refusal,
    );
    const absence = await goAway(a, '2027-03-06', '2027-03-08', { userId: c.id });
    await expect(b.call(deleteAbsence, { params: { id: absence.id } })).rejects.toMatchObject(
      refusal,
    );
    expect((await b.call(listAbsences)).items).toEqual([absence]);
  });

  it('are added once per clientId, and leave the list when they are over', async () => {
    const clientId = randomUUID();
    for (const lastDay of ['2027-03-08', '2027-03-20'])
      await goAway(b, '2027-03-06', lastDay, { clientId });
    server.clock.set('2027-03-09T12:00:00Z');
    expect((await a.call(listAbsences)).items).toEqual([]);
  });

  it.each([
    ['2027-03-08', '2027-03-06'],
    ['2027-02-01', '2027-02-26'],
  ])('refuse %s to %s', async (firstDay, lastDay) => {
    await expect(goAway(b, firstDay, lastDay)).rejects.toMatchObject({
      status: 400,
      fields: { lastDay: expect.any(String) },
    });
  });
});

describe('handing a turn over', () => {
  it('tells the receiver and keeps the order', async () => {
    const handed = await handOver(b, await turnOfB(), a);
    expect(handed).toMatchObject({
      assigneeId: a.id,
      currentIndex: 1,
      rotation: [a.id, b.id, c.id],
    });
    expect(await noticesOf(a, 'chore_handed')).toMatchObject([{ title: 'Ben handed you a turn' }]);
    expect(await tapDone(a, handed)).toMatchObject({ assigneeId: c.id, handedToId: null });
  });

  it('can be taken back by the giver', async () => {
    const chore = await turnOfB();
    expect(await handOver(b, await handOver(b, chore, c), b)).toEqual(chore);
  });

  it('is refused for another member’s turn, an outsider, or someone who is away', async () => {
    const chore = await turnOfB();
    await expect(handOver(c, chore, a)).rejects.toMatchObject({ code: 'chore_not_your_turn' });
    await expect(handOver(b, chore, await server.newUser())).rejects.toMatchObject({
      code: 'not_a_member',
    });
    await goAway(c, '2027-03-08', '2027-03-08');
    await expect(handOver(b, chore, c)).rejects.toMatchObject({ code: 'chore_receiver_away' });
  });
});
