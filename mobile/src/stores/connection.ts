import { create } from 'zustand';

/** Whether the server answered when it was last asked. */
export const useConnection = create<{ reachable: boolean }>(() => ({ reachable: true }));

export function setReachable(reachable: boolean): void {
  if (useConnection.getState().reachable !== reachable) useConnection.setState({ reachable });
}
