import { subDays } from 'date-fns/subDays';
import { deleteOlderThan } from '../../models/notifications';
import { SEND_PUSH_TASK, sendPush } from '../../services/push';
import type { Task } from '../task';

const KEPT_DAYS = 90;

export const pruneNotificationsTask: Task = {
  name: 'pruneNotifications',
  cron: '40 3 * * *',
  run: (app) => deleteOlderThan(app.db, subDays(app.clock.now(), KEPT_DAYS)),
};

export const notificationsTasks: Task[] = [
  { name: SEND_PUSH_TASK, run: sendPush },
  pruneNotificationsTask,
];
