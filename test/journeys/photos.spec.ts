import { AxeBuilder } from '@axe-core/playwright';
import { grantPremium } from '../../backend/src/services/premium';
import type { TestUser } from '../../backend/test/support/server';
import { choosePhoto } from '../support/choosePhoto';
import { field, press } from '../support/controls';
import { expenseRow, startExpense } from '../support/expenses';
import { expect, test } from '../support/journey';

test('a receipt survives a failed upload, and a housemate opens it', async ({ server, open }) => {
  const house = await server.newHouse(['Ana', 'Ben']);
  const [ana, ben] = house.members as [TestUser, TestUser];
  await grantPremium(server.app.db, ana.id);
  const page = await open(ana, { house });
  await page.route('**/photos', (request) => request.abort(), { times: 1 });

  await startExpense(page, '24', 'Lamp');
  await press(page, 'Add a photo');
  await choosePhoto(page);
  await expect(page.getByText('The photo was not added')).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Lamp');
  await press(page, 'Try again');
  await expect(page.getByText('Photo attached')).toBeVisible();
  await press(page, 'Save');

  const housemate = await open(ben, { house });
  await expenseRow(housemate, 'Lamp').click();
  await housemate.getByRole('button', { name: /photo/i }).click();
  const photo = housemate.getByRole('img', { name: 'Photo of Lamp' });
  await expect(photo).toHaveJSProperty('naturalWidth', 1600);
  await press(housemate, 'Zoom in');
  await expect(photo).toHaveJSProperty('width', 975);
  expect((await new AxeBuilder({ page: housemate }).analyze()).violations).toEqual([]);
  await housemate.keyboard.press('Escape');
  await expect(photo).toHaveCount(0);
});

test('without premium, adding a photo opens the Paywall and keeps the draft', async ({
  server,
  open,
}) => {
  const house = await server.newHouse(['Ana']);
  const page = await open(house.members[0] as TestUser, { house });
  await startExpense(page, '24', 'Lamp');
  await press(page, 'Add a photo');
  await expect(page.getByRole('button', { name: /restore/i })).toBeVisible();
  await page.getByRole('button', { name: /^(Close|Back)$/ }).click();
  await expect(field(page, 'Title')).toHaveValue('Lamp');
});
