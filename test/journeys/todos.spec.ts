import { randomUUID } from 'node:crypto';
import { createTodo, deleteTodo, listTodos } from '@evenhouse/core/contracts/todos';
import { field, press } from '../support/controls';
import { expect, test } from '../support/journey';
import { watchSystemNotices } from '../support/systemNotices';

test('check 7: checking off a to-do notifies the other member', async ({ server, open }) => {
  const house = await server.newHouse(['Ana', 'Ben']);
  const ana = await open(house.members[0], { house });
  const notices = await watchSystemNotices(ana);
  const ben = await open(house.members[1], { house, path: '/todos' });

  await field(ben, 'Add a to-do').fill('buy soap');
  await ben.keyboard.press('Enter');
  await ben.getByRole('checkbox', { name: 'buy soap' }).click();

  await expect.poll(notices.shown).toEqual(['Ben checked off a to-do: buy soap']);
  await expect(ana.getByRole('tab', { name: 'To-do, 1 new' })).toBeVisible();
  await notices.tapLatest();
  await expect(ana.getByRole('heading', { name: 'Completed' })).toBeVisible();
  await expect(ana.getByRole('checkbox', { name: 'buy soap' })).toBeChecked();

  await ana.getByRole('checkbox', { name: 'buy soap' }).click();
  await expect(ben.getByRole('checkbox', { name: 'buy soap' })).not.toBeChecked();
});

test('adds several in a row, assigns one, and undoes a deletion', async ({ server, open }) => {
  const house = await server.newHouse(['Ana', 'Ben']);
  const ana = await open(house.members[0], { house, path: '/todos' });
  const ben = await open(house.members[1], { house, path: '/todos' });

  await field(ana, 'Add a to-do').pressSequentially('milk\nbin bags\n');
  await expect(field(ana, 'Add a to-do')).toBeFocused();
  await expect(ben.getByRole('checkbox')).toHaveCount(2);

  await ana.getByText('milk', { exact: true }).click();
  await field(ana, 'What needs doing').fill('oat milk');
  await ana.getByRole('button', { name: /^Who/ }).click();
  await ana.getByRole('radio', { name: 'Ben' }).click();
  await ana.getByLabel('Due date', { exact: true }).fill('2020-01-01');
  await press(ana, 'Save');
  await expect(ben.getByRole('button', { name: /oat milk.*For you.*overdue/ })).toBeVisible();

  await ben.getByText('bin bags').click();
  await press(ben, 'Delete to-do');
  await expect(ana.getByText('bin bags')).toBeHidden();
  await press(ben, 'Undo');
  await expect(ana.getByText('bin bags')).toBeVisible();
});

test('adds and checks offline, and says why a late tick was refused', async ({ server, open }) => {
  const house = await server.newHouse(['Ana', 'Ben']);
  const ben = house.members[1];
  const { id } = await ben.call(createTodo, {
    body: { clientId: randomUUID(), text: 'call the plumber' },
  });
  const ana = await open(house.members[0], { house, path: '/todos' });
  await expect(ana.getByText('call the plumber')).toBeVisible();

  await ana.context().setOffline(true);
  await ana.getByRole('checkbox', { name: 'call the plumber' }).click();
  await field(ana, 'Add a to-do').pressSequentially('buy soap\n');
  await ana.getByRole('checkbox', { name: 'buy soap' }).click();
  await expect(ana.getByText('Pending')).toHaveCount(2);
  await ben.call(deleteTodo, { params: { id } });

  await ana.context().setOffline(false);
  await expect(ana.getByText('Not sent: That no longer exists.')).toBeVisible();
  await expect
    .poll(async () => (await ben.call(listTodos)).items)
    .toMatchObject([{ text: 'buy soap', status: 'done' }]);
  await press(ana, 'Discard');
  await expect(ana.getByText('call the plumber')).toBeHidden();
});
