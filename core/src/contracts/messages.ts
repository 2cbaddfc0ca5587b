import * as z from '@evenhouse/core/zod';
import { defineEndpoint } from './endpoint';
import { idField, instantField, pageOf, pageQuery, textField } from './fields';

export const MAX_MESSAGE_LENGTH = 2000;

export const messageSchema = z.object({
  id: idField,
  houseId: idField,
  /** Counts a house's messages from 1 without holes, so that a reader can tell it missed one. */
  seq: z.int(),
  senderId: idField,
  text: z.string(),
  photoUrl: z.string().nullable(),
  sentAt: instantField,
  clientId: idField,
  /** A deleted message keeps its place and loses its text and photo. */
  deleted: z.boolean(),
});
export type Message = z.infer<typeof messageSchema>;

/** The payload of the socket's `message:send`. */
export const sendMessageSchema = z
  .object({
    houseId: idField,
    clientId: idField,
    text: textField(0, MAX_MESSAGE_LENGTH).default(''),
    photoUrl: textField(1, 200).nullish(),
  })
  .refine(({ text, photoUrl }) => Boolean(text || photoUrl), {
    path: ['text'],
    error: 'message_empty',
  });
export type SendMessage = z.infer<typeof sendMessageSchema>;

export const listMessages = defineEndpoint({
  method: 'get',
  path: '/houses/:houseId/messages',
  summary: 'List chat messages, newest first',
  access: 'member',
  resource: 'messages',
  query: pageQuery.extend({
    /** In place of a cursor: the page below this `seq`, which is how a reader fills a gap. */
    before: z.coerce.number().pipe(z.int32().min(1)).optional(),
  }),
  response: pageOf(messageSchema),
});

export const deleteMessage = defineEndpoint({
  method: 'delete',
  path: '/houses/:houseId/messages/:id',
  summary: 'Delete one of your own messages',
  access: 'member',
  resource: 'messages',
  response: messageSchema,
});
