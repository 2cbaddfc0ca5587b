import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/**
 * Hides a covered screen or a closed tab from a browser's Tab key. It stays laid out, so its list
 * is still where the user left it when they come back.
 */
function Scene({ children }: { children: ReactNode }): ReactElement {
  const { key } = useRoute();
  const open = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  return <View style={[styles.scene, !open && styles.closed]}>{children}</View>;
}

export function sceneLayout({ children }: { children: ReactNode }): ReactElement {
  return <Scene>{children}</Scene>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  closed: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
