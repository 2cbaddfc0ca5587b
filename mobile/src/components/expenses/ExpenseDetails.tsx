import type { Expense } from '@evenhouse/core/contracts/expenses';
import { mayChangeExpense } from '@evenhouse/core/expenses/people';
import type { ReactElement } from 'react';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { useAppNavigation } from '../../navigation';
import { goBack } from '../../navigation/goBack';
import { ExpenseHistory } from '../history/ExpenseHistory';
import { Group } from '../ui/Group';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { ExpenseSummary } from './ExpenseSummary';
import { ShareList } from './ShareList';
import { useExpenseRemoval } from './useExpenseRemoval';

export function ExpenseDetails({ expense }: { expense: Expense }): ReactElement {
  const { me, nameOf } = useHouse();
  const navigation = useAppNavigation();
  const { remove, restore, busy } = useExpenseRemoval();
  const { id, billId, deleted } = expense;
  const mayChange = mayChangeExpense(me, expense);
  const restoring = {
    label: t('expenses.detail.restore'),
    loading: busy,
    onPress: () => restore(id),
  };

  const removeAndLeave = async (): Promise<void> => {
    if ((await remove(id)) && navigation.isFocused()) goBack(navigation);
  };

  return (
    <>
      {deleted && (
        <Notice
          tone="warning"
          message={t('expenses.detail.deletedNotice')}
          action={mayChange ? restoring : undefined}
        />
      )}
      <ExpenseSummary expense={expense} />
      {!mayChange && (
        <Notice
          tone="neutral"
          icon="lock-closed"
          message={t('expenses.detail.locked', { name: nameOf(expense.payerId) })}
        />
      )}
      <ShareList expense={expense} />
      <Group>
        <Row
          icon="copy-outline"
          title={t('expenses.detail.addAgain')}
          subtitle={t('expenses.detail.addAgainHint')}
          onPress={() => navigation.navigate('ExpenseEditor', { copyOf: id })}
        />
        {billId && (
          <Row
            icon="receipt-outline"
            tone="warning"
            title={t('expenses.detail.openBill')}
            subtitle={t('expenses.detail.fromBill')}
            onPress={() => navigation.navigate('BillDetail', { billId })}
          />
        )}
      </Group>
      <ExpenseHistory expense={expense} />
      {mayChange && !deleted && (
        <Group tone="danger">
          <Row
            destructive
            icon="trash-outline"
            title={t('expenses.detail.delete')}
            disabled={busy}
            onPress={removeAndLeave}
          />
        </Group>
      )}
    </>
  );
}
