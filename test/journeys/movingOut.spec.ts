import { removeMember } from '@evenhouse/core/contracts/members';
import { netsSeenBy, spend } from '../../backend/test/support/expenses';
import { button } from '../support/button';
import { press } from '../support/controls';
import { expenseRow, startExpense } from '../support/expenses';
import { expect, test } from '../support/journey';

const LEFT_OUT = '1 person has moved out and is no longer in this split';

test('a removed member is told, and “Add again” says that they are left out', async ({
  server,
  open,
}) => {
  const house = await server.newHouse();
  const [ana, , cleo] = house.members;
  const { id } = await spend(ana, house.members, { amountMinor: 3000 });
  const page = await open(ana, { house, path: `/expenses/${id}` });
  const removed = await open(cleo, { house });
  await expect(expenseRow(removed, 'Groceries')).toBeVisible();
  await ana.call(removeMember, { params: { userId: cleo.id } });
  await expect(removed.getByText('You are no longer a member of Flat 3.')).toBeVisible();

  await button(page, /^Add again/).click();
  await expect(page.getByText(LEFT_OUT)).toBeVisible();
  await page.getByRole('switch', { name: 'Money back' }).click();
  await expect(page.getByText(LEFT_OUT)).toHaveCount(0);
  await press(page, 'Save');
  await expect.poll(() => netsSeenBy(ana)).toEqual([0, 0, 0]);
});

test('an expense refused because someone has gone says so when it is edited', async ({
  server,
  open,
}) => {
  const house = await server.newHouse();
  const [ana, ben, cleo] = house.members;
  const page = await open(ben, { house });
  await startExpense(page, '30', 'Pizza');
  await page.context().setOffline(true);
  await press(page, 'Save');
  await ana.call(removeMember, { params: { userId: cleo.id } });
  await page.context().setOffline(false);

  await press(page, 'Edit');
  await expect(page.getByText(LEFT_OUT)).toBeVisible();
  await press(page, 'Save');
  await expect.poll(() => netsSeenBy(ana)).toEqual([-1500, 1500, 0]);
});
