import { listReminders } from '@evenhouse/core/contracts/reminders';
import { comingReminders } from '../services/personalReminders';
import { requestLanguage } from '../services/translate';
import { route, type Route } from './route';

export const remindersRouter: Route[] = [
  route(listReminders, async ({ app, req, userId }) => ({
    items: await comingReminders(app, userId, requestLanguage(req)),
    nextCursor: null,
  })),
];
