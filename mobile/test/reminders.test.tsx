import { shiftDay } from '@evenhouse/core/dates/days';
import { instantAt } from '@evenhouse/core/dates/wallClock';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useSession } from '../src/stores/session';
import { fakeHouse } from './fakeApi/house';
import { fakeSchedules } from './fakeApi/schedules';
import { emitToApp } from './fakeApi/socket';
import { notificationCentre } from './support/notifications';
import { openApp, tap, type } from './support/openApp';

const scheduled = () => [...notificationCentre.scheduled.values()];
const expectScheduled = (count: number) => waitFor(() => expect(scheduled()).toHaveLength(count));

async function addBillNamed(name: string) {
  await tap('Add a bill');
  await type('Name', name);
  await type('Amount', '90');
  await tap('Save');
  await screen.findByRole('button', { name: `Mark paid: ${name}` });
}

describe('with permission', () => {
  beforeEach(() => {
    notificationCentre.permission = 'granted';
  });

  it('schedules your turn for 09:00 in the house, and withdraws it on Done', async () => {
    const flat = fakeHouse();
    flat.house.timeZone = 'Asia/Tokyo';
    const { nextDue } = fakeSchedules(flat).addChore({ description: 'Paper too.' });
    await openApp('chores', flat);

    await expectScheduled(1);
    expect(scheduled()[0]).toMatchObject({
      content: { title: 'Your turn: Bins', body: expect.stringContaining('Paper too.') },
      trigger: { type: 'date', date: new Date(`${nextDue}T09:00:00+09:00`) },
    });
    const channels = Platform.OS === 'android' ? [scheduled()[0].trigger?.channelId] : [];
    expect([...notificationCentre.channels]).toEqual(channels);

    await tap('Done: Bins');
    await expectScheduled(0);
  });

  it('follows a housemate’s change and your preferences, and clears on sign-out', async () => {
    const flat = fakeHouse();
    const { addChore, addBill } = fakeSchedules(flat);
    addChore();
    await openApp('bills', flat);
    await expectScheduled(1);

    addBill();
    await act(async () =>
      emitToApp('house:changed', { houseId: flat.house.id, resources: ['reminders'] }),
    );
    await expectScheduled(3);

    flat.user.notifyPrefs.chore = false;
    await act(async () => emitToApp('user:changed', { resources: ['me'] }));
    await expectScheduled(2);

    await act(() => useSession.getState().signOut());
    await expectScheduled(0);
  });

  it('keeps the soonest within the 64 that iOS holds', async () => {
    const flat = fakeHouse();
    const { addChore } = fakeSchedules(flat);
    for (let days = 80; days > 0; days--) addChore({ startDate: shiftDay(flat.today, days) });
    await openApp('bills', flat);

    await expectScheduled(60);
    expect(scheduled().at(-1)?.trigger?.date).toEqual(
      instantAt(flat.house.timeZone, shiftDay(flat.today, 60), 9),
    );
  });
});

describe('permission', () => {
  it('is asked at the first bill, which is then scheduled', async () => {
    const flat = fakeHouse();
    fakeSchedules(flat);
    await openApp('bills', flat);
    await screen.findByText('Turn on reminders');
    expect(notificationCentre.prompts).toBe(0);

    await addBillNamed('Power');
    await expectScheduled(2);
    expect(notificationCentre.prompts).toBe(1);
  });

  it('is asked at the first chore, and not again once denied', async () => {
    notificationCentre.answer = 'denied';
    const flat = fakeHouse();
    fakeSchedules(flat);
    await openApp('chores', flat);

    await tap(/Take out the bins/);
    await tap('Save');
    await waitFor(() => expect(notificationCentre.prompts).toBe(1));
    await tap('Bills', 'tab');
    await addBillNamed('Power');
    expect([notificationCentre.prompts, scheduled()]).toEqual([1, []]);
  });
});
