import type { FlashList, FlashListProps } from '@shopify/flash-list';
import { lazyComponent, type Preloadable } from './lazyComponent';
import { NotLoaded } from './Loaded';

/** FlashList, which the sign-in screens do without. Importing it anywhere else would undo that. */
export const LongList = lazyComponent<FlashListProps<unknown>>(
  async () => (await import('@shopify/flash-list')).FlashList,
  (status) => (status.error ? <NotLoaded query={status} /> : null),
) as typeof FlashList & Preloadable;
