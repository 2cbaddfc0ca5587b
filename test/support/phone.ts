import { getMe } from '@evenhouse/core/contracts/me';
import type { Browser, BrowserContext, BrowserContextOptions } from '@playwright/test';
import type { TestUser } from '../../backend/test/support/server';
import { PHONE } from './chromium';

export interface PhoneOptions extends BrowserContextOptions {
  /** The house that the app remembers. */
  house?: { id: string };
}

/** What the app would have stored had this user signed in and chosen this house. */
async function storedSession(user: TestUser, houseId = ''): Promise<Record<string, string>> {
  return {
    'evenhouse.session': JSON.stringify({ token: user.token, user: await user.call(getMe) }),
    [`evenhouse.house.${user.id}`]: houseId,
  };
}

export async function newPhone(
  browser: Browser,
  origin: string,
  user: TestUser | null,
  { house, ...options }: PhoneOptions = {},
): Promise<BrowserContext> {
  const stored = user ? await storedSession(user, house?.id) : {};
  const localStorage = Object.entries(stored).map(([name, value]) => ({ name, value }));
  return browser.newContext({
    ...PHONE,
    baseURL: origin,
    // The worker downloads the whole app, so only tests of offline starts allow it.
    serviceWorkers: 'block',
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    ...options,
  });
}
