import { randomUUID } from 'node:crypto';
import { messageAckSchema, type ServerEvents } from '@evenhouse/core/contracts/socket';
import { io } from 'socket.io-client';

type PayloadOf<Event extends keyof ServerEvents> = Parameters<ServerEvents[Event]>[0];

/** A connected socket that records what it hears. A refused handshake rejects with its `data`. */
export async function connectSocket(url: string, token: unknown, auth: object = {}) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token, ...auth },
    reconnection: false,
    forceNew: true,
  });
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  const closed = new Promise<string>((resolve) => socket.once('disconnect', resolve));
  await new Promise<void>((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );

  /** Answers with the acknowledgement, refusals too. */
  async function send(payload: unknown) {
    return messageAckSchema.parse(await socket.emitWithAck('message:send', payload));
  }

  return {
    socket,
    /** Resolves with the reason. */
    closed,
    send,
    /** Sends a chat message and answers with it; a refusal throws. */
    async say(houseId: string, text: string, photoUrl?: string) {
      const ack = await send({ houseId, text, photoUrl, clientId: randomUUID() });
      if (!ack.ok) throw Object.assign(new Error(ack.error.message), ack.error);
      return ack.message;
    },
    heard: <Event extends keyof ServerEvents>(event: Event) =>
      events.filter(({ name }) => name === event).map(({ payload }) => payload as PayloadOf<Event>),
    close: () => void socket.close(),
  };
}

export type TestSocket = Awaited<ReturnType<typeof connectSocket>>;
