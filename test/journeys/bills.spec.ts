import { leaveHouse } from '@evenhouse/core/contracts/members';
import type { Page } from '@playwright/test';
import { sweepReminders } from '../../backend/src/services/reminders';
import { addBill, noticesOf, unpaidBills } from '../../backend/test/support/schedules';
import { button } from '../support/button';
import { expect, test } from '../support/journey';

const shown = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

/** The editor starts as monthly, with a reminder two days before. */
async function fillNewBill(page: Page, name: string, amount: string, dueDate: string) {
  await button(page, 'Add a bill').click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('Amount', { exact: true }).fill(amount);
  await page.getByLabel('Due date').fill(dueDate);
  await expect(button(page, 'Repeats: Monthly')).toBeVisible();
  await expect(button(page, 'Reminder: 2 days before')).toBeVisible();
}

test.beforeEach(({ travel }) => travel('2027-03-08T07:00:00+01:00'));

test('check 8: a bill is reminded at 09:00, and paying it adds a linked expense', async ({
  server,
  open,
  travel,
}) => {
  const house = await server.newHouse(['Ana', 'Ben']);
  const ana = await open(house.members[0], { house, path: '/bills' });
  const ben = await open(house.members[1], { house, path: '/inbox' });
  await fillNewBill(ana, 'Power', '90', '2027-03-10');
  await button(ana, 'Save').click();
  await expect(button(ana, 'Mark paid: Power')).toBeVisible();

  await travel('2027-03-08T08:59:00+01:00');
  await sweepReminders(server.app);
  expect(await noticesOf(house.members[1], 'bill_due')).toEqual([]);
  await expect(ben.getByText('Bill due: Power')).toHaveCount(0);

  await travel('2027-03-08T09:00:00+01:00');
  await sweepReminders(server.app);
  await expect(button(ben, /Bill due: Power/)).toContainText('€90.00 is due on');

  await button(ana, 'Mark paid: Power').click();
  await ana.getByLabel('Amount paid').fill('96,40');
  await expect(ana.getByRole('switch', { name: 'Split now' })).toBeChecked();
  await button(ana, 'Mark paid').click();
  await ana.getByRole('tab', { name: 'Expenses' }).click();
  await button(ana, /^Power.*€96\.40/).click();
  await button(ana, /Open the bill/).click();
  await expect(button(ana, 'Open the expense')).toBeVisible();
});

test('check 9: paying the monthly bill of 10 March adds one for 10 April', async ({
  server,
  open,
}) => {
  const house = await server.newHouse(['Ana', 'Ben']);
  const page = await open(house.members[1], { house, path: '/bills' });
  await fillNewBill(page, 'Internet', '44.99', '2027-03-10');
  await button(page, 'Save').click();
  await button(page, 'Mark paid: Internet').click();
  await button(page, 'Mark paid').click();

  await expect(button(page, /^Internet.*Paid by Ben.*10 Mar/)).toBeVisible();
  await expect(shown(page, 'Upcoming')).toBeVisible();
  await expect(button(page, /^Internet.*Due Sat,? 10 Apr/)).toBeVisible();

  await button(page, 'Undo').click();
  await expect(button(page, /^Internet/)).toHaveText([/Due Wed,? 10 Mar/]);
});

test('rent keeps its rooms, and is reviewed after someone moves out', async ({ server, open }) => {
  const house = await server.newHouse();
  const [ana, , cleo] = house.members;
  const page = await open(ana, { house, path: '/bills' });
  const setRents = async (rents: Record<string, string>) => {
    await button(page, /^Split: /).click();
    await page.getByRole('radio', { name: /Exact/ }).click();
    for (const [name, rent] of Object.entries(rents))
      await page.getByRole('textbox', { name }).fill(rent);
    await button(page, 'Done').click();
  };

  await fillNewBill(page, 'Rent', '1500', '2027-04-01');
  await setRents({ Ana: '600', Ben: '500', Cleo: '400' });
  await button(page, 'Save').click();
  await expect(shown(page, '€600.00')).toBeVisible();

  await cleo.call(leaveHouse);
  await button(page, 'Mark paid: Rent').click();
  await expect(page.getByText('Someone has moved in or out')).toBeVisible();
  await expect(page.getByText('€400.00 left to assign')).toBeVisible();
  await setRents({ Ana: '800', Ben: '700' });
  await button(page, 'Mark paid').click();
  await expect(page.getByText('Rent is paid and split.')).toBeVisible();
  expect(await unpaidBills(ana)).toMatchObject([
    { ownSplit: { shares: [{ shareMinor: 80_000 }, { shareMinor: 70_000 }] } },
  ]);
});

test('a bill paid without a split is split afterwards', async ({ server, open }) => {
  const house = await server.newHouse(['Ana', 'Ben']);
  const { id } = await addBill(house.members[0], { recurrence: 'none' });
  const page = await open(house.members[1], { house, path: `/bills/${id}` });

  await button(page, 'Mark paid').click();
  await page.getByRole('switch', { name: 'Split now' }).click();
  await button(page, 'Mark paid').click();
  await button(page, 'Split now').click();
  await expect(page.getByRole('heading', { name: 'Split now' })).toBeVisible();
  await button(page, 'Split now').click();
  await button(page, 'Open the expense').click();
  await expect(shown(page, '€45.00').first()).toBeVisible();
});
