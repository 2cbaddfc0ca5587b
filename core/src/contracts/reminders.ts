import * as z from '@evenhouse/core/zod';
import { defineEndpoint } from './endpoint';
import { instantField, pageOf } from './fields';
import { noticeTargetSchema } from './notifications';

/** iOS keeps 64 pending notifications for an app. */
export const MAX_SCHEDULED_REMINDERS = 60;

export const comingReminderSchema = noticeTargetSchema.extend({
  key: z.string(),
  at: instantField,
  title: z.string(),
  body: z.string(),
});
export type ComingReminder = z.infer<typeof comingReminderSchema>;

export const listReminders = defineEndpoint({
  method: 'get',
  path: '/reminders',
  summary:
    'List your next reminders from all your houses, soonest first, for the phone to schedule',
  access: 'user',
  resource: 'reminders',
  response: pageOf(comingReminderSchema),
});
