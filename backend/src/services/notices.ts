import type { App } from '../app';
import type { Db } from '../config/database';
import {
  insertNotifications,
  markSubjectRead,
  type NewNotification,
  type StoredNotice,
} from '../models/notifications';
import { queuePushes } from './push';
import type { HouseTx } from './writeHouse';

export interface Notice extends Omit<NewNotification, 'houseId' | 'userId' | 'actorId'> {
  /** Whoever acted, has gone or has no account is left out. */
  to: string[];
}

/**
 * Stores notifications and queues their pushes. Answers with the new ones, which the caller hands
 * to `app.realtime.notify` once they are committed.
 */
export async function recordNotifications(
  app: App,
  db: Db,
  rows: NewNotification[],
): Promise<StoredNotice[]> {
  if (rows.length === 0) return [];
  const stored = await insertNotifications(db, rows, app.clock.now());
  await queuePushes(app, db, stored);
  return stored;
}

export async function storeNotices(tx: HouseTx, notices: Notice[]): Promise<void> {
  const actorId = tx.actor.userId;
  const listeners = tx.activeMembers.filter(
    ({ nameOnly, userId }) => !nameOnly && userId !== actorId,
  );
  const rows = notices.flatMap(({ to, ...notice }) =>
    listeners
      .filter(({ userId }) => to.includes(userId))
      .map(({ userId }) => ({ ...notice, userId, houseId: tx.house.id, actorId })),
  );
  const stored = await recordNotifications(tx.app, tx.db, rows);
  tx.afterCommit(() => tx.app.realtime.notify(stored));
}

/** A turn that is over or a bill that is paid no longer asks for anyone's attention. */
export async function retireNotices(tx: HouseTx, subjectId: string): Promise<void> {
  const userIds = tx.activeMembers.map(({ userId }) => userId);
  const readers = await markSubjectRead(tx.db, tx.house.id, userIds, subjectId, tx.now);
  if (readers.length > 0)
    tx.afterCommit(() => tx.app.realtime.userChanged(readers, ['notifications']));
}
