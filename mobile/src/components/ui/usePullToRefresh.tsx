import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../../theme';

/** Spins for the user's own pull only, not for refetches in the background. */
export function usePullToRefresh(
  refresh?: () => unknown,
): ReactElement<RefreshControlProps> | undefined {
  const { primary, surface } = useTheme().colors;
  const [pulled, setPulled] = useState(false);
  if (!refresh) return undefined;
  return (
    <RefreshControl
      refreshing={pulled}
      tintColor={primary}
      colors={[primary]}
      progressBackgroundColor={surface}
      onRefresh={() => {
        setPulled(true);
        void Promise.resolve(refresh()).finally(() => setPulled(false));
      }}
    />
  );
}
