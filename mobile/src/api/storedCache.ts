import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, hydrate, type DehydratedState, type InfiniteData } from '@tanstack/react-query';
import { useSession } from '../stores/session';
import { cacheKey } from '../stores/storageKeys';
import { queryClient } from './queryClient';

/** Raise it when an answer changes shape; an older cache is then fetched afresh. */
const FORMAT = 1;
// Android reads about 2 MB a row and stores 6 MB in all, and the outbox must always fit beside it.
const MAX_CHARACTERS = 600_000;
const SAVE_DELAY_MS = 250;

export function firstPageOnly(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
    : data;
}

/** What was on screen most recently is kept first. */
function serializeCache(): string {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.passing,
    serializeData: firstPageOnly,
  });
  let room = MAX_CHARACTERS;
  const kept: string[] = [];
  for (const query of queries.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)) {
    const state = {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    };
    const text = JSON.stringify({ ...query, state });
    if (text.length > room) continue;
    room -= text.length;
    kept.push(text);
  }
  return `{"format":${FORMAT},"queries":[${kept.join()}]}`;
}

export async function restoreCache(userId: string): Promise<void> {
  const stored = JSON.parse(
    (await AsyncStorage.getItem(cacheKey(userId))) ?? '{}',
  ) as DehydratedState & { format?: number };
  if (stored.format === FORMAT && useSession.getState().user?.id === userId)
    hydrate(queryClient, stored);
}

export function keepCacheStored(userId: string): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const save = (): void => {
    timer = undefined;
    if (useSession.getState().user?.id !== userId) return;
    // An old copy must not stay behind: it may hold a house that the user has left.
    AsyncStorage.setItem(cacheKey(userId), serializeCache()).catch(() =>
      AsyncStorage.removeItem(cacheKey(userId)),
    );
  };
  const stop = queryClient.getQueryCache().subscribe((event) => {
    const changed =
      event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
    if (changed) timer ??= setTimeout(save, SAVE_DELAY_MS);
  });
  return () => {
    stop();
    clearTimeout(timer);
  };
}
