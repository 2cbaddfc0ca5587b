import { OK } from '@evenhouse/core/contracts/fields';
import {
  getUnreadCounts,
  listNotifications,
  markNotificationsRead,
  registerPushToken,
} from '@evenhouse/core/contracts/notifications';
import * as z from 'zod';
import { countUnread, deleteSupersededRead, markRead, selectInbox } from '../models/notifications';
import { readCursor, toPage } from '../models/paging';
import { savePushToken } from '../models/pushTokens';
import { presentNotice } from '../services/noticeText';
import { requestLanguage } from '../services/translate';
import { route, type Route } from './route';

export const notificationsRouter: Route[] = [
  route(listNotifications, async ({ app, userId, query, req }) => {
    const rows = await selectInbox(app.db, userId, readCursor(query.cursor, z.int()));
    const language = requestLanguage(req);
    const notifications = rows.map((row) => presentNotice(row, language));
    return toPage(notifications, ({ id }) => id);
  }),

  route(getUnreadCounts, async ({ app, userId }) => ({
    counts: await countUnread(app.db, userId),
  })),

  route(markNotificationsRead, async ({ app, userId, body }) => {
    if ((await markRead(app.db, userId, body, app.clock.now())) > 0) {
      await deleteSupersededRead(app.db, userId);
      app.realtime.userChanged([userId], ['notifications']);
    }
    return OK;
  }),

  route(registerPushToken, async ({ app, sessionId, body }) => {
    await savePushToken(app.db, sessionId, body.token);
    return OK;
  }),
];
