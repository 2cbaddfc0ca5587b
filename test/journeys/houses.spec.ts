import { getHouse } from '@evenhouse/core/contracts/houses';
import type { Page } from '@playwright/test';
import { spend } from '../../backend/test/support/expenses';
import type { TestUser } from '../../backend/test/support/server';
import { field, press } from '../support/controls';
import { expect, test } from '../support/journey';

const button = (page: Page, name: string) => page.getByRole('button', { name });

async function choose(page: Page, picker: string, search: string) {
  await button(page, picker).click();
  await field(page, 'Search').fill(search);
  await page.getByRole('radio', { name: search }).first().click();
}

test('check 1: a new user creates a house and finds its code', async ({ server, open }) => {
  const page = await open(await server.newUser());
  await button(page, 'Create house').click();
  await field(page, 'House name').fill('Flat 3');
  await expect(button(page, 'Currency')).toContainText('GBP');
  await choose(page, 'Currency', 'euro');
  await press(page, 'Create house');

  await expect(button(page, 'Flat 3, switch house')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(5);
  await expect(page.getByText('Add your first expense')).toBeVisible();
  await press(page, 'House info');
  await expect(page.getByText(/^[A-Z0-9]{6}$/)).toBeVisible();
  await expect(page.getByText('EUR', { exact: true })).toBeVisible();
});

test('check 2: a second user joins by code, and each sees the other', async ({ server, open }) => {
  const house = await server.newHouse(['Ana']);
  const first = await open(house.members[0] as TestUser, { house, path: '/house' });
  const second = await open(await server.newUser('Ben'));

  await button(second, 'Join with code').click();
  await field(second, 'Invite code').fill('000000');
  await expect(second.getByRole('alert')).toContainText('That code is not valid');
  const code = await first.getByText(/^[A-Z0-9]{6}$/).innerText();
  await field(second, 'Invite code').fill(code.toLowerCase());
  await press(second, 'House info');

  await expect(button(second, 'Ana')).toContainText('Admin');
  await expect(button(first, 'Ben')).toBeVisible();
});

test('check 12: leaving with a debt is blocked until it is settled', async ({ server, open }) => {
  const house = await server.newHouse(['Ana', 'Ben']);
  const [ana, ben] = house.members as [TestUser, TestUser];
  await spend(ana, [ana, ben]);
  const page = await open(ben, { house, path: '/house' });

  await press(page, 'Leave house');
  await expect(page.getByText('You still owe €5.00.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Leave', exact: true })).toHaveCount(0);

  await press(page, 'Settle up');
  await button(page, 'Mark paid').click();
  await expect(button(page, 'Mark paid')).toHaveCount(0);
  await press(page, 'Back');
  await press(page, 'Leave house');
  await press(page, 'Leave');
  await expect(page.getByText('You left Flat 3')).toBeVisible();
  await expect(button(page, 'Create house')).toBeVisible();
});

test('an admin edits the house, promotes one member and removes another', async ({
  server,
  open,
}) => {
  const house = await server.newHouse(['Ana', 'Ben', 'Cleo']);
  const [ana, ben] = house.members as [TestUser, TestUser];
  await spend(ana, [ana, ben]);
  const admin = await open(ana, { house, path: '/house' });
  const member = await open(ben, { house, path: '/house' });
  const storedByMember = () => member.evaluate(() => JSON.stringify(localStorage));

  await press(admin, 'Edit');
  await field(admin, 'Wi-Fi').fill('green-kettle-42');
  await choose(admin, 'Time zone', 'Porto');
  await press(admin, 'Save');
  await expect(member.getByText('green-kettle-42')).toBeVisible();
  await expect(button(member, 'Edit')).toHaveCount(0);
  await expect.poll(storedByMember).toContain('green-kettle-42');
  expect((await ana.call(getHouse)).timeZone).not.toBe(house.timeZone);

  await button(admin, 'Cleo').click();
  await button(admin, 'Make admin').click();
  await expect(button(member, 'Cleo')).toContainText('Admin');

  await button(admin, 'Ben').click();
  await press(admin, 'Remove from house');
  await expect(admin.getByText('Ben owes €5.00.')).toBeVisible();
  await press(admin, 'Remove');
  await expect(button(admin, 'Former member')).toBeVisible();
  await expect(admin.getByText(house.inviteCode)).toHaveCount(0);
  await expect(button(member, 'Create house')).toBeVisible();
  await expect.poll(storedByMember).not.toContain('green-kettle-42');
});

test('the last member deletes a house by its name, and switches to another', async ({
  server,
  open,
}) => {
  const house = await server.newHouse(['Ana']);
  const page = await open(house.members[0] as TestUser, { house });
  await button(page, 'switch house').click();
  await button(page, 'Create house').click();
  await field(page, 'House name').fill('Cabin');
  await press(page, 'Create house');
  await button(page, 'Cabin, switch house').click();
  await button(page, 'Flat 3').click();

  await press(page, 'House info');
  await press(page, 'Leave house');
  await expect(page.getByText('leaving means deleting the house')).toBeVisible();
  await page.getByRole('textbox').fill('Flat');
  await press(page, 'Delete for good');
  await expect(page.getByRole('alert')).toHaveText('That is not the name of this house.');
  await page.getByRole('textbox').fill('Flat 3');
  await press(page, 'Delete for good');

  await expect(button(page, 'Cabin')).toBeVisible();
  await expect(button(page, 'Flat 3')).toHaveCount(0);
});

test('a currency is found by its name in the app’s language', async ({ server, open }) => {
  const page = await open(await server.newUser(), { locale: 'de-DE', path: '/houses/new' });
  await page.getByRole('button', { name: 'EUR · Euro' }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('schweizer');
  await expect(page.getByRole('radio')).toHaveText(['CHF · Schweizer Franken']);
});
