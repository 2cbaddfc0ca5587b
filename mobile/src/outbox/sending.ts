import { focusManager } from '@tanstack/react-query';
import { ApiError, isRefusal } from '../api/client';
import { queryClient, refetchResources } from '../api/queryClient';
import { onSocketEvent } from '../api/socket';
import { useConnection } from '../stores/connection';
import { useSession } from '../stores/session';
import { concludeItem, loadOutbox, useOutbox, type OutboxItem } from '../stores/outbox';
import { SENDERS, type OutboxKind } from './kinds';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;
// An item that the server keeps failing on is set aside like a refused one, so the rest can go.
const TRIES_BEFORE_SETTING_ASIDE = 5;

async function send<Kind extends OutboxKind>(item: OutboxItem<Kind>, tries: number): Promise<void> {
  const sender = SENDERS[item.kind];
  try {
    await sender.send(item);
    await concludeItem(item);
  } catch (error) {
    const keepsFailing =
      error instanceof ApiError && error.status === 500 && tries >= TRIES_BEFORE_SETTING_ASIDE;
    if (!keepsFailing && !isRefusal(error)) throw error;
    await concludeItem(item, Object.values(error.fields ?? {})[0] ?? error.message);
  }
  void refetchResources(sender.resources, item.houseId);
}

/** Sends one user's items of some kinds, one at a time and in order, waiting longer after each failure. */
function startLane(userId: string, carries: (kind: OutboxKind) => boolean): () => void {
  let running = true;
  let busy = false;
  let calledWhileBusy = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const waiting = (items: OutboxItem[]): OutboxItem[] =>
    items.filter(
      (item) => item.status === 'pending' && item.userId === userId && carries(item.kind),
    );

  async function drain(): Promise<void> {
    for (;;) {
      // Another tab may have sent or changed some since.
      await loadOutbox(userId);
      const [next] = waiting(useOutbox.getState().items);
      if (!next || !running || useSession.getState().user?.id !== userId) return;
      await send(next, failures + 1);
      failures = 0;
    }
  }

  async function run(): Promise<void> {
    calledWhileBusy = busy;
    if (busy || !running) return;
    busy = true;
    clearTimeout(timer);
    await drain().catch(() => {
      if (running)
        timer = setTimeout(run, Math.min(FIRST_WAIT_MS * 2 ** failures++, LONGEST_WAIT_MS));
    });
    busy = false;
    if (calledWhileBusy) await run();
  }

  const stops = [
    useOutbox.subscribe(
      (now, before) => waiting(now.items).length > waiting(before.items).length && run(),
    ),
    useConnection.subscribe(({ reachable }) => reachable && run()),
    focusManager.subscribe((focused) => focused && run()),
    onSocketEvent('connect', run),
  ];
  void run();
  return () => {
    running = false;
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}

function isOnServerLists({ kind, houseId, sentAt }: OutboxItem): boolean {
  if (sentAt === undefined) return false;
  return SENDERS[kind].resources
    .flatMap((resource) =>
      queryClient.getQueryCache().findAll({ queryKey: [resource, houseId], type: 'active' }),
    )
    .every(({ state }) => state.dataUpdatedAt >= sentAt);
}

export function startSending(userId: string): () => void {
  const stops = [
    // Messages go over the socket, which some networks block; that must not hold up the rest.
    startLane(userId, (kind) => kind === 'message'),
    startLane(userId, (kind) => kind !== 'message'),
    queryClient.getQueryCache().subscribe((event) => {
      const { items } = useOutbox.getState();
      if (
        event.type !== 'updated' ||
        event.action.type !== 'success' ||
        !items.some(isOnServerLists)
      )
        return;
      // After the lists have rendered their new rows, so that nothing blinks out in between.
      setTimeout(
        () =>
          useOutbox.setState((now) => ({
            items: now.items.filter((item) => !isOnServerLists(item)),
          })),
        50,
      );
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
