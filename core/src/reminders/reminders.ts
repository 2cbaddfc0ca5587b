import { shiftDay } from '../dates/days';
import { instantAt } from '../dates/wallClock';
import type { NoticeKind } from '../locales/catalog';
import type { NoticeParams } from '../notices/describeNotice';

export const REMINDER_HOUR = 9;

export interface Reminder {
  /** The same on the server and on the phone, so that nothing shows twice. */
  key: string;
  kind: NoticeKind;
  sendOn: string;
  params: NoticeParams;
  /** Left out, it goes to every active member. */
  onlyTo?: string;
}

interface RemindedChore {
  id: string;
  name: string;
  description: string | null;
  active: boolean;
  assigneeId: string | null;
  nextDue: string;
}

interface RemindedBill {
  id: string;
  name: string;
  amountMinor: number;
  dueDate: string;
  remindDaysBefore: number;
  paidAt: string | null;
}

export function choreReminders(chore: RemindedChore): Reminder[] {
  const { id, name, description, active, assigneeId, nextDue } = chore;
  if (!active || assigneeId === null) return [];
  const params = { name, description: description ?? '', day: nextDue };
  return [
    {
      key: `chore-due:${id}:${nextDue}`,
      kind: 'chore_due',
      sendOn: nextDue,
      params,
      onlyTo: assigneeId,
    },
  ];
}

export function billReminders(bill: RemindedBill): Reminder[] {
  const { id, name, amountMinor, dueDate, remindDaysBefore, paidAt } = bill;
  if (paidAt !== null) return [];
  const params = { name, amountMinor, day: dueDate };
  return [
    {
      key: `bill-due:${id}:${dueDate}`,
      kind: 'bill_due',
      sendOn: shiftDay(dueDate, -remindDaysBefore),
      params,
    },
    {
      key: `bill-overdue:${id}:${dueDate}`,
      kind: 'bill_overdue',
      sendOn: shiftDay(dueDate, 1),
      params,
    },
  ];
}

export function isFor(reminder: Reminder, userId: string): boolean {
  return (reminder.onlyTo ?? userId) === userId;
}

export interface ReminderPlan {
  /** Only the latest whose time has come: "overdue" makes "due soon" pointless. */
  due: Reminder | undefined;
  coming: (Reminder & { at: Date })[];
}

/** Sorts one item's reminders into the one to send now and those still ahead. */
export function planReminders(reminders: Reminder[], timeZone: string, now: Date): ReminderPlan {
  const timed = reminders.map((reminder) => ({
    ...reminder,
    at: instantAt(timeZone, reminder.sendOn, REMINDER_HOUR),
  }));
  return {
    due: timed.filter(({ at }) => at <= now).pop(),
    coming: timed.filter(({ at }) => at > now),
  };
}
