import { createHash, generateKeyPairSync, randomBytes, randomUUID } from 'node:crypto';
import { verifyCode } from '@evenhouse/core/contracts/auth';
import {
  authorizeSocial,
  finishSocial,
  listProviders,
  socialCallback,
  socialFormCallback,
} from '@evenhouse/core/contracts/socialSignIn';
import jwt from 'jsonwebtoken';
import type { MutableResponse, MutableToken } from 'oauth2-mock-server';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startOidcProvider, type LocalProvider } from '../../dev/services/oidcProvider';
import { takeCode } from './support/mailedCode';
import { startTestServer, type TestServer } from './support/server';

const APP = 'evenhouse://signed-in';
const refused = { status: 400, body: { code: 'social_refused' } };
const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

let server: TestServer;
let local: LocalProvider;
let likeApple: LocalProvider;

beforeAll(async () => {
  local = await startOidcProvider(0, '127.0.0.1');
  likeApple = await startOidcProvider(0, '127.0.0.1');
  const privateKey = appleKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
  const identityProviders = [
    { ...local.settings, clientSecret: 'not for the app' },
    {
      ...likeApple.settings,
      id: 'apple',
      signingKey: { teamId: 'TEAM', keyId: 'KEY', privateKey },
    },
    { ...local.settings, id: 'broken', issuer: `${local.settings.issuer}/nothing-here` },
  ];
  server = await startTestServer({
    providers: { identityProviders },
    settings: { LOG_LEVEL: 'silent' },
  });
});
afterAll(() => Promise.all([server.close(), local.stop(), likeApple.stop()]));

const newPerson = () => ({
  email: `${randomUUID()}@example.test`,
  name: 'Sam Rivera',
  verified: 'on',
});
const target = ({ headers }: { headers: Headers }) => new URL(headers.get('location') ?? '');
const paramsOf = (url: URL) => Object.fromEntries(url.searchParams);

function authorize(codeVerifier: string, change: Record<string, string>) {
  const challenge = createHash('sha256').update(codeVerifier).digest('base64url');
  return server.send(authorizeSocial, {
    query: {
      client_id: 'local',
      redirect_uri: APP,
      state: 'app state',
      code_challenge: challenge,
      ...change,
    },
  });
}

/** Does what the app and its browser do, up to the provider's reply. */
async function visitProvider(person: Record<string, string>, providerId = 'local') {
  const codeVerifier = randomBytes(32).toString('base64url');
  const page = target(await authorize(codeVerifier, { client_id: providerId }));
  const reply = target(
    await fetch(`${page}&${new URLSearchParams(person)}`, { redirect: 'manual' }),
  );
  return { codeVerifier, reply: paramsOf(reply) };
}

async function returnToApp(person: Record<string, string>, providerId?: string) {
  const { codeVerifier, reply } = await visitProvider(person, providerId);
  const { code, attempt, state } = paramsOf(
    target(await server.send(socialCallback, { query: reply })),
  );
  expect(state).toBe('app state');
  return { attemptId: attempt, code, codeVerifier };
}

async function signInAs(person: Record<string, string>, providerId?: string) {
  return server.send(finishSocial, { body: await returnToApp(person, providerId) });
}

function changeClaims(claims: object) {
  const change = (token: MutableToken) => void Object.assign(token.payload, claims);
  local.service.on('beforeTokenSigning', change);
  onTestFinished(() => void local.service.off('beforeTokenSigning', change));
}

test('the app learns only the ids and names of providers', async () => {
  expect((await server.send(listProviders)).body.items[0]).toEqual({
    id: 'local',
    name: 'Local ID',
  });
});

test('a first visit makes an account, which a changed address at the provider still finds', async () => {
  const sam = newPerson();
  const { user } = (await signInAs(sam)).body;
  expect(user).toMatchObject({ email: sam.email, displayName: 'Sam Rivera', hasPassword: false });

  changeClaims({ email: 'moved@example.test' });
  expect((await signInAs(sam)).body.user).toEqual(user);
});

test('joining an existing account needs the code mailed to it, once', async () => {
  const ana = await server.newUser();
  const person = { ...newPerson(), email: ana.email };
  const { body } = await signInAs(person);
  expect(body).toEqual({ challengeId: expect.any(String), email: ana.email });

  const { user } = await server.call(verifyCode, {
    body: { ...body, code: await takeCode(server, ana.email) },
  });
  expect(user).toMatchObject({ id: ana.id, displayName: 'Ana', hasPassword: true });
  expect((await signInAs(person)).body.user.id).toBe(ana.id);
});

test('the same subject at another issuer is someone else', async () => {
  const sam = newPerson();
  await signInAs(sam);
  expect((await signInAs(sam, 'apple')).body).toEqual({
    challengeId: expect.any(String),
    email: sam.email,
  });
});

test('an address that the provider has not verified is proven by mail', async () => {
  const person = { ...newPerson(), verified: '', name: `${'N'.repeat(39)}😀 and more` };
  const { body } = await signInAs(person);
  const { user } = await server.call(verifyCode, {
    body: { ...body, code: await takeCode(server, person.email) },
  });
  expect(user.displayName).toBe('N'.repeat(39));
});

test('a provider that shares no address is named in the refusal', async () => {
  changeClaims({ email: undefined });
  expect((await signInAs(newPerson())).body.message).toMatch(/^Local ID did not share/);
});

test.each([
  ['another issuer', { iss: 'https://elsewhere.test' }],
  ['another audience', { aud: 'another-app' }],
  ['a past expiry', { exp: 1000 }],
  ['no expiry', { exp: undefined }],
  ['another nonce', { nonce: randomUUID() }],
  ['no nonce', { nonce: undefined }],
])('a token with %s is refused', async (_fault, claims) => {
  changeClaims(claims);
  expect(await signInAs(newPerson())).toMatchObject(refused);
});

test('a token whose signature does not fit is refused', async () => {
  local.service.once('beforeResponse', (response: MutableResponse) => {
    const body = response.body as { id_token: string; access_token: string };
    body.id_token = body.id_token.replace(/[^.]+$/, body.access_token.split('.')[2] ?? '');
  });
  expect(await signInAs(newPerson())).toMatchObject(refused);
});

test('a code needs its PKCE verifier, and works once', async () => {
  const body = await returnToApp(newPerson());
  expect(
    await server.send(finishSocial, { body: { ...body, codeVerifier: 'x'.repeat(43) } }),
  ).toMatchObject(refused);
  await server.call(finishSocial, { body });
  expect(await server.send(finishSocial, { body })).toMatchObject(refused);
});

test('a code is relayed only to our own apps', async () => {
  expect(
    await authorize('verifier', { redirect_uri: 'https://elsewhere.test/signed-in' }),
  ).toMatchObject(refused);
});

test('a refusal at the provider, or a provider that is down, returns to the app', async () => {
  const { state } = paramsOf(target(await authorize('verifier', {})));
  const declined = await server.send(socialCallback, { query: { state, error: 'access_denied' } });
  expect(target(declined).href).toBe(`${APP}?state=app+state&error=access_denied`);

  const down = await authorize('verifier', { client_id: 'broken' });
  expect(target(down).href).toBe(`${APP}?state=app+state&error=temporarily_unavailable`);
});

test('a provider like Apple posts its reply, sends the name apart and gets a signed secret', async () => {
  let secret = '';
  likeApple.service.once('beforeResponse', (_response, req) => (secret = req.body.client_secret));
  const { codeVerifier, reply } = await visitProvider({ ...newPerson(), name: '' }, 'apple');
  const user = JSON.stringify({ name: { firstName: 'Sam', lastName: 'Rivera' } });
  const posted = await server.send(socialFormCallback, {
    body: String(new URLSearchParams({ ...reply, user })),
  });
  const { attempt, code } = paramsOf(target(posted));

  const session = await server.call(finishSocial, {
    body: { attemptId: attempt, code, codeVerifier },
  });
  expect(session).toMatchObject({ user: { displayName: 'Sam Rivera' } });
  expect(jwt.verify(secret, appleKeys.publicKey)).toMatchObject({
    iss: 'TEAM',
    sub: 'evenhouse',
    aud: likeApple.settings.issuer,
  });
});
