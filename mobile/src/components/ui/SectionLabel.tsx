import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Label } from './Label';

interface SectionLabelProps {
  label: string;
  /** At the right: a total, or a plain compact button. */
  trailing?: ReactNode;
}

export function SectionLabel({ label, trailing }: SectionLabelProps): ReactElement {
  return (
    <View style={styles.line}>
      <Label variant="overline" tone="muted" level={2} style={styles.label}>
        {label}
      </Label>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.xs },
  label: { flex: 1 },
});
