import { readFile } from 'node:fs/promises';
import { getEntitlement } from '@evenhouse/core/contracts/premium';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { grantPremium } from '../../backend/src/services/premium';
import { spend } from '../../backend/test/support/expenses';
import type { TestServer } from '../../backend/test/support/server';
import { expect, test } from '../support/journey';

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

async function buy(page: Page, ...storeAnswers: string[]) {
  await press(page, /^Subscribe for/);
  for (const answer of storeAnswers) await press(page, answer);
}

/** 600.00 of rent and 200.00 of groceries this month, of which Ana bears 700.00. */
async function houseWithSpending(server: TestServer) {
  const house = await server.newHouse(['Ana', 'Ben']);
  const [ana, ben] = [house.members[0]!, house.members[1]!];
  await spend(ana, [ana], { amountMinor: 60_000, category: 'rent' });
  await spend(ben, [ana, ben], { amountMinor: 20_000 });
  return { house, ana };
}

/** Answers with a function that counts the picture's pixels of one colour. */
async function decodePng(png: Buffer) {
  expect((await sharp(png).metadata()).format).toBe('png');
  const pixels = await sharp(png).removeAlpha().raw().toBuffer();
  return (rgb: number) => {
    let count = 0;
    for (let at = 0; at < pixels.length; at += 3) if (pixels.readUIntBE(at, 3) === rgb) count++;
    return count;
  };
}

async function expectCharts(png: Buffer) {
  const areaOf = await decodePng(png);
  const [rent, groceries, ana, ben] = [0x3b82f6, 0x22c55e, 0x15803d, 0x2563eb].map(areaOf);
  // Far more than a legend's swatch, and in the proportions of the money.
  expect(Math.min(groceries!, ben!)).toBeGreaterThan(900);
  expect(rent! / groceries!).toBeCloseTo(3, 0);
  expect(ana! / ben!).toBeCloseTo(7, 0);
}

test.beforeEach(({ travel }) => travel('2027-03-10T12:00:00Z'));

test('check 10: Stats shows the Paywall, and after a purchase shares its charts as a PNG', async ({
  server,
  open,
}) => {
  const { house, ana } = await houseWithSpending(server);
  const page = await open(ana, { house });
  await press(page, 'Stats');
  await expect(page.getByText('Graphs and statistics')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Bar chart' })).toHaveCount(0);

  await buy(page, 'Pay', 'Approve');
  await expect(page.getByRole('img', { name: 'March 2027: €800.00' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Pie chart' })).toBeVisible();

  // Chromium on a desktop has no share sheet, so this one takes what a phone's would be given.
  const shared = page.evaluate(
    () =>
      new Promise<number[]>((resolve) => {
        navigator.canShare = () => true;
        navigator.share = async (data) =>
          resolve([...new Uint8Array(await data!.files![0]!.arrayBuffer())]);
      }),
  );
  await press(page, 'Share');
  await expectCharts(Buffer.from(await shared));
});

test('a browser without a share sheet downloads the PNG', async ({ server, open }) => {
  const { house, ana } = await houseWithSpending(server);
  await grantPremium(server.app.db, ana.id);
  const page = await open(ana, { house, path: '/stats' });
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Share')]);
  expect(download.suggestedFilename()).toBe('evenhouse-2027-03.png');
  await expectCharts(await readFile(await download.path()));
});

test('periods are compared, and follow new expenses', async ({ server, open }) => {
  const { house, ana } = await houseWithSpending(server);
  await grantPremium(server.app.db, ana.id);
  await spend(ana, [ana], { amountMinor: 64_000, date: '2027-02-01' });
  const page = await open(ana, { house, path: '/stats' });

  await page.getByRole('radio', { name: '1 mo', exact: true }).click();
  await expect(page.getByText('€160.00 (25%) more than the month before')).toBeVisible();
  await spend(ana, [ana], { amountMinor: 32_000, category: 'fun', refund: true });
  await expect(page.getByText('€160.00 (25%) less than the month before')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /Fun.*−€320\.00/ })).toBeVisible();
  await expect(page.getByText('listed but not drawn')).toBeVisible();
  await press(page, 'Earlier period');
  await expect(page.getByRole('img', { name: 'February 2027: €640.00' })).toBeVisible();
});

test('a cancelled or failed purchase leaves the user non-premium, with a message', async ({
  server,
  open,
}) => {
  const { house, ana } = await houseWithSpending(server);
  const page = await open(ana, { house, path: '/premium' });
  await buy(page, 'Cancel');
  await expect(page.getByText('The purchase was cancelled')).toBeVisible();
  await buy(page, 'Pay', 'Decline');
  await expect(page.getByText('The purchase did not go through')).toBeVisible();
  await press(page, 'Restore purchases');
  await expect(page.getByText('no earlier purchase')).toBeVisible();
  expect((await ana.call(getEntitlement)).premium).toBe(false);
});

test('a purchase whose receipt was lost on the way is restored, back in the draft', async ({
  server,
  open,
}) => {
  const { house, ana } = await houseWithSpending(server);
  const page = await open(ana, { house });
  await press(page, 'Add an expense');
  await page.getByLabel('Amount', { exact: true }).fill('12.50');
  await press(page, /photo/i);

  await page.route('**/api/me/purchases', (route) => route.abort(), { times: 1 });
  await buy(page, 'Pay', 'Approve');
  await expect(page.getByText('you will not pay twice')).toBeVisible();
  await press(page, 'Restore purchases');
  await press(page, 'Running');

  await expect(page.getByLabel('Amount', { exact: true })).toBeVisible();
  await expect(page.getByLabel('Amount', { exact: true })).toHaveValue('12.50');
  expect((await ana.call(getEntitlement)).premium).toBe(true);
});
