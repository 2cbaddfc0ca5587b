import type { NoticeTarget } from '@evenhouse/core/contracts/notifications';
import * as z from 'zod';
import type { App } from '../app';
import type { Db } from '../config/database';
import { queueJobs } from '../jobs/task';
import { findUnreadNotice, type StoredNotice } from '../models/notifications';
import { deletePushToken, findPushToken, selectPushSessions } from '../models/pushTokens';
import { presentNotice } from './noticeText';

export const SEND_PUSH_TASK = 'sendPush';

const pushJobSchema = z.object({ notificationId: z.int(), sessionId: z.string() });

/** One job per device, so that a retry for one never repeats on another. */
export async function queuePushes(app: App, db: Db, notices: StoredNotice[]): Promise<void> {
  if (!app.providers.pushSender || notices.length === 0) return;
  const readers = notices.map(({ userId }) => userId);
  const devices = await selectPushSessions(db, readers, app.clock.now());
  const jobs = notices.flatMap((notice) =>
    devices
      .filter(({ userId }) => userId === notice.userId)
      .map(({ sessionId }) => ({ notificationId: notice.id, sessionId })),
  );
  await queueJobs(db, SEND_PUSH_TASK, jobs);
}

/** Sends nothing if the notice was read or withdrawn, or its device signed out, while it waited. */
export async function sendPush(app: App, payload: unknown): Promise<void> {
  const { notificationId, sessionId } = pushJobSchema.parse(payload);
  const notice = await findUnreadNotice(app.db, notificationId);
  const token = await findPushToken(app.db, sessionId);
  if (!notice || !token) return;
  const { key, title, body, houseId, subject } = presentNotice(notice, notice.language);
  const data: NoticeTarget = { houseId, subject };
  const outcome = await app.providers.pushSender?.send(token, { key, title, body, data });
  if (outcome === 'gone') await deletePushToken(app.db, token);
}
