import type { Stats } from '@evenhouse/core/contracts/stats';
import { partsOfWhole } from '@evenhouse/core/stats/percentages';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHouse } from '../../hooks/useHouse';
import { formatPercent, t } from '../../locales';
import { seriesColor, useTheme } from '../../theme';
import { ChartCard } from './ChartCard';
import { LegendLine } from './LegendLine';
import { Ring } from './plots';

const SMALLEST_LABELLED = 0.07;

export function MemberCard({ stats, poster }: { stats: Stats; poster?: boolean }): ReactElement {
  const { colors } = useTheme();
  const { members, nameOf } = useHouse();
  const places = members.map((member) => member.userId);
  const parts = partsOfWhole(stats.members.map(({ shareMinor }) => shareMinor));
  const shares = stats.members.map(({ userId, shareMinor }, index) => ({
    userId,
    minor: shareMinor,
    part: parts[index] ?? 0,
    color: seriesColor(colors, places.indexOf(userId)),
  }));
  const slices = shares
    .filter(({ part }) => part > 0)
    .map(({ color, part }) => ({
      color,
      value: part,
      label: part >= SMALLEST_LABELLED ? formatPercent(part) : ' ',
    }));

  return (
    <ChartCard
      poster={poster}
      label={t('stats.byMember')}
      chart={
        <View accessible role="img" aria-label={t('stats.pieChart')} style={styles.pie}>
          {slices.length > 0 && <Ring height={184} slices={slices} labelColor={colors.onSeries} />}
        </View>
      }
    >
      {shares.map(({ userId, ...share }) => (
        <LegendLine key={userId} name={nameOf(userId)} {...share} />
      ))}
    </ChartCard>
  );
}

const styles = StyleSheet.create({ pie: { alignItems: 'center', pointerEvents: 'none' } });
