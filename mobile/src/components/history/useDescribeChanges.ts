import type { ExpenseValues } from '@evenhouse/core/contracts/expenses';
import { changedFields, type ExpenseField } from '@evenhouse/core/expenses/changes';
import { sum } from '@evenhouse/core/money/split';
import { useHouse } from '../../hooks/useHouse';
import { formatDay, t } from '../../locales';
import { categoryName } from '../expenses/categories';

/** One line for each thing that differs between two versions of an expense, with both values. */
export function useDescribeChanges(): (before: ExpenseValues, after: ExpenseValues) => string[] {
  const { members, money, nameOf } = useHouse();

  const shareText = ({ shares }: ExpenseValues, userId: string): string => {
    // Old versions list someone twice if two places were merged into theirs.
    const own = shares.filter((share) => share.userId === userId);
    return own.length > 0
      ? money(sum(own.map((share) => share.shareMinor)))
      : t('expenses.history.noShare');
  };

  return (before, after) => {
    const texts: Record<Exclude<ExpenseField, 'shares'>, (values: ExpenseValues) => string> = {
      title: ({ title }) => title,
      amount: ({ amountMinor }) => money(amountMinor),
      refund: ({ refund }) => t(refund ? 'expenses.history.on' : 'expenses.history.off'),
      payer: ({ payerId }) => nameOf(payerId),
      date: ({ date }) => formatDay(date),
      category: ({ category }) => categoryName(category),
      splitMode: ({ splitMode }) => t(`expenses.split.modes.${splitMode}`),
      photo: ({ photoUrl }) => {
        if (!photoUrl) return t('expenses.history.noPhoto');
        const replaces = before.photoUrl && before.photoUrl !== photoUrl;
        return t(replaces ? 'expenses.history.anotherPhoto' : 'expenses.history.aPhoto');
      },
    };
    const changed = changedFields(before, after);
    const fields = changed
      .filter((field) => field !== 'shares')
      .map((field) => ({
        label: t(`expenses.fields.${field}`),
        from: texts[field](before),
        to: texts[field](after),
      }));
    // Shares that only follow a new amount would bury that change under a line for each person.
    const shares = (changed.includes('shares') ? members : [])
      .map(({ userId }) => ({
        label: nameOf(userId),
        from: shareText(before, userId),
        to: shareText(after, userId),
      }))
      .filter(({ from, to }) => from !== to);
    return [...fields, ...shares].map((change) => t('expenses.history.change', change));
  };
}
