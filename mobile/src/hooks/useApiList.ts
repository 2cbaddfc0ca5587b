import type { Endpoint, ResponseOf } from '@evenhouse/core/contracts/endpoint';
import type { Page } from '@evenhouse/core/contracts/fields';
import {
  useInfiniteQuery,
  type InfiniteData,
  type Query,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { callApi, type CallInput } from '../api/client';
import { isOutdatedNear, loadPage, rowsOf, type ListPage, type LoadedPages } from '../api/deepList';
import { queryClient, queryKeyOf } from '../api/queryClient';
import { SEARCH_OPTIONS, type QueryOptions } from './useApiQuery';
import { useInHouse } from './useInHouse';

type ItemOf<E extends Endpoint> = ResponseOf<E> extends Page<infer Item> ? Item : never;

export type ApiList<E extends Endpoint> = UseInfiniteQueryResult<InfiniteData<ResponseOf<E>>> & {
  /** Of every page loaded so far. */
  items: ItemOf<E>[];
  /** Unlike `fetchNextPage`, it neither cancels a refetch nor is lost to one. */
  loadMore: () => void;
  /** Says which row the reader is at, so that a refetch can pass over pages far from it. */
  readAt: (row: number) => void;
};

// By query, because several screens may follow the list that one of them shows.
const readersRows = new WeakMap<object, number>();

export function useApiList<E extends Endpoint>(
  endpoint: E,
  given?: CallInput<E>,
  { enabled = true, search }: QueryOptions = {},
): ApiList<E> {
  const { inHouse, hasHouse } = useInHouse(endpoint);
  const input = inHouse(given);
  const queryKey = [...queryKeyOf(endpoint, input), search ? 'search' : 'pages'];
  const cached = (): Query<LoadedPages> | undefined =>
    queryClient.getQueryCache().find({ queryKey });
  const fetchPage = (cursor: string | null): Promise<ListPage> =>
    callApi(endpoint, {
      ...input,
      query: { ...(input.query as object | undefined), cursor } as CallInput<E>['query'],
    }) as Promise<ListPage>;

  const list = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: cursor }) => {
      const query = cached();
      const row = query && readersRows.get(query);
      return query?.state.data && row !== undefined
        ? loadPage(fetchPage, cursor, query.state.data, row)
        : fetchPage(cursor);
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: enabled && hasHouse(input),
    ...(search && SEARCH_OPTIONS),
  });
  const items = useMemo(() => rowsOf(list.data?.pages ?? []), [list.data]);

  const readAt = (row: number): void => {
    const query = cached();
    if (!query?.state.data) return;
    readersRows.set(query, row);
    const isIdle = query.state.fetchStatus === 'idle' && !query.state.error;
    if (isIdle && isOutdatedNear(query.state.data, row)) void list.refetch();
  };
  // The reader may have moved on during a fetch.
  useEffect(() => {
    const query = cached();
    const row = query && readersRows.get(query);
    if (row !== undefined) readAt(row);
  });

  const { fetchNextPage, fetchStatus, isFetchNextPageError } = list;
  const nextCursor = list.data?.pages.at(-1)?.nextCursor;
  const [wanted, setWanted] = useState<typeof nextCursor>();
  const isDue =
    !!wanted && wanted === nextCursor && fetchStatus === 'idle' && !isFetchNextPageError;
  useEffect(() => {
    if (isDue) void fetchNextPage();
  }, [isDue, fetchNextPage]);

  return { ...list, items, readAt, loadMore: () => setWanted(nextCursor) } as ApiList<E>;
}
