import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '../../theme';

interface ProgressBarProps {
  /** Spoken, not shown. */
  label: string;
  /** From 0 to 1. */
  value: number;
}

export function ProgressBar({ label, value }: ProgressBarProps): ReactElement {
  const styles = useStyles(createStyles);
  const percent = Math.round(value * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: { height: 6, borderRadius: 3, backgroundColor: colors.brand.soft },
    fill: { height: 6, minWidth: 6, borderRadius: 3, backgroundColor: colors.primary },
  });
