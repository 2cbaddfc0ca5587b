import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { startLiveUpdates } from '../../api/liveUpdates';
import { queryClient } from '../../api/queryClient';
import { keepCacheStored, restoreCache } from '../../api/storedCache';
import { startSending } from '../../outbox/sending';
import { watchDevice } from '../../services/deviceEvents';
import { forgetPictures } from '../../services/pictureCache';
import { loadOutbox, useOutbox } from '../../stores/outbox';
import { useSession } from '../../stores/session';
import { outboxPrefix, SESSION_KEY } from '../../stores/storageKeys';

async function restore(): Promise<void> {
  await useSession.getState().restore();
  const { user } = useSession.getState();
  if (user) await Promise.allSettled([restoreCache(user.id), loadOutbox(user.id)]);
}

function followOtherTab(key: string): void {
  const session = useSession.getState();
  if (key === SESSION_KEY) void session.restore();
  else if (session.user && key.startsWith(outboxPrefix(session.user.id)))
    void loadOutbox(session.user.id);
}

/** Runs before React renders, so that no screen ever shows one user's data to the next. */
function clearBetweenUsers(): () => void {
  return useSession.subscribe((now, before) => {
    if (!before.user || now.user?.id === before.user.id) return;
    queryClient.clear();
    forgetPictures();
    useOutbox.setState({ items: [] });
  });
}

/** Restores what the device holds, then keeps the cache, the socket and the outbox going. */
export function DataProvider({ children }: { children: ReactNode }): ReactElement {
  const [ready, setReady] = useState(false);
  const token = useSession((session) => session.token);
  const userId = useSession((session) => session.user?.id);

  useEffect(() => watchDevice(followOtherTab), []);
  useEffect(() => clearBetweenUsers(), []);
  useEffect(() => void restore().finally(() => setReady(true)), []);
  useEffect(() => {
    if (!ready || !token || !userId) return undefined;
    const stops = [keepCacheStored(userId), startLiveUpdates(token), startSending(userId)];
    return () => stops.forEach((stop) => stop());
  }, [ready, token, userId]);

  return <QueryClientProvider client={queryClient}>{ready && children}</QueryClientProvider>;
}
