import type { Stats } from '@evenhouse/core/contracts/stats';
import { percentChange } from '@evenhouse/core/stats/percentages';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useHouse } from '../../hooks/useHouse';
import { formatPercent, t } from '../../locales';
import { Label } from '../ui/Label';

const LONGEST_AT_FULL_SIZE = 13;

function describeChange(stats: Stats, money: (minor: number) => string): string {
  const count = stats.months.length;
  const difference = stats.totalMinor - stats.previousMinor;
  const percent = percentChange(stats.previousMinor, stats.totalMinor);
  if (percent === null) return t('stats.nothingBefore', { count });
  if (difference === 0) return t('stats.same', { count });
  return t(difference > 0 ? 'stats.more' : 'stats.less', {
    count,
    amount: money(Math.abs(difference)),
    percent: formatPercent(Math.abs(percent) / 100),
  });
}

export function Totals({ stats }: { stats: Stats }): ReactElement {
  const { money } = useHouse();
  const total = money(stats.totalMinor);
  const count = stats.months.length;
  return (
    <View>
      <Label variant="overline" tone="muted">
        {t('stats.total')}
      </Label>
      <Label variant={total.length > LONGEST_AT_FULL_SIZE ? 'title' : 'display'} numeric>
        {total}
      </Label>
      {count > 1 && (
        <Label variant="smallStrong">
          {t('stats.monthlyAverage', { amount: money(Math.round(stats.totalMinor / count)) })}
        </Label>
      )}
      <Label variant="small" tone="muted">
        {describeChange(stats, money)}
      </Label>
    </View>
  );
}
