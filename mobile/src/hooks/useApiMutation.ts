import type { Endpoint, ResponseOf } from '@evenhouse/core/contracts/endpoint';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { callApi, isRefusal, type CallInput } from '../api/client';
import { refetchResources } from '../api/queryClient';
import { isSocketConnected } from '../api/socket';
import { useInHouse } from './useInHouse';

export type ApiMutation<E extends Endpoint> = UseMutationResult<
  ResponseOf<E>,
  Error,
  CallInput<E> | void
>;

/** Settles once the screen shows the outcome. The socket names whatever else has changed. */
export function useApiMutation<E extends Endpoint>(endpoint: E): ApiMutation<E> {
  const { inHouse } = useInHouse(endpoint);
  return useMutation({
    mutationFn: (input: CallInput<E> | void) => callApi(endpoint, inHouse(input ?? undefined)),
    onSettled: async (_answer, error) => {
      if (!error || isRefusal(error))
        await refetchResources(isSocketConnected() ? [endpoint.resource] : undefined);
    },
  });
}
