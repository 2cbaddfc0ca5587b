import { randomUUID } from 'node:crypto';
import { getBalances } from '@evenhouse/core/contracts/balances';
import { createBill, payBill } from '@evenhouse/core/contracts/bills';
import { createChore, listChores } from '@evenhouse/core/contracts/chores';
import { listExpenses } from '@evenhouse/core/contracts/expenses';
import { joinHouse } from '@evenhouse/core/contracts/houses';
import {
  createPersonalInvite,
  mailInvite,
  previewInvite,
  revokePersonalInvite,
} from '@evenhouse/core/contracts/invites';
import {
  addMember,
  changeRole,
  listMembers,
  removeMember,
  renameMember,
} from '@evenhouse/core/contracts/members';
import { createSettlement } from '@evenhouse/core/contracts/settlements';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { netsSeenBy, spend } from './support/expenses';
import { tablesHolding } from './support/tablesHolding';
import { startTestServer, type TestServer, type TestUser } from './support/server';

let server: TestServer;
let ana: TestUser, ben: TestUser;
let dev: { id: string };
let aboutDev: { params: { userId: string } };

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const fresh = (fields: object) => ({ body: { clientId: randomUUID(), ...fields } });
const invite = async () => ({ body: await ana.call(createPersonalInvite, aboutDev) });

/** Dev has no account, but has paid, owed, settled and taken a seat. Nets: −400, −1100, +1500. */
beforeEach(async () => {
  [ana, ben] = (await server.newHouse(['Ana', 'Ben'])).members as [TestUser, TestUser];
  dev = { id: (await ana.call(addMember, fresh({ displayName: 'Dev' }))).userId };
  aboutDev = { params: { userId: dev.id } };
  const day = '2027-03-01';

  await spend(ana, [ana, ben, dev], { amountMinor: 900 });
  const bill = await ana.call(
    createBill,
    fresh({
      name: 'Gas',
      amountMinor: 3000,
      dueDate: day,
      recurrence: 'none',
      remindDaysBefore: 0,
    }),
  );
  await ana.call(payBill, { params: { id: bill.id }, body: { paidBy: dev.id, split: true } });
  await ana.call(
    createSettlement,
    fresh({ fromUserId: ben.id, toUserId: dev.id, amountMinor: 200, date: day }),
  );
  await ana.call(
    createChore,
    fresh({
      name: 'Bins',
      frequency: 'weekly',
      startDate: day,
      rotation: [dev.id, ana.id, ben.id],
      skipped: [],
    }),
  );
});

test('a name-only member is added once, can be renamed, and never becomes admin', async () => {
  const request = fresh({ displayName: 'Eve' });
  expect(await ana.call(addMember, request)).toEqual(await ana.call(addMember, request));

  const body = { displayName: 'Devi', role: 'admin' };
  expect(await ana.call(renameMember, { ...aboutDev, body })).toMatchObject({
    displayName: 'Devi',
    role: 'member',
  });
  expect((await ana.send(changeRole, { ...aboutDev, body })).body.code).toBe('admin_needs_account');
  for (const endpoint of [renameMember, createPersonalInvite]) {
    expect((await ana.send(endpoint, { params: { userId: ben.id }, body })).body.code).toBe(
      'member_has_account',
    );
  }
});

test('a newcomer claims the place with its whole history, also in a full house', async () => {
  for (let guest = 0; guest < 9; guest++)
    await ana.call(addMember, fresh({ displayName: 'Guest' }));
  const [paid, pending] = (await ana.call(getBalances)).transfers;
  await ana.call(createSettlement, fresh({ ...paid, date: '2027-03-02', suggested: true }));

  const claimant = await server.newUser('Devika');
  const request = await invite();
  expect(await claimant.call(previewInvite, request)).toMatchObject({
    alreadyMember: false,
    place: { displayName: 'Dev', netMinor: 400 },
  });
  await claimant.call(joinHouse, request);

  expect((await ana.call(listMembers)).items[2]).toMatchObject({
    userId: claimant.id,
    displayName: 'Devika',
    nameOnly: false,
  });
  expect((await ana.call(getBalances)).transfers).toEqual([{ ...pending, toUserId: claimant.id }]);
  expect((await ana.call(listChores)).items[0]?.assigneeId).toBe(claimant.id);
  expect(await tablesHolding(server, dev.id)).toEqual(['users']);
});

test.each(['a member', 'a former member'])(
  'when %s claims it, the two places merge and the nets add up',
  async (who) => {
    if (who === 'a former member') await ana.call(removeMember, { params: { userId: ben.id } });
    await ben.call(joinHouse, await invite());

    expect(await netsSeenBy(ben)).toEqual([-400, 400]);
    const { items } = await ben.call(listExpenses);
    expect(items.find(({ title }) => title === 'Gas')).toMatchObject({
      payerId: ben.id,
      shares: [
        { userId: ana.id, shareMinor: 1000 },
        { userId: ben.id, shareMinor: 2000 },
      ],
    });
    expect((await ben.call(listChores)).items[0]?.assigneeId).toBe(ben.id);
    expect(await tablesHolding(server, dev.id)).toEqual(['users']);
  },
);

test('a personal invite works once, also for two people at the same moment', async () => {
  const request = await invite();
  const claimants = [await server.newUser(), await server.newUser()];
  const replies = await Promise.all(claimants.map((claimant) => claimant.send(joinHouse, request)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 404]);
});

test.each([
  ['has expired', async () => server.clock.advance({ days: 7 }), 'code_expired'],
  ['is revoked', () => ana.call(revokePersonalInvite, aboutDev), 'invite_unknown'],
  ['is replaced', invite, 'invite_unknown'],
  ['has lost its member', () => ana.call(removeMember, aboutDev), 'invite_unknown'],
])('a personal invite that %s is refused', async (_why, spoil, code) => {
  const request = await invite();
  await spoil();
  expect((await ben.send(joinHouse, request)).body.code).toBe(code);
});

test('a personal invite can be mailed', async () => {
  const { body } = await invite();
  await ana.call(mailInvite, { body: { userId: dev.id, email: 'dev@example.test' } });
  expect((await server.inbox.take('dev@example.test')).text).toContain(`/join/${body.code}`);
});
