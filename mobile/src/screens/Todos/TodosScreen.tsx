import { listTodos } from '@evenhouse/core/contracts/todos';
import { useMemo, useState, type ReactElement } from 'react';
import { TabScreen } from '../../components/home/TabScreen';
import { PendingState } from '../../components/sync/PendingState';
import { QuickAdd } from '../../components/todos/QuickAdd';
import { TodoRow } from '../../components/todos/TodoRow';
import { todoRows, type TodoRowData } from '../../components/todos/todoRows';
import { TodoSheet } from '../../components/todos/TodoSheet';
import { EmptyState } from '../../components/ui/EmptyState';
import { Group } from '../../components/ui/Group';
import { Row } from '../../components/ui/Row';
import { ScreenList } from '../../components/ui/ScreenList';
import { useApiList } from '../../hooks/useApiList';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { useOutboxItems } from '../../stores/outbox';

const keyOf = ({ createdBy, clientId }: TodoRowData): string => `${createdBy} ${clientId}`;
const sectionOf = ({ status }: TodoRowData): string =>
  t(status === 'open' ? 'todos.open' : 'todos.completed');

export function TodosScreen(): ReactElement {
  const { today } = useHouse();
  const query = useApiList(listTodos);
  const queued = useOutboxItems('todo');
  const ticks = useOutboxItems('todoTick');
  const rows = useMemo(
    () => todoRows(query.items, queued, ticks, today),
    [query.items, queued, ticks, today],
  );

  const [opened, setOpened] = useState<TodoRowData>();
  // It may reach the server, or be deleted there, while its sheet is open.
  const editing = opened && (rows.find((row) => keyOf(row) === keyOf(opened)) ?? opened);

  // Such as the tick of an item that someone deleted first.
  const homeless = ticks.filter(
    (tick) => tick.status === 'refused' && !rows.some((row) => row.tick === tick),
  );
  const refusals = homeless.length > 0 && (
    <Group label={t('sync.stranded')}>
      {homeless.map((tick) => (
        <Row key={tick.id} title={tick.payload.text}>
          <PendingState item={tick} />
        </Row>
      ))}
    </Group>
  );

  return (
    <TabScreen title={t('common.tabs.Todos')}>
      <QuickAdd />
      <ScreenList
        query={query}
        items={rows}
        keyOf={keyOf}
        sectionOf={sectionOf}
        renderItem={(todo) => <TodoRow todo={todo} onEdit={() => setOpened(todo)} />}
        header={refusals}
        empty={
          <EmptyState
            icon="checkbox-outline"
            title={t('todos.emptyTitle')}
            message={t('todos.emptyMessage')}
          />
        }
      />
      {editing && (
        <TodoSheet todo={editing} text={editing.text} onClose={() => setOpened(undefined)} />
      )}
    </TabScreen>
  );
}
