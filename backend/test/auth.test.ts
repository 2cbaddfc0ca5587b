import { randomUUID } from 'node:crypto';
import {
  requestReset,
  resetPassword,
  signIn,
  signOut,
  signOutEverywhere,
  signUp,
  verifyCode,
} from '@evenhouse/core/contracts/auth';
import { getMe } from '@evenhouse/core/contracts/me';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { accountTasks } from '../src/jobs/tasks/account';
import { signInWithPassword } from '../src/services/auth';
import { otherCode, takeCode } from './support/mailedCode';
import { startTestServer, type TestServer } from './support/server';

const password = 'correct horse battery';
const newAddress = () => `${randomUUID()}@example.test`;
const bearer = (token: string) => ({ headers: { authorization: `Bearer ${token}` } });

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
// Every test calls from the same IP address, so each starts in a fresh hour.
beforeEach(() => server.clock.advance({ hours: 2 }));

async function beginSignUp(email = newAddress()) {
  const challenge = await server.call(signUp, { body: { email, password, displayName: ' Ana ' } });
  return { ...challenge, email, code: await takeCode(server, email.trim().toLowerCase()) };
}

async function beginReset(email: string) {
  const challenge = await server.call(requestReset, { body: { email } });
  return { ...challenge, code: await takeCode(server, email), password };
}

describe('signing up', () => {
  test('the account exists only once the mailed code is entered', async () => {
    const { email, ...answer } = await beginSignUp();
    await expect(server.call(signIn, { body: { email, password } })).rejects.toMatchObject({
      code: 'wrong_credentials',
    });

    const { token, user } = await server.call(verifyCode, { body: answer });
    expect(user).toMatchObject({ email, displayName: 'Ana', hasPassword: true });
    expect(await server.call(getMe, bearer(token))).toEqual(user);
  });

  test('addresses are trimmed and case-insensitive', async () => {
    const { user } = await server.call(verifyCode, {
      body: await beginSignUp(' Ana.Silva@Example.TEST '),
    });
    const again = await server.call(signIn, {
      body: { email: 'ANA.silva@example.test ', password },
    });
    expect(again.user).toMatchObject({ id: user.id, email: 'ana.silva@example.test' });
  });

  test('a known address gets the same answers, and its owner an explanation', async () => {
    const owner = await server.newUser();
    const known = await server.call(signUp, {
      body: { email: owner.email, password, displayName: 'Eve' },
    });
    const unknown = await beginSignUp();
    expect((await server.inbox.take(owner.email)).text).toMatch(/already has one/);

    const code = otherCode(unknown.code);
    for (let guess = 0; guess < 6; guess++) {
      const [first, second] = await Promise.all(
        [known, unknown].map(({ challengeId }) =>
          server.send(verifyCode, { body: { challengeId, code } }),
        ),
      );
      expect(first?.body).toEqual(second?.body);
    }
  });

  test('of two sign-ups for one address, the second cannot replace the first', async () => {
    const first = await beginSignUp();
    const second = await beginSignUp(first.email);
    await server.call(verifyCode, { body: first });
    await expect(server.call(verifyCode, { body: second })).rejects.toMatchObject({
      code: 'email_taken',
    });
  });

  test.each([
    ['email', { email: 'ana@' }, /name@example/],
    ['password', { password: 'short' }, /at least 8/],
    ['password', { password: 'é'.repeat(37) }, /too long/],
    ['displayName', { displayName: '  ' }, /required/],
  ])('a bad %s is refused with the reason', async (field, change, reason) => {
    const { status, body } = await server.send(signUp, {
      body: { email: newAddress(), password, displayName: 'Ana', ...change },
    });
    expect(status).toBe(400);
    expect(body.fields[field]).toMatch(reason);
  });

  test('a stopped mail server is reported', async () => {
    const other = await startTestServer({
      settings: { DATABASE_URL: server.app.settings.DATABASE_URL, LOG_LEVEL: 'silent' },
    });
    await other.inbox.close();
    const { status, body } = await other.send(signUp, {
      body: { email: newAddress(), password, displayName: 'Ana' },
    });
    await other.close();
    expect([status, body.code]).toEqual([503, 'mail_unavailable']);
  });
});

describe('a mailed code', () => {
  const usedUp = { code: 'code_used_up' };

  test('is stored hashed, as is the password that waits with it', async () => {
    const { challengeId, code } = await beginSignUp();
    const row = await server.app.db.one(
      'SELECT code_hash, newcomer FROM challenges WHERE id = $1',
      [challengeId],
    );
    expect(JSON.stringify(row)).not.toMatch(new RegExp(`${code}|${password}`));
  });

  test('works once, also when sent twice at the same moment', async () => {
    const body = await beginSignUp();
    const replies = await Promise.all([
      server.send(verifyCode, { body }),
      server.send(verifyCode, { body }),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test('lasts ten minutes, and is then cleared away', async () => {
    const [inTime, late] = [await beginSignUp(), await beginSignUp()];
    server.clock.advance({ minutes: 9 });
    await server.call(verifyCode, { body: inTime });
    server.clock.advance({ minutes: 1 });
    await expect(server.call(verifyCode, { body: late })).rejects.toMatchObject(usedUp);

    for (const task of accountTasks) await task.run(server.app, {});
    expect(await server.app.db.many('SELECT id FROM challenges')).toEqual([]);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries the right one answers %i', async (tries, status) => {
    const body = await beginSignUp();
    const wrong = { body: { ...body, code: otherCode(body.code) } };
    await Promise.all(Array.from({ length: tries }, () => server.send(verifyCode, wrong)));
    expect((await server.send(verifyCode, { body })).status).toBe(status);
  });

  test('is bound to its request and its purpose', async () => {
    const first = await beginSignUp();
    let second = await beginSignUp(first.email);
    if (second.code === first.code) second = await beginSignUp(first.email);
    await expect(
      server.call(verifyCode, { body: { ...second, code: first.code } }),
    ).rejects.toMatchObject({ code: 'wrong_code' });
    await expect(
      server.call(resetPassword, { body: { ...first, password } }),
    ).rejects.toMatchObject(usedUp);

    const reset = await beginReset((await server.newUser()).email);
    await expect(server.call(verifyCode, { body: reset })).rejects.toMatchObject(usedUp);
  });
});

describe('resetting a password', () => {
  test('signs in, and ends the old password, its sessions and other codes', async () => {
    const ana = await server.newUser();
    const spare = await beginReset(ana.email);
    const { token } = await server.call(resetPassword, { body: await beginReset(ana.email) });

    expect((await server.send(getMe, bearer(token))).status).toBe(200);
    expect((await ana.send(getMe)).status).toBe(401);
    expect((await server.send(signIn, { body: ana })).status).toBe(401);
    expect((await server.send(signIn, { body: { ...ana, password } })).status).toBe(200);
    expect((await server.send(resetPassword, { body: spare })).status).toBe(400);
  });

  test('an unknown address gets the same answer', async () => {
    const email = newAddress();
    const { challengeId } = await server.call(requestReset, { body: { email } });
    expect((await server.inbox.take(email)).text).toMatch(/has no account/);
    await expect(
      server.call(resetPassword, { body: { challengeId, code: '123456', password } }),
    ).rejects.toMatchObject({ code: 'wrong_code' });
  });
});

describe('limits', () => {
  test('ten wrong passwords stop one address at one IP, until a reset', async () => {
    const [ana, ben] = [await server.newUser(), await server.newUser()];
    for (let guess = 0; guess < 10; guess++) {
      expect((await server.send(signIn, { body: { ...ana, password } })).status).toBe(401);
    }
    expect((await server.send(signIn, { body: ana })).status).toBe(429);
    await server.call(signIn, { body: ben });
    await signInWithPassword(server.app, { ip: 'another network', language: 'en' }, ana);
    expect((await server.send(signIn, { body: ana })).status).toBe(429);

    await server.call(resetPassword, { body: await beginReset(ana.email) });
    await server.call(signIn, { body: { ...ana, password } });
  });

  test('right passwords are never counted against an address', async () => {
    const ana = await server.newUser();
    for (let visit = 0; visit < 12; visit++) await server.call(signIn, { body: ana });
  });

  test('one caller cannot flood an inbox', async () => {
    const body = { email: newAddress() };
    await Promise.all(Array.from({ length: 10 }, () => server.call(requestReset, { body })));
    expect((await server.send(requestReset, { body })).status).toBe(429);
  });

  test('100 sign-ups in an hour from one dormitory pass', { timeout: 180_000 }, async () => {
    const signUpTwenty = async () => {
      for (let student = 0; student < 20; student++)
        await server.call(verifyCode, { body: await beginSignUp() });
    };
    await Promise.all(Array.from({ length: 5 }, signUpTwenty));
  });
});

describe('sessions', () => {
  test('signing out ends this one, and signing out everywhere the rest', async () => {
    const ana = await server.newUser();
    const tablet = bearer((await server.call(signIn, { body: ana })).token);
    const laptop = bearer((await server.call(signIn, { body: ana })).token);

    await ana.call(signOut);
    expect((await ana.send(getMe)).status).toBe(401);
    await server.call(signOutEverywhere, tablet);
    expect((await server.send(getMe, tablet)).status).toBe(401);
    expect((await server.send(getMe, laptop)).status).toBe(401);
  });

  test('one in use renews, and one left for 60 days ends', async () => {
    const [busy, idle] = [await server.newUser(), await server.newUser()];
    server.clock.advance({ days: 59 });
    await busy.call(getMe);
    server.clock.advance({ days: 59 });
    await busy.call(getMe);
    expect((await idle.send(getMe)).status).toBe(401);
  });

  test('a damaged token gets a clear refusal', async () => {
    const { token } = await server.newUser();
    const { status, body } = await server.send(getMe, bearer(token.slice(0, -5)));
    expect([status, body.message]).toEqual([401, 'Please sign in again.']);
  });
});
