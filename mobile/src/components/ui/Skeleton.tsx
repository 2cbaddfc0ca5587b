import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../locales';
import { useStyles, type Theme } from '../../theme';
import { Group } from './Group';

const TITLE_WIDTHS = ['70%', '48%', '82%', '58%'] as const;

interface SkeletonProps {
  rows?: number;
  /** One block of this height in place of rows: for a chart or a summary card. */
  height?: number;
}

export function Skeleton({ rows = 5, height }: SkeletonProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Group form={!!height}>
        {height ? (
          <View style={[styles.bone, { height }]} />
        ) : (
          Array.from({ length: rows }, (_, index) => (
            <View key={index} style={styles.row}>
              <View style={[styles.bone, styles.tile]} />
              <View style={styles.lines}>
                <View style={[styles.bone, { width: TITLE_WIDTHS[index % TITLE_WIDTHS.length] }]} />
                <View style={[styles.bone, styles.subtitle]} />
              </View>
              <View style={[styles.bone, styles.value]} />
            </View>
          ))
        )}
      </Group>
    </View>
  );
}

const createStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      height: 61,
      paddingHorizontal: space.lg,
    },
    lines: { flex: 1, gap: space.sm },
    bone: { height: 12, borderRadius: radius.md, backgroundColor: colors.neutral.soft },
    tile: { width: 40, height: 40 },
    subtitle: { width: '36%', height: 10 },
    value: { width: 52 },
  });
