import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme, type Tone } from '../../theme';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Label } from './Label';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  const { colors, shadow, textScale } = useTheme();
  return (
    <View style={styles.empty}>
      <View style={[styles.halo, { backgroundColor: colors.card, boxShadow: shadow.card }]}>
        <IconTile name={icon} tone={tone} size={72} round />
      </View>
      <Label variant="heading" level={2} align="center">
        {title}
      </Label>
      <Label tone="muted" align="center" style={{ maxWidth: 300 * textScale }}>
        {message}
      </Label>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.sm, paddingVertical: space.xl },
  halo: { padding: space.sm, marginBottom: space.sm, borderRadius: radius.pill },
  action: { marginTop: space.md, minWidth: 180 },
});
