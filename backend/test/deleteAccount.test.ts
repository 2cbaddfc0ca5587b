import { requestReset, signIn, signUp, verifyCode } from '@evenhouse/core/contracts/auth';
import { getBalances } from '@evenhouse/core/contracts/balances';
import { createExpense } from '@evenhouse/core/contracts/expenses';
import { createHouse, joinHouse } from '@evenhouse/core/contracts/houses';
import {
  deleteMe,
  getMe,
  previewDeletion,
  requestEmailChange,
  requestProofCode,
} from '@evenhouse/core/contracts/me';
import { listMembers } from '@evenhouse/core/contracts/members';
import { listNotifications, registerPushToken } from '@evenhouse/core/contracts/notifications';
import { saveOwnPaymentDetails } from '@evenhouse/core/contracts/paymentDetails';
import { setAvatar, uploadPhoto } from '@evenhouse/core/contracts/photos';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { insertIdentity } from '../src/models/identities';
import { grantPremium } from '../src/services/premium';
import { expenseBody, spend } from './support/expenses';
import { takeCode } from './support/mailedCode';
import { startTestServer, type TestServer, type TestUser } from './support/server';
import { connectSocket } from './support/socket';
import { tablesHolding } from './support/tablesHolding';

const IBAN = 'DE89370400440532013000';

let server: TestServer;
beforeAll(async () => {
  // A push that keeps failing stays in the job queue, so that is searched too.
  const pushSender = { send: () => Promise.reject(new Error('The push service is down')) };
  server = await startTestServer({ providers: { pushSender }, settings: { LOG_LEVEL: 'silent' } });
});
afterAll(() => server.close());

async function newFlat(firstName = 'Ana') {
  return (await server.newHouse([firstName, 'Ben', 'Cleo'])).members as [
    TestUser,
    TestUser,
    TestUser,
  ];
}

test('no table keeps the name, address or anything else personal, and nets still sum to zero', async () => {
  const [zenobia, ben, cleo] = await newFlat('Zenobia Quill');
  const { id, email, password } = zenobia;
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  await grantPremium(server.app.db, id);
  await insertIdentity(server.app.db, id, { issuer: 'https://id.test', subject: 'her-subject' });
  await zenobia.call(setAvatar, { body: photo });
  await zenobia.call(saveOwnPaymentDetails, {
    body: { iban: IBAN, accountHolder: 'Z. Quill', note: 'Tag @zenobia' },
  });
  await zenobia.call(registerPushToken, { body: { token: 'her-push-token' } });
  await ben.call(registerPushToken, { body: { token: 'his-push-token' } });
  await zenobia.call(requestEmailChange, { body: { email: 'zenobia@example.test', password } });
  await server.call(requestReset, { body: { email } });
  await server.call(signUp, { body: { email, password, displayName: 'Zenobia' } });
  await server.send(signIn, { body: { email, password: 'a wrong guess' } });
  await spend(zenobia, [zenobia, ben, cleo]);
  await spend(ben, [zenobia, ben, cleo], { amountMinor: 3000 });

  const studio = await zenobia.call(createHouse, {
    body: { name: 'Zenobia’s studio', currency: 'EUR', timeZone: 'Europe/Berlin' },
  });
  const { photoUrl } = await zenobia.call(uploadPhoto, {
    params: { houseId: studio.id },
    body: photo,
  });
  await zenobia.call(createExpense, {
    params: { houseId: studio.id },
    body: expenseBody(zenobia, [zenobia], { photoUrl }),
  });
  const socket = await connectSocket(server.url, zenobia.token);

  const { houses } = await zenobia.call(previewDeletion);
  expect(houses.sort((a, b) => a.netMinor - b.netMinor)).toMatchObject([
    { name: 'Flat 3', netMinor: -334, willBeDeleted: false },
    { name: 'Zenobia’s studio', netMinor: 0, willBeDeleted: true },
  ]);
  for (const { houseId } of houses) await socket.say(houseId, 'Goodbye');

  const personal = ['zenobia', 'quill', email, IBAN, 'her-subject', 'her-push-token', studio.id];
  expect(await tablesHolding(server, ...personal)).toEqual(
    expect.arrayContaining([
      'challenges',
      'houses',
      'identities',
      'photos',
      'push_tokens',
      'users',
    ]),
  );

  await zenobia.call(deleteMe, { body: { password } });

  expect(await tablesHolding(server, ...personal)).toEqual([]);
  for (const table of ['sessions', 'entitlements', 'notifications', 'identities', 'challenges']) {
    expect(
      await server.app.db.many(`SELECT FROM ${table} WHERE user_id = $1`, [id]),
      table,
    ).toEqual([]);
  }
  expect(await server.app.db.many('SELECT FROM photos WHERE uploaded_by = $1', [id])).toEqual([]);
  expect(
    await server.app.db.one('SELECT password_hash, notify_prefs FROM users WHERE id = $1', [id]),
  ).toEqual({ password_hash: null, notify_prefs: null });
  expect((await zenobia.send(getMe)).status).toBe(401);
  await socket.closed;

  expect((await ben.call(getBalances)).nets.map(({ netMinor }) => netMinor)).toEqual([
    -334, 1667, -1333,
  ]);
  expect(JSON.stringify(await ben.call(listNotifications))).toContain('Former member');
});

test('the last admin is succeeded by the longest-standing member', async () => {
  const [ana, ben] = await newFlat();
  await ana.call(deleteMe, { body: ana });
  expect((await ben.call(listMembers)).items).toMatchObject([
    { displayName: 'Former member', status: 'left' },
    { displayName: 'Ben', role: 'admin' },
    { displayName: 'Cleo', role: 'member' },
  ]);
});

test('when everyone deletes at the same moment, the house goes with the last', async () => {
  const { id, members } = await server.newHouse();
  await Promise.all(members.map((member) => member.call(deleteMe, { body: member })));
  expect(await tablesHolding(server, id)).toEqual([]);
});

test('joining while deleting leaves no active member without an account', async () => {
  const { inviteCode: code, members } = await server.newHouse(['Ben']);
  for (let round = 0; round < 10; round++) {
    const ana = await server.newUser();
    const deletion = ana.call(deleteMe, { body: ana });
    // Each round joins a little later, so that some land inside the deletion.
    for (let wait = 0; wait < round; wait++) await ana.send(getMe);
    await Promise.all([deletion, ana.send(joinHouse, { body: { code } })]);
  }
  const { items } = await (members[0] as TestUser).call(listMembers);
  expect(items.filter(({ status }) => status === 'active')).toHaveLength(1);
});

test('a wrong or missing password deletes nothing', async () => {
  const ana = await server.newUser();
  expect((await ana.send(deleteMe, { body: { password: 'a wrong guess' } })).status).toBe(403);
  expect((await ana.send(deleteMe)).status).toBe(400);
  await ana.call(getMe);
});

test('without a password a mailed code confirms it, and the address can sign up again', async () => {
  const ana = await server.newUser();
  await server.app.db.run('UPDATE users SET password_hash = NULL WHERE id = $1', [ana.id]);
  const proof = await ana.call(requestProofCode);
  await ana.call(deleteMe, { body: { ...proof, code: await takeCode(server, ana.email) } });

  const challenge = await server.call(signUp, { body: { ...ana, displayName: 'Ana' } });
  const { user } = await server.call(verifyCode, {
    body: { ...challenge, code: await takeCode(server, ana.email) },
  });
  expect(user.id).not.toBe(ana.id);
});
