import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { newClientId } from '../../api/client';
import { useHouse } from '../../hooks/useHouse';
import { formatAgo, t } from '../../locales';
import { enqueue } from '../../stores/outbox';
import { size, space } from '../../theme';
import { dueText } from '../reminders/dueText';
import { PendingState } from '../sync/PendingState';
import { Checkbox } from '../ui/Checkbox';
import { Label } from '../ui/Label';
import { MemberAvatar } from '../ui/MemberAvatar';
import { Row } from '../ui/Row';
import { toastError } from '../ui/toast';
import type { TodoRowData } from './todoRows';

function Details({ todo }: { todo: TodoRowData }): ReactElement {
  const { me, nameOf, today } = useHouse();
  const { assigneeId, dueDate, doneBy, doneAt } = todo;
  if (doneBy && doneAt) {
    return (
      <Label variant="small" tone="muted">
        {t(doneBy === me.userId ? 'todos.doneByYou' : 'todos.doneByName', {
          name: nameOf(doneBy),
          ago: formatAgo(doneAt),
        })}
      </Label>
    );
  }
  const isMine = assigneeId === me.userId;
  return (
    <View style={styles.details}>
      {assigneeId ? (
        <Label variant="small" tone={isMine ? 'info' : 'muted'}>
          {t(isMine ? 'todos.forYou' : 'todos.forName', { name: nameOf(assigneeId) })}
        </Label>
      ) : null}
      {dueDate ? (
        <Label
          variant="smallStrong"
          tone={dueDate < today ? 'danger' : dueDate === today ? 'warning' : 'muted'}
        >
          {dueText(dueDate, today)}
        </Label>
      ) : null}
    </View>
  );
}

export function TodoRow({ todo, onEdit }: { todo: TodoRowData; onEdit: () => void }): ReactElement {
  const { id: todoId, text, assigneeId, unsent, tick } = todo;
  const isDone = todo.status === 'done';
  const queued = unsent ?? (tick?.status === 'sent' ? undefined : tick);
  const check = (done: boolean): Promise<void> =>
    enqueue('todoTick', {
      clientId: newClientId(),
      todoId,
      text,
      status: done ? 'done' : 'open',
    }).catch(toastError);

  return (
    <>
      <Row
        title={text}
        struck={isDone}
        control={
          <Checkbox
            label={text}
            value={isDone}
            disabled={unsent?.status === 'refused'}
            onChange={check}
          />
        }
        trailing={assigneeId && !isDone ? <MemberAvatar userId={assigneeId} size={28} /> : null}
        onPress={onEdit}
      >
        <Details todo={todo} />
      </Row>
      {queued && (
        <View style={styles.state}>
          <PendingState item={queued} onEdit={unsent && onEdit} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  state: {
    marginTop: -space.sm,
    paddingLeft: size.target + space.md,
    paddingRight: space.lg,
    paddingBottom: space.md,
  },
});
