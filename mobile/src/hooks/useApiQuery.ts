import type { Endpoint, ResponseOf } from '@evenhouse/core/contracts/endpoint';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi, type CallInput } from '../api/client';
import { queryKeyOf } from '../api/queryClient';
import { useInHouse } from './useInHouse';

export type ApiQuery<E extends Endpoint> = UseQueryResult<ResponseOf<E>>;

const SEARCH_KEPT_MS = 60_000;

export const SEARCH_OPTIONS = {
  placeholderData: keepPreviousData,
  gcTime: SEARCH_KEPT_MS,
  meta: { passing: true },
};

export interface QueryOptions {
  enabled?: boolean;
  /** Shows the last answer while the next loads, and is left out of the offline copy. */
  search?: boolean;
}

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  given?: CallInput<E>,
  { enabled = true, search }: QueryOptions = {},
): ApiQuery<E> {
  const { inHouse, hasHouse } = useInHouse(endpoint);
  const input = inHouse(given);
  return useQuery({
    queryKey: queryKeyOf(endpoint, input),
    queryFn: () => callApi(endpoint, input),
    enabled: enabled && hasHouse(input),
    ...(search && SEARCH_OPTIONS),
  });
}
