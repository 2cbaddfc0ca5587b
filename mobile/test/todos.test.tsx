import { act, screen, waitFor } from '@testing-library/react-native';
import { fakeHouse } from './fakeApi/house';
import { setOnline } from './fakeApi/server';
import { fakeTodos } from './fakeApi/todos';
import { openApp, tap, type } from './support/openApp';

it('adds and checks a to-do offline, and sends both later', async () => {
  const flat = fakeHouse();
  const todos = fakeTodos(flat);
  await openApp('todos', flat);
  await screen.findByText('Nothing to do');

  await act(async () => setOnline(false));
  await type('Add a to-do', 'buy soap');
  await tap('Add');
  await tap('buy soap', 'checkbox');
  expect(await screen.findByText('Completed')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();

  await act(async () => setOnline(true));
  await waitFor(() => expect(todos).toMatchObject([{ text: 'buy soap', status: 'done' }]));
  expect(screen.getAllByText('buy soap')).toHaveLength(1);
});

it('keeps a to-do that is too long in the field, and says why', async () => {
  const flat = fakeHouse();
  fakeTodos(flat);
  await openApp('todos', flat);

  await type('Add a to-do', 'x'.repeat(201));
  await tap('Add');
  expect(await screen.findByText('Use at most 200 characters.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('x'.repeat(201))).toBeOnTheScreen();
});
