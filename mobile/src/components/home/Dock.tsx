import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles, type Theme } from '../../theme';
import { AdBanner } from '../discover/AdBanner';
import { FloatingTabs, type TabsState } from './FloatingTabs';

const LEAST_LIFT = 12;

interface DockProps extends TabsState {
  onHeight: (height: number) => void;
}

/** What floats over the bottom of Home. */
export function Dock({ onHeight, ...tabs }: DockProps): ReactElement {
  const styles = useStyles(createStyles);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, LEAST_LIFT);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.height > 0) onHeight(layout.height);
      }}
      style={[styles.dock, { paddingBottom }]}
    >
      <AdBanner />
      <FloatingTabs {...tabs} />
    </View>
  );
}

const createStyles = ({ gutter, space }: Theme) =>
  StyleSheet.create({
    dock: {
      position: 'absolute',
      left: gutter - space.sm,
      right: gutter - space.sm,
      bottom: 0,
      gap: 6,
      pointerEvents: 'box-none',
    },
  });
