import { OK } from '@evenhouse/core/contracts/fields';
import { registerPushToken, type AppNotification } from '@evenhouse/core/contracts/notifications';
import { act, screen, waitFor } from '@testing-library/react-native';
import { toDeviceNotice, type DeviceNotice } from '../src/services/deviceNotice';
import { fakeHouse } from './fakeApi/house';
import { serve } from './fakeApi/server';
import { emitToApp } from './fakeApi/socket';
import { fakeTodos } from './fakeApi/todos';
import { notificationCentre, tapNotification } from './support/notifications';
import { openApp, tap } from './support/openApp';

it('registers for push, shows a notice once whichever way it comes, and opens its subject', async () => {
  const flat = fakeHouse();
  fakeTodos(flat);
  const register = serve(registerPushToken, () => OK);
  const onReceive = jest.fn((_handler: (notice: DeviceNotice) => void) => () => {});
  const push = {
    requestPermission: async () => true,
    registerToken: async () => 'token-1',
    onReceive,
  };
  await openApp('settings', { ...flat, services: { push } });

  await tap(/Turn on reminders/);
  await waitFor(() => expect(register.mock.lastCall?.[0].body).toEqual({ token: 'token-1' }));

  const notice = (key: string): AppNotification => ({
    id: 1,
    key,
    houseId: flat.house.id,
    houseName: flat.house.name,
    kind: 'todo_done',
    category: 'todo',
    subject: { type: 'todo' },
    title: 'Ben checked off a to-do',
    body: key,
    createdAt: flat.house.createdAt,
    read: false,
  });
  await act(async () => {
    emitToApp('notification:new', notice('soap'));
    onReceive.mock.lastCall?.[0](toDeviceNotice(notice('soap')));
    onReceive.mock.lastCall?.[0](toDeviceNotice(notice('milk')));
  });
  await waitFor(() =>
    expect(notificationCentre.shown.map(({ content }) => content.body)).toEqual(['soap', 'milk']),
  );

  await act(async () => tapNotification(notificationCentre.shown[0]));
  expect(await screen.findByText('Nothing to do')).toBeOnTheScreen();
});

it('says in Settings where to allow notifications once they are denied', async () => {
  notificationCentre.answer = 'denied';
  await openApp('settings', fakeHouse());
  await tap(/Turn on reminders/);
  expect(await screen.findByText(/Allow them in your phone’s settings/)).toBeOnTheScreen();
});
