import {
  getUnreadCounts,
  markNotificationsRead,
  registerPushToken,
  type ReadFilter,
  type UnreadCount,
} from '@evenhouse/core/contracts/notifications';
import { useApiQuery } from '../hooks/useApiQuery';
import { callApi } from './client';
import { refetchResources } from './queryClient';

export function useUnreadCounts(): UnreadCount[] | undefined {
  return useApiQuery(getUnreadCounts).data?.counts;
}

export function refetchNotifications(): Promise<void> {
  return refetchResources(['notifications']);
}

export async function markRead(body: ReadFilter): Promise<void> {
  await callApi(markNotificationsRead, { body });
  await refetchNotifications();
}

/** For what was read in passing. Offline it stays unread, which needs no error. */
export function markSeen(filter: ReadFilter): void {
  markRead(filter).catch(() => undefined);
}

export async function savePushToken(token: string): Promise<void> {
  await callApi(registerPushToken, { body: { token } });
}
