import { spawnSync } from 'node:child_process';
import { tmpdir } from 'node:os';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { allRoutes } from '../backend/src/routes/index';
import { createClient } from '../backend/test/support/client';
import { administer } from '../backend/test/support/database';
import { connectSocket } from '../backend/test/support/socket';
import { fromRoot } from '../scripts/paths';
import { startDeployment, type Deployment } from './support/deployment';

let site: Deployment;
beforeAll(async () => {
  site = await startDeployment();
});
afterAll(() => site.close());

const soon = { timeout: 15_000 };
const statusOf = async (url: string, headers = {}) => (await fetch(url, { headers })).status;

test('without settings, the server names each missing one and ends', () => {
  const { status, stderr } = spawnSync(process.execPath, [fromRoot('backend/dist/index.js')], {
    cwd: tmpdir(),
    env: {},
    encoding: 'utf8',
  });
  expect(status).toBe(1);
  expect(stderr).toMatch(
    /DATABASE_URL.*PUBLIC_URL.*JWT_SECRET.*SMTP_URL.*MAIL_FROM: is missing\n$/s,
  );
});

test('answers carry security headers', async () => {
  const { headers } = await fetch(`${site.server.url}/api/me`);
  expect(headers.get('content-security-policy')).toContain("script-src 'self';");
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('cache-control')).toBe('no-store');
  expect(headers.has('x-powered-by')).toBe(false);
});

test('the log has each request under its id, and no secret or text', async () => {
  let log = '';
  site.server.output.on('data', (chunk) => (log += chunk));
  const { id, members } = await site.newHouse(['Ana']);
  const ana = members[0]!;
  const chat = await connectSocket(site.server.url, ana.token);
  await chat.say(id, 'a private remark');
  chat.close();
  const { headers } = await ana.send(
    { method: 'post', path: '/auth/sign-in' },
    { body: { email: ana.email, password: ana.password }, query: { q: 'private' } },
  );
  await expect.poll(() => log, soon).toContain(`"requestId":"${headers.get('x-request-id')}"`);
  for (const secret of [ana.token, ana.password, ana.email, 'private'])
    expect(log).not.toContain(secret);
});

test('a forwarded address counts only behind a trusted proxy', async () => {
  const secondCaller = async (TRUST_PROXY: string) => {
    const { url, stop } = await site.startInstance({ RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY });
    await statusOf(`${url}/api/openapi.json`, { 'x-forwarded-for': '192.0.2.1' });
    const status = await statusOf(`${url}/api/openapi.json`, { 'x-forwarded-for': '192.0.2.2' });
    await stop();
    return status;
  };
  expect(await secondCaller('0')).toBe(429);
  expect(await secondCaller('1')).toBe(200);
});

test('the OpenAPI document describes every other route', async () => {
  const { paths } = await (await fetch(`${site.server.url}/api/openapi.json`)).json();
  expect(Object.values<object>(paths).flatMap(Object.keys)).toHaveLength(allRoutes.length - 1);
  const { schema } = paths['/houses'].post.requestBody.content['application/json'];
  expect(schema.properties.name).toMatchObject({ type: 'string', maxLength: 40 });
});

test('SIGTERM lets a running write finish, then ends cleanly', async () => {
  const { id, members } = await site.newHouse(['Ana', 'Ben']);
  const instance = await site.startInstance();
  const ben = createClient(instance.url, members[1]!.token, { houseId: id });
  await connectSocket(instance.url, members[0]!.token);

  const { leaving } = await site.db.transaction(async (db) => {
    await db.run('SELECT FROM houses WHERE id = $1 FOR UPDATE', [id]);
    const leaving = ben.send({ method: 'post', path: '/houses/:houseId/leave' });
    const waiting = () =>
      site.db.run(
        "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
      );
    await expect.poll(waiting, soon).toBeGreaterThan(0);
    void instance.stop();
    await expect
      .poll(() => statusOf(`${instance.url}/health`).catch(() => 'closed'), soon)
      .toBe('closed');
    return { leaving };
  });

  expect((await leaving).status).toBe(200);
  expect(await instance.exited).toBe(0);
});

test('/health and the API follow the database down and up again', async () => {
  const ana = await site.newUser();
  const name = new URL(site.databaseUrl).pathname.slice(1);
  const statuses = async () => [
    await statusOf(`${site.server.url}/health`),
    (await ana.send({ method: 'get', path: '/me' })).status,
  ];
  expect(await statuses()).toEqual([200, 200]);

  await administer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await administer('SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1', [
    name,
  ]);
  await expect.poll(statuses, soon).toEqual([503, 503]);

  await administer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  await expect.poll(statuses, soon).toEqual([200, 200]);
});
