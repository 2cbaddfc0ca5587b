import { shiftDay } from '@evenhouse/core/dates/days';
import { screen } from '@testing-library/react-native';
import { fakeHouse } from './fakeApi/house';
import { fakeSchedules } from './fakeApi/schedules';
import { openApp, tap, type } from './support/openApp';

it('marks an overdue bill paid with its payer and real amount, and lists the next one', async () => {
  const flat = fakeHouse();
  const { addBill, payments } = fakeSchedules(flat);
  addBill({ dueDate: shiftDay(flat.today, -2) });
  await openApp('bills', flat);
  expect(await screen.findByText('2 days overdue')).toBeOnTheScreen();

  await tap('Mark paid: Power');
  await type('Amount paid', '12abc');
  await tap('Mark paid');
  expect(payments).not.toHaveBeenCalled();

  await type('Amount paid', '100,00');
  await tap(/^Who paid/);
  await tap('Ben', 'radio');
  expect(screen.getAllByText('€33.33')).toHaveLength(2);
  await tap('Mark paid');

  expect(await screen.findByText('Paid by Ben')).toBeOnTheScreen();
  expect(screen.getByText('Upcoming')).toBeOnTheScreen();
  expect(payments.mock.lastCall?.[0].body).toEqual({
    paidBy: flat.members[1].userId,
    split: true,
    amountMinor: 10_000,
  });
});
