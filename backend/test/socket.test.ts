import { randomUUID } from 'node:crypto';
import { listMessages } from '@evenhouse/core/contracts/messages';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { MAX_WAITING_EVENTS } from '../src/realtime/clientEvents';
import { ACCESS_REVIEW_MS, MAX_FRAME_BYTES } from '../src/realtime/createRealtime';
import { openSession } from '../src/services/sessions';
import { writeHouse } from '../src/services/writeHouse';
import { startTestServer, type TestServer } from './support/server';
import { connectSocket } from './support/socket';

const PATIENT = { timeout: 15_000 };

let server: TestServer;
let twin: TestServer;

function startInstance(settings: Record<string, string> = {}) {
  const { DATABASE_URL } = server.app.settings;
  return startTestServer({ clock: server.clock, settings: { DATABASE_URL, ...settings } });
}

beforeAll(async () => {
  server = await startTestServer();
  twin = await startInstance();
});
afterAll(async () => {
  await twin.close();
  await server.close();
});

/** Ana is connected to one instance and Ben to another. */
async function liveHouse(bensInstance = twin) {
  const { id: houseId, inviteCode, members } = await server.newHouse(['Ana', 'Ben']);
  const ana = { ...members[0], line: await connectSocket(server.url, members[0].token) };
  const ben = { ...members[1], line: await connectSocket(bensInstance.url, members[1].token) };
  return { houseId, inviteCode, ana, ben };
}

describe('who hears', () => {
  test.each([undefined, '', 'not a token', 42, { token: 'x' }])(
    'refuses the handshake token %j',
    async (token) => {
      await expect(connectSocket(server.url, token)).rejects.toMatchObject({
        data: { status: 401, code: 'unauthenticated' },
      });
    },
  );

  test('members on another instance hear a message of any length, and outsiders do not', async () => {
    const { houseId, ana, ben } = await liveHouse();
    const nextDoor = await liveHouse();
    const text = '\u0001'.repeat(2000);
    await ana.line.say(houseId, text);

    await expect.poll(() => ben.line.heard('message:new'), PATIENT).toMatchObject([{ text }]);
    await expect
      .poll(() => ben.line.heard('notification:new'), PATIENT)
      .toMatchObject([{ title: 'Ana' }]);
    expect(ana.line.heard('notification:new')).toEqual([]);
    expect(nextDoor.ben.line.heard('message:new')).toEqual([]);
  });

  test('a socket that is already open hears a house that its user joins', async () => {
    const { houseId, inviteCode, ana } = await liveHouse();
    const cleo = await server.newUser('Cleo');
    const line = await connectSocket(twin.url, cleo.token);
    await cleo.send({ method: 'post', path: '/houses/join' }, { body: { code: inviteCode } });
    await vi.waitFor(async () => {
      await ana.line.say(houseId, 'Welcome');
      expect(line.heard('message:new')).not.toEqual([]);
    }, PATIENT);
  });

  test('a removed member hears nothing more and cannot send', async () => {
    const { houseId, ana, ben } = await liveHouse();
    const witness = await connectSocket(twin.url, ana.token);
    await ana.send({ method: 'delete', path: `/houses/:houseId/members/${ben.id}` });
    await ana.line.say(houseId, 'Just us now');

    await expect.poll(() => witness.heard('message:new'), PATIENT).toHaveLength(1);
    await expect(ben.line.say(houseId, 'Hello?')).rejects.toMatchObject({ status: 404 });
    expect(ben.line.heard('message:new')).toEqual([]);
  });

  test('signing out closes the sockets of that session only', async () => {
    const { houseId, ben } = await liveHouse();
    const tablet = await connectSocket(twin.url, await openSession(server.app, ben.id));
    await ben.send({ method: 'post', path: '/auth/sign-out' });
    expect(await ben.line.closed).toBe('io server disconnect');
    await tablet.say(houseId, 'Still here');
  });

  test('a session that expires loses its socket', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const instance = await startInstance();
    onTestFinished(async () => {
      await instance.close();
      vi.useRealTimers();
    });
    const { houseId, ben } = await liveHouse(instance);
    await server.app.db.run('UPDATE sessions SET expires_at = created_at WHERE user_id = $1', [
      ben.id,
    ]);

    await expect(ben.line.say(houseId, 'Hello?')).rejects.toMatchObject({ status: 401 });
    vi.advanceTimersByTime(ACCESS_REVIEW_MS);
    expect(await ben.line.closed).toBe('io server disconnect');
  });

  test('typing reaches housemates only', async () => {
    const { houseId, ana, ben } = await liveHouse();
    const outsider = await connectSocket(server.url, (await server.newUser()).token);
    expect(await outsider.socket.emitWithAck('message:typing', { houseId })).toMatchObject({
      error: { status: 404 },
    });
    ana.line.socket.emit('message:typing', { houseId });
    await expect
      .poll(() => ben.line.heard('message:typing'), PATIENT)
      .toEqual([{ houseId, userId: ana.id }]);
    expect(ana.line.heard('message:typing')).toEqual([]);
  });

  test('delivery between instances resumes after their listeners are cut', async () => {
    const { houseId, ana, ben } = await liveHouse();
    const cut = await server.app.db.many(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND query LIKE 'LISTEN "socket.io%'`,
    );
    expect(cut).toHaveLength(2);
    await vi.waitFor(
      async () => {
        await ana.line.say(houseId, 'Can you hear me?');
        expect(ben.line.heard('message:new')).not.toEqual([]);
      },
      { ...PATIENT, interval: 300 },
    );
  });
});

describe('refusals', () => {
  test.each([
    [{ text: '   ' }, { text: 'Write a message or add a photo.' }],
    [{ text: 'x'.repeat(2001) }, { text: 'Use at most 2000 characters.' }],
    [{ text: 'x'.repeat(500_000) }, { text: 'Use at most 2000 characters.' }],
    [{ text: 'a\0b' }, { text: 'This contains a character that cannot be saved.' }],
    [{ text: 'Hi', houseId: 'flat-3' }, { houseId: 'This is not valid.' }],
  ])('says what is wrong with message %#', async (change, fields) => {
    const { houseId, ana } = await liveHouse();
    const clientId = randomUUID();
    expect(await ana.line.send({ houseId, clientId, ...change })).toMatchObject({
      ok: false,
      clientId,
      error: { status: 400, fields },
    });
  });

  test('refuses generated payloads and unknown events, and keeps serving', async () => {
    const { houseId, ana } = await liveHouse();
    const { socket } = ana.line;
    const almostRight = fc.record({
      houseId: fc.constant(houseId),
      clientId: fc.jsonValue(),
      text: fc.jsonValue(),
      photoUrl: fc.jsonValue(),
    });
    const events = fc.constantFrom(
      'message:send',
      'message:typing',
      'house:changed',
      'error',
      'constructor',
    );
    await fc.assert(
      fc.asyncProperty(
        events,
        fc.oneof(fc.jsonValue(), fc.uint8Array(), almostRight),
        async (event, payload) => {
          fc.pre(event !== 'message:typing' || !JSON.stringify(payload).includes(houseId));
          socket.emit(event, payload);
          expect(await socket.emitWithAck(event, payload)).toMatchObject({
            ok: false,
            error: { status: 400 },
          });
        },
      ),
      { seed: 3, numRuns: 150 },
    );
    expect(await socket.emitWithAck('message:send')).toMatchObject({ ok: false });
    await ana.line.say(houseId, 'Still working');
    expect((await ana.call(listMessages)).items).toHaveLength(1);
  });

  test('a frame too large to read closes only its own connection', async () => {
    const { houseId, ana, ben } = await liveHouse(server);
    ben.line.socket.emit('message:send', 'x'.repeat(MAX_FRAME_BYTES + 1));
    await ben.line.closed;
    await ana.line.say(houseId, 'Still working');
  });

  test('limits events per user, across their sockets', async () => {
    const strict = await startInstance({ RATE_LIMIT_PER_MINUTE: '3' });
    onTestFinished(() => strict.close());
    const { houseId, ana, ben } = await liveHouse(strict);
    for (const text of ['One', 'Two', 'Three']) await ben.line.say(houseId, text);

    const again = await connectSocket(strict.url, ben.token);
    await expect(again.say(houseId, 'Four')).rejects.toMatchObject({
      status: 429,
      code: 'sending_too_fast',
    });
    await (await connectSocket(strict.url, ana.token)).say(houseId, 'Others are not held up');
  });

  test('refuses a flood in place of queuing it without end', async () => {
    const { houseId, ana } = await liveHouse();
    const { queued } = await writeHouse(server.app, { houseId, userId: ana.id }, async () => {
      const waiting = Array.from({ length: MAX_WAITING_EVENTS }, () => ana.line.say(houseId, 'Hi'));
      await expect(ana.line.say(houseId, 'One too many')).rejects.toMatchObject({ status: 429 });
      return { queued: Promise.all(waiting) };
    });
    expect(await queued).toHaveLength(MAX_WAITING_EVENTS);
  });
});
