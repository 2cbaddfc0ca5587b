import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStyles, useTheme, type Theme } from '../../theme';
import { useBottomSpace } from './bottomSpace';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface AddButtonProps {
  /** Spoken, not shown: "Add an expense". */
  label: string;
  onPress: () => void;
}

/** Floats above the tab bar. `ScreenList` draws it, and leaves room for it, when given `add`. */
export function AddButton({ label, onPress }: AddButtonProps): ReactElement {
  const { colors, space } = useTheme();
  const styles = useStyles(createStyles);
  const bottom = useBottomSpace() + space.md;
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, { bottom }]}>
      <Icon name="add" size={30} color={colors.onPrimary} />
    </Touchable>
  );
}

const createStyles = ({ colors, radius, shadow, size, space }: Theme) =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      zIndex: 1,
      right: space.lg,
      width: size.addButton,
      height: size.addButton,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.primary,
      boxShadow: shadow.floating,
    },
  });
