import type { Endpoint, ResponseOf } from '@evenhouse/core/contracts/endpoint';
import type { Page } from '@evenhouse/core/contracts/fields';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { callApi, type CallInput } from '../api/client';
import { queryClient, queryKeyOf } from '../api/queryClient';
import { firstPageOnly } from '../api/storedCache';
import { SEARCH_OPTIONS, type QueryOptions } from './useApiQuery';
import { useInHouse } from './useInHouse';

type ItemOf<E extends Endpoint> = ResponseOf<E> extends Page<infer Item> ? Item : never;

export type ApiList<E extends Endpoint> = UseInfiniteQueryResult<InfiniteData<ResponseOf<E>>> & {
  /** Of every page loaded so far. */
  items: ItemOf<E>[];
  /** For when the user is back at the top: a refetch loads every kept page, one after another. */
  dropLaterPages: () => void;
};

export function useApiList<E extends Endpoint>(
  endpoint: E,
  given?: CallInput<E>,
  { enabled = true, search }: QueryOptions = {},
): ApiList<E> {
  const { inHouse, hasHouse } = useInHouse(endpoint);
  const input = inHouse(given);
  const queryKey = [...queryKeyOf(endpoint, input), search ? 'search' : 'pages'];
  const list = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: cursor }) =>
      callApi(endpoint, {
        ...input,
        query: { ...(input.query as object | undefined), cursor } as CallInput<E>['query'],
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => (page as Page<unknown>).nextCursor,
    enabled: enabled && hasHouse(input),
    ...(search && SEARCH_OPTIONS),
  });
  const items = useMemo(
    () => list.data?.pages.flatMap((page) => (page as Page<ItemOf<E>>).items) ?? [],
    [list.data],
  );
  const dropLaterPages = (): void => {
    if (!list.data || list.data.pages.length === 1 || list.isFetching) return;
    queryClient.setQueryData(queryKey, firstPageOnly, { updatedAt: list.dataUpdatedAt });
  };
  return { ...list, items, dropLaterPages };
}
