import { useState, type ReactElement } from 'react';
import { newClientId } from '../../api/client';
import { useHouse } from '../../hooks/useHouse';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { t } from '../../locales';
import { useAppNavigation } from '../../navigation';
import { enqueue, type OutboxItem } from '../../stores/outbox';
import { Notice } from '../ui/Notice';
import { toast } from '../ui/toast';
import type { ExpenseDraft } from './expenseDraft';
import { ExpenseForm } from './ExpenseForm';
import { useExpenseForm } from './useExpenseForm';

interface NewExpenseFormProps {
  initial: ExpenseDraft;
  /** The outbox item that saving replaces. */
  queued?: OutboxItem<'expense'>;
}

/** Saves to the outbox, so it never waits for the server. */
export function NewExpenseForm({ initial, queued }: NewExpenseFormProps): ReactElement {
  const { currency } = useHouse().house;
  const navigation = useAppNavigation();
  const [clientId] = useState(() => queued?.id ?? newClientId());

  const form = useExpenseForm({
    initial,
    onSubmit: async (input): Promise<void> => {
      await enqueue('expense', { ...input, clientId, currency }, !!queued);
      leave(() => navigation.popTo('Home', { screen: 'Expenses' }));
      toast({
        message: t(queued ? 'expenses.editor.saved' : 'expenses.editor.added', {
          title: input.title,
        }),
      });
    },
  });
  const leave = useLeaveGuard(form.dirty);

  return (
    <ExpenseForm
      form={form}
      isNew={!queued}
      notice={<Notice tone="warning" message={queued?.reason} />}
    />
  );
}
