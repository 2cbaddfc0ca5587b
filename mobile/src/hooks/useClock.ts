import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, 15_000);
  const stopFocus = focusManager.subscribe(onTick);
  return () => {
    clearInterval(timer);
    stopFocus();
  };
}

/** Text that depends on the time. The component renders again only when the text changes. */
export function useClock(read: (now: Date) => string): string {
  return useSyncExternalStore(subscribe, () => read(new Date()));
}
