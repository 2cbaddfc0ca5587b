import type { Endpoint, ResponseOf } from '@evenhouse/core/contracts/endpoint';
import type { Page } from '@evenhouse/core/contracts/fields';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { callApi, type CallInput } from '../api/client';
import { queryKeyOf } from '../api/queryClient';
import type { QueryOptions } from './useApiQuery';
import { useInHouse } from './useInHouse';

type ItemOf<E extends Endpoint> = ResponseOf<E> extends Page<infer Item> ? Item : never;

export type ApiList<E extends Endpoint> = UseInfiniteQueryResult<InfiniteData<ResponseOf<E>>> & {
  /** Of every page loaded so far. */
  items: ItemOf<E>[];
};

export function useApiList<E extends Endpoint>(
  endpoint: E,
  given?: CallInput<E>,
  { enabled = true, keepPrevious }: QueryOptions = {},
): ApiList<E> {
  const { inHouse, hasHouse } = useInHouse(endpoint);
  const input = inHouse(given);
  const list = useInfiniteQuery({
    queryKey: [...queryKeyOf(endpoint, input), 'pages'],
    queryFn: ({ pageParam: cursor }) =>
      callApi(endpoint, {
        ...input,
        query: { ...(input.query as object), cursor } as CallInput<E>['query'],
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => (page as Page<unknown>).nextCursor,
    enabled: enabled && hasHouse(input),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  const items = useMemo(
    () => list.data?.pages.flatMap((page) => (page as Page<ItemOf<E>>).items) ?? [],
    [list.data],
  );
  return { ...list, items };
}
