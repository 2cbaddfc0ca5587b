import { withAssignee } from '@evenhouse/core/chores/storedChore';
import type { Chore } from '@evenhouse/core/contracts/chores';
import {
  billReminders,
  choreReminders,
  isFor,
  planReminders,
  type Reminder,
} from '@evenhouse/core/reminders/reminders';
import type { App } from '../app';
import type { Db } from '../config/database';
import { queueJobs } from '../jobs/task';
import { selectBillsToRemind, selectUnpaidBills, type BillRow } from '../models/bills';
import { selectChores, selectChoresToRemind, type ChoreRow } from '../models/chores';
import type { NewNotification, StoredNotice } from '../models/notifications';
import { lockDueHouses, selectAudiences, setNextReminders } from '../models/reminders';
import { recordNotifications } from './notices';
import type { HouseTx } from './writeHouse';

export const REMINDER_MAIL_TASK = 'mail_reminder';

export interface Remindable {
  houseId: string;
  subject: { type: 'chore' | 'bill'; id: string };
  reminders: Reminder[];
}

export function remindableChore(chore: Chore): Remindable {
  const { houseId, id } = chore;
  return { houseId, subject: { type: 'chore', id }, reminders: choreReminders(chore) };
}

export function remindableBill(bill: BillRow): Remindable {
  const { houseId, id } = bill;
  return { houseId, subject: { type: 'bill', id }, reminders: billReminders(bill) };
}

function remindables(chores: ChoreRow[], bills: BillRow[]): Remindable[] {
  return [...chores.map(withAssignee).map(remindableChore), ...bills.map(remindableBill)];
}

export async function openItems(db: Db, houseIds: string[]): Promise<Remindable[]> {
  return remindables(await selectChores(db, houseIds), await selectUnpaidBills(db, houseIds));
}

/**
 * Stores the reminders whose time has come and notes when each item's next one is. The caller holds
 * the lock of every house, so nothing here has been done, paid or moved in the meantime.
 */
async function storeDue(app: App, db: Db, items: Remindable[], now: Date): Promise<StoredNotice[]> {
  if (items.length === 0) return [];
  const audiences = await selectAudiences(
    db,
    items.map(({ houseId }) => houseId),
  );
  const rows: NewNotification[] = [];
  const next = [];
  for (const { houseId, timeZone, readers } of audiences) {
    for (const { subject, reminders } of items.filter((item) => item.houseId === houseId)) {
      const { due, coming } = planReminders(reminders, timeZone, now);
      next.push({ id: subject.id, at: coming[0]?.at ?? null });
      if (!due) continue;
      const { kind, key, params } = due;
      const notice = { houseId, actorId: null, category: subject.type, subject, kind, key, params };
      for (const { userId } of readers) if (isFor(due, userId)) rows.push({ ...notice, userId });
    }
  }
  await setNextReminders(db, next);
  const stored = await recordNotifications(app, db, rows);

  const wantMail = new Set(
    audiences.flatMap(({ readers }) =>
      readers.filter((reader) => reader.reminderEmail).map(({ userId }) => userId),
    ),
  );
  const mails = stored.filter(({ userId }) => wantMail.has(userId));
  await queueJobs(
    db,
    REMINDER_MAIL_TASK,
    mails.map(({ houseId, userId, key }) => ({ houseId, userId, key })),
  );
  return stored;
}

/** Sets the reminders of what a write has changed. One whose time has passed goes out at once. */
export async function remindWithin(tx: HouseTx, items: Remindable[]): Promise<StoredNotice[]> {
  const stored = await storeDue(tx.app, tx.db, items, tx.now);
  tx.afterCommit(() => tx.app.realtime.notify(stored));
  tx.changed('reminders');
  return stored;
}

/** For when the house's time zone has changed, and 09:00 with it. */
export async function rescheduleReminders(tx: HouseTx): Promise<void> {
  await remindWithin(tx, await openItems(tx.db, [tx.house.id]));
  tx.changed('bills');
}

/** Sends every reminder that has come due, a batch of houses at a time. Safe to run anywhere, at any time. */
export async function sweepReminders(app: App): Promise<void> {
  for (;;) {
    const stored = await app.db.transaction(async (db) => {
      const now = app.clock.now();
      const houseIds = await lockDueHouses(db, now);
      if (houseIds.length === 0) return null;
      const chores = await selectChoresToRemind(db, houseIds, now);
      const bills = await selectBillsToRemind(db, houseIds, now);
      return storeDue(app, db, remindables(chores, bills), now);
    });
    if (!stored) return;
    app.realtime.notify(stored);
  }
}
