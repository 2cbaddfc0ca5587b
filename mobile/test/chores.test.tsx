import { createChore } from '@evenhouse/core/contracts/chores';
import { act, screen } from '@testing-library/react-native';
import { fakeHouse } from './fakeApi/house';
import { fakeSchedules } from './fakeApi/schedules';
import { Refusal, serve, setOnline } from './fakeApi/server';
import { openApp, tap, type } from './support/openApp';

it('turns the wheel on Done, past a skipped member', async () => {
  const flat = fakeHouse();
  fakeSchedules(flat).addChore({ skipped: [flat.members[1].userId] });
  await openApp('chores', flat);

  expect(await screen.findByLabelText(/Ana \(now\), Ben \(skipped\), Cleo/)).toBeOnTheScreen();
  await tap('Done: turn the wheel');
  expect(await screen.findByLabelText(/Cleo \(now\), Ana, Ben \(skipped\)/)).toBeOnTheScreen();
  expect(await screen.findByText('“Bins” is done. Cleo is next.')).toBeOnTheScreen();
});

it('says that Done needs a connection, and leaves the wheel where it is', async () => {
  const flat = fakeHouse();
  fakeSchedules(flat).addChore();
  await openApp('chores', flat);
  await screen.findByLabelText(/Ana \(now\)/);

  await act(async () => setOnline(false));
  await tap('Done: Bins');
  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/Ana \(now\)/)).toBeOnTheScreen();
});

it('saves one chore, with the latest values, when the first reply is lost', async () => {
  const flat = fakeHouse();
  const { chores, addChore } = fakeSchedules(flat);
  serve(createChore, ({ body }) => addChore(body, body.clientId)).mockImplementationOnce(
    ({ body }) => {
      addChore(body, body.clientId);
      throw new Refusal(503, 'unavailable');
    },
  );
  await openApp('chores/edit', flat);

  await type('Name', 'Plants');
  await tap('Save');
  await screen.findByText(/briefly unavailable/);
  await type('Name', 'Water the plants');
  await tap('Save');
  await screen.findByLabelText(/The wheel of Water the plants/);
  expect(chores.size).toBe(1);
});

it('keeps what was typed when someone else edited first, and saves it when asked again', async () => {
  const flat = fakeHouse();
  const { chores, addChore } = fakeSchedules(flat);
  const chore = addChore();
  await openApp(`chores/edit?choreId=${chore.id}`, flat);

  await type('Name', 'Recycling');
  chores.set(chore.id, { ...chore, name: 'Theirs', version: 2 });
  await tap('Save');
  expect(await screen.findByText(/Someone else changed this/)).toBeOnTheScreen();
  await tap('Save');
  expect(await screen.findByLabelText(/The wheel of Recycling/)).toBeOnTheScreen();
});
