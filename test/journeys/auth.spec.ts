import { getMe } from '@evenhouse/core/contracts/me';
import type { Page } from '@playwright/test';
import { otherCode, takeCode } from '../../backend/test/support/mailedCode';
import { field, press } from '../support/controls';
import { expect, test } from '../support/journey';
import { continueWithLocalId, signInWith } from '../support/signIn';

const settingsButton = (page: Page) => page.getByRole('button', { name: 'Settings' });

test('someone new signs up with a mailed code, and stays signed in', async ({ server, open }) => {
  const email = 'ana@example.test';
  const page = await open(null);
  await press(page, 'Create account');
  await field(page, 'Name').fill('Ana Silva');
  await field(page, 'E-mail').fill(' Ana@Example.test');
  await field(page, 'Password').fill('short');
  await press(page, 'Continue');
  await expect(page.getByRole('alert')).toHaveText('Use at least 8 characters.');

  await field(page, 'Password').fill('a long enough password');
  await page.keyboard.press('Enter');
  await field(page, 'Code').fill(otherCode(await takeCode(server, email)));
  await expect(page.getByRole('alert')).toContainText('That code is not right');

  await press(page, 'Send a new code');
  await expect(field(page, 'Code')).toHaveValue('');
  await field(page, 'Code').fill(await takeCode(server, email));
  await expect(settingsButton(page)).toBeVisible();

  await page.reload();
  await settingsButton(page).click();
  await expect(page.getByText(email, { exact: true })).toBeVisible();
});

test('a forgotten password is reset, which signs the other phone out', async ({ server, open }) => {
  const ana = await server.newUser();
  const otherPhone = await open(ana);
  await expect(settingsButton(otherPhone)).toBeVisible();

  const page = await open(null);
  await signInWith(page, { email: ana.email, password: 'not her password' });
  await expect(page.getByRole('alert')).toContainText('do not match an account');
  await press(page, 'Forgot password?');
  await press(page, 'Send code');
  await field(page, 'Code').fill(await takeCode(server, ana.email));
  await field(page, 'New password').fill('a brand new password');
  await press(page, 'Save and sign in');
  await expect(settingsButton(page)).toBeVisible();

  await signInWith(otherPhone, { email: ana.email, password: 'a brand new password' });
  await expect(settingsButton(otherPhone)).toBeVisible();
});

test('social sign-in makes an account, which can then set a password', async ({ server, open }) => {
  const email = 'sam@example.test';
  const page = await open(null);
  await continueWithLocalId(page, email);
  await settingsButton(page).click();
  await expect(page.getByText('Sam Rivera', { exact: true })).toBeVisible();

  await press(page, 'Set a password');
  await press(page, 'Mail me a code');
  await field(page, 'Code').fill(await takeCode(server, email));
  await field(page, 'New password').fill('a first password');
  await press(page, 'Save password');
  await expect(page.getByRole('button', { name: 'Change password' })).toBeVisible();
});

test('social sign-in joins an existing account only with its mailed code', async ({
  server,
  open,
}) => {
  const ana = await server.newUser('Ana Silva');
  const page = await open(null);
  await continueWithLocalId(page, ana.email);
  await field(page, 'Code').fill(await takeCode(server, ana.email));
  await settingsButton(page).click();
  await expect(page.getByText('Ana Silva', { exact: true })).toBeVisible();
});

test('closing the provider’s window changes nothing', async ({ open }) => {
  const page = await open(null);
  const button = page.getByRole('button', { name: 'Continue with Local ID' });
  const [popup] = await Promise.all([page.waitForEvent('popup'), button.click()]);
  await popup.close();
  await expect(button).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('signing out ends the session, and signing out everywhere the others', async ({
  server,
  open,
}) => {
  const ana = await server.newUser();
  const [phone, laptop] = [await open(ana, { path: '/settings' }), await open(null)];
  await signInWith(laptop, ana);
  await press(phone, 'Sign out');
  await signInWith(phone, ana);
  await expect(settingsButton(phone)).toBeVisible();
  expect((await ana.send(getMe)).status).toBe(401);

  await settingsButton(laptop).click();
  await laptop.getByRole('button', { name: 'Sign out everywhere' }).click();
  await press(laptop, 'Sign out everywhere');
  await expect(phone.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(laptop.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
