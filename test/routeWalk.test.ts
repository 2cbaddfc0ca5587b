// Walks the server's own list of routes, so a new route is covered as soon as it is mounted.
import type { Endpoint } from '@evenhouse/core/contracts/endpoint';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { allRoutes } from '../backend/src/routes/index';
import { createClient } from '../backend/test/support/client';
import {
  startTestServer,
  type TestHouse,
  type TestServer,
  type TestUser,
} from '../backend/test/support/server';
import { addSample } from '../dev/sample/index';
import type { Sample } from '../dev/sample/sample';
import { exampleCall, houseTables, routeName } from './support/exampleCall';
import { rollingBack } from './support/rolledBack';

const endpoints = allRoutes.map(({ endpoint }) => endpoint);
const where = (holds: (endpoint: Endpoint) => boolean) =>
  endpoints.filter(holds).map((endpoint) => [routeName(endpoint), endpoint] as const);
const inHouse = ({ path }: Endpoint) => path.includes(':houseId');

let server: TestServer;
let sample: Sample;
let nextDoor: TestHouse;
let neighbour: TestUser;
let movedOut: TestUser;
let signedOut: TestUser;
let undone: Awaited<ReturnType<typeof rollingBack>>;

beforeAll(async () => {
  server = await startTestServer();
  sample = await addSample(server);
  nextDoor = await server.newHouse(['Neighbour', 'Lodger']);
  neighbour = nextDoor.members[0]!;
  signedOut = sample.people.tom;
  await signedOut.send({ method: 'post', path: '/auth/sign-out' });
  movedOut = sample.newcomer;
  const { body: house } = await sample.people.maya.send({
    method: 'get',
    path: '/houses/:houseId',
  });
  await movedOut.send(
    { method: 'post', path: '/houses/join' },
    { body: { code: house.inviteCode } },
  );
  const left = await movedOut.send({ method: 'post', path: `/houses/${house.id}/leave` });
  expect(left.status).toBe(200);
  undone = await rollingBack(server);
});

afterAll(async () => {
  await undone.close();
  await server.close();
});

/** Sends what the sample house's admin might, as someone else. */
async function sendAs(caller: Pick<TestUser, 'send'>, endpoint: Endpoint) {
  const input = await exampleCall(server.app.db, endpoint, sample.house, sample.people.maya, true);
  return undone.attempt(() => caller.send(endpoint, input));
}

async function fingerprintOfSampleHouse() {
  const digests = (await houseTables(server.app.db)).map(
    (table) => `(SELECT sum(hashtext(t::text)) FROM ${table} t WHERE house_id = $1) AS ${table}`,
  );
  return server.app.db.one(`SELECT ${digests.join(', ')}`, [sample.house.id]);
}

test('only these routes are open without a session', () => {
  expect(where(({ access }) => access === 'public').map(([name]) => name)).toMatchInlineSnapshot(`
    [
      "POST /auth/sign-up",
      "POST /auth/verify",
      "POST /auth/sign-in",
      "POST /auth/forgot-password",
      "POST /auth/reset-password",
      "GET /auth/providers",
      "GET /auth/social/authorize",
      "GET /auth/social/callback",
      "POST /auth/social/callback",
      "POST /auth/social",
      "GET /openapi.json",
    ]
  `);
});

describe('without a live session', () => {
  test.each(where(({ access }) => access !== 'public'))(
    '%s answers 401',
    async (_name, endpoint) => {
      for (const caller of [server, createClient(server.url, 'not-a-token'), signedOut]) {
        expect(await sendAs(caller, endpoint)).toMatchObject({
          status: 401,
          body: { code: 'unauthenticated' },
        });
      }
    },
  );
});

describe("to another house's member and to one who has left", () => {
  test.each(where(inHouse))('%s answers 404', async (_name, endpoint) => {
    for (const caller of [neighbour, movedOut]) {
      expect(await sendAs(caller, endpoint)).toMatchObject({
        status: 404,
        body: { code: 'house_not_found' },
      });
    }
  });
});

describe('to a plain member', () => {
  test.each(where(({ access }) => access === 'admin' || access === 'editor'))(
    '%s answers 403',
    async (_name, endpoint) => {
      expect((await sendAs(sample.people.jonas, endpoint)).status).toBe(403);
    },
  );
});

describe("given another house's records and people", () => {
  // Joining is the one thing that a house's invite code is meant to allow.
  test.each(where(({ access, path }) => access !== 'public' && path !== '/houses/join'))(
    '%s shows and changes nothing of it',
    async (_name, endpoint) => {
      const { db } = server.app;
      const own = await exampleCall(db, endpoint, nextDoor, neighbour);
      const theirs = await exampleCall(db, endpoint, sample.house, sample.people.maya, true);
      const params = { ...theirs.params, houseId: nextDoor.id };
      const before = await fingerprintOfSampleHouse();

      for (const input of [
        { ...own, params },
        { ...theirs, params },
      ]) {
        await undone.attempt(async () => {
          const { status, bytes, headers } = await neighbour.send(endpoint, input);
          expect(status).not.toBe(500);
          for (const { id } of [sample.house, ...sample.house.members])
            expect(bytes.toString()).not.toContain(id);
          if (endpoint.resource === 'photos')
            expect(headers.get('content-type')).not.toContain('image');
          expect(await fingerprintOfSampleHouse()).toEqual(before);
        });
      }
    },
  );
});
