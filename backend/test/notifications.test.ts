import { randomUUID } from 'node:crypto';
import { updateMe } from '@evenhouse/core/contracts/me';
import {
  getUnreadCounts,
  listNotifications,
  markNotificationsRead,
  registerPushToken,
} from '@evenhouse/core/contracts/notifications';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { pruneNotificationsTask } from '../src/jobs/tasks/notifications';
import { recordNotifications, type Notice } from '../src/services/notices';
import type { PushSender } from '../src/services/providers';
import { writeHouse } from '../src/services/writeHouse';
import { startTestServer, type TestServer, type TestUser } from './support/server';
import { connectSocket } from './support/socket';

const PATIENT = { timeout: 15_000 };
const send = vi.fn<PushSender['send']>(async () => 'sent');

let server: TestServer;
beforeAll(
  async () => void (server = await startTestServer({ providers: { pushSender: { send } } })),
);
afterAll(() => server.close());

async function house() {
  const { id: houseId, members } = await server.newHouse();
  const [ana, ben, cleo] = members;
  const notice = (text: string): Notice => ({
    kind: 'message',
    category: 'todo',
    to: members.map(({ id }) => id),
    key: text,
    subject: { type: 'todo', id: houseId },
    params: { text },
  });
  const tell = (text: string, actor = ana) =>
    writeHouse(server.app, { houseId, userId: actor.id }, async (tx) => tx.notify(notice(text)));
  return { houseId, ana, ben, cleo, notice, tell };
}

const inboxOf = async (user: TestUser) => (await user.call(listNotifications)).items;
const countsOf = async (user: TestUser) => (await user.call(getUnreadCounts)).counts;

describe('the inbox', () => {
  test('holds one notice per cause, under its preference, and none for whoever acted', async () => {
    const { ana, ben, cleo, tell } = await house();
    const notifyPrefs = { chore: true, todo: false, bill: true, chat: true, expense: true };
    await cleo.call(updateMe, { body: { notifyPrefs } });
    await tell('Soap');
    await tell('Soap');

    expect(await inboxOf(ben)).toMatchObject([
      { title: 'Ana', body: 'Soap', houseName: 'Flat 3', read: false },
    ]);
    expect(await inboxOf(ana)).toEqual([]);
    expect(await inboxOf(cleo)).toEqual([]);
  });

  test('keeps text that looks like a placeholder as it was typed', async () => {
    const { ben, tell } = await house();
    await tell('%{actor} owes $& and {{house}}');
    expect(await inboxOf(ben)).toMatchObject([{ body: '%{actor} owes $& and {{house}}' }]);
  });

  test('marks only what the reader names, and only theirs', async () => {
    const { houseId, ben, cleo, tell } = await house();
    for (const text of ['One', 'Two', 'Three']) await tell(text);
    const [three, two] = await inboxOf(ben);

    await cleo.call(markNotificationsRead, { body: { id: three.id } });
    await ben.call(markNotificationsRead, { body: { houseId, category: 'chat' } });
    expect(await countsOf(ben)).toMatchObject([
      { houseId, category: 'todo', count: 3, latestId: three.id },
    ]);

    await ben.call(markNotificationsRead, { body: { houseId, category: 'todo', upToId: two.id } });
    expect((await inboxOf(ben)).map(({ read }) => read)).toEqual([false, true, true]);
    await ben.call(markNotificationsRead, { body: {} });
    expect(await countsOf(ben)).toEqual([]);
    expect(await countsOf(cleo)).toMatchObject([{ count: 3 }]);
  });

  test('counts every unread message and lists the latest', async () => {
    const { houseId, ana, ben } = await house();
    const line = await connectSocket(server.url, ana.token);
    for (const text of ['One', 'Two', '🍕'.repeat(200)]) await line.say(houseId, text);
    const body = `${'🍕'.repeat(120)}…`;

    expect(await countsOf(ben)).toMatchObject([{ category: 'chat', count: 3 }]);
    expect(await inboxOf(ben)).toMatchObject([{ body }]);
    await ben.call(markNotificationsRead, { body: {} });
    expect(await inboxOf(ben)).toMatchObject([{ body, read: true }]);
  });

  test('whoever goes loses the notices of that house, and their name goes from the others', async () => {
    const { ana, ben, tell } = await house();
    await tell('For Ben');
    await tell('From Ben', ben);
    await ben.send({ method: 'post', path: '/houses/:houseId/leave' });

    expect(await inboxOf(ben)).toEqual([]);
    expect(await countsOf(ben)).toEqual([]);
    expect((await inboxOf(ana)).find(({ body }) => body === 'From Ben')?.title).toBe(
      'Former member',
    );
  });

  test('drops old notices, but not the reminders that stop a repeat', async () => {
    const { houseId, ben, notice, tell } = await house();
    await tell('Old news');
    const reminders = ['Last month', 'Due', 'Overdue'].map((text) => ({
      ...notice(text),
      houseId,
      userId: ben.id,
      actorId: null,
    }));
    await recordNotifications(server.app, server.app.db, reminders);
    await server.app.db.run(
      `UPDATE notifications SET created_at = created_at - interval '91 days' WHERE house_id = $1`,
      [houseId],
    );
    await tell('News');

    await pruneNotificationsTask.run(server.app, {});
    expect((await inboxOf(ben)).map(({ body }) => body)).toEqual(['News', 'Overdue', 'Due']);
  });
});

describe('push', () => {
  async function register(user: TestUser, token: string = randomUUID()) {
    await user.call(registerPushToken, { body: { token } });
    return {
      token,
      pushes: () => send.mock.calls.filter(([to]) => to === token).map(([, message]) => message),
    };
  }
  const isKnown = async (token: string) =>
    (await server.app.db.run('SELECT FROM push_tokens WHERE token = $1', [token])) > 0;

  test('tries again through the queue when the sender fails', async () => {
    const { houseId, ben, tell } = await house();
    const { pushes } = await register(ben);
    send.mockRejectedValueOnce(new Error('The provider is down'));
    await tell('Soap');

    await expect.poll(pushes, PATIENT).toHaveLength(2);
    expect(pushes()[1]).toEqual({
      key: 'Soap',
      title: 'Ana',
      body: 'Soap',
      data: { houseId, subject: { type: 'todo', id: houseId } },
    });
  });

  test('forgets a token that the provider has dropped, or whose session ends', async () => {
    const { ben, cleo, tell } = await house();
    const dropped = await register(ben);
    send.mockResolvedValueOnce('gone');
    await tell('Soap');
    await expect.poll(() => isKnown(dropped.token), PATIENT).toBe(false);

    const signedOut = await register(cleo);
    await cleo.send({ method: 'post', path: '/auth/sign-out' });
    expect(await isKnown(signedOut.token)).toBe(false);
  });

  test('a device gets only the pushes of whoever signed in on it last', async () => {
    const { ben, cleo, tell } = await house();
    const { token, pushes } = await register(ben);
    await register(cleo, token);
    await tell('For Ben', cleo);
    await tell('For Cleo', ben);
    await expect.poll(pushes, PATIENT).toMatchObject([{ body: 'For Cleo' }]);
  });
});
