import type { ReactElement, ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSpring } from '../../hooks/useSpring';
import { useTheme } from '../../theme';

interface ModalLayerProps {
  label: string;
  /** Called on Android's back button, on Escape, and on a tap beside the content. */
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The dimmed layer under a sheet or a dialog. */
export function ModalLayer({ label, onClose, style, children }: ModalLayerProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSpring(1, 0);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <Animated.View
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
        style={[StyleSheet.absoluteFill, { opacity, backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.layer, style]}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
