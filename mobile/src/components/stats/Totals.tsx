import type { Stats } from '@evenhouse/core/contracts/stats';
import { monthlyAverage } from '@evenhouse/core/stats/monthlyAverage';
import { percentChange } from '@evenhouse/core/stats/percentages';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useHouse } from '../../hooks/useHouse';
import { formatPercent, t } from '../../locales';
import { Figure } from '../ui/Figure';
import { Label } from '../ui/Label';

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
  const average = monthlyAverage(stats);
  return (
    <View>
      <Label variant="overline" tone="muted">
        {t('stats.total')}
      </Label>
      <Figure text={money(stats.totalMinor)} />
      {average !== null && (
        <Label variant="smallStrong">{t('stats.monthlyAverage', { amount: money(average) })}</Label>
      )}
      <Label variant="small" tone="muted">
        {describeChange(stats, money)}
      </Label>
    </View>
  );
}
