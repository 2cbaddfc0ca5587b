import type { ReactElement } from 'react';

/** A phone's navigators hide a covered screen by themselves. */
export function sceneLayout({ children }: { children: ReactElement }): ReactElement {
  return children;
}
