import { useEffect, type ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardOpen } from '../../hooks/useKeyboard';
import { useSpring } from '../../hooks/useSpring';
import { t } from '../../locales';
import { useStyles, type Theme } from '../../theme';
import { Label } from './Label';
import { dismissToast, toastError, useToasts, type ToastOptions } from './toast';
import { Touchable } from './Touchable';

const READING_MS = 4000;
const DECIDING_MS = 8000;
/** Clears a form's footer, the add button or the chat's composer. */
const CLEARANCE = 84;

export function ToastBar({ message, undo, action }: ToastOptions): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const dockHeight = useToasts((toasts) => toasts.dockHeight);
  const translateY = useSpring(0, 16);
  const place = useKeyboardOpen()
    ? { top: insets.top }
    : { bottom: Math.max(dockHeight, insets.bottom) + CLEARANCE };
  const button = undo ? { label: t('common.undo'), onPress: undo } : action;
  const duration = button ? DECIDING_MS : READING_MS;

  useEffect(() => {
    const timer = setTimeout(dismissToast, duration);
    return () => clearTimeout(timer);
  }, [duration]);

  const press = async (): Promise<void> => {
    dismissToast();
    await button?.onPress();
  };

  return (
    <Animated.View style={[styles.toast, place, { transform: [{ translateY }] }]}>
      <Label variant="smallStrong" style={styles.message}>
        {message}
      </Label>
      {button && (
        <Touchable onPress={() => press().catch(toastError)} style={styles.button}>
          <Label variant="smallStrong" style={styles.buttonLabel}>
            {button.label}
          </Label>
        </Touchable>
      )}
    </Animated.View>
  );
}

const createStyles = ({ colors, radius, shadow, size, space }: Theme) =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      // Only its button takes touches, so it never stands between a thumb and a row.
      pointerEvents: 'box-none',
      maxWidth: '90%',
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.lg,
      backgroundColor: colors.toast,
      boxShadow: shadow.floating,
    },
    message: {
      pointerEvents: 'none',
      flexShrink: 1,
      paddingHorizontal: space.lg,
      paddingVertical: space.md,
      color: colors.onToast,
    },
    button: {
      minHeight: size.target,
      justifyContent: 'center',
      paddingHorizontal: space.lg,
      borderRadius: radius.lg,
    },
    buttonLabel: { color: colors.toastAction, fontWeight: '800' },
  });
