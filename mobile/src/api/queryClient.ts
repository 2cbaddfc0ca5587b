import { fillPath, type Endpoint, type Resource } from '@evenhouse/core/contracts/endpoint';
import type { House } from '@evenhouse/core/contracts/house';
import { QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import { toast } from '../components/ui/toast';
import { t } from '../locales';
import { forgetPictures } from '../services/pictureCache';
import { useCurrentHouse } from '../stores/currentHouse';
import { ApiError, isRefusal, type CallInput } from './client';

export type ApiQueryKey = readonly [
  resource: Resource,
  houseId: string | null,
  path: string,
  query: unknown,
];

export function queryKeyOf<E extends Endpoint>(
  endpoint: E,
  { params, query }: CallInput<E> = {},
): ApiQueryKey {
  const { houseId = null } = (params ?? {}) as { houseId?: string };
  return [endpoint.resource, houseId, fillPath(endpoint.path, params), query ?? {}];
}

export function houseOf({ queryKey }: { queryKey: readonly unknown[] }): string | null {
  return (queryKey as ApiQueryKey)[1];
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError: (error, query) => {
      if (error instanceof ApiError && error.code === 'house_not_found') loseHouse(houseOf(query));
    },
  }),
  defaultOptions: {
    queries: {
      // The socket says when something is stale; the interval covers an event that got lost.
      staleTime: 30_000,
      refetchInterval: 60_000,
      refetchOnWindowFocus: 'always',
      refetchOnReconnect: 'always',
      gcTime: Infinity,
      retry: (failures, error) => failures < 2 && !isRefusal(error),
    },
    // An action that needs a connection says so at once, and never waits to happen later.
    mutations: { networkMode: 'always' },
  },
});

/** For a house that the user is no longer in. */
export function forgetHouse(houseId: string | null): void {
  const current = useCurrentHouse.getState();
  if (current.houseId === houseId) current.select(null);
  queryClient.removeQueries({ predicate: (query) => houseOf(query) === houseId });
  forgetPictures();
  void refetchResources(['houses']);
}

/** Someone else removed the user or deleted the house, so its closing needs a word. */
function loseHouse(houseId: string | null): void {
  const [[, house] = []] = queryClient.getQueriesData<House>({ queryKey: ['house', houseId] });
  if (house) toast({ message: t('sync.houseLost', { house: house.name }) });
  forgetHouse(houseId);
}

/** Without `resources`, everything. Resolves once what is on screen has been fetched again. */
export async function refetchResources(
  resources?: readonly Resource[],
  houseId?: string,
): Promise<void> {
  const predicate = (query: Query): boolean =>
    (!resources || resources.includes((query.queryKey as ApiQueryKey)[0])) &&
    (!houseId || (houseOf(query) ?? houseId) === houseId);
  // A first load is left to finish, but its answer may be older than the change.
  const afterFirstLoads = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined)
    .map(({ promise, queryKey }) =>
      promise?.then(() => queryClient.invalidateQueries({ queryKey, exact: true })),
    );
  await Promise.allSettled([queryClient.invalidateQueries({ predicate }), ...afterFirstLoads]);
}
