import type { Stats } from '@evenhouse/core/contracts/stats';
import { currencyDigits } from '@evenhouse/core/money/currencies';
import { sum } from '@evenhouse/core/money/split';
import { axisTicks } from '@evenhouse/core/stats/axisTicks';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHouse } from '../../hooks/useHouse';
import { formatMonth, formatNumber, t } from '../../locales';
import { useStyles, useTheme, type Theme } from '../../theme';
import { Label } from '../ui/Label';
import { StackedBars } from './plots';
import { categoryColors } from './statsLook';

const HEIGHT = 168;

/** Keeps the axis's figures short in a currency such as the rupiah. */
function unitFor(top: number): number {
  let unit = 1;
  while (top / unit >= 100_000) unit *= 1000;
  return unit;
}

export function BarChart({
  months,
  categories,
}: Pick<Stats, 'months' | 'categories'>): ReactElement {
  const styles = useStyles(createStyles);
  const colors = categoryColors(useTheme().colors);
  const { house, money } = useHouse();

  const layers = categories.map(({ category, monthlyMinor }) => ({
    color: colors[category],
    values: monthlyMinor.map((minor) => Math.max(minor, 0)),
  }));
  const heights = months.map((_, index) => sum(layers.map(({ values }) => values[index] ?? 0)));
  const ticks = axisTicks(Math.max(...heights)).reverse();
  const top = Math.max(...ticks);
  const major = 10 ** currencyDigits(house.currency);
  const unit = unitFor(top / major);
  const spoken = months.map((month, index) => {
    const total = sum(categories.map(({ monthlyMinor }) => monthlyMinor[index] ?? 0));
    return t('common.fieldValue', { label: formatMonth(month), value: money(total) });
  });

  return (
    <View
      accessible
      role="img"
      aria-label={t('stats.barChart', { values: spoken.join('; ') })}
      style={styles.chart}
    >
      <View style={styles.ticks}>
        {ticks.map((tick) => (
          <Label key={tick} variant="caption" tone="muted" numeric maxFontSizeMultiplier={1}>
            {formatNumber(tick / major / unit)}
          </Label>
        ))}
      </View>
      <View style={styles.fill}>
        <View style={styles.grid}>
          {ticks.map((tick) => (
            <View key={tick} style={styles.gridLine} />
          ))}
        </View>
        <View>
          <StackedBars height={HEIGHT} top={top} layers={layers} />
        </View>
        <View style={styles.months}>
          {months.map((month) => (
            <Label
              key={month}
              variant="caption"
              tone="muted"
              align="center"
              maxFontSizeMultiplier={1.2}
              style={styles.fill}
            >
              {formatMonth(month, months.length > 6 ? 'narrow' : 'short')}
            </Label>
          ))}
        </View>
        {unit > 1 && (
          <Label variant="caption" tone="muted" align="right">
            {t('stats.axisUnit', { unit: formatNumber(unit) })}
          </Label>
        )}
      </View>
    </View>
  );
}

const createStyles = ({ colors, space, type }: Theme) =>
  StyleSheet.create({
    chart: { flexDirection: 'row', gap: space.sm, paddingTop: space.sm, pointerEvents: 'none' },
    fill: { flex: 1 },
    // Each figure is centred on its grid line.
    ticks: {
      height: HEIGHT + type.caption.lineHeight,
      marginTop: -type.caption.lineHeight / 2,
      alignItems: 'flex-end',
      justifyContent: 'space-between',
    },
    grid: { position: 'absolute', width: '100%', height: HEIGHT, justifyContent: 'space-between' },
    gridLine: { height: 1, backgroundColor: colors.divider },
    months: { flexDirection: 'row', paddingTop: 6 },
  });
