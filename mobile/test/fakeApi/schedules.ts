import { randomUUID } from 'node:crypto';
import { nextTerms, termsFrom, type BillTerms } from '@evenhouse/core/bills/series';
import { completeTurn } from '@evenhouse/core/chores/schedule';
import {
  editedChore,
  newChore,
  withAssignee,
  type StoredChore,
} from '@evenhouse/core/chores/storedChore';
import { listAbsences } from '@evenhouse/core/contracts/absences';
import {
  createBill,
  listBills,
  payBill,
  type Bill,
  type BillDetails,
} from '@evenhouse/core/contracts/bills';
import {
  completeChore,
  createChore,
  listChores,
  updateChore,
  type ChoreDetails,
} from '@evenhouse/core/contracts/chores';
import { listReminders } from '@evenhouse/core/contracts/reminders';
import { shiftDay } from '@evenhouse/core/dates/days';
import { describeNotice } from '@evenhouse/core/notices/describeNotice';
import {
  billReminders,
  choreReminders,
  isFor,
  planReminders,
  type Reminder,
} from '@evenhouse/core/reminders/reminders';
import { t } from '../../src/locales';
import type { FakeHouse } from './house';
import { onePage, Refusal, serve } from './server';

/** Serves a house's chores, its bills and the reminders that follow from both. */
export function fakeSchedules({ house, members, user, today }: FakeHouse) {
  const chores = new Map<string, StoredChore>();
  const bills = new Map<string, Bill>();
  const inTenDays = shiftDay(today, 10);

  const shown = (chore: StoredChore) => withAssignee({ ...chore, away: [] });
  const keep = (chore: StoredChore) => {
    chores.set(chore.id, chore);
    return shown(chore);
  };

  function addChore(details: Partial<ChoreDetails> = {}, id: string = randomUUID()) {
    const rotation = members.map(({ userId }) => userId);
    const usual = {
      name: 'Bins',
      description: null,
      frequency: 'weekly',
      startDate: inTenDays,
    } as const;
    return keep(
      chores.get(id) ?? newChore(id, house.id, { ...usual, rotation, skipped: [], ...details }),
    );
  }

  function openBill(terms: BillTerms) {
    const unpaid = {
      status: 'upcoming',
      paidBy: null,
      paidAt: null,
      expenseId: null,
      nextBillId: null,
    } as const;
    const bill = {
      ...terms,
      ...unpaid,
      id: randomUUID(),
      houseId: house.id,
      amountMinor: terms.plannedMinor,
      photoUrl: null,
      deleted: false,
      version: 1,
    };
    bills.set(bill.id, bill);
    return bill;
  }

  function addBill(details: Partial<BillDetails> = {}) {
    const usual = {
      name: 'Power',
      amountMinor: 9000,
      dueDate: inTenDays,
      recurrence: 'monthly',
      remindDaysBefore: 2,
    } as const;
    return openBill(termsFrom({ ...usual, ...details }, null));
  }

  function coming(type: 'chore' | 'bill', id: string, reminders: Reminder[]) {
    const own = reminders.filter((reminder) => isFor(reminder, user.id));
    return planReminders(own, house.timeZone, new Date()).coming.map((reminder) => ({
      ...describeNotice(
        { ...reminder, currency: house.currency, houseName: house.name },
        { t, locale: 'en' },
      ),
      key: reminder.key,
      at: reminder.at.toISOString(),
      houseId: house.id,
      subject: { type, id },
    }));
  }

  serve(listAbsences, () => onePage([]));
  serve(listChores, () => onePage([...chores.values()].map(shown)));
  serve(createChore, ({ body }) => addChore(body, body.clientId));
  serve(completeChore, ({ params }) =>
    keep(completeTurn(chores.get(params.id) as StoredChore, [])),
  );
  serve(updateChore, ({ params, body }) => {
    const current = chores.get(params.id) as StoredChore;
    if (current.version !== body.version)
      throw new Refusal(409, 'stale_version', { details: { current } });
    return keep(editedChore(current, body, [], today));
  });

  serve(listBills, () => onePage([...bills.values()]));
  serve(createBill, ({ body }) => addBill(body));
  const payments = serve(payBill, ({ params, body }) => {
    const bill = bills.get(params.id) as Bill;
    const next = nextTerms(bill);
    return Object.assign(bill, {
      status: 'paid',
      paidBy: body.paidBy,
      paidAt: new Date().toISOString(),
      amountMinor: body.amountMinor ?? bill.amountMinor,
      expenseId: body.split ? randomUUID() : null,
      nextBillId: next && openBill(next).id,
    });
  });

  serve(listReminders, () =>
    onePage(
      [
        ...[...chores.values()].flatMap((chore) =>
          coming('chore', chore.id, choreReminders(shown(chore))),
        ),
        ...[...bills.values()].flatMap((bill) => coming('bill', bill.id, billReminders(bill))),
      ].filter(({ subject }) => user.notifyPrefs[subject.type]),
    ),
  );

  return { chores, addChore, addBill, payments };
}
