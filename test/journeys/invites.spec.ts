import { listMembers } from '@evenhouse/core/contracts/members';
import type { Page } from '@playwright/test';
import { netsSeenBy, spend } from '../../backend/test/support/expenses';
import { takeCode } from '../../backend/test/support/mailedCode';
import type { TestUser } from '../../backend/test/support/server';
import { field, press } from '../support/controls';
import { expect, test } from '../support/journey';
import { signInWith } from '../support/signIn';

const homeOfFlat3 = (page: Page) => page.getByRole('button', { name: 'Flat 3, switch house' });

test('a mailed invite link survives sign-up and lands in the house', async ({ server, open }) => {
  const email = 'ben@example.test';
  const house = await server.newHouse(['Ana']);
  const admin = await open(house.members[0] as TestUser, { house, path: '/house' });
  await press(admin, 'Invite');
  await expect(admin.getByRole('img', { name: 'QR code' })).toBeVisible();
  await field(admin, 'E-mail').fill(email);
  await press(admin, 'Send invite');

  const link = /http\S+/.exec((await server.inbox.take(email)).text)?.[0];
  const page = await open(null, { path: link });
  await press(page, 'Create account and join');
  await expect(page).toHaveURL(/sign-up/);
  await page.reload();
  await field(page, 'Name').fill('Ben');
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill('a long enough password');
  await press(page, 'Continue');
  await field(page, 'Code').fill(await takeCode(server, email));
  await expect(homeOfFlat3(page)).toBeVisible();
});

test('an expired code says so, and a new one works', async ({ server, open, travel }) => {
  const house = await server.newHouse(['Ana']);
  await travel(house.inviteCodeExpiresAt);
  const admin = await open(house.members[0] as TestUser, { house, path: '/house' });
  const page = await open(await server.newUser('Ben'), { path: `/join/${house.inviteCode}` });
  await expect(page.getByText('code expired, ask for a new one')).toBeVisible();

  await expect(admin.getByText('This code has expired')).toBeVisible();
  await press(admin, 'New code');
  await press(admin, 'Invite');
  await page.goto(await admin.getByText('/join/').innerText());
  await press(page, 'Join house');
  await expect(homeOfFlat3(page)).toBeVisible();
});

test('someone added by name claims their place and its balance', async ({ server, open }) => {
  const house = await server.newHouse(['Ana']);
  const ana = house.members[0] as TestUser;
  const admin = await open(ana, { house, path: '/house' });
  await press(admin, 'Add someone by name');
  await field(admin, 'Name').fill('Dev');
  await press(admin, 'Save');
  await admin.getByRole('button', { name: 'Dev No account yet' }).click();
  await press(admin, 'Invite Dev');
  await press(admin, 'Make a personal invite');
  const { items } = await ana.call(listMembers);
  await spend(
    ana,
    items.map(({ userId }) => ({ id: userId })),
  );

  const page = await open(null, { path: await admin.getByText('/join/').innerText() });
  await press(page, 'Sign in and join');
  await signInWith(page, await server.newUser('Devika'));
  await expect(page.getByText('whose balance is −€5.00')).toBeVisible();
  await press(page, 'I am Dev');
  await expect(homeOfFlat3(page)).toBeVisible();
  expect(await netsSeenBy(ana)).toEqual([500, -500]);
  await expect(admin.getByRole('button', { name: 'Devika' })).toBeVisible();
});
