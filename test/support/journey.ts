import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import type { TestServer, TestUser } from '../../backend/test/support/server';
import { watchConsole } from './consoleWatch';
import { newPhone, type PhoneOptions } from './phone';
import { withWebServer } from './webServer';

/** Opens the app in a browser context of its own, signed in as `user`, or signed out for null. */
export type Open = (
  user: TestUser | null,
  options?: PhoneOptions & { path?: string; prepare?: (page: Page) => Promise<void> },
) => Promise<Page>;

interface Fixtures {
  /** This test's own server, database, clock and mail inbox. */
  server: TestServer;
  open: Open;
  /** Sets the clocks of the server and of every open browser. */
  travel: (instant: string | Date) => Promise<void>;
  /** Whatever is left in here fails the test. One that provokes an error takes it out. */
  consoleProblems: string[];
}

export const test = base.extend<Fixtures>({
  server: ({}, use) => withWebServer(use),

  consoleProblems: async ({}, use) => {
    const problems: string[] = [];
    await use(problems);
    expect(problems, 'the browser console').toEqual([]);
  },

  open: async ({ browser, server, consoleProblems }, use, testInfo) => {
    const phones: BrowserContext[] = [];
    await use(async (user, { path = '/', prepare, ...options } = {}) => {
      const phone = await newPhone(browser, server.url, user, options);
      phones.push(phone);
      watchConsole(phone, consoleProblems);
      const now = server.clock.now();
      if (Math.abs(now.getTime() - Date.now()) > 1000) await phone.clock.setSystemTime(now);
      const page = await phone.newPage();
      await prepare?.(page);
      await page.goto(path);
      return page;
    });
    if (testInfo.status !== testInfo.expectedStatus) {
      for (const [index, page] of phones.flatMap((phone) => phone.pages()).entries()) {
        await page.screenshot({ path: testInfo.outputPath(`phone-${index + 1}.png`) });
      }
    }
    await Promise.all(phones.map((phone) => phone.close()));
  },

  travel: ({ browser, server }, use) =>
    use(async (instant) => {
      server.clock.set(instant);
      await Promise.all(browser.contexts().map((phone) => phone.clock.setSystemTime(instant)));
    }),
});

export { expect };
