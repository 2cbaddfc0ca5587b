import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import type { QueryStatus } from './Loaded';

export interface Preloadable {
  /** Fetches the code ahead of its first use. */
  preload: () => Promise<void>;
}

/**
 * Keeps a component's code out of the first bundle. Unlike `React.lazy` it can try again after a
 * failed download, and it shows as soon as it arrives: Suspense holds a fallback for 300 ms.
 */
export function lazyComponent<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  meanwhile: (status: QueryStatus, props: NoInfer<Props>) => ReactNode,
): ((props: Props) => ReactNode) & Preloadable {
  let Component: ComponentType<Props> | undefined;
  const preload = async (): Promise<void> => {
    Component ??= await load();
  };

  function Lazy(props: Props): ReactNode {
    const [outcome, setOutcome] = useState<{ error?: unknown } | null>(Component ? {} : null);
    useEffect(() => {
      if (outcome) return;
      preload().then(
        () => setOutcome({}),
        (error: unknown) => setOutcome({ error }),
      );
    }, [outcome]);
    if (Component) return <Component {...props} />;
    return meanwhile({ error: outcome?.error, refetch: () => setOutcome(null) }, props);
  }
  return Object.assign(Lazy, { preload });
}
