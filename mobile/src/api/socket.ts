import type { Message, SendMessage } from '@evenhouse/core/contracts/messages';
import {
  messageAckSchema,
  type ClientEvents,
  type ServerEvents,
  type SocketError,
} from '@evenhouse/core/contracts/socket';
import type { Socket } from 'socket.io-client';
import { currentLanguage } from '../locales';
import { useSession } from '../stores/session';
import { ApiError, offlineError } from './client';
import { serverUrl } from './serverUrl';

const ACK_TIMEOUT_MS = 10_000;
const RETRY_MS = 3000;

type Events = ServerEvents & { connect: () => void };

// Listeners outlive the socket, which is replaced whenever the session is.
const listeners = new Set<{ event: string; listener: (payload: never) => void }>();
let socket: Socket<ServerEvents, ClientEvents> | undefined;

function announce(event: string, payload?: unknown): void {
  for (const each of [...listeners]) if (each.event === event) each.listener(payload as never);
}

export function onSocketEvent<Event extends keyof Events>(
  event: Event,
  listener: Events[Event],
): () => void {
  const entry = { event, listener };
  listeners.add(entry);
  return () => void listeners.delete(entry);
}

/** Stays connected until the function that it returns is called. */
export function connectSocket(token: string): () => void {
  let wanted = true;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function open(): Promise<void> {
    const { io } = await import('socket.io-client');
    if (!wanted) return;
    const opened = io(serverUrl || undefined, {
      transports: ['websocket'],
      forceNew: true,
      auth: (send) => send({ token, language: currentLanguage() }),
    });
    socket = opened;
    opened.onAny(announce).on('connect', () => announce('connect'));
    // Socket.IO gives up when the server hangs up or refuses; a new handshake tells us why.
    opened.on('disconnect', (reason) => reason === 'io server disconnect' && opened.connect());
    opened.on('connect_error', (error: Error & { data?: SocketError }) => {
      if (error.data?.status === 401) void useSession.getState().expire(token);
      else if (!opened.active) retry = setTimeout(() => opened.connect(), RETRY_MS);
    });
  }

  // In a browser the library is a download of its own, which can fail.
  const tryOpen = (): void =>
    void open().catch(() => {
      if (wanted) retry = setTimeout(tryOpen, RETRY_MS);
    });
  tryOpen();
  return () => {
    wanted = false;
    clearTimeout(retry);
    socket?.disconnect();
    socket = undefined;
  };
}

export function isSocketConnected(): boolean {
  return socket?.connected ?? false;
}

/** Cuts short the wait between two attempts. */
export function reconnectSocket(): void {
  if (!isSocketConnected()) socket?.disconnect().connect();
}

/** For a signal that is worthless when late. */
export function emitVolatile(event: 'message:typing', payload: { houseId: string }): void {
  if (socket?.connected) socket.volatile.emit(event, payload);
}

export async function sendOverSocket(message: SendMessage): Promise<Message> {
  if (!socket?.connected) throw offlineError();
  const ack = messageAckSchema.parse(
    await socket.timeout(ACK_TIMEOUT_MS).emitWithAck('message:send', message),
  );
  if (!ack.ok) throw new ApiError(ack.error.status, ack.error);
  return ack.message;
}
