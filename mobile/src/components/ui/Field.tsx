import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles, type Theme } from '../../theme';
import { Label } from './Label';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only: for a search box, or an input inside a row. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above an input, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Label variant="smallStrong" tone="muted" style={styles.text}>
          {label}
        </Label>
      )}
      {children}
      {error ? (
        <Label role="alert" aria-live="polite" variant="small" tone="danger" style={styles.text}>
          {error}
        </Label>
      ) : null}
      {hint && !error ? (
        <Label variant="small" tone="muted" style={styles.text}>
          {hint}
        </Label>
      ) : null}
    </View>
  );
}

/** The box that every input shares. */
export function useInputBox(state: { focused?: boolean; error?: string }): StyleProp<ViewStyle> {
  const styles = useStyles(createStyles);
  return [styles.box, state.focused && styles.focused, !!state.error && styles.invalid];
}

const createStyles = ({ colors, radius, size, space }: Theme) =>
  StyleSheet.create({
    field: { gap: 6 },
    text: { paddingHorizontal: space.xs },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: size.control,
      borderRadius: radius.lg,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.brand.fill}40` },
    invalid: { borderColor: colors.danger.text },
  });
