import type { Chore } from '@evenhouse/core/contracts/chores';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../locales';
import { radius, space, useStyles, useTheme, type Theme } from '../../theme';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { Touchable } from '../ui/Touchable';

/** The middle of the wheel is the button that turns it. */
export function WheelHub({ chore, onDone }: { chore: Chore; onDone: () => void }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  if (!chore.active) {
    return (
      <View style={styles.hub}>
        <Icon name="pause" size={28} tone="neutral" />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('chores.doneOnWheel')}
      onPress={onDone}
      style={[styles.hub, styles.button]}
    >
      <Icon name="checkmark-sharp" size={26} color={colors.onPrimary} />
      <Label
        variant="smallStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {t('chores.done')}
      </Label>
    </Touchable>
  );
}

const createStyles = ({ colors, shadow }: Theme) =>
  StyleSheet.create({
    hub: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.neutral.soft,
    },
    button: {
      paddingBottom: space.xs,
      backgroundColor: colors.primary,
      boxShadow: shadow.floating,
    },
    label: { color: colors.onPrimary, fontWeight: '800' },
  });
