import { randomUUID } from 'node:crypto';
import { getHouse, joinHouse } from '@evenhouse/core/contracts/houses';
import {
  addMember,
  changeRole,
  leaveHouse,
  listMembers,
  removeMember,
} from '@evenhouse/core/contracts/members';
import { createSettlement } from '@evenhouse/core/contracts/settlements';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { netsSeenBy, spend } from './support/expenses';
import { startTestServer, type TestHouse, type TestServer, type TestUser } from './support/server';
import { connectSocket } from './support/socket';

let server: TestServer;
let house: TestHouse;
let ana: TestUser, ben: TestUser, cleo: TestUser;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(moveIn);

async function moveIn() {
  house = await server.newHouse(['Ana', 'Ben', 'Cleo']);
  [ana, ben, cleo] = house.members as [TestUser, TestUser, TestUser];
}

const about = ({ id }: { id: string }, body?: object) => ({ params: { userId: id }, body });

async function roster(reader: TestUser) {
  return (await reader.call(listMembers)).items.map(
    ({ displayName, role }) => `${displayName}: ${role}`,
  );
}

test('a balance either way blocks leaving and shows the amount, until it is forgiven', async () => {
  await spend(ana, [ana, ben]);
  expect((await ben.send(leaveHouse)).body).toMatchObject({
    message: 'You still owe €5.00. Settle up before you leave.',
    details: { netMinor: -500 },
  });
  expect((await ana.send(leaveHouse)).body.message).toMatch(/still owed €5.00/);

  const debt = { fromUserId: ben.id, toUserId: ana.id, amountMinor: 500 };
  await ana.call(createSettlement, {
    body: { ...debt, clientId: randomUUID(), date: '2027-03-11', forgiven: true },
  });
  await ana.call(leaveHouse);
  expect(await roster(ben)).toEqual(['Former member: member', 'Ben: admin', 'Cleo: member']);
});

test('leaving while an expense is added never leaves with a debt', async () => {
  for (let round = 0; round < 8; round++, await moveIn()) {
    const actions = [() => ben.call(leaveHouse), () => spend(ana, [ben])];
    const outcomes = await Promise.allSettled(
      (round % 2 ? actions : actions.reverse()).map((act) => act()),
    );
    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  }
});

test('when the last two admins leave together, the next member takes over', async () => {
  await ana.call(changeRole, about(ben, { role: 'admin' }));
  await Promise.all([ana.call(leaveHouse), ben.call(leaveHouse)]);
  expect((await roster(cleo)).sort()).toEqual([
    'Cleo: admin',
    'Former member 1: member',
    'Former member 2: member',
  ]);
});

test('when everyone leaves together, the last account is asked to delete the house instead', async () => {
  await ana.call(addMember, { body: { clientId: randomUUID(), displayName: 'Dev' } });
  const replies = await Promise.all(house.members.map((member) => member.send(leaveHouse)));
  expect(replies.flatMap(({ body }) => body.code ?? [])).toEqual(['last_account']);
});

test('a house always keeps an admin', async () => {
  expect((await ana.send(changeRole, about(ana, { role: 'member' }))).body.code).toBe('last_admin');
  expect((await ana.send(removeMember, about(ana))).body.code).toBe('remove_self');
  expect((await ben.send(changeRole, about(ben, { role: 'admin' }))).body.code).toBe('admin_only');

  await ana.call(changeRole, about(ben, { role: 'admin' }));
  const replies = await Promise.all([
    ana.send(removeMember, about(ben)),
    ben.send(removeMember, about(ana)),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 404]);
});

test('a removed member loses access at once, and the code that they knew stops working', async () => {
  const [removed, staying] = [
    await connectSocket(server.url, ben.token),
    await connectSocket(server.url, ana.token),
  ];
  await ana.call(removeMember, about(ben));
  await staying.say(house.id, 'Just us now');

  await expect(removed.say(house.id, 'Hello?')).rejects.toMatchObject({ code: 'house_not_found' });
  expect(removed.heard('message:new')).toEqual([]);
  expect(removed.heard('user:changed')).toContainEqual({
    resources: expect.arrayContaining(['house']),
  });
  expect((await ben.send(getHouse)).status).toBe(404);
  expect((await ben.send(joinHouse, { body: { code: house.inviteCode } })).body.code).toBe(
    'invite_unknown',
  );
  removed.close();
  staying.close();
});

test('someone who rejoins has their place and balance back, as a member and the newest', async () => {
  await ana.call(changeRole, about(ben, { role: 'admin' }));
  await spend(cleo, [ben]);
  await ana.call(removeMember, about(ben));
  expect(await netsSeenBy(ana)).toEqual([0, -1000, 1000]);

  await ben.call(joinHouse, { body: { code: (await ana.call(getHouse)).inviteCode } });
  expect(await netsSeenBy(ben)).toEqual([0, -1000, 1000]);
  await ana.call(leaveHouse);
  expect(await roster(ben)).toEqual(['Former member: member', 'Ben: member', 'Cleo: admin']);
});
