import { getMe } from '@evenhouse/core/contracts/me';
import type { Page } from '@playwright/test';
import { sweepReminders } from '../../backend/src/services/reminders';
import { addChore } from '../../backend/test/support/schedules';
import { button } from '../support/button';
import { expect, test } from '../support/journey';

const wheel = (page: Page) => page.getByRole('img', { name: /^The wheel of/ });

test.beforeEach(({ travel }) => travel('2027-03-01T06:00:00Z'));

test('check 6: Done passes a weekly chore from A to B, seven days on', async ({ server, open }) => {
  const house = await server.newHouse(['Ana', 'Ben']);
  const [ana, ben] = await Promise.all(
    house.members.map((member) => open(member, { house, path: '/chores' })),
  );

  await button(ana, 'Add a chore').click();
  await ana.getByLabel('Name', { exact: true }).fill('Water the plants');
  await button(ana, 'Save').click();
  await expect(wheel(ana)).toHaveAccessibleName(/Ana \(now\), Ben\./);
  await expect(button(ben, /^Water the plants/)).toContainText(/Ana.*Due today/);

  await button(ana, 'Done: Water the plants').click();
  await expect(wheel(ana)).toHaveAccessibleName(/Ben \(now\), Ana\./);
  await expect(button(ana, /^Water the plants/)).toContainText(/Ben.*Due Mon,? 8 Mar/);
  await expect(button(ben, /^Water the plants/)).toContainText(/You.*Due Mon,? 8 Mar/);

  await button(ana, 'Undo').click();
  await expect(button(ben, /^Water the plants/)).toContainText(/Ana.*Due today/);
});

test('a late turn is done once on a double tap, then caught up', async ({
  server,
  open,
  travel,
}) => {
  await travel('2027-03-23T12:00:00Z');
  const house = await server.newHouse(['Ana', 'Ben']);
  await addChore(house.members);
  const page = await open(house.members[1], { house, path: '/chores' });

  await button(page, 'Done: turn the wheel').dblclick();
  await expect(button(page, /^Bins/)).toContainText(/You.*15 days overdue/);
  await button(page, /^Catch up to Mon,? 29 Mar/).click();
  await expect(button(page, /^Bins/)).toContainText(/You.*29 Mar/);

  await button(page, 'All turns').click();
  await expect(page.getByText(/^Done by/)).toHaveText(['Done by Ben for Ana']);
});

test('a member goes away, and the next hands the turn over', async ({ server, open }) => {
  const house = await server.newHouse();
  await addChore(house.members);
  const [ana, ben] = await Promise.all(
    house.members.slice(0, 2).map((member) => open(member, { house, path: '/chores' })),
  );

  await button(ana, 'Away').click();
  await ana.getByLabel('Last day away').fill('2027-03-05');
  await button(ana, 'Add away dates').click();
  await expect(ana.getByText('Away now')).toBeVisible();
  await expect(wheel(ben)).toHaveAccessibleName(/Ben \(now\), Cleo, Ana \(away\)/);

  await button(ben, 'Hand over').click();
  await button(ben, 'Cleo').click();
  await expect(ben.getByText('Cleo’s turn')).toBeVisible();
  await expect(ben.getByText('Standing in for Ben')).toBeVisible();
});

test('an admin takes a common chore, reorders, skips, pauses and deletes it', async ({
  server,
  open,
}) => {
  const house = await server.newHouse();
  const page = await open(house.members[0], { house, path: '/chores' });

  await button(page, /^Clean the bathroom/).click();
  await button(page, 'Move Cleo earlier').click();
  await page.getByRole('checkbox', { name: 'Skip Ana' }).click();
  await button(page, 'Save').click();
  await expect(wheel(page)).toHaveAccessibleName(/Cleo \(now\), Ben, Ana \(skipped\)/);

  await button(page, 'Edit chore').click();
  await page.getByRole('switch', { name: 'Pause this chore' }).click();
  await button(page, 'Save').click();
  await expect(button(page, /^Clean the bathroom/)).toContainText('Paused');

  await button(page, 'Edit chore').click();
  await button(page, 'Delete chore').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete chore' }).click();
  await expect(page.getByText('No chores yet')).toBeVisible();
});

test('a member who asks for it in Settings is reminded by e-mail', async ({
  server,
  open,
  travel,
}) => {
  const house = await server.newHouse(['Ana']);
  const [ana] = house.members;
  await addChore([ana], { description: 'Paper too.' });
  const page = await open(ana, { house, path: '/settings' });

  await page.getByRole('switch', { name: 'Reminders by e-mail' }).click();
  await expect.poll(async () => (await ana.call(getMe)).emailReminders).toBe(true);
  await travel('2027-03-01T09:00:00+01:00');
  await sweepReminders(server.app);
  expect((await server.inbox.take(ana.email)).text).toMatch(/Your turn: Bins\n.*Paper too/);
});
