import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { serveWebApp } from '../../backend/src/middleware/webApp';
import { startTestServer } from '../../backend/test/support/server';
import { writeServiceWorker } from '../../scripts/installable';
import { fromRoot } from '../../scripts/paths';
import { spend } from '../../backend/test/support/expenses';
import { expect, test as journey } from '../support/journey';

/** Serves a copy of the export, which a test may turn into a new release. */
const test = journey.extend<{ releaseDir: string }>({
  releaseDir: async ({}, use, testInfo) => {
    const dir = testInfo.outputPath('release');
    await cp(fromRoot('dev/dist'), dir, { recursive: true });
    await use(dir);
  },
  server: async ({ releaseDir }, use) => {
    const server = await startTestServer({ webApp: serveWebApp(releaseDir) });
    await use(server);
    await server.close();
  },
});

const isKeptOnDevice = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller);

test('the web app can be installed, and opens offline on a screen never visited', async ({
  server,
  open,
}) => {
  const house = await server.newHouse(['Ana']);
  const page = await open(house.members[0]!, { house, serviceWorkers: 'allow' });
  await isKeptOnDevice(page);
  const devTools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  // Each test's browser context is a private window, from which nothing installs.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  await page.context().setOffline(true);
  await page.goto('/bills');
  await expect(page.getByRole('heading', { name: 'Bills', exact: true })).toBeVisible();
});

test('a new release waits for the next start, then takes over', async ({ open, releaseDir }) => {
  const page = await open(null, { serviceWorkers: 'allow' });
  await isKeptOnDevice(page);

  const file = join(releaseDir, 'index.html');
  await writeFile(file, (await readFile(file, 'utf8')).replace('<body', '<body data-release="2"'));
  await writeServiceWorker(releaseDir);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect
    .poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting)))
    .toBe(true);
  await expect(page.locator('body')).not.toHaveAttribute('data-release');

  await page.reload({ waitUntil: 'commit' });
  await expect(page.locator('body')).toHaveAttribute('data-release', '2');
});

test('the worker shows notices, as phone browsers demand, and a tap opens the subject', async ({
  server,
  open,
}) => {
  const house = await server.newHouse(['Ana', 'Ben']);
  const page = await open(house.members[1], {
    house,
    serviceWorkers: 'allow',
    permissions: ['notifications'],
  });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const { id } = await spend(house.members[0], house.members);
  const [worker] = page.context().serviceWorkers();
  await expect
    .poll(() =>
      worker.evaluate('registration.getNotifications().then((all) => all.map((n) => n.title))'),
    )
    .toEqual(['Ana added “Groceries”']);

  // Only a real tap may keep a worker alive or focus a window.
  await worker.evaluate(`registration.getNotifications().then(([notification]) => {
    const tap = new NotificationEvent('notificationclick', { notification });
    tap.waitUntil = (work) => work.catch(() => {});
    dispatchEvent(tap);
  })`);
  await expect(page).toHaveURL(`/expenses/${id}`);
});
