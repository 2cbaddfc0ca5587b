import type { House } from '@evenhouse/core/contracts/house';
import {
  createHouse,
  deleteHouse,
  joinHouse,
  listHouses,
  listTimeZones,
  updateHouse,
  type NewHouse,
} from '@evenhouse/core/contracts/houses';
import { listInvites, previewInvite, type InvitePreview } from '@evenhouse/core/contracts/invites';
import { leaveHouse } from '@evenhouse/core/contracts/members';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApiQuery, type ApiQuery } from '../hooks/useApiQuery';
import { useSaveRecord } from '../hooks/useSaveRecord';
import { callApi } from './client';
import { forgetHouse, queryKeyOf, refetchResources } from './queryClient';

export function useHouses(): ApiQuery<typeof listHouses> {
  return useApiQuery(listHouses);
}

export function useTimeZones(): ApiQuery<typeof listTimeZones> {
  return useApiQuery(listTimeZones);
}

/** Only an admin may ask. */
export function useInvites(): ApiQuery<typeof listInvites> {
  return useApiQuery(listInvites);
}

/** Asked once and never polled, since each look at a wrong code counts as a guess. */
export function useInvitePreview(code: string): UseQueryResult<InvitePreview> {
  return useQuery({
    queryKey: [...queryKeyOf(previewInvite), code],
    queryFn: () => callApi(previewInvite, { body: { code } }),
    staleTime: 'static',
    gcTime: 0,
    retry: false,
    refetchInterval: false,
  });
}

export function joinWithCode(body: { code: string }): Promise<House> {
  return callApi(joinHouse, { body });
}

/** Creates a house, or edits the one that is given. */
export function useSaveHouse(opened?: House): (details: NewHouse) => Promise<{ id: string }> {
  return useSaveRecord<NewHouse>(opened, {
    create: (details, clientId) => callApi(createHouse, { body: { ...details, clientId } }),
    update: (details, { id, version }) =>
      callApi(updateHouse, { params: { houseId: id }, body: { ...details, version } }).finally(
        () => void refetchResources(['house', 'houses']),
      ),
  });
}

export async function moveOut(houseId: string): Promise<void> {
  await callApi(leaveHouse, { params: { houseId } });
  forgetHouse(houseId);
}

export async function closeHouse(houseId: string, body: { name: string }): Promise<void> {
  await callApi(deleteHouse, { params: { houseId }, body });
  forgetHouse(houseId);
}
