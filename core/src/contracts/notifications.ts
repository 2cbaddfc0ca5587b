import * as z from '@evenhouse/core/zod';
import { defineEndpoint } from './endpoint';
import { idField, instantField, okSchema, pageOf, pageQuery, textField } from './fields';
import { notifyPrefsSchema } from './user';

/** The preference that governs a notice, and the tab that shows its badge. */
export const noticeCategorySchema = notifyPrefsSchema.keyof();
export type NoticeCategory = z.infer<typeof noticeCategorySchema>;

const subjectSchema = z.object({
  type: z.enum(['expense', 'balances', 'todo', 'chore', 'bill', 'chat', 'house']),
  id: idField.nullish(),
});
export type NoticeSubject = z.infer<typeof subjectSchema>;

/** What a tap on a notice opens. */
export const noticeTargetSchema = z.object({ houseId: idField, subject: subjectSchema });
export type NoticeTarget = z.infer<typeof noticeTargetSchema>;

export const notificationSchema = noticeTargetSchema.extend({
  id: z.int(),
  houseName: z.string(),
  kind: z.string(),
  category: noticeCategorySchema,
  /** Names the cause. The socket, a push and the phone's own schedule all carry the same one. */
  key: z.string(),
  title: z.string(),
  body: z.string(),
  createdAt: instantField,
  read: z.boolean(),
});
export type AppNotification = z.infer<typeof notificationSchema>;

const unreadCountSchema = z.object({
  houseId: idField,
  category: noticeCategorySchema,
  count: z.int(),
  latestId: z.int(),
  /** The subject of the oldest: in chat, where the new messages start. */
  firstSubjectId: idField.nullable(),
});
export type UnreadCount = z.infer<typeof unreadCountSchema>;

/** Each field narrows the choice; with none, every notification is meant. */
const readFilterSchema = z.object({
  id: z.int().optional(),
  houseId: idField.optional(),
  category: noticeCategorySchema.optional(),
  /** Spares what arrived after the reader last looked. */
  upToId: z.int().optional(),
});
export type ReadFilter = z.infer<typeof readFilterSchema>;

export const listNotifications = defineEndpoint({
  method: 'get',
  path: '/notifications',
  summary: "List your notifications from all your houses; of a house's chat, only the latest",
  access: 'user',
  resource: 'notifications',
  query: pageQuery,
  response: pageOf(notificationSchema),
});

export const getUnreadCounts = defineEndpoint({
  method: 'get',
  path: '/notifications/unread',
  summary: 'Count your unread notifications by house and category',
  access: 'user',
  resource: 'notifications',
  response: z.object({ counts: z.array(unreadCountSchema) }),
});

export const markNotificationsRead = defineEndpoint({
  method: 'post',
  path: '/notifications/read',
  summary: 'Mark notifications as read',
  access: 'user',
  resource: 'notifications',
  body: readFilterSchema,
  response: okSchema,
});

export const registerPushToken = defineEndpoint({
  method: 'put',
  path: '/me/push-token',
  summary: "Register this device's push token until its session ends",
  access: 'user',
  resource: 'notifications',
  // Vendors' tokens are printable ASCII, which keeps the longest within an index row.
  body: z.object({ token: textField(1, 2000).regex(/^[ -~]+$/) }),
  response: okSchema,
});
