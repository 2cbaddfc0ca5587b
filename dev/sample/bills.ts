import { getBill, type Bill } from '@evenhouse/core/contracts/bills';
import { daysBetween, shiftDay } from '@evenhouse/core/dates/days';
import { anchorDayOf, stepDay } from '@evenhouse/core/dates/recurrence';
import { addBill, pay } from '../../backend/test/support/schedules';
import type { TestUser } from '../../backend/test/support/server';
import type { Sample } from './sample';

const ROOM_RENTS = [60_000, 55_000, 50_000, 45_000, 40_000];

export async function addBills({ people, rewind, today }: Sample): Promise<void> {
  const { maya, jonas, priya } = people;

  /** A monthly series with one payment for each amount, whose open bill is due in `dueIn` days. */
  async function monthly(
    payer: TestUser,
    details: object,
    dueIn: number,
    paid: number[],
  ): Promise<void> {
    const openDue = shiftDay(today, dueIn);
    const dueDate = stepDay(openDue, 'monthly', anchorDayOf(openDue), -paid.length);
    rewind(daysBetween(dueDate, today) + 9);
    let bill: Bill = await addBill(payer, { ...details, dueDate });
    for (const amountMinor of paid) {
      rewind(daysBetween(bill.dueDate, today) + 3);
      const { nextBillId } = await pay(payer, bill.id, { amountMinor });
      bill = await payer.call(getBill, { params: { id: nextBillId ?? '' } });
    }
  }

  await monthly(priya, { name: 'Electricity', amountMinor: 11_000 }, 4, [10_420, 12_180]);
  await monthly(jonas, { name: 'Internet', amountMinor: 4499 }, -2, [4499, 4499]);

  rewind(1);
  const shares = Object.values(people).map(({ id }, room) => ({
    userId: id,
    shareMinor: ROOM_RENTS[room],
  }));
  await addBill(maya, {
    name: 'Rent',
    amountMinor: 250_000,
    dueDate: stepDay(today, 'monthly', 1),
    remindDaysBefore: 3,
    category: 'rent',
    ownSplit: { splitMode: 'exact', shares },
  });
  await addBill(maya, {
    name: 'Broadcasting fee',
    amountMinor: 5508,
    dueDate: shiftDay(today, 38),
    recurrence: 'quarterly',
  });
}
