import { deleteExpense, restoreExpense, type Expense } from '@evenhouse/core/contracts/expenses';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useFormerMemberConfirm } from '../../hooks/useFormerMemberConfirm';
import { t } from '../../locales';
import { toast, toastError } from '../ui/toast';

interface ExpenseRemoval {
  /** Resolves to the deleted expense, or to nothing if that failed or was called off. */
  remove: (id: string) => Promise<Expense | void>;
  restore: (id: string) => Promise<void>;
  busy: boolean;
}

/** Deleting asks no question, since its toast and the history can both take it back. */
export function useExpenseRemoval(): ExpenseRemoval {
  const deletion = useApiMutation(deleteExpense);
  const restoration = useApiMutation(restoreExpense);
  const confirming = useFormerMemberConfirm();

  const restore = async (id: string): Promise<void> => {
    const expense = await confirming((query) =>
      restoration.mutateAsync({ params: { id }, query }),
    ).catch(toastError);
    if (expense) toast({ message: t('expenses.detail.restored', { title: expense.title }) });
  };

  const remove = async (id: string): Promise<Expense | void> => {
    const expense = await confirming((query) =>
      deletion.mutateAsync({ params: { id }, query }),
    ).catch(toastError);
    if (expense)
      toast({
        message: t('expenses.detail.deleted', { title: expense.title }),
        undo: () => restore(id),
      });
    return expense;
  };

  return { remove, restore, busy: deletion.isPending || restoration.isPending };
}
