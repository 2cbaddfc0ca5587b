import type { Endpoint, ResponseOf } from '@evenhouse/core/contracts/endpoint';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi, type CallInput } from '../api/client';
import { queryKeyOf } from '../api/queryClient';
import { useInHouse } from './useInHouse';

export type ApiQuery<E extends Endpoint> = UseQueryResult<ResponseOf<E>>;

export interface QueryOptions {
  enabled?: boolean;
  /** Shows the last answer while one for a changed input loads, as in a search. */
  keepPrevious?: boolean;
}

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  given?: CallInput<E>,
  {
    enabled = true,
    keepPrevious,
    initialData,
  }: QueryOptions & { initialData?: () => ResponseOf<E> | undefined } = {},
): ApiQuery<E> {
  const { inHouse, hasHouse } = useInHouse(endpoint);
  const input = inHouse(given);
  return useQuery({
    queryKey: queryKeyOf(endpoint, input),
    queryFn: () => callApi(endpoint, input),
    enabled: enabled && hasHouse(input),
    initialData,
    initialDataUpdatedAt: 0,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}
