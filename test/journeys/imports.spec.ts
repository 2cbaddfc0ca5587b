import { readFile } from 'node:fs/promises';
import { netsSeenBy } from '../../backend/test/support/expenses';
import { csvOf, SPRING, SPRING_NETS } from '../../backend/test/support/imports';
import { field, press } from '../support/controls';
import { balanceCard } from '../support/expenses';
import { chooseCsv } from '../support/files';
import { expect, test } from '../support/journey';
import { signInWith } from '../support/signIn';

test('a file is imported, and a name-only member claims their place and statement', async ({
  server,
  open,
}) => {
  const house = await server.newHouse(['Ana']);
  const [ana] = house.members;
  const admin = await open(ana, { house, path: '/import' });
  await chooseCsv(admin, SPRING);
  await expect(admin.getByText('Net −€393.34, the same as the file’s total')).toBeVisible();
  await admin.getByRole('button', { name: /^Cleo:/ }).click();
  await admin.getByRole('radio', { name: 'Someone who has moved out' }).click();
  await press(admin, 'Import 4 rows');
  await expect(admin.getByText('Former member pays Ana')).toBeVisible();
  expect(await netsSeenBy(ana)).toEqual(SPRING_NETS);

  await admin.goto('/house');
  await admin.getByRole('button', { name: /^Ben/ }).click();
  await press(admin, 'Invite Ben');
  await press(admin, 'Make a personal invite');
  const page = await open(null, { path: await admin.getByText('/join/').innerText() });
  await press(page, 'Sign in and join');
  await signInWith(page, await server.newUser('Benedikt'));
  await press(page, 'I am Ben');
  await expect(balanceCard(page)).toHaveText(/You owe\s*€393.34/);
  await press(page, 'Why this balance?');
  await expect(page.getByText(/^Balance [−+]/)).toHaveText([
    'Balance −€393.34',
    'Balance −€406.67',
    'Balance −€420.00',
  ]);
});

test('the preview asks about dates and rates; the import is exported and undone', async ({
  server,
  open,
}) => {
  const house = await server.newHouse();
  const [ana] = house.members;
  const page = await open(ana, { house, path: '/import' });
  await chooseCsv(page, 'Date,Payee,Amount\n2026-03-01,Shop,-3.00\n');
  await expect(page.getByText('This is not a Splitwise export')).toBeVisible();

  await chooseCsv(
    page,
    csvOf(['03/04/2026,Fähre,General,30.00,GBP,20.00,-10.00,-10.00']),
    'Change',
  );
  await field(page, '1 GBP in EUR').fill('1,17');
  await press(page, 'Import 1 row');
  await expect(page.getByText('Day and month cannot be told apart')).toBeVisible();
  await page.getByRole('button', { name: /^What does/ }).click();
  await page.getByRole('radio', { name: '4 March 2026' }).click();
  await press(page, 'Import 1 row');
  await expect(page.getByRole('button', { name: 'Ana is owed: €23.40' })).toBeVisible();

  await page.goto('/house');
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Export/ }).click();
  const csv = await readFile(await (await downloading).path(), 'utf8');
  expect(csv).toMatch(/^\ufeffDate,[^]*2026-03-04,Fähre,General,35.10,EUR,23.40,-11.70,-11.70/);

  await page.goto('/import');
  await page.getByRole('button', { name: /^Undo the import/ }).click();
  await expect(page.getByText('now +€23.40')).toBeVisible();
  await press(page, 'Undo import');
  await expect(page.getByText('Import undone')).toBeVisible();
  expect(await netsSeenBy(ana)).toEqual([0, 0, 0]);
});
