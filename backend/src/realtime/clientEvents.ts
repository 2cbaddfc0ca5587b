import { sendMessageSchema, type SendMessage } from '@evenhouse/core/contracts/messages';
import {
  typingSchema,
  type MessageAck,
  type SocketRefusal,
} from '@evenhouse/core/contracts/socket';
import type { MemoryStore } from 'express-rate-limit';
import * as z from 'zod';
import type { App } from '../app';
import { AppError } from '../appError';
import { addMessage } from '../services/messages';
import { confirmSession } from '../services/sessions';
import { writeHouse } from '../services/writeHouse';
import { socketError } from './refusal';
import { houseRoom, userRoom, type UserSocket } from './rooms';

export const MAX_WAITING_EVENTS = 150;

const withClientId = z.object({ clientId: z.string().max(64) });

async function sendMessage(app: App, socket: UserSocket, input: SendMessage): Promise<MessageAck> {
  await confirmSession(app, socket.data.sessionId);
  const caller = { houseId: input.houseId, userId: socket.data.userId };
  const message = await writeHouse(app, caller, (tx) => addMessage(tx, input));
  return { ok: true, clientId: message.clientId, message };
}

function relayTyping(socket: UserSocket, payload: unknown): void {
  const { houseId } = typingSchema.parse(payload);
  const { userId } = socket.data;
  if (!socket.rooms.has(houseRoom(houseId))) throw new AppError(404, 'house_not_found');
  socket
    .to(houseRoom(houseId))
    .except(userRoom(userId))
    .emit('message:typing', { houseId, userId });
}

/** Answers whatever a socket emits: a fault becomes a refusal and never reaches the process. */
export function answerEvents(app: App, socket: UserSocket, eventCounts: MemoryStore): void {
  let lastEvent: Promise<unknown> = Promise.resolve();
  let waiting = 0;

  async function run(event: unknown, payload: unknown): Promise<MessageAck | void> {
    const { totalHits } = await eventCounts.increment(socket.data.userId);
    if (totalHits > app.settings.RATE_LIMIT_PER_MINUTE || waiting >= MAX_WAITING_EVENTS) {
      throw new AppError(429, 'sending_too_fast');
    }
    if (event === 'message:typing') return relayTyping(socket, payload);
    if (event !== 'message:send') throw new AppError(400, 'unknown_event');

    // One at a time, so that messages keep the order in which they were sent.
    const input = sendMessageSchema.parse(payload);
    waiting += 1;
    const sent = lastEvent
      .then(() => sendMessage(app, socket, input))
      .finally(() => (waiting -= 1));
    lastEvent = Promise.allSettled([sent]);
    return sent;
  }

  socket.onAny((event: unknown, ...args: unknown[]) => {
    const [payload] = args;
    const acknowledge = args.at(-1);
    const refuse = (error: unknown): SocketRefusal => ({
      ok: false,
      clientId: withClientId.safeParse(payload).data?.clientId ?? null,
      error: socketError(socket, error, app.log),
    });
    void run(event, payload)
      .catch(refuse)
      .then((answer) => {
        if (typeof acknowledge === 'function') acknowledge(answer);
      });
  });
}
