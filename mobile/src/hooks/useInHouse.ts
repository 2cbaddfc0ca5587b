import type { Endpoint } from '@evenhouse/core/contracts/endpoint';
import type { CallInput } from '../api/client';
import { useCurrentHouse } from '../stores/currentHouse';

interface InHouse<E extends Endpoint> {
  /** Aims a call at the current house, unless it names another. */
  inHouse: (input?: CallInput<E>) => CallInput<E>;
  hasHouse: (input: CallInput<E>) => boolean;
}

export function useInHouse<E extends Endpoint>(endpoint: E): InHouse<E> {
  const needsHouse = endpoint.path.includes(':houseId');
  const houseId = useCurrentHouse((current) => (needsHouse ? (current.houseId ?? '') : undefined));
  return {
    inHouse: (input) => ({
      ...input,
      params: { houseId, ...input?.params } as CallInput<E>['params'],
    }),
    hasHouse: ({ params }) => (params as { houseId?: string }).houseId !== '',
  };
}
