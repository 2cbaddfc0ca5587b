import { requestReset, resetPassword, signIn } from '@evenhouse/core/contracts/auth';
import {
  changePassword,
  confirmEmailChange,
  getMe,
  requestEmailChange,
  requestProofCode,
  updateMe,
} from '@evenhouse/core/contracts/me';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { takeCode } from './support/mailedCode';
import { startTestServer, type TestServer } from './support/server';

const newPassword = 'a brand new password';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function userWithoutPassword() {
  const user = await server.newUser();
  await server.app.db.run('UPDATE users SET password_hash = NULL WHERE id = $1', [user.id]);
  const challenge = await user.call(requestProofCode);
  return { ...user, proof: { ...challenge, code: await takeCode(server, user.email) } };
}

test('a change leaves the other preferences as they are', async () => {
  const ana = await server.newUser();
  await Promise.all([
    ana.call(updateMe, { body: { notifyPrefs: { chat: false } } }),
    ana.call(updateMe, { body: { notifyPrefs: { bill: false }, language: 'de' } }),
    ana.call(updateMe, { body: { displayName: 'Ana S.', email: 'unproven@example.test' } }),
  ]);
  expect(await ana.call(getMe)).toMatchObject({
    displayName: 'Ana S.',
    email: ana.email,
    language: 'de',
    notifyPrefs: { chore: true, todo: true, bill: false, chat: false, expense: true },
  });
});

test('a new password needs the old one, and ends the other sessions', async () => {
  const ana = await server.newUser();
  const { token } = await server.call(signIn, { body: ana });
  await expect(
    ana.call(changePassword, { body: { password: 'a guess', newPassword } }),
  ).rejects.toMatchObject({ status: 403, fields: { password: 'That is not your password.' } });
  await expect(ana.call(changePassword, { body: { newPassword } })).rejects.toMatchObject({
    status: 400,
  });

  await ana.call(changePassword, { body: { password: ana.password, newPassword } });
  await ana.call(getMe);
  expect((await server.send(getMe, { headers: { authorization: `Bearer ${token}` } })).status).toBe(
    401,
  );
  await server.call(signIn, { body: { email: ana.email, password: newPassword } });
});

test('an account without a password proves itself with its own mailed code', async () => {
  const [ana, ben] = [await userWithoutPassword(), await userWithoutPassword()];
  await expect(ana.call(changePassword, { body: { newPassword } })).rejects.toMatchObject({
    code: 'code_incomplete',
  });
  await expect(
    ana.call(changePassword, { body: { ...ben.proof, newPassword } }),
  ).rejects.toMatchObject({ code: 'code_used_up' });

  expect(await ana.call(changePassword, { body: { ...ana.proof, newPassword } })).toMatchObject({
    hasPassword: true,
  });
});

test('a new address counts once its code is entered, and the old one is told', async () => {
  const ana = await server.newUser();
  const email = 'ana.new@example.test';
  const reset = await server.call(requestReset, { body: ana });
  const resetCode = await takeCode(server, ana.email);

  const challenge = await ana.call(requestEmailChange, { body: { email, password: ana.password } });
  expect((await ana.call(getMe)).email).toBe(ana.email);
  await ana.call(confirmEmailChange, {
    body: { ...challenge, code: await takeCode(server, email) },
  });

  expect((await server.inbox.take(ana.email)).text).toContain(email);
  await server.call(signIn, { body: { ...ana, email } });
  expect((await server.send(signIn, { body: ana })).status).toBe(401);
  await expect(
    server.call(resetPassword, { body: { ...reset, code: resetCode, password: newPassword } }),
  ).rejects.toMatchObject({ code: 'code_used_up' });
});

test('asking for a taken address does not show that it is taken', async () => {
  const [ana, ben] = [await server.newUser(), await server.newUser()];
  await ana.call(requestEmailChange, { body: { email: ben.email, password: ana.password } });
  expect((await server.inbox.take(ben.email)).text).not.toMatch(/\d{6}/);
});
