import type { Endpoint, ResponseOf } from '@evenhouse/core/contracts/endpoint';
import { listHouses } from '@evenhouse/core/contracts/houses';
import { getMe } from '@evenhouse/core/contracts/me';
import { onlineManager, QueryObserver } from '@tanstack/react-query';
import { setReachable, useConnection } from '../stores/connection';
import { useCurrentHouse } from '../stores/currentHouse';
import { useSession } from '../stores/session';
import { callApi } from './client';
import { followMessages } from './messagesApi';
import { houseOf, queryClient, queryKeyOf, refetchResources } from './queryClient';
import { connectSocket, onSocketEvent, reconnectSocket } from './socket';

function follow<E extends Endpoint>(
  endpoint: E,
  onAnswer: (answer: ResponseOf<E>) => void,
): () => void {
  const observer = new QueryObserver(queryClient, {
    queryKey: queryKeyOf(endpoint),
    queryFn: () => callApi(endpoint),
  });
  return observer.subscribe(
    (result) => result.isSuccess && result.fetchStatus === 'idle' && onAnswer(result.data),
  );
}

/** The open house is left to its own 404: this list may be older than joining it. */
function dropOtherHouses({ items }: ResponseOf<typeof listHouses>): void {
  const kept = [null, useCurrentHouse.getState().houseId, ...items.map(({ id }) => id)];
  queryClient.removeQueries({ predicate: (query) => !kept.includes(houseOf(query) ?? null) });
}

/** Keeps what is on screen in step with the server. */
export function startLiveUpdates(token: string): () => void {
  setReachable(onlineManager.isOnline());
  const stops = [
    connectSocket(token),
    followMessages(),
    onSocketEvent('connect', () => refetchResources()),
    onSocketEvent('house:changed', ({ houseId, resources }) =>
      refetchResources(resources, houseId),
    ),
    onSocketEvent('user:changed', ({ resources }) =>
      refetchResources(resources.includes('houses') ? [...resources, 'house'] : resources),
    ),
    onlineManager.subscribe(setReachable),
    useConnection.subscribe(({ reachable }) => reachable && reconnectSocket()),
    follow(getMe, useSession.getState().setUser),
    follow(listHouses, dropOtherHouses),
  ];
  return () => stops.forEach((stop) => stop());
}
