import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles, useTheme, type Theme } from '../../theme';
import { AdBanner } from '../discover/AdBanner';
import { FloatingTabs, type TabsState } from './FloatingTabs';

const LEAST_LIFT = 12;

interface DockProps extends TabsState {
  onHeight: (height: number) => void;
}

/** What floats over the bottom of Home. Content fades out behind it, so no slivers of text show. */
export function Dock({ onHeight, ...tabs }: DockProps): ReactElement {
  const styles = useStyles(createStyles);
  const ground = useTheme().colors.backdrop[2];
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, LEAST_LIFT);
  return (
    <LinearGradient
      colors={[`${ground}00`, `${ground}FA`]}
      locations={[0, 0.38]}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      style={[styles.dock, { paddingBottom }]}
    >
      <AdBanner />
      <FloatingTabs {...tabs} />
    </LinearGradient>
  );
}

const createStyles = ({ gutter, space }: Theme) =>
  StyleSheet.create({
    dock: {
      position: 'absolute',
      bottom: 0,
      width: '100%',
      gap: 6,
      paddingHorizontal: gutter - space.sm,
    },
  });
