import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { t } from '../../locales';
import { useStyles, type Theme } from '../../theme';
import { Label } from './Label';

/** The spoken label of a control that wears a count. */
export function labelWithCount(label: string, count = 0): string {
  return count > 0 ? t('common.withNew', { label, count }) : label;
}

interface CountBadgeProps {
  count?: number;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count = 0, style }: CountBadgeProps): ReactElement | null {
  const styles = useStyles(createStyles);
  if (count < 1) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Label variant="caption" numeric maxFontSizeMultiplier={1.2} style={styles.count}>
        {count > 99 ? '99+' : count}
      </Label>
    </View>
  );
}

const createStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    badge: {
      position: 'absolute',
      minWidth: 18,
      minHeight: 18,
      paddingHorizontal: space.xs,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.destructive,
    },
    count: { color: colors.onDestructive, fontWeight: '700' },
  });
