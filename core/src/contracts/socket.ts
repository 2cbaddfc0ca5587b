import * as z from '@evenhouse/core/zod';
import type { Resource } from './endpoint';
import { errorBodySchema } from './errors';
import { idField } from './fields';
import { messageSchema, type Message, type SendMessage } from './messages';
import type { AppNotification } from './notifications';

/** `status` is the HTTP status of the same fault: 429 and 5xx are worth sending again. */
export const socketErrorSchema = errorBodySchema.extend({ status: z.int() });
/** Also the `data` of a refused handshake's `connect_error`. */
export type SocketError = z.infer<typeof socketErrorSchema>;

const refusalSchema = z.object({
  ok: z.literal(false),
  /** Null when the event had none that could be read. */
  clientId: z.string().nullable(),
  error: socketErrorSchema,
});
export type SocketRefusal = z.infer<typeof refusalSchema>;

export const messageAckSchema = z.discriminatedUnion('ok', [
  z.object({ ok: z.literal(true), clientId: idField, message: messageSchema }),
  refusalSchema,
]);
export type MessageAck = z.infer<typeof messageAckSchema>;

export const typingSchema = z.object({ houseId: idField });

export interface ImportProgress {
  clientId: string;
  done: number;
  total: number;
}

export interface ClientEvents {
  'message:send': (payload: SendMessage, acknowledge: (ack: MessageAck) => void) => void;
  'message:typing': (payload: z.infer<typeof typingSchema>) => void;
}

export interface ServerEvents {
  'house:changed': (event: { houseId: string; resources: Resource[] }) => void;
  'user:changed': (event: { resources: Resource[] }) => void;
  'message:new': (message: Message) => void;
  'message:deleted': (message: Message) => void;
  'message:typing': (event: { houseId: string; userId: string }) => void;
  'import:progress': (progress: ImportProgress) => void;
  'notification:new': (notification: AppNotification) => void;
}
