import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Endpoint, ResponseOf } from '@evenhouse/core/contracts/endpoint';
import type { Page } from '@evenhouse/core/contracts/fields';
import type { Message } from '@evenhouse/core/contracts/messages';
import type { MessageAck } from '@evenhouse/core/contracts/socket';
import { io } from 'socket.io-client';
import { createClient, type CallInput } from '../../backend/test/support/client';
import type { TestUser } from '../../backend/test/support/server';

const GIVE_UP_MS = 40_000;

/** Repeats after a lost connection or a 503. Any other answer is final, a 500 too. */
async function persist<Result>(attempt: () => Promise<Result>): Promise<Result> {
  const deadline = Date.now() + GIVE_UP_MS;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      const { status = 503 } = error as { status?: number };
      if (status !== 503 || Date.now() > deadline) throw error;
      await sleep(20);
    }
  }
}

/** A housemate who sends the same request to the servers in turn until one of them answers. */
export function patientClient(user: TestUser, houseId: string, urls: string[], seat: number) {
  const clients = urls.map((url) => createClient(url, user.token, { houseId }));
  const socket = io(urls[seat % urls.length], {
    transports: ['websocket'],
    auth: { token: user.token },
    forceNew: true,
    reconnectionDelay: 50,
    reconnectionDelayMax: 200,
  });
  // Socket.IO does not retry by itself after a refusal, such as one for want of a database.
  socket.on('connect_error', () => socket.active || socket.connect());
  const heard: Message[] = [];
  socket.on('message:new', (message: Message) => heard.push(message));

  let turn = seat;
  const call = <E extends Endpoint>(endpoint: E, input?: CallInput): Promise<ResponseOf<E>> =>
    persist(() => clients[turn++ % clients.length]!.call(endpoint, input));

  return {
    id: user.id,
    heard,
    call,
    say(text: string): Promise<Message> {
      const payload = { houseId, text, clientId: randomUUID() };
      return persist(async () => {
        const ack: MessageAck = await socket.timeout(5000).emitWithAck('message:send', payload);
        if (!ack.ok) throw Object.assign(new Error(ack.error.message), ack.error);
        return ack.message;
      });
    },
    async listAll(endpoint: Endpoint): Promise<{ id: string }[]> {
      const items = [];
      let cursor: string | null = null;
      do {
        const page = (await call(endpoint, { query: { cursor } })) as Page<{ id: string }>;
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return items;
    },
    close: () => void socket.close(),
  };
}

export type PatientClient = ReturnType<typeof patientClient>;
