import {
  expenseSchema,
  updateExpense,
  type Expense,
  type ExpenseInput,
} from '@evenhouse/core/contracts/expenses';
import { changedFields } from '@evenhouse/core/expenses/changes';
import { useState, type ReactElement } from 'react';
import { ApiError } from '../../api/client';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useFormerMemberConfirm } from '../../hooks/useFormerMemberConfirm';
import { useHouse } from '../../hooks/useHouse';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { t } from '../../locales';
import { useDescribeChanges } from '../history/useDescribeChanges';
import { Notice } from '../ui/Notice';
import { toast } from '../ui/toast';
import { expenseDraftOf, rebased, type ExpenseDraft } from './expenseDraft';
import { ExpenseForm } from './ExpenseForm';
import { useExpenseForm } from './useExpenseForm';

/** Edits an expense that the server has. */
export function StoredExpenseForm({ expense }: { expense: Expense }): ReactElement {
  const { currency } = useHouse().house;
  const update = useApiMutation(updateExpense);
  const confirming = useFormerMemberConfirm();
  const describeChanges = useDescribeChanges();
  // Live updates do not move this on: an edit must never replace a version that was not shown.
  const [stored, setStored] = useState(expense);
  const [theirChanges, setTheirChanges] = useState<string[]>([]);

  async function save(
    input: ExpenseInput,
    typed: ExpenseDraft,
    version: number,
  ): Promise<Expense | undefined> {
    try {
      const call = { params: { id: stored.id }, body: { ...input, version } };
      return await confirming((query) => update.mutateAsync({ ...call, query }));
    } catch (error) {
      if (!(error instanceof ApiError) || error.code !== 'stale_version') throw error;
      const current = expenseSchema.parse(error.details?.current);
      // The first is this very edit, whose answer was lost; the second was only deleted and restored.
      if (changedFields(input, current).length === 0) return current;
      if (changedFields(stored, current).length === 0) return save(input, typed, current.version);

      form.set(rebased(typed, expenseDraftOf(stored, currency), expenseDraftOf(current, currency)));
      setTheirChanges(describeChanges(stored, current));
      setStored(current);
      throw error;
    }
  }

  const form = useExpenseForm({
    stored,
    initial: expenseDraftOf(stored, currency),
    onSubmit: async (input, typed): Promise<void> => {
      if (!(await save(input, typed, stored.version))) return;
      leave();
      toast({ message: t('expenses.editor.saved') });
    },
  });
  const leave = useLeaveGuard(form.dirty);

  const notice = theirChanges.length > 0 && (
    <Notice
      tone="warning"
      title={t('expenses.editor.staleTitle')}
      message={t('expenses.editor.staleMessage', { changes: theirChanges.join('\n') })}
    />
  );
  return <ExpenseForm form={form} isNew={false} notice={notice} />;
}
