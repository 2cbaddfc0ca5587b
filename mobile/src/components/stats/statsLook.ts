import type { Category } from '@evenhouse/core/contracts/expenses';
import type { StatsPeriod } from '@evenhouse/core/contracts/stats';
import { shiftMonth } from '@evenhouse/core/stats/months';
import { formatMonth, t } from '../../locales';
import { seriesColor, type Colors } from '../../theme';

export function periodName({ to, months }: StatsPeriod): string {
  if (months === 1) return formatMonth(to);
  const from = shiftMonth(to, 1 - months);
  return t('stats.range', { from: formatMonth(from, 'medium'), to: formatMonth(to, 'medium') });
}

/** The hue of each category's icon in the expense list, as far as six hues allow. */
export function categoryColors(colors: Colors): Record<Category, string> {
  return {
    groceries: colors.brand.fill,
    utilities: colors.warning.fill,
    rent: colors.info.fill,
    household: seriesColor(colors, 3),
    fun: colors.danger.fill,
    other: colors.neutral.fill,
  };
}
