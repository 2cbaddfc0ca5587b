import { createHash, randomFillSync } from 'node:crypto';
import { signIn } from '@evenhouse/core/contracts/auth';
import { getMe } from '@evenhouse/core/contracts/me';
import { finishSocial, listProviders } from '@evenhouse/core/contracts/socialSignIn';
import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { secretStorage } from '../src/services/secretStorage';
import { SESSION_KEY } from '../src/stores/storageKeys';
import { fakeUser } from './fakeApi/house';
import { onePage, Refusal, serve } from './fakeApi/server';
import { openApp, tap, type } from './support/openApp';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ createURL: (path: string) => `evenhouse://${path}` }));
jest.mock('../src/api/serverUrl', () => ({ serverUrl: 'https://evenhouse.test' }));

Object.assign(jest.requireMock('expo-crypto'), {
  getRandomValues: randomFillSync,
  digestStringAsync: async (_algorithm: string, text: string) =>
    createHash('sha256').update(text).digest('base64'),
});

test('a wrong password shows inline, and the right one is kept as a token in secure storage', async () => {
  const user = fakeUser();
  serve(signIn, ({ body }) => {
    if (body.password !== 'her password') throw new Refusal(401, 'wrong_credentials');
    return { token: 'her-token', user };
  });
  await openApp('sign-in');
  await type('E-mail', user.email);
  await type('Password', 'a wrong guess');
  await tap('Sign in');
  await screen.findByText(/do not match an account/);
  expect(screen.queryByText(/Continue with/)).toBeNull();

  await type('Password', 'her password');
  await tap('Sign in');
  await screen.findByText('Create house');
  expect(await secretStorage.getItem(SESSION_KEY)).toContain('her-token');
});

test('a session that has ended returns to Sign in', async () => {
  const user = fakeUser();
  serve(getMe, () => {
    throw new Refusal(401, 'unauthenticated');
  });
  await openApp('settings', { user });
  await screen.findByRole('button', { name: 'Sign in' });
});

test('social sign-in returns to the app’s scheme, and keeps the PKCE verifier out of the browser', async () => {
  const user = fakeUser();
  serve(listProviders, () => onePage([{ id: 'google', name: 'Google' }]));
  const finish = serve(finishSocial, () => ({ token: 'her-token', user }));
  const browser = jest.mocked(openAuthSessionAsync).mockImplementation(async (url, returnUrl) => {
    const state = new URL(url).searchParams.get('state');
    return { type: 'success', url: `${returnUrl}?state=${state}&code=granted&attempt=${user.id}` };
  });
  await openApp('sign-in');
  await tap('Continue with Google');
  await screen.findByText('Create house');

  const [url, returnUrl] = browser.mock.calls[0];
  const { code, codeVerifier } = finish.mock.calls[0][0].body;
  expect([returnUrl, code]).toEqual(['evenhouse://signed-in', 'granted']);
  expect(url).toMatch(
    /^https:\/\/evenhouse.test\/api\/auth\/social\/authorize\?code_challenge=[\w-]{43}&/,
  );
  expect(url).not.toContain(codeVerifier);
});
