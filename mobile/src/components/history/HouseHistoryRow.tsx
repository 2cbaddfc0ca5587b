import type { HistoryEntry } from '@evenhouse/core/contracts/history';
import { mayChangeExpense } from '@evenhouse/core/expenses/people';
import { signOf } from '@evenhouse/core/money/expenseEffect';
import type { ReactElement } from 'react';
import { useHouse } from '../../hooks/useHouse';
import { formatTime, t } from '../../locales';
import { useAppNavigation } from '../../navigation';
import { lookOf } from '../expenses/categories';
import { useExpenseRemoval } from '../expenses/useExpenseRemoval';
import { Button } from '../ui/Button';
import { HistoryRow } from './HistoryRow';

function RestoreButton({ id, title }: { id: string; title: string }): ReactElement {
  const { restore, busy } = useExpenseRemoval();
  return (
    <Button
      compact
      variant="tinted"
      icon="refresh"
      label={t('expenses.detail.restore')}
      spokenLabel={t('expenses.detail.restoreSpoken', { title })}
      loading={busy}
      onPress={() => restore(id)}
    />
  );
}

/** An entry of the house's history, named after the expense, payment or import that it is about. */
export function HouseHistoryRow({ entry }: { entry: HistoryEntry }): ReactElement {
  const { house, me, money, nameOf } = useHouse();
  const navigation = useAppNavigation();
  const shared = {
    entry,
    subtitle: t(`expenses.history.actions.${entry.action}`, { name: nameOf(entry.actorId) }),
    valueCaption: formatTime(entry.at, house.timeZone),
    struck: entry.action === 'deleted',
  };

  if (entry.subject === 'import') {
    return (
      <HistoryRow
        {...shared}
        subjectLook={{ icon: 'download-outline' }}
        title={t('expenses.history.imported', entry.values)}
      />
    );
  }
  if (entry.subject === 'settlement') {
    const { fromUserId, toUserId, amountMinor, forgiven } = entry.values;
    const names = { from: nameOf(fromUserId), to: nameOf(toUserId) };
    return (
      <HistoryRow
        {...shared}
        title={t(forgiven ? 'expenses.history.forgave' : 'expenses.history.paid', names)}
        subjectLook={{ icon: 'swap-horizontal' }}
        value={money(amountMinor)}
        onPress={() => navigation.navigate('Balances')}
      />
    );
  }

  const { subjectId, values } = entry;
  const restorable = entry.stillDeleted && mayChangeExpense(me, values);
  return (
    <HistoryRow
      {...shared}
      subjectLook={lookOf(values)}
      title={values.title}
      value={money(signOf(values) * values.amountMinor)}
      onPress={() => navigation.navigate('ExpenseDetail', { expenseId: subjectId })}
      button={restorable && <RestoreButton key={subjectId} id={subjectId} title={values.title} />}
    />
  );
}
