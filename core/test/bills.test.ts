import { describe, expect, it } from 'vitest';
import { keptSplit, reviewReason } from '../src/bills/ownSplit';
import { billStatus } from '../src/bills/series';
import { billReminders, planReminders } from '../src/reminders/reminders';

it('is overdue from the day after its due date, until paid', () => {
  const bill = { dueDate: '2027-03-10', paidAt: null };
  expect(billStatus(bill, '2027-03-10')).toBe('upcoming');
  expect(billStatus(bill, '2027-03-11')).toBe('overdue');
  expect(billStatus({ ...bill, paidAt: '2027-03-12T10:00:00Z' }, '2027-03-13')).toBe('paid');
});

describe('a bill’s own split', () => {
  const shares = [
    { userId: 'A', shareMinor: 600, weight: null },
    { userId: 'B', shareMinor: 400, weight: null },
  ];
  const split = keptSplit('exact', shares, [...'ABC']);

  it.each([
    ['nothing has changed', 'ABC', 1000, null],
    ['someone it left out has gone', 'AB', 1000, null],
    ['someone in it has gone', 'AC', 1000, 'bill_people_changed'],
    ['someone has moved in', 'ABCD', 1000, 'bill_people_changed'],
    ['another amount was paid', 'ABC', 1100, 'bill_amount_changed'],
  ])('when %s', (_case, members, paidMinor, reason) => {
    expect(reviewReason(split, paidMinor, [...members])).toBe(reason);
  });

  it('is not kept when it is everyone equally', () => {
    expect(keptSplit('equal', shares, [...'AB'])).toBeNull();
  });
});

it.each([
  ['2027-03-08T07:59:59Z', undefined, 2],
  ['2027-03-08T08:00:00Z', 'bill_due', 1],
  ['2027-03-11T08:00:00Z', 'bill_overdue', 0],
])('at %s the reminder to send is %s', (now, kind, comingCount) => {
  const bill = {
    id: 'b',
    name: 'Power',
    amountMinor: 9000,
    dueDate: '2027-03-10',
    remindDaysBefore: 2,
    paidAt: null,
  };
  const { due, coming } = planReminders(billReminders(bill), 'Europe/Berlin', new Date(now));
  expect([due?.kind, coming.length]).toEqual([kind, comingCount]);
});
