import { createContext, useContext } from 'react';

export const BottomSpaceContext = createContext(0);

/** How much of the screen's bottom is covered: by the home bar, or the tab bar and its banner. */
export function useBottomSpace(): number {
  return useContext(BottomSpaceContext);
}
