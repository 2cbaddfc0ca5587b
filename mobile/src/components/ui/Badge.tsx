import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A state in a word: "Overdue", "Your turn", "Admin". */
export function Badge({ label, tone = 'brand', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.line}>
      <View style={[styles.line, styles.badge, { backgroundColor: colors[tone].soft }]}>
        {icon && <Icon name={icon} size={12} tone={tone} />}
        <Label variant="caption" tone={tone} style={styles.label}>
          {label}
        </Label>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  badge: {
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1, fontWeight: '700' },
});
