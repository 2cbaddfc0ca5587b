import type { Category } from '@evenhouse/core/contracts/expenses';
import type { Stats } from '@evenhouse/core/contracts/stats';
import { partsOfWhole } from '@evenhouse/core/stats/percentages';
import { useState, type ReactElement } from 'react';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { useTheme } from '../../theme';
import { categoryName } from '../expenses/categories';
import { BarChart } from './BarChart';
import { ChartCard } from './ChartCard';
import { LegendLine } from './LegendLine';
import { categoryColors } from './statsLook';

export function CategoryCard({ stats, poster }: { stats: Stats; poster?: boolean }): ReactElement {
  const colors = categoryColors(useTheme().colors);
  const { money } = useHouse();
  const [chosen, setChosen] = useState<Category | null>(null);

  const listed = stats.categories
    .filter(({ previousMinor, monthlyMinor }) => previousMinor || monthlyMinor.some(Boolean))
    .sort((a, b) => b.totalMinor - a.totalMinor);
  const alone = listed.filter(({ category }) => category === chosen);
  const parts = partsOfWhole(listed.map(({ totalMinor }) => totalMinor));
  const compared = listed.some(({ previousMinor }) => previousMinor);

  return (
    <ChartCard
      poster={poster}
      label={t('stats.byCategory')}
      note={t('stats.onlyCategory')}
      chart={<BarChart months={stats.months} categories={alone.length > 0 ? alone : listed} />}
    >
      {listed.map(({ category, totalMinor, previousMinor }, index) => (
        <LegendLine
          key={category}
          name={categoryName(category)}
          color={colors[category]}
          minor={totalMinor}
          part={parts[index] ?? 0}
          caption={compared ? t('stats.before', { amount: money(previousMinor) }) : undefined}
          selected={category === chosen}
          onPress={poster ? undefined : () => setChosen(category === chosen ? null : category)}
        />
      ))}
    </ChartCard>
  );
}
