import { spend } from '../../backend/test/support/expenses';
import { expect, test } from '../support/journey';

test('every screen has an address, and back and reload follow it', async ({ server, open }) => {
  const house = await server.newHouse(['Ana']);
  const page = await open(house.members[0]!, { house, path: '/no/such/page' });
  await page.getByRole('tab', { name: 'Bills' }).click();
  await page.getByRole('button', { name: 'Discover' }).click();
  await expect(page).toHaveURL('/discover');
  await expect(page).toHaveTitle('Discover · Evenhouse');

  await page.goBack();
  await expect(page).toHaveURL('/bills');
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Bills', selected: true })).toBeVisible();

  await page.goto('/discover');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Expenses', selected: true })).toBeVisible();
});

test('the browser’s back button asks before it leaves a changed form', async ({ server, open }) => {
  const house = await server.newHouse(['Ana']);
  const page = await open(house.members[0]!, { house });
  const amount = page.getByLabel('Amount', { exact: true });
  await page.getByRole('button', { name: 'Add an expense' }).first().click();
  await amount.fill('5');
  const editor = page.url();

  await page.goBack();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(amount).toHaveValue('5');
  await expect(page).toHaveURL(editor);

  await page.goBack();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page).toHaveURL('/expenses');
  await expect(amount).toHaveCount(0);
});

test('an address opened while signed out is followed after signing in', async ({
  server,
  open,
}) => {
  const ana = await server.newUser();
  const page = await open(null, { path: '/discover' });
  await page.getByLabel('E-mail').fill(ana.email);
  await page.getByLabel('Password', { exact: true }).fill(ana.password);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
});

test('a desktop shows a centred column that works by keyboard', async ({ server, open }) => {
  const house = await server.newHouse(['Ana']);
  const page = await open(house.members[0]!, { house, viewport: { width: 1280, height: 800 } });
  await page.getByRole('tab', { name: 'Expenses' }).focus();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');
  await expect(page).toHaveURL('/chores');
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/expenses');
  expect(await page.getByRole('main').boundingBox()).toMatchObject({ x: 400, width: 480 });
  // The tab that is not showing must not take the keyboard's focus.
  await expect(page.locator('[aria-label="Settings"]:visible')).toHaveCount(1);
});

test('a list is where it was left after going back to it', async ({ server, open }) => {
  const house = await server.newHouse(['Ana']);
  const ana = house.members[0]!;
  for (let count = 0; count < 45; count++) await spend(ana, [ana], { title: `Shop ${count}.` });
  const page = await open(ana, { house });
  await page.getByRole('button', { name: 'Shop 44.' }).hover();
  await page.mouse.wheel(0, 1900);

  const row = page.getByRole('button', { name: 'Shop 12.' });
  await row.click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(row).toBeInViewport();
});

test('after a reload, Back leads to the tab that a screen belongs to', async ({ server, open }) => {
  const house = await server.newHouse(['Ana']);
  const page = await open(house.members[0]!, { house, path: '/chores/history' });
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL('/chores');
});
