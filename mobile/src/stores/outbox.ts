import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { ApiError } from '../api/client';
import { t } from '../locales';
import type { OutboxKind, OutboxPayloads } from '../outbox/kinds';
import { useCurrentHouse } from './currentHouse';
import { cacheKey, outboxPrefix } from './storageKeys';

/** Stored as JSON under a key of its own, so that two tabs of a browser never overwrite each other. */
export interface OutboxItem<Kind extends OutboxKind = OutboxKind> {
  format: 1;
  /** The payload's `clientId`. */
  id: string;
  kind: Kind;
  userId: string;
  houseId: string;
  payload: OutboxPayloads[Kind];
  /** Also the order of sending. */
  queuedAt: string;
  /** Changed after it was first queued. */
  edited: boolean;
  /** A sent item stays in memory only, until the lists on screen have caught up with it. */
  status: 'pending' | 'refused' | 'sent';
  reason?: string;
  sentAt?: number;
}

export const useOutbox = create<{ items: OutboxItem[] }>(() => ({ items: [] }));

const keyOf = ({ userId, id }: OutboxItem): string => outboxPrefix(userId) + id;
const others = (id: string): OutboxItem[] =>
  useOutbox.getState().items.filter((item) => item.id !== id);

function show(items: OutboxItem[]): void {
  const own = items.filter(({ userId }) => userId === useCurrentHouse.getState().userId);
  useOutbox.setState({
    items: own.sort((a, b) => Date.parse(a.queuedAt) - Date.parse(b.queuedAt)),
  });
}

let lastChange: Promise<unknown> = Promise.resolve();

/** Changes run one at a time, so that memory and storage agree after each. */
function inTurn(change: () => Promise<void>): Promise<void> {
  const done = lastChange.then(change);
  lastChange = done.catch(() => undefined);
  return done;
}

async function store(item: OutboxItem): Promise<void> {
  const write = (): Promise<void> => AsyncStorage.setItem(keyOf(item), JSON.stringify(item));
  try {
    // The cache can be fetched again, so it makes room for what cannot.
    await write().catch(() => AsyncStorage.removeItem(cacheKey(item.userId)).then(write));
  } catch {
    throw new ApiError(0, { code: 'storage_full', message: t('sync.storageFull') });
  }
  show([...others(item.id), item]);
}

export function loadOutbox(userId: string): Promise<void> {
  return inTurn(async () => {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
      key.startsWith(outboxPrefix(userId)),
    );
    const stored = (await AsyncStorage.multiGet(keys)).flatMap(([, json]) =>
      json ? [JSON.parse(json) as OutboxItem] : [],
    );
    const sent = useOutbox
      .getState()
      .items.filter(
        ({ id, status }) => status === 'sent' && !stored.some((item) => item.id === id),
      );
    show([...sent, ...stored]);
  });
}

/**
 * Stores an item of the current house and shows it; a known `clientId` replaces that item.
 * Say `edited` for one that may have been sent while it was open in an editor.
 * Rejects if it cannot be stored, and the caller then keeps what was typed.
 */
export function enqueue<Kind extends OutboxKind>(
  kind: Kind,
  payload: OutboxPayloads[Kind],
  edited = false,
): Promise<void> {
  const { userId, houseId } = useCurrentHouse.getState();
  return inTurn(() => {
    if (!userId || !houseId) throw new Error('Nothing can be queued outside a house');
    const { items } = useOutbox.getState();
    const id = payload.clientId;
    const earlier = items.find((item) => item.id === id);
    // Later than the last item even if the clock was set back.
    const next = Math.max(Date.now(), ...items.map((item) => Date.parse(item.queuedAt) + 1));
    const queuedAt = earlier?.queuedAt ?? new Date(next).toISOString();
    return store({
      format: 1,
      id,
      kind,
      userId,
      houseId,
      payload,
      queuedAt,
      edited: edited || !!earlier,
      status: 'pending',
    });
  });
}

export function retryItem(item: OutboxItem): Promise<void> {
  return inTurn(() => store({ ...item, status: 'pending', reason: undefined }));
}

export function discardItem(item: OutboxItem): Promise<void> {
  return inTurn(async () => {
    await AsyncStorage.removeItem(keyOf(item));
    show(others(item.id));
  });
}

/** Notes the server's answer, unless the item was edited or discarded while it was on its way. */
export function concludeItem(item: OutboxItem, refusal?: string): Promise<void> {
  return inTurn(async () => {
    if ((await AsyncStorage.getItem(keyOf(item))) !== JSON.stringify(item)) return;
    if (refusal) return store({ ...item, status: 'refused', reason: refusal });
    await AsyncStorage.removeItem(keyOf(item));
    show([...others(item.id), { ...item, status: 'sent', sentAt: Date.now() }]);
  });
}

/** The current house's items of one kind, oldest first. */
export function useOutboxItems<Kind extends OutboxKind>(kind: Kind): OutboxItem<Kind>[] {
  const houseId = useCurrentHouse((current) => current.houseId);
  return useOutbox(
    useShallow(({ items }) =>
      items.filter(
        (item): item is OutboxItem<Kind> => item.kind === kind && item.houseId === houseId,
      ),
    ),
  );
}

/** In every house. */
export function useUnsentCount(): number {
  return useOutbox(({ items }) => items.filter(({ status }) => status !== 'sent').length);
}
