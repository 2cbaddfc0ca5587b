import { randomUUID } from 'node:crypto';
import { signIn } from '@evenhouse/core/contracts/auth';
import { createExpense } from '@evenhouse/core/contracts/expenses';
import { getMe } from '@evenhouse/core/contracts/me';
import { takeCode } from '../../backend/test/support/mailedCode';
import type { TestUser } from '../../backend/test/support/server';
import { choosePhoto } from '../support/choosePhoto';
import { field, press } from '../support/controls';
import { expect, test } from '../support/journey';
import { continueWithLocalId, signInWith } from '../support/signIn';

test('a new name and photo reach a housemate without a refresh', async ({ server, open }) => {
  const house = await server.newHouse(['Ana', 'Ben']);
  const [ana, ben] = house.members as [TestUser, TestUser];
  const housemate = await open(ben, { house, path: '/balances' });
  const page = await open(ana, { house, path: '/settings' });

  await press(page, 'Change name');
  await field(page, 'Name').fill('Ana Silva');
  await press(page, 'Save');
  await expect(housemate.getByText('Ana Silva').first()).toBeVisible();

  await press(page, 'Change profile photo');
  await choosePhoto(page, Buffer.from('a shopping list'));
  await expect(page.getByRole('alert')).toContainText('could not be read as a picture');
  await press(page, 'Try again');
  await choosePhoto(page);
  const photo = housemate.locator('img[src^="blob:"]');
  await expect(photo.first()).toBeVisible();

  await press(page, 'Change profile photo');
  await press(page, 'Remove photo');
  await expect(photo).toHaveCount(0);
});

test('the address and the password are changed', async ({ server, open }) => {
  const ana = await server.newUser();
  const login = { email: 'ana.new@example.test', password: 'a brand new password' };
  const page = await open(ana, { path: '/settings' });

  await press(page, 'Change e-mail');
  await field(page, 'New e-mail').fill(login.email);
  await field(page, 'Current password').fill('a wrong guess');
  await press(page, 'Continue');
  await expect(page.getByRole('alert')).toHaveText('That is not your password.');
  await field(page, 'Current password').fill(ana.password);
  await press(page, 'Continue');
  await field(page, 'Code').fill(await takeCode(server, login.email));

  await press(page, 'Change password');
  await field(page, 'Current password').fill(ana.password);
  await field(page, 'New password').fill(login.password);
  await press(page, 'Close');
  await press(page, 'Keep editing');
  await press(page, 'Save password');
  await expect(page.getByText('Password saved')).toBeVisible();
  await server.call(signIn, { body: login });
});

test('the theme is remembered, and the language is stored for mail', async ({ server, open }) => {
  const ana = await server.newUser();
  const page = await open(ana, { path: '/settings' });
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect.poll(async () => (await ana.call(getMe)).language).toBe('de');
});

test('an account is deleted after its debt is shown, and leaves a former member', async ({
  server,
  open,
}) => {
  const house = await server.newHouse(['Ana', 'Ben']);
  const [ana, ben] = house.members as [TestUser, TestUser];
  const soap = { title: 'Soap', amountMinor: 500, date: '2027-01-05', category: 'household' };
  await ben.call(createExpense, {
    body: {
      ...soap,
      clientId: randomUUID(),
      payerId: ben.id,
      splitMode: 'equal',
      shares: [{ userId: ana.id }],
    },
  });
  const housemate = await open(ben, { house, path: '/balances' });
  const page = await open(ana, { house, path: '/settings' });

  await press(page, 'Delete account');
  await field(page, 'Current password').fill(ana.password);
  await press(page, 'Delete my account');
  await expect(page.getByText('Flat 3: You owe €5.00.')).toBeVisible();
  await press(page, 'Delete for good');

  await signInWith(page, ana);
  await expect(page.getByText('do not match an account')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    new RegExp(`Soap|${ana.email}`),
  );
  await expect(housemate.getByText('Former member').first()).toBeVisible();
  await expect(housemate.getByText(/\bAna\b/)).toHaveCount(0);
});

test('an account without a password is deleted with a mailed code', async ({ server, open }) => {
  const email = 'sam@example.test';
  const page = await open(null);
  await continueWithLocalId(page, email);
  await press(page, 'Settings');
  await press(page, 'Delete account');
  await press(page, 'Delete my account');
  await expect(page.getByRole('alert')).toContainText('Ask for a code first.');

  await press(page, 'Mail me a code');
  await field(page, 'Code').fill(await takeCode(server, email));
  await press(page, 'Delete my account');
  await press(page, 'Delete for good');
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
});
