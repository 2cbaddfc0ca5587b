import type { ComponentType } from 'react';

export interface RouteDefinition {
  /** The web address, such as `expenses/:expenseId`. Other params go in the query, so use strings. */
  path: string;
  /** Who can reach it. A `house` screen can call `useHouse()`. */
  needs: 'signedOut' | 'user' | 'house' | 'nothing';
  /** An editor: it rises from the bottom and has a close button. */
  modal?: boolean;
  load: () => Promise<ComponentType>;
}

/** An area's screens. One that is named in `TABS` becomes a tab of Home. */
export type Routes<Params> = Record<keyof Params, RouteDefinition>;
