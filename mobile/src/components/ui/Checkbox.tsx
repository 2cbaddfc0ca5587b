import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, useTheme, type Theme } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The mark alone, for a `Row` that is itself the checkbox. */
export function CheckMark({ checked }: { checked: boolean }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.mark, checked && styles.checked]}>
      {checked && <Icon name="checkmark" size={18} color={colors.onPrimary} />}
    </View>
  );
}

interface CheckboxProps {
  /** Spoken, not shown. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ label, value, onChange, disabled }: CheckboxProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <CheckMark checked={value} />
    </Touchable>
  );
}

const createStyles = ({ colors, radius, size }: Theme) =>
  StyleSheet.create({
    target: { padding: (size.target - 26) / 2, borderRadius: radius.pill },
    mark: {
      width: 26,
      height: 26,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      borderWidth: 2,
      borderColor: colors.neutral.fill,
    },
    checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
