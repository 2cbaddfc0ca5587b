import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { markSeen, useUnreadCounts } from '../../api/notificationsApi';
import { onSocketEvent } from '../../api/socket';

interface Unread {
  count: number;
  /** The message above which "New messages" stands. It stays there until the reader leaves. */
  firstId: string | null;
}

/** Marks the chat read for as long as its latest message is in view. */
export function useUnread(houseId: string, isAtLatest: boolean): Unread {
  const isInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOpen = useIsFocused();
  const isReading = isOpen && isInFront && isAtLatest;
  const unread = useUnreadCounts()?.find(
    (entry) => entry.houseId === houseId && entry.category === 'chat',
  );

  const upToId = unread?.latestId;
  useEffect(() => {
    if (isReading && upToId !== undefined) markSeen({ houseId, category: 'chat', upToId });
  }, [houseId, isReading, upToId]);

  // What arrives before the reader's eyes needs no line above it.
  const [isFollowing, setFollowing] = useState(false);
  useEffect(() => {
    if (!isReading) return undefined;
    const stop = onSocketEvent('message:new', () => setFollowing(true));
    return () => {
      stop();
      setFollowing(false);
    };
  }, [isReading]);

  const [firstId, setFirstId] = useState<string | null>(null);
  const wanted = (isFollowing ? null : unread?.firstSubjectId) ?? (isOpen ? firstId : null);
  if (wanted !== firstId) setFirstId(wanted);

  return { count: unread?.count ?? 0, firstId };
}
