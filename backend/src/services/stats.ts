import { CATEGORIES } from '@evenhouse/core/contracts/expenses';
import type { Stats, StatsPeriod } from '@evenhouse/core/contracts/stats';
import { sum } from '@evenhouse/core/money/split';
import { monthsEndingWith, shiftMonth } from '@evenhouse/core/stats/months';
import type { Db } from '../config/database';
import { findTotals } from '../models/stats';

export async function houseStats(db: Db, houseId: string, period: StatsPeriod): Promise<Stats> {
  const { to, months: count } = period;
  const from = shiftMonth(to, 1 - count);
  const rows = await findTotals(db, houseId, { previousFrom: shiftMonth(from, -count), from, to });

  const bothPeriods = monthsEndingWith(to, 2 * count);
  const spent = new Map(rows.map((row) => [`${row.of} ${row.month}`, row.minor]));
  const categories = CATEGORIES.map((category) => {
    const amounts = bothPeriods.map((month) => spent.get(`${category} ${month}-01`) ?? 0);
    const monthlyMinor = amounts.slice(count);
    const previousMinor = sum(amounts.slice(0, count));
    return { category, totalMinor: sum(monthlyMinor), previousMinor, monthlyMinor };
  });

  return {
    months: bothPeriods.slice(count),
    totalMinor: sum(categories.map((category) => category.totalMinor)),
    previousMinor: sum(categories.map((category) => category.previousMinor)),
    categories,
    members: rows
      .filter((row) => row.month === null && row.minor !== 0)
      .sort((a, b) => b.minor - a.minor || (a.of < b.of ? -1 : 1))
      .map((row) => ({ userId: row.of, shareMinor: row.minor })),
  };
}
