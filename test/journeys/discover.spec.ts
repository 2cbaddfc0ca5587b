import { createContentItem } from '@evenhouse/core/contracts/contentAdmin';
import { setEditor } from '../../backend/src/models/editors';
import { grantPremium } from '../../backend/src/services/premium';
import type { TestServer } from '../../backend/test/support/server';
import { expect, test } from '../support/journey';

async function publish(server: TestServer, ...items: object[]) {
  const editor = await server.newUser('Edie');
  await setEditor(server.app.db, editor.id, true);
  for (const item of items) {
    await editor.call(createContentItem, { body: { summary: 'In short', ...item } });
  }
}

test('Discover shows what is published, with detail views and links', async ({ server, open }) => {
  const offer = { type: 'offer', partner: 'Sparrow', discount: '20% off', howToClaim: 'Say hello' };
  await publish(
    server,
    { ...offer, title: 'Deep clean', code: 'CLEAN20' },
    { ...offer, title: 'Expired', validUntil: '2020-01-01' },
    { type: 'blog', title: 'A linked post', url: `${server.url}/health` },
  );
  const house = await server.newHouse(['Ana']);
  const page = await open(house.members[0]!, { house });

  await page.getByRole('button', { name: 'Discover' }).click();
  const card = page.getByRole('button', { name: 'Deep clean' });
  await expect(card).toContainText(/20% off.*Sparrow.*Say hello/);
  await expect(page.getByText('Expired')).toHaveCount(0);
  await card.click();
  await page.reload();
  await expect(page.getByText('CLEAN20')).toBeVisible();

  await page.goto('/discover');
  await page.getByRole('radio', { name: 'Blog' }).click();
  await expect(card).toHaveCount(0);
  const opened = page.context().waitForEvent('page');
  await page.getByRole('button', { name: 'A linked post' }).click();
  await expect(await opened).toHaveURL(`${server.url}/health`);
  expect(await (await opened).evaluate(() => window.opener === null)).toBe(true);
});

test('the banner is labelled as an ad, and hidden for premium members', async ({
  server,
  open,
}) => {
  const house = await server.newHouse(['Ana', 'Ben']);
  await grantPremium(server.app.db, house.members[1]!.id);
  const ana = await open(house.members[0]!, { house });
  const addButtonTop = async () =>
    (await ana.getByRole('button', { name: 'Add an expense' }).first().boundingBox())!.y;
  await expect(ana.getByRole('tab', { name: 'Expenses' })).toBeVisible();
  const withoutBanner = await addButtonTop();

  await publish(server, { type: 'banner', title: 'Veg box', body: 'Every Thursday.' });
  await ana.reload();
  const ad = ana.getByRole('button', { name: 'Ad: Veg box' });
  await expect(ad.getByText('Ad', { exact: true })).toBeVisible();
  await expect.poll(addButtonTop).toBeLessThan(withoutBanner - 44);
  await ad.click();
  await expect(ana.getByText('Every Thursday.')).toBeVisible();

  const ben = await open(house.members[1]!, { house, path: '/premium' });
  await expect(ben.getByText('You have Premium')).toBeVisible();
  await ben.getByRole('button', { name: 'Close' }).click();
  await expect(ben.getByRole('tab', { name: 'Expenses' })).toBeVisible();
  await expect(ben.getByText('Veg box')).toHaveCount(0);
});
