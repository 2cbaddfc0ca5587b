import { mayChangeExpense } from '@evenhouse/core/expenses/people';
import type { ReactElement } from 'react';
import { useExpense } from '../../api/expensesApi';
import { ExpenseDetails } from '../../components/expenses/ExpenseDetails';
import { HeaderButton } from '../../components/ui/HeaderButton';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { useAppNavigation, useParams } from '../../navigation';

export function ExpenseDetailScreen(): ReactElement {
  const { expenseId } = useParams<'ExpenseDetail'>();
  const { me } = useHouse();
  const navigation = useAppNavigation();
  const query = useExpense(expenseId);
  const editable = query.data && !query.data.deleted && mayChangeExpense(me, query.data);
  return (
    <Screen
      title={t('expenses.detail.title')}
      onRefresh={query.refetch}
      actions={
        editable && (
          <HeaderButton
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('ExpenseEditor', { expenseId })}
          />
        )
      }
    >
      <Loaded query={query}>{(expense) => <ExpenseDetails expense={expense} />}</Loaded>
    </Screen>
  );
}
