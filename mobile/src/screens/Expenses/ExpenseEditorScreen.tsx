import { useState, type ReactElement } from 'react';
import { useExpense } from '../../api/expensesApi';
import { blankDraft, expenseDraftOf } from '../../components/expenses/expenseDraft';
import { NewExpenseForm } from '../../components/expenses/NewExpenseForm';
import { StoredExpenseForm } from '../../components/expenses/StoredExpenseForm';
import { EmptyState } from '../../components/ui/EmptyState';
import { NotLoaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { useParams } from '../../navigation';
import { useOutboxItems } from '../../stores/outbox';

function FromStored({ id, asCopy }: { id: string; asCopy: boolean }): ReactElement {
  const { house, today } = useHouse();
  const query = useExpense(id);
  if (!query.data) {
    return (
      <Screen title={t('expenses.detail.title')}>
        <NotLoaded query={query} />
      </Screen>
    );
  }
  if (!asCopy) return <StoredExpenseForm expense={query.data} />;
  const copy = expenseDraftOf({ ...query.data, date: today, photoUrl: null }, house.currency);
  return <NewExpenseForm initial={copy} />;
}

function FromOutbox({ clientId }: { clientId: string }): ReactElement {
  const { house } = useHouse();
  const item = useOutboxItems('expense').find(({ id }) => id === clientId);
  // Kept, so that the form stays if the item is sent while someone types.
  const [queued, setQueued] = useState(item);
  if (item && !queued) setQueued(item);

  if (!queued) {
    return (
      <Screen title={t('expenses.detail.title')}>
        <EmptyState
          icon="cloud-done-outline"
          title={t('expenses.editor.sentTitle')}
          message={t('expenses.editor.sentMessage')}
        />
      </Screen>
    );
  }
  const { currency = house.currency } = queued.payload;
  return <NewExpenseForm queued={queued} initial={expenseDraftOf(queued.payload, currency)} />;
}

export function ExpenseEditorScreen(): ReactElement {
  const { expenseId, copyOf, clientId } = useParams<'ExpenseEditor'>() ?? {};
  const { me, today } = useHouse();
  const storedId = expenseId ?? copyOf;
  if (storedId) return <FromStored key={storedId} id={storedId} asCopy={!expenseId} />;
  if (clientId) return <FromOutbox key={clientId} clientId={clientId} />;
  return <NewExpenseForm initial={blankDraft(me.userId, today)} />;
}
