import type { Expense } from '@evenhouse/core/contracts/expenses';
import type { HistoryEntry } from '@evenhouse/core/contracts/history';
import { peopleIn } from '@evenhouse/core/expenses/people';
import type { HouseTx } from './writeHouse';

/** Tells everyone whom the expense names, or named before this change, what their share is. */
export function notifyOfExpense(
  tx: HouseTx,
  action: HistoryEntry['action'],
  expense: Expense,
  before?: Expense,
): void {
  const { id, version, title, amountMinor, refund, shares } = expense;
  for (const userId of new Set([...peopleIn(expense), ...peopleIn(before ?? expense)])) {
    const shareMinor = shares.find((share) => share.userId === userId)?.shareMinor ?? 0;
    tx.notify({
      kind: refund && action === 'added' ? 'refund_added' : `expense_${action}`,
      category: 'expense',
      to: [userId],
      key: `expense:${id}:${version}`,
      subject: { type: 'expense', id },
      params: { title, amountMinor, shareMinor },
    });
  }
}
