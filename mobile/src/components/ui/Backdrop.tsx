import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme';
import { AboveKeyboard } from './AboveKeyboard';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

/** The gradient behind every screen. It keeps its content clear of the status bar and keyboard. */
export function Backdrop({ children }: { children?: ReactNode }): ReactElement {
  const { backdrop } = useTheme().colors;
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={backdrop}
      start={START}
      end={END}
      style={[styles.fill, { backgroundColor: backdrop[1] }]}
    >
      <AboveKeyboard style={{ paddingTop: top }}>{children}</AboveKeyboard>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
