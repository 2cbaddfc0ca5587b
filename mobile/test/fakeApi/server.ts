import type {
  BodyOf,
  Endpoint,
  PathParams,
  QueryOf,
  ResponseOf,
} from '@evenhouse/core/contracts/endpoint';
import type { ErrorBody } from '@evenhouse/core/contracts/errors';
import type { ErrorCode } from '@evenhouse/core/locales/catalog';
import { en } from '@evenhouse/core/locales/en/index';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import axios, { type InternalAxiosRequestConfig } from 'axios';
import { emitToApp, resetFakeSocket, setSocketOnline } from './socket';

// An in-memory server behind axios. The app's own client, cache and outbox all run for real.

type Handler<E extends Endpoint> = (call: {
  params: PathParams<E>;
  query: QueryOf<E>;
  body: BodyOf<E>;
}) => ResponseOf<E> | Promise<ResponseOf<E>>;

const handlers = new Map<Endpoint, (call: never) => unknown>();
let online = true;

/** Answers an endpoint, in place of any earlier handler. The mock that it returns has the calls. */
export function serve<E extends Endpoint>(endpoint: E, handler: Handler<E>) {
  const mock = jest.fn(handler);
  handlers.set(endpoint, mock);
  return mock;
}

/** Thrown by a handler. */
export class Refusal {
  readonly body: ErrorBody;

  constructor(
    readonly status: number,
    code: ErrorCode,
    more: Partial<ErrorBody> = {},
  ) {
    this.body = { code, message: String(en.errors[code]), ...more };
  }
}

export function onePage<Item>(items: Item[]) {
  return { items, nextCursor: null };
}

/** Airplane mode off or on. Call it inside `act` once the app is open. */
export function setOnline(isConnected: boolean) {
  online = isConnected;
  setSocketOnline(isConnected);
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);
}

export function resetFakeApi() {
  handlers.clear();
  resetFakeSocket();
  online = true;
  onlineManager.setOnline(true);
}

/** The real server names what a write has changed. Naming everything has the same effect. */
function announceChange(houseId: string) {
  emitToApp('house:changed', {
    houseId,
    resources: [...handlers.keys()].map(({ resource }) => resource),
  });
}

async function answer(request: InternalAxiosRequestConfig) {
  const { method, data } = request;
  const [url, search] = axios.getUri(request).split('?');
  for (const [endpoint, handler] of handlers) {
    const match = new RegExp(`/api${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url);
    if (!match || endpoint.method !== method) continue;
    const result = await handler({
      params: { ...match.groups },
      query: endpoint.query?.parse(Object.fromEntries(new URLSearchParams(search))),
      body: endpoint.rawBody ? data : endpoint.body?.parse(JSON.parse(data ?? '{}')),
    } as never);
    if (method !== 'get' && match.groups?.houseId) announceChange(match.groups.houseId);
    return result;
  }
  throw new Refusal(404, 'not_found');
}

axios.defaults.adapter = async (config) => {
  if (!online) throw new Error('Network Error');
  const reply = (status: number, body: unknown) => ({
    status,
    statusText: '',
    headers: {},
    config,
    data: JSON.stringify(body),
  });
  try {
    return reply(200, await answer(config));
  } catch (error) {
    if (error instanceof Refusal) return reply(error.status, error.body);
    // The app would take a broken handler for a lost connection, and say nothing more.
    console.error(error);
    throw error;
  }
};
