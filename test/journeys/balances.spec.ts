import { saveOwnPaymentDetails } from '@evenhouse/core/contracts/paymentDetails';
import type { Page } from '@playwright/test';
import { spend } from '../../backend/test/support/expenses';
import { netsSeenBy } from '../../backend/test/support/expenses';
import type { TestServer } from '../../backend/test/support/server';
import { lend, settle } from '../../backend/test/support/settlements';
import { expect, test } from '../support/journey';

const path = '/balances';
const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

async function indebtedHouse(server: TestServer) {
  const house = await server.newHouse();
  const [ana, ben, cleo] = house.members;
  await lend(ana, ben, 1000);
  await lend(ana, cleo, 2000);
  return { house, ana, ben, cleo };
}

/** Lets something happen on the server after the tap and before its request arrives. */
function meanwhile(page: Page, happen: () => Promise<unknown>) {
  let happened = false;
  return page.route('**/settlements', async (route) => {
    if (route.request().method() === 'POST' && !happened) {
      happened = true;
      await happen();
    }
    await route.continue();
  });
}

test('check 5: two transfers settle the house', async ({ server, open }) => {
  const { house, ana, ben } = await indebtedHouse(server);
  const [anas, bens] = [await open(ana, { house, path }), await open(ben, { house, path })];
  await expect(anas.getByText(/ pays /)).toHaveText(['Cleo pays Ana', 'Ben pays Ana']);
  await expect(button(anas, 'Ana is owed: €30.00')).toBeVisible();
  await expect(button(bens, /^Mark paid/)).toHaveCount(1);

  await button(bens, 'Mark paid: Ben pays Ana €10.00').click();
  await expect(anas.getByText('Ben paid Ana', { exact: true })).toBeVisible();
  await button(anas, 'Mark paid: Cleo pays Ana €20.00').click();
  for (const name of ['Ana', 'Ben', 'Cleo'])
    await expect(button(bens, `${name} is settled up: €0.00`)).toBeVisible();
  expect(await netsSeenBy(ana)).toEqual([0, 0, 0]);
});

test('a part payment with a decimal comma, and its undoing', async ({ server, open }) => {
  const { house, ben } = await indebtedHouse(server);
  const page = await open(ben, { house, path });
  await page.getByText('Ben pays Ana').click();
  await button(page, 'Record a different amount').click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('4,50');
  await button(page, 'Record payment').click();
  await expect(button(page, 'Ben owes: €5.50')).toBeVisible();

  await button(page, 'Undo: Ben paid Ana €4.50').click();
  await expect(button(page, 'Ben owes: €10.00')).toBeVisible();
  await expect(page.getByText('Payment undone')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, 'Ben owes: €5.50')).toBeVisible();
});

test('a transfer that the other side has just marked paid is not recorded twice', async ({
  server,
  open,
}) => {
  const { house, ana, ben } = await indebtedHouse(server);
  const page = await open(ben, { house, path });
  await meanwhile(page, () => settle(ana, ben, ana, 1000, { suggested: true }));
  await button(page, /^Mark paid/).click();
  await expect(page.getByText('Already recorded by Ana')).toBeVisible();
  expect(await netsSeenBy(ana)).toEqual([2000, 0, -2000]);
});

test('a transfer that has just changed can be recorded anyway', async ({ server, open }) => {
  const { house, ana, ben } = await indebtedHouse(server);
  const page = await open(ben, { house, path });
  await meanwhile(page, () => lend(ana, ben, 300));
  await button(page, /^Mark paid/).click();
  await button(page, 'Record anyway').click();
  await expect(button(page, 'Ben owes: €3.00')).toBeVisible();
});

test('the debtor copies the IBAN; the one owed reminds and then forgives', async ({
  server,
  open,
}) => {
  const { house, ana, ben } = await indebtedHouse(server);
  await ana.call(saveOwnPaymentDetails, { body: { iban: 'DE89370400440532013000' } });
  const bens = await open(ben, { house, path, permissions: ['clipboard-read', 'clipboard-write'] });
  await bens.getByText('Ben pays Ana').click();
  await expect(bens.getByRole('img', { name: 'Code for a banking app' })).toBeVisible();
  await button(bens, 'Copy: IBAN').click();
  expect(await bens.evaluate(() => navigator.clipboard.readText())).toBe('DE89370400440532013000');

  const anas = await open(ana, { house, path });
  await anas.getByText('Ben pays Ana').click();
  await button(anas, 'Remind Ben').click();
  await expect(anas.getByText('Reminder sent')).toBeVisible();
  await button(anas, 'Forgive this debt').click();
  await button(anas, 'Forgive').click();
  await expect(anas.getByText('Ana forgave Ben')).toBeVisible();
  expect(await netsSeenBy(ana)).toEqual([2000, 0, -2000]);
});

test('a payment says where it leaves the sender, before it is saved', async ({ server, open }) => {
  const house = await server.newHouse(['Ana', 'Ben']);
  await spend(house.members[0], house.members);
  const page = await open(house.members[1], { house, path: '/payments/new' });
  for (const [amount, outcome] of [
    ['2', 'Ben will still owe €3.00.'],
    ['5', 'Ben will be settled up.'],
    ['50', 'That is more than Ben owes. They will be owed €45.00.'],
  ]) {
    await page.getByRole('textbox', { name: 'Amount' }).fill(amount);
    await expect(page.getByText(outcome)).toBeVisible();
  }
});
