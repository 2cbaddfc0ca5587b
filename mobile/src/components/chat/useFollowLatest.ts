import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const AT_END = 8;
// Just after rows are added, FlashList may still scroll back to where the end was before.
const SETTLING_MS = 250;

interface FollowLatest {
  goToLatest: () => void;
  /** For when the list or its content changes size. */
  keepUp: () => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/**
 * Keeps the latest message in view until the reader scrolls up. FlashList's own following goes by
 * distance alone, and so gives up when messages arrive faster than it scrolls.
 */
export function useFollowLatest<Row>(
  list: RefObject<FlashListRef<Row> | null>,
  latestKey: string | undefined,
  onChange: (isFollowing: boolean) => void,
): FollowLatest {
  const isFollowing = useRef(true);
  const lastOffset = useRef(0);

  const latest = useRef({ key: latestKey, arrivedAt: 0 });
  useEffect(() => {
    if (latestKey !== latest.current.key)
      latest.current = { key: latestKey, arrivedAt: Date.now() };
  }, [latestKey]);

  const keepUp = useCallback(() => {
    if (isFollowing.current) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [list]);

  const goToLatest = useCallback(() => {
    isFollowing.current = true;
    onChange(true);
    keepUp();
  }, [keepUp, onChange]);

  const onScroll: FollowLatest['onScroll'] = ({ nativeEvent }) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const toEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    const moved = contentOffset.y - lastOffset.current;
    lastOffset.current = contentOffset.y;
    if (toEnd <= AT_END) isFollowing.current = true;
    else if (Date.now() - latest.current.arrivedAt < SETTLING_MS) keepUp();
    else if (moved < 0) isFollowing.current = false;
    onChange(isFollowing.current);
  };

  return { goToLatest, keepUp, onScroll };
}
