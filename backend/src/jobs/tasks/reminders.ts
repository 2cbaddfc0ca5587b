import * as z from 'zod';
import { mailReminder } from '../../services/personalReminders';
import { REMINDER_MAIL_TASK, sweepReminders } from '../../services/reminders';
import type { Task } from '../task';

const mailPayload = z.object({ houseId: z.string(), userId: z.string(), key: z.string() });

export const remindersTasks: Task[] = [
  { name: 'sweep_reminders', cron: '* * * * *', run: sweepReminders },
  {
    name: REMINDER_MAIL_TASK,
    run(app, payload) {
      const { houseId, userId, key } = mailPayload.parse(payload);
      return mailReminder(app, houseId, userId, key);
    },
  },
];
