import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '../../theme';
import { Group } from '../ui/Group';
import { Label } from '../ui/Label';

interface ChartCardProps {
  label: string;
  note?: string;
  chart: ReactElement;
  /** The legend's lines. */
  children: ReactNode;
  /** For the shared picture: the legend stands beside the chart. */
  poster?: boolean;
}

export function ChartCard({ label, note, chart, children, poster }: ChartCardProps): ReactElement {
  const styles = useStyles(createStyles);
  if (!poster) {
    return (
      <Group form label={label} note={note}>
        {chart}
        <View>{children}</View>
      </Group>
    );
  }
  return (
    <View style={styles.panel}>
      <Label variant="heading">{label}</Label>
      <View style={styles.halves}>
        <View style={styles.half}>{chart}</View>
        <View style={styles.half}>{children}</View>
      </View>
    </View>
  );
}

const createStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    // Opaque and without a glow, which a browser's capture would smear.
    panel: {
      gap: space.md,
      padding: space.xl,
      borderRadius: radius.card,
      backgroundColor: colors.surface,
    },
    halves: { flexDirection: 'row', alignItems: 'center', gap: space.xxl },
    half: { flex: 1 },
  });
