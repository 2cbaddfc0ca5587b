import type { ClientEvents, ServerEvents } from '@evenhouse/core/contracts/socket';

type Listener = (...args: unknown[]) => void;

const answers = new Map<string, (payload: never) => unknown>();
const listeners = new Map<string, Listener>();
let online = true;

const socket = {
  connected: false,
  on(event: string, listener: Listener) {
    listeners.set(event, listener);
    return socket;
  },
  onAny: (listener: Listener) => socket.on('any', listener),
  connect() {
    queueMicrotask(() => setSocketOnline(online));
    return socket;
  },
  disconnect() {
    socket.connected = false;
    return socket;
  },
  timeout: () => socket,
  emitWithAck: async (event: string, payload: never) => answers.get(event)?.(payload),
  volatile: { emit: (event: string, payload: never) => void socket.emitWithAck(event, payload) },
};

/** Stands in for socket.io-client's `io`. */
export const io = () => socket.connect();

/** Answers what the app emits. The result is its acknowledgement. */
export function serveSocket<Event extends keyof ClientEvents>(
  event: Event,
  handler: (payload: Parameters<ClientEvents[Event]>[0]) => unknown,
) {
  const mock = jest.fn(handler);
  answers.set(event, mock);
  return mock;
}

/** Sends the app an event. Call it inside `act`. */
export function emitToApp<Event extends keyof ServerEvents>(
  event: Event,
  ...payload: Parameters<ServerEvents[Event]>
) {
  if (socket.connected) listeners.get('any')?.(event, ...payload);
}

export function setSocketOnline(value: boolean) {
  const wasConnected = socket.connected;
  online = socket.connected = value;
  if (value && !wasConnected) listeners.get('connect')?.();
}

export function resetFakeSocket() {
  answers.clear();
  listeners.clear();
  socket.connected = false;
  online = true;
}
