import type { Stats } from '../contracts/stats';

/**
 * A house with no spending in the period before counts from its first month that has some. Null
 * while that leaves a single month.
 */
export function monthlyAverage({
  months,
  categories,
  totalMinor,
  previousMinor,
}: Omit<Stats, 'members'>): number | null {
  const first = months.findIndex(
    (_, index) => previousMinor !== 0 || categories.some(({ monthlyMinor }) => monthlyMinor[index]),
  );
  const count = first < 0 ? 0 : months.length - first;
  return count > 1 ? Math.round(totalMinor / count) : null;
}
