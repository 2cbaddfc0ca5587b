import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, useTheme, type Theme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave it out for a chip that is just a button. */
  selected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  disabled?: boolean;
  spokenLabel?: string;
}

export function Chip({
  label,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  icon = selected ? 'checkmark' : undefined,
  spokenLabel,
  ...touchable
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const color = selected ? colors.onPrimary : colors.text;
  return (
    <Touchable
      {...touchable}
      role={role}
      aria-checked={role === 'button' ? undefined : !!selected}
      aria-label={spokenLabel ?? label}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Label variant="smallStrong" numberOfLines={1} style={[styles.label, { color }]}>
          {label}
        </Label>
      </View>
    </Touchable>
  );
}

/** Lays chips or compact buttons out in lines that wrap. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles(createStyles).row}>{children}</View>;
}

const createStyles = ({ colors, radius, size, space }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
    target: {
      minHeight: size.target,
      minWidth: size.target,
      maxWidth: '100%',
      justifyContent: 'center',
      borderRadius: radius.pill,
    },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minHeight: 36,
      paddingHorizontal: space.md,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    label: { flexShrink: 1 },
  });
