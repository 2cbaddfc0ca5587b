import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import type { QueryStatus } from './Loaded';

/**
 * Keeps a component's code out of the first bundle. Unlike `React.lazy` it can try again after a
 * failed download, and it shows as soon as it arrives: Suspense holds a fallback for 300 ms.
 */
export function lazyComponent<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  meanwhile: (status: QueryStatus, props: NoInfer<Props>) => ReactNode,
): ComponentType<Props> {
  let Component: ComponentType<Props> | undefined;

  return function Lazy(props: Props): ReactNode {
    const [outcome, setOutcome] = useState<{ error?: unknown } | null>(Component ? {} : null);
    useEffect(() => {
      if (outcome) return;
      load().then(
        (loaded) => {
          Component = loaded;
          setOutcome({});
        },
        (error: unknown) => setOutcome({ error }),
      );
    }, [outcome]);
    if (Component) return <Component {...props} />;
    return meanwhile({ error: outcome?.error, refetch: () => setOutcome(null) }, props);
  };
}
