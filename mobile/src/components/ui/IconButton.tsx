import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, useTheme, type Tone } from '../../theme';
import { CountBadge, labelWithCount } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Spoken, not shown. */
  label: string;
  onPress: () => void;
  /** `frosted` is for headers. */
  variant?: 'plain' | 'frosted' | 'tinted' | 'filled';
  tone?: Tone;
  badge?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = variant === 'plain' ? 'neutral' : 'brand',
  badge,
  disabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const disc = {
    plain: undefined,
    frosted: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.cardBorder },
    tinted: { backgroundColor: colors[tone].soft },
    filled: { backgroundColor: colors.primary },
  }[variant];
  return (
    <Touchable
      aria-label={labelWithCount(label, badge)}
      disabled={disabled}
      onPress={onPress}
      style={[styles.round, styles.target]}
    >
      <View style={[styles.round, styles.disc, disc]}>
        <Icon name={icon} tone={tone} color={variant === 'filled' ? colors.onPrimary : undefined} />
      </View>
      <CountBadge count={badge} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  target: { width: size.target, height: size.target },
  disc: { width: 38, height: 38 },
  badge: { top: 3, left: 23 },
});
