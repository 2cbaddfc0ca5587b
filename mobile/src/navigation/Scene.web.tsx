import { useNavigationState, useRoute } from '@react-navigation/native';
import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';

const OPEN: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 };
const COVERED: CSSProperties = { ...OPEN, visibility: 'hidden' };

/**
 * Hides a covered screen or a closed tab from the Tab key. It stays laid out, so its list and its
 * focus are where the user left them when they come back.
 */
function Scene({ children }: { children: ReactElement }): ReactElement {
  const { key } = useRoute();
  const open = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  const stacked = useNavigationState(({ type }) => type === 'stack');
  const lastFocused = useRef<HTMLElement>(null);
  useEffect(() => {
    if (open && stacked) lastFocused.current?.focus({ preventScroll: true });
  }, [open, stacked]);
  return (
    <div
      style={open ? OPEN : COVERED}
      onFocus={({ target, currentTarget }) => {
        if (currentTarget.contains(target)) lastFocused.current = target;
      }}
    >
      {children}
    </div>
  );
}

export function sceneLayout({ children }: { children: ReactElement }): ReactElement {
  return <Scene>{children}</Scene>;
}
