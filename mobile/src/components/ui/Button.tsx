import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, size, space, useTheme, type Colors, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Touchable } from './Touchable';

type Variant = 'filled' | 'tinted' | 'frosted' | 'plain';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** One filled button a screen; the rest tinted on a card and frosted on the backdrop; plain for a link. */
  variant?: Variant;
  tone?: Tone;
  /** A pill that is as wide as its label, for rows and headers. */
  compact?: boolean;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** Spoken in place of the label, to tell one row's button from the next. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function paint(colors: Colors, variant: Variant, tone: Tone): { ground?: string; ink: string } {
  if (variant === 'plain') return { ink: colors[tone].text };
  if (variant === 'tinted') return { ground: colors[tone].soft, ink: colors[tone].text };
  if (variant === 'frosted') return { ground: colors.card, ink: colors[tone].text };
  if (tone === 'danger') return { ground: colors.destructive, ink: colors.onDestructive };
  return { ground: tone === 'brand' ? colors.primary : colors[tone].text, ink: colors.onPrimary };
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'brand',
  compact,
  icon,
  loading,
  disabled,
  spokenLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { ground, ink } = paint(colors, variant, tone);
  const edged = variant === 'tinted' || variant === 'frosted';
  const borderColor = edged ? `${colors[tone].fill}4D` : 'transparent';
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <View
        style={[styles.face, compact && styles.compact, { backgroundColor: ground, borderColor }]}
      >
        {loading && <ActivityIndicator aria-hidden size="small" color={ink} />}
        {icon && !loading && <Icon name={icon} size={compact ? 16 : 20} color={ink} />}
        <Label
          variant={compact ? 'smallStrong' : 'strong'}
          align="center"
          style={[styles.label, { color: ink }]}
        >
          {label}
        </Label>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.lg,
  },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  compact: { minHeight: 36, gap: 6, paddingHorizontal: space.md, borderRadius: radius.lg },
  label: { flexShrink: 1 },
});
