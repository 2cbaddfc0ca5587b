import { todoDetailsSchema, type TodoDetails } from '@evenhouse/core/contracts/todos';
import type { ReactElement } from 'react';
import { bringBackTodo, removeTodo, saveTodo } from '../../api/todosApi';
import { useForm } from '../../hooks/useForm';
import { useHouse } from '../../hooks/useHouse';
import { confirmDiscard } from '../../hooks/useLeaveGuard';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { t } from '../../locales';
import { discardItem, enqueue, retryItem, useOutbox } from '../../stores/outbox';
import { Button } from '../ui/Button';
import { DateField } from '../ui/DateField';
import { Group } from '../ui/Group';
import { MemberPicker } from '../ui/MemberPicker';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { toast, toastError } from '../ui/toast';
import type { TodoRowData } from './todoRows';

interface TodoSheetProps {
  /** The one to edit. Without it the sheet adds one, starting from `text`. */
  todo?: TodoRowData;
  text: string;
  onSaved?: () => void;
  onClose: () => void;
}

/** Answers with the function that undoes it. One that is unsent goes together with its ticks. */
async function remove(
  houseId: string,
  { id, unsent }: TodoRowData,
): Promise<() => Promise<unknown>> {
  if (!unsent) {
    await removeTodo({ houseId, id });
    return () => bringBackTodo({ houseId, id });
  }
  const items = useOutbox
    .getState()
    .items.filter(
      ({ payload }) => ('todoId' in payload ? payload.todoId : payload.clientId) === id,
    );
  await Promise.all(items.map(discardItem));
  return () => Promise.all(items.map(retryItem));
}

export function TodoSheet({ todo, text, onSaved, onClose }: TodoSheetProps): ReactElement {
  const houseId = useHouse().house.id;
  const save = useSaveRecord<TodoDetails>(todo?.unsent ? undefined : todo, {
    create: async (details, newId) => {
      const clientId = todo?.clientId ?? newId;
      await enqueue('todo', { ...details, clientId });
      return { id: clientId, version: 1 };
    },
    update: (details, { id, version }) => saveTodo({ houseId, id }, { ...details, version }),
  });
  const form = useForm({
    initial: { text, assigneeId: todo?.assigneeId ?? null, dueDate: todo?.dueDate ?? null },
    schema: todoDetailsSchema,
    onSubmit: async (details) => {
      await save(details);
      onSaved?.();
      onClose();
    },
  });

  async function close(): Promise<void> {
    if (!form.dirty || (await confirmDiscard())) onClose();
  }

  function removed(undo: () => unknown): void {
    onClose();
    toast({ message: t('todos.deleted'), undo });
  }

  const footer = (
    <>
      <Notice message={form.error} />
      <Button label={t('common.save')} loading={form.submitting} onPress={form.submit} />
    </>
  );

  return (
    <Sheet title={t(todo ? 'todos.editTitle' : 'todos.newTitle')} onClose={close} footer={footer}>
      <Group form>
        <TextField
          label={t('todos.text')}
          autoFocus={!text}
          onSubmitEditing={form.submit}
          {...form.field('text')}
        />
        <MemberPicker
          label={t('todos.assignee')}
          noneLabel={t('todos.anyone')}
          {...form.field('assigneeId')}
        />
        <DateField
          label={t('todos.dueDate')}
          onClear={() => form.set({ dueDate: null })}
          {...form.field('dueDate')}
        />
      </Group>
      {todo && (
        <Group tone="danger">
          <Row
            icon="trash-outline"
            destructive
            title={t('todos.delete')}
            onPress={() => remove(houseId, todo).then(removed, toastError)}
          />
        </Group>
      )}
    </Sheet>
  );
}
