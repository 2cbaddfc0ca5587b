import { deleteExpense } from '@evenhouse/core/contracts/expenses';
import type { Page } from '@playwright/test';
import { expenseBody, netsSeenBy, spend } from '../../backend/test/support/expenses';
import { addBill, addChore, pay } from '../../backend/test/support/schedules';
import { button } from '../support/button';
import { balanceCard, expenseRow } from '../support/expenses';
import { expect, test } from '../support/journey';

const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

async function scrollTo(page: Page, title: string) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(expenseRow(page, title)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 45_000 });
}

test('a live change fetches little of a deep list, and the rest as it is reached', async ({
  server,
  open,
}) => {
  const house = await server.newHouse(['Ana', 'Ben']);
  const [ana, ben] = house.members;
  const shops = [];
  for (let n = 1; n <= 500; n++) shops[n] = await spend(ana, [ana], { title: `Shop ${n}` });
  const page = await open(ben, { house, viewport: { width: 390, height: 2000 } });
  await scrollTo(page, 'Shop 1');
  // The list reports the reader's row a moment after a jump. A change that shows here proves it has.
  await ana.call(deleteExpense, { params: { id: shops[1].id } });
  await expect(expenseRow(page, 'Shop 1')).toHaveCount(0);

  let calls = 0;
  page.on('request', (request) => void (calls += Number(/api.*\/expenses/.test(request.url()))));
  await ana.call(deleteExpense, { params: { id: shops[2].id } });
  await expect(expenseRow(page, 'Shop 2')).toHaveCount(0);
  expect(calls).toBeLessThanOrEqual(5);

  await ana.call(deleteExpense, { params: { id: shops[250].id } });
  await ana.call(deleteExpense, { params: { id: shops[3].id } });
  await expect(expenseRow(page, 'Shop 3')).toHaveCount(0);
  await page.mouse.wheel(0, -240 * ((await expenseRow(page, 'Shop 4').boundingBox())?.height ?? 0));
  await expect(expenseRow(page, 'Shop 251')).toBeVisible();
  await expect(expenseRow(page, 'Shop 249')).toBeVisible();
  await expect(expenseRow(page, 'Shop 250')).toHaveCount(0);
});

test('a next page that a live change interrupts still arrives', async ({ server, open }) => {
  const house = await server.newHouse(['Ana']);
  const [ana] = house.members;
  const oldest = await spend(ana, [ana]);
  for (let n = 1; n <= 51; n++) await spend(ana, [ana], { title: `Shop ${n}` });
  const page = await open(ana, { house });
  await page.route(/cursor=/, () => {}, { times: 1 });
  await scrollTo(page, 'Shop 2');
  await ana.call(deleteExpense, { params: { id: oldest.id } });
  await expect(expenseRow(page, 'Shop 1')).toBeVisible();
});

test('tabs that were never opened are there offline', async ({ server, open }) => {
  const house = await server.newHouse(['Ana', 'Ben']);
  const page = await open(house.members[1], { house });
  await expect(balanceCard(page)).toBeVisible();
  await addChore(house.members);
  await addBill(house.members[0]);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(/^(?=.*currentIndex)(?=.*remindDaysBefore)/);

  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/chores');
  await expect(button(page, 'Done: Bins')).toBeVisible();
  await page.goto('/bills');
  await expect(button(page, 'Mark paid: Power')).toBeVisible();
});

test('thirty queued expenses count once at every moment of their sending', async ({
  server,
  open,
}) => {
  const house = await server.newHouse(['Ana', 'Ben']);
  const [ana] = house.members;
  const page = await open(ana, { house });
  await expect(balanceCard(page)).toContainText('€0.00');
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/api/**/expenses', async (route) => {
    if (route.request().method() === 'POST') await released;
    await route.fallback();
  });
  const items = Array.from({ length: 30 }, (_, n) => {
    const payload = expenseBody(ana, house.members);
    const item = { format: 1, kind: 'expense', status: 'pending', edited: false, payload };
    const queuedAt = new Date(n).toISOString();
    return { ...item, id: payload.clientId, userId: ana.id, houseId: house.id, queuedAt };
  });
  await page.evaluate(
    ([prefix, queued]) =>
      queued.forEach((item) => localStorage.setItem(prefix + item.id, JSON.stringify(item))),
    [`evenhouse.user.${ana.id}.outbox.`, items] as const,
  );
  await page.reload();
  await expect(balanceCard(page)).toContainText('€150.00');

  const figures = await balanceCard(page).evaluateHandle((card) => {
    const seen = new Set([card.textContent]);
    const changes = { subtree: true, childList: true, characterData: true };
    new MutationObserver(() => seen.add(card.textContent)).observe(card, changes);
    return seen;
  });
  release();
  await expect.poll(() => netsSeenBy(ana)).toEqual([15_000, -15_000]);
  await expect(page.getByText('Pending')).toHaveCount(0);
  await spend(ana, house.members);
  await expect(balanceCard(page)).toContainText('€155.00');
  expect(await figures.evaluate((seen) => [...seen])).toEqual([
    'You are owed€150.00',
    'You are owed€155.00',
  ]);
});

test('a badge goes once its tab has been seen, or its bill is paid', async ({ server, open }) => {
  const house = await server.newHouse(['Ana', 'Ben']);
  const [ana, ben] = house.members;
  await spend(ana, house.members);
  const bill = await addBill(ana, { dueDate: '2020-01-01', recurrence: 'none' });
  const page = await open(ben, { house });
  await expect(tab(page, 'Bills, 1 new')).toBeVisible();
  await expect(tab(page, 'Expenses')).toBeVisible();
  await expect(button(page, 'Inbox, 2 new')).toBeVisible();

  await tab(page, 'Chores').click();
  await expect(button(page, 'Inbox, 1 new')).toBeVisible();
  await pay(ben, bill.id);
  await expect(tab(page, 'Bills')).toBeVisible();
});
