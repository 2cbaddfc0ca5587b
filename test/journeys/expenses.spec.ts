import { listExpenses, updateExpense } from '@evenhouse/core/contracts/expenses';
import { removeMember } from '@evenhouse/core/contracts/members';
import { netsSeenBy, spend } from '../../backend/test/support/expenses';
import type { TestServer, TestUser } from '../../backend/test/support/server';
import { field, press } from '../support/controls';
import { balanceCard, expenseRow, openSplit, startExpense } from '../support/expenses';
import { expect, test } from '../support/journey';

async function flat(server: TestServer, details?: Record<string, string>) {
  const house = await server.newHouse(['Ana', 'Ben', 'Cleo'], details);
  const [ana, ben, cleo] = house.members as [TestUser, TestUser, TestUser];
  return { house, ana, ben, cleo };
}

test('check 3: 10.00 split equally among three is right to the cent', async ({ server, open }) => {
  const { house, ana, ben } = await flat(server);
  const anas = await open(ana, { house });
  const bens = await open(ben, { house });

  await anas.getByLabel('Add an expense', { exact: true }).first().click();
  await expect(field(anas, 'Amount')).toBeFocused();
  await anas.keyboard.type('10,00\nPizza');
  await expect(anas.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
  await press(anas, 'Save');

  await expect(expenseRow(anas, 'Pizza')).toContainText('you lent €6.66');
  await expect(balanceCard(anas)).toHaveText(/You are owed\s*€6.66/);
  await expect(expenseRow(bens, 'Pizza')).toContainText('your share €3.33');
  await expect(balanceCard(bens)).toHaveText(/You owe\s*€3.33/);
  expect(await netsSeenBy(ana)).toEqual([666, -333, -333]);

  await expenseRow(bens, 'Pizza').click();
  await expect(bens.getByText('Only Ana or an admin can change this.')).toBeVisible();
  await expect(bens.getByRole('button', { name: /^(Edit|Delete)/ })).toHaveCount(0);
});

test('check 4: exact shares that miss the amount cannot be saved', async ({ server, open }) => {
  const { house, ana } = await flat(server);
  const page = await open(ana, { house });
  await startExpense(page, '20', 'Taxi');
  const sheet = await openSplit(page, 'Exact amounts');
  await field(page, 'Amount for Ana').fill('5');
  await field(page, 'Amount for Ben').fill('5');
  await expect(sheet.getByText('€10.00 left to assign')).toBeVisible();
  await page.keyboard.press('Escape');

  await press(page, 'Save');
  await expect(page.getByText('The shares must add up to the amount.')).toBeVisible();
  expect((await ana.call(listExpenses)).items).toEqual([]);

  await openSplit(page, 'Exact amounts');
  await press(page, 'Spread the rest over the empty fields');
  await press(page, 'Done');
  await press(page, 'Save');
  await expect.poll(() => netsSeenBy(ana)).toEqual([1500, -500, -1000]);
});

test('shares show live, and adding again as money back cancels them', async ({ server, open }) => {
  const { house, ana } = await flat(server);
  const page = await open(ana, { house });
  await startExpense(page, '10', 'Kettle');
  const sheet = await openSplit(page, 'Shares');
  await press(page, 'One share more for Ben');
  await field(page, 'Shares for Cleo').fill('4');
  await expect(sheet).toContainText(/€1\.43.*€2\.86.*€5\.71/);
  await press(page, 'Done');
  await press(page, 'Save');
  await expect.poll(() => netsSeenBy(ana)).toEqual([857, -286, -571]);

  await page.reload();
  await expenseRow(page, 'Kettle').click();
  await page.getByRole('button', { name: /^Add again/ }).click();
  await page.getByRole('switch', { name: /Money back/ }).click();
  await press(page, 'Save');
  await expect(expenseRow(page, 'Kettle')).toHaveCount(2);
  await expect(balanceCard(page)).toContainText('You are all settled up');
  await expect.poll(() => netsSeenBy(ana)).toEqual([0, 0, 0]);
});

test('a stale edit keeps what was typed and the other person’s change', async ({
  server,
  open,
}) => {
  const { house, ana, ben } = await flat(server);
  const expense = await spend(ben, [ana, ben]);
  const page = await open(ana, { house, path: `/expenses/${expense.id}` });
  await press(page, 'Edit');
  await field(page, 'Title').fill('Market');
  await ben.call(updateExpense, {
    params: { id: expense.id },
    body: { ...expense, amountMinor: 1400 },
  });

  await press(page, 'Save');
  await expect(page.getByRole('status').getByText('Amount: €10.00 → €14.00')).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Market');
  await press(page, 'Save');

  await expect(page.getByText('Title: Groceries → Market')).toBeVisible();
  expect((await ana.call(listExpenses)).items).toMatchObject([
    { title: 'Market', amountMinor: 1400 },
  ]);
});

test('deleting and restoring warn about a former member’s balance', async ({ server, open }) => {
  const { house, ana, cleo } = await flat(server);
  await spend(ana, [ana, cleo]);
  await ana.call(removeMember, { params: { userId: cleo.id } });
  const page = await open(ana, { house });

  await expenseRow(page, 'Groceries').click();
  await press(page, 'Delete expense');
  await expect(page.getByText('Former member: +€5.00')).toBeVisible();
  await press(page, 'Change it anyway');
  await expect(balanceCard(page)).toContainText('You are all settled up');

  await press(page, 'History');
  await press(page, 'Restore “Groceries”');
  await press(page, 'Change it anyway');
  await expect(page.getByText('Restored by Ana')).toBeVisible();
  expect(await netsSeenBy(ana)).toEqual([500, 0, -500]);
});

test('search ignores accents, and filters narrow it', async ({ server, open }) => {
  const { house, ana, ben } = await flat(server);
  await spend(ana, [ana], { title: 'Café beans' });
  await spend(ben, [ben], { title: 'CAFE visit', category: 'fun', amountMinor: 450 });
  await spend(ben, [ben], { title: 'Soap' });
  const page = await open(ana, { house });

  await press(page, 'Search expenses');
  await field(page, 'Search by title').fill('cafe');
  await expect(page.getByText('2 expenses, €14.50 in total')).toBeVisible();
  await press(page, 'Person');
  await page.getByRole('radio', { name: 'Ben' }).click();
  await expect(page.getByText('1 expense, €4.50 in total')).toBeVisible();
  await expect(expenseRow(page, 'CAFE visit')).toBeVisible();
});

test('the editor offers the house’s day, not the device’s', async ({ server, open, travel }) => {
  await travel('2027-09-05T20:00:00-07:00');
  const { house, ana } = await flat(server, { timeZone: 'America/Los_Angeles' });
  await spend(ana, [ana], { date: '2027-08-01' });

  const atHome = await open(ana, { house, timezoneId: 'America/Los_Angeles' });
  await expect(atHome.getByRole('heading', { name: 'August 2027' })).toBeVisible();
  await expect(expenseRow(atHome, 'Groceries')).toContainText('1 Aug');

  const inBerlin = await open(ana, { house, path: '/expenses/edit' });
  await expect(inBerlin.getByLabel('Date')).toHaveValue('2027-09-05');
});

test('a queued expense counts once, also while its answer is lost', async ({ server, open }) => {
  const { house, ana, ben } = await flat(server);
  const page = await open(ana, { house });
  await page.route('**/expenses', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await startExpense(page, '9', 'Soap');
  await press(page, 'Save');
  await expect.poll(() => netsSeenBy(ana)).toEqual([600, -300, -300]);

  // Ben's expense shows that the balances were read again while Ana's was still queued.
  await spend(ben, [ana], { amountMinor: 100 });
  await expect(balanceCard(page)).toHaveText(/You are owed\s*€5.00/);
  await expect(expenseRow(page, 'Groceries')).toBeVisible();
  await expect(expenseRow(page, 'Soap')).toHaveCount(1);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a refused expense stops counting, and can be fixed', async ({ server, open }) => {
  const { house, ana, cleo } = await flat(server);
  const page = await open(ana, { house });
  await startExpense(page, '9', 'Soap');
  await page.context().setOffline(true);
  await press(page, 'Save');
  await expect(balanceCard(page)).toHaveText(/You are owed\s*€6.00/);

  await ana.call(removeMember, { params: { userId: cleo.id } });
  await page.context().setOffline(false);
  await expect(page.getByText(/someone who is no longer in the house/)).toBeVisible();
  await expect(balanceCard(page)).toContainText('You are all settled up');

  await expenseRow(page, 'Soap').click();
  await expect(page.getByText('Equally among 2 people')).toBeVisible();
  await press(page, 'Save');
  await expect.poll(() => netsSeenBy(ana)).toEqual([450, -450, 0]);
  await expect(expenseRow(page, 'Soap')).toHaveCount(1);
});

test('a queued expense that is sent while it is being edited still takes the edit', async ({
  server,
  open,
}) => {
  const { house, ana } = await flat(server);
  const page = await open(ana, { house });
  await startExpense(page, '9', 'Soap');
  await page.context().setOffline(true);
  await press(page, 'Save');
  await expenseRow(page, 'Soap').click();
  await field(page, 'Amount').fill('12');

  await page.context().setOffline(false);
  await expect.poll(() => netsSeenBy(ana)).toEqual([600, -300, -300]);
  await press(page, 'Save');
  await expect.poll(() => netsSeenBy(ana)).toEqual([800, -400, -400]);
});

test('naming another payer says that the expense is then theirs to change', async ({
  server,
  open,
}) => {
  const house = await server.newHouse(['Ana', 'Ben']);
  const page = await open(house.members[1], { house, path: '/expenses/edit' });
  await press(page, 'Paid by: Ben');
  await page.getByRole('dialog').getByText('Ana').click();
  await expect(page.getByText('only Ana or an admin can change it')).toBeVisible();
});
