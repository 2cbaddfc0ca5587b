import { useEffect, useState } from 'react';

/**
 * Gives the focus back to the control that opened a sheet. `Modal` looks for that control too late
 * when a field in the sheet focuses itself.
 */
export function useTakeFocus(): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  // Not before the closing sheet has let go of the focus.
  useEffect(() => () => queueMicrotask(() => opener?.focus({ preventScroll: true })), [opener]);
}
