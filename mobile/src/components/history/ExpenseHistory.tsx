import type { Expense } from '@evenhouse/core/contracts/expenses';
import { listHistory } from '@evenhouse/core/contracts/history';
import type { ReactElement } from 'react';
import { useApiList } from '../../hooks/useApiList';
import { useHouse } from '../../hooks/useHouse';
import { formatMoment, t } from '../../locales';
import { Button } from '../ui/Button';
import { Group } from '../ui/Group';
import { Row } from '../ui/Row';
import { HistoryRow } from './HistoryRow';

export function ExpenseHistory({ expense }: { expense: Expense }): ReactElement | null {
  const { house, nameOf } = useHouse();
  const history = useApiList(listHistory, { query: { subjectId: expense.id } });
  if (history.items.length === 0 && !expense.importId) return null;
  return (
    <Group label={t('expenses.history.title')}>
      {history.items.map((entry) => (
        <HistoryRow
          key={entry.id}
          entry={entry}
          title={t(`expenses.history.actions.${entry.action}`, { name: nameOf(entry.actorId) })}
          subtitle={formatMoment(entry.at, house.timeZone)}
        />
      ))}
      {history.hasNextPage && (
        <Button
          compact
          variant="plain"
          label={t('expenses.detail.earlier')}
          loading={history.isFetchingNextPage}
          onPress={() => history.fetchNextPage()}
        />
      )}
      {expense.importId && (
        <Row
          icon="download-outline"
          title={t('expenses.detail.imported', { name: nameOf(expense.createdBy) })}
        />
      )}
    </Group>
  );
}
