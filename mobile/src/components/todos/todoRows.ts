import type { Todo } from '@evenhouse/core/contracts/todos';
import type { OutboxItem } from '../../stores/outbox';

/** A to-do as it will be once the outbox is empty. */
export interface TodoRowData extends Omit<Todo, 'houseId' | 'deleted'> {
  /** Set while the server may not have it; `id` is then its client id. */
  unsent?: OutboxItem<'todo'>;
  tick?: OutboxItem<'todoTick'>;
}

const NOT_DONE = { status: 'open', doneBy: null, doneAt: null } as const;

function queuedRow(item: OutboxItem<'todo'>): TodoRowData {
  const unsent = item.status === 'sent' ? undefined : item;
  return { ...item.payload, ...NOT_DONE, id: item.id, createdBy: item.userId, version: 1, unsent };
}

function ticked(row: TodoRowData, tick: OutboxItem<'todoTick'>): TodoRowData {
  if (tick.status === 'refused' || tick.payload.status === row.status) return { ...row, tick };
  if (tick.payload.status === 'open') return { ...row, ...NOT_DONE, tick };
  return { ...row, status: 'done', doneBy: tick.userId, doneAt: tick.queuedAt, tick };
}

/** What is due comes first, then the other open ones newest first, then the latest completed. */
export function todoRows(
  todos: readonly Todo[],
  queued: readonly OutboxItem<'todo'>[],
  ticks: readonly OutboxItem<'todoTick'>[],
  today: string,
): TodoRowData[] {
  const waiting = queued.map(queuedRow).reverse();
  const twinIn = (
    rows: readonly TodoRowData[],
    { clientId, createdBy }: TodoRowData,
  ): TodoRowData | undefined =>
    rows.find((row) => row.clientId === clientId && row.createdBy === createdBy);
  const rows = [
    ...waiting.filter((row) => row.unsent || !twinIn(todos, row)),
    ...todos.filter((todo) => !twinIn(waiting, todo)?.unsent),
  ].map((row) =>
    ticks
      .filter(({ payload }) => [row.id, row.clientId].includes(payload.todoId))
      .reduce(ticked, row),
  );

  const open = rows.filter(({ status }) => status === 'open');
  const isDue = ({ dueDate }: TodoRowData): boolean => dueDate !== null && dueDate <= today;
  const doneTime = ({ doneAt }: TodoRowData): number => Date.parse(doneAt ?? '');
  return [
    ...open.filter(isDue),
    ...open.filter((row) => !isDue(row)),
    ...rows.filter(({ status }) => status === 'done').sort((a, b) => doneTime(b) - doneTime(a)),
  ];
}
