import type { ReactElement, ReactNode } from 'react';
import { Animated, Modal, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSpring } from '../../hooks/useSpring';
import { useTheme } from '../../theme';
import { AboveKeyboard } from './AboveKeyboard';
import { useTakeFocus } from './useTakeFocus';

interface ModalLayerProps {
  label: string;
  /** Called on Android's back button, on Escape, and on a tap beside the content. */
  onClose: () => void;
  /** Covers its parent, and opens no native modal. */
  inPlace?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The dimmed layer under a sheet or a dialog. */
export function ModalLayer({
  label,
  onClose,
  inPlace,
  style,
  children,
}: ModalLayerProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSpring(1, 0);
  useTakeFocus();
  const layer = (
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      <Animated.View
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
        style={[StyleSheet.absoluteFill, { opacity, backgroundColor: colors.scrim }]}
      />
      <AboveKeyboard style={[styles.content, style]}>{children}</AboveKeyboard>
    </View>
  );
  if (inPlace) return layer;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {layer}
    </Modal>
  );
}

const styles = StyleSheet.create({ content: { alignItems: 'center', pointerEvents: 'box-none' } });
