import { randomUUID } from 'node:crypto';
import { deleteMessage, listMessages } from '@evenhouse/core/contracts/messages';
import { listNotifications } from '@evenhouse/core/contracts/notifications';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from './support/server';
import { connectSocket } from './support/socket';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function chat() {
  const { id: houseId, members } = await server.newHouse(['Ana', 'Ben']);
  const [ana, ben] = await Promise.all(
    members.map(async (member) => ({
      ...member,
      line: await connectSocket(server.url, member.token),
    })),
  );
  return { houseId, ana, ben };
}

test('acknowledges the client id and tells the house', async () => {
  const { houseId, ana, ben } = await chat();
  const clientId = randomUUID();
  const ack = await ana.line.send({ houseId, clientId, text: '  Dinner at 8?  ' });

  const message = {
    houseId,
    clientId,
    senderId: ana.id,
    seq: 1,
    text: 'Dinner at 8?',
    photoUrl: null,
  };
  expect(ack).toMatchObject({ ok: true, clientId, message });
  await expect.poll(() => ben.line.heard('message:new')).toMatchObject([message]);
  expect(await ben.call(listMessages)).toMatchObject({ items: [message], nextCursor: null });
});

test('a resend answers with the first message and is not broadcast, also after a deletion', async () => {
  const { houseId, ana, ben } = await chat();
  const otherTab = await connectSocket(server.url, ana.token);
  const payload = { houseId, clientId: randomUUID(), text: 'Once' };
  const [first, second] = await Promise.all([ana.line.send(payload), otherTab.send(payload)]);
  expect(second).toEqual(first);

  const [{ id }] = (await ana.call(listMessages)).items;
  await ana.call(deleteMessage, { params: { id } });
  expect(await ana.line.send(payload)).toMatchObject({ message: { id, deleted: true } });

  await ben.line.send({ ...payload, text: 'The same id from someone else' });
  await expect.poll(() => ben.line.heard('message:new').map(({ seq }) => seq)).toEqual([1, 2]);
});

test('keeps the order of a burst and pages it 50 at a time', async () => {
  const { houseId, ana, ben } = await chat();
  const texts = Array.from({ length: 120 }, (_, index) => `Message ${index + 1}`);
  await Promise.all(texts.map((text) => ana.line.say(houseId, text)));

  const first = await ben.call(listMessages);
  await ana.line.say(houseId, 'A newer one does not shift the pages');
  const second = await ben.call(listMessages, { query: { cursor: first.nextCursor } });
  const third = await ben.call(listMessages, { query: { cursor: second.nextCursor } });

  const pages = [first, second, third];
  expect(pages.map(({ items }) => items.length)).toEqual([50, 50, 20]);
  expect(pages.flatMap(({ items }) => items.map(({ text }) => text)).reverse()).toEqual(texts);
  expect(third.nextCursor).toBeNull();
  expect(await ben.call(listMessages, { query: { before: 21 } })).toEqual(third);
  await expect(ben.call(listMessages, { query: { cursor: 'x' } })).rejects.toMatchObject({
    code: 'bad_cursor',
  });
});

test('numbers the messages of two senders without holes', async () => {
  const { houseId, ana, ben } = await chat();
  const sent = await Promise.all(
    Array.from({ length: 20 }, (_, index) => (index % 2 ? ana : ben).line.say(houseId, 'Hi')),
  );
  expect(sent.map(({ seq }) => seq).sort((a, b) => a - b)).toEqual(
    sent.map((_, index) => index + 1),
  );
});

test('only its sender deletes a message, and its text goes from notifications too', async () => {
  const { houseId, ana, ben } = await chat();
  const params = { id: (await ben.line.say(houseId, 'The door code is 4411')).id };
  expect((await ana.call(listNotifications)).items).toMatchObject([
    { title: 'Ben', body: 'The door code is 4411' },
  ]);

  await expect(ana.call(deleteMessage, { params })).rejects.toMatchObject({
    code: 'not_your_message',
  });
  await ben.call(deleteMessage, { params });
  await ben.call(deleteMessage, { params });

  expect((await ana.call(listMessages)).items).toMatchObject([{ seq: 1, text: '', deleted: true }]);
  expect((await ana.call(listNotifications)).items).toEqual([]);
  await expect
    .poll(() => ana.line.heard('house:changed'))
    .toContainEqual({ houseId, resources: ['messages', 'notifications'] });
});

test('a photo needs premium', async () => {
  const { houseId, ana } = await chat();
  await expect(ana.line.say(houseId, '', `/api/photos/${randomUUID()}`)).rejects.toMatchObject({
    code: 'premium_required',
  });
});
