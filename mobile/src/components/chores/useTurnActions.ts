import {
  catchUpChore,
  completeChore,
  handOverChore,
  undoCompletion,
  type Chore,
  type ChoreCompletion,
} from '@evenhouse/core/contracts/chores';
import * as Haptics from 'expo-haptics';
import { useRef } from 'react';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { nearDay } from '../reminders/dueText';
import { toast, toastError } from '../ui/toast';

// Done is at once ready for the next turn, which the second half of a double tap would finish too.
const DOUBLE_TAP_MS = 600;

export interface TurnActions {
  finish: (chore: Chore) => void;
  undo: (completion: ChoreCompletion) => void;
  catchUp: (chore: Chore) => void;
  handOver: (chore: Chore, toUserId: string) => void;
}

/** What members do to a turn. Each action shows its outcome, or its failure, in a toast. */
export function useTurnActions(): TurnActions {
  const { me, nameOf, today } = useHouse();
  const completing = useApiMutation(completeChore);
  const undoing = useApiMutation(undoCompletion);
  const catchingUp = useApiMutation(catchUpChore);
  const handingOver = useApiMutation(handOverChore);
  const lastTap = useRef(-Infinity);

  const undo: TurnActions['undo'] = ({ choreId, id }) =>
    undoing.mutateAsync({ params: { id: choreId, completionId: id } }).catch(toastError);

  const celebrate = ({ name: chore, assigneeId, lastCompletion }: Chore): void => {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    toast({
      message:
        assigneeId && assigneeId !== me.userId
          ? t('chores.doneNextToast', { chore, name: nameOf(assigneeId) })
          : t('chores.doneToast', { chore }),
      undo: lastCompletion ? () => undo(lastCompletion) : undefined,
    });
  };

  return {
    undo,
    finish({ id, nextDue }) {
      if (completing.isPending || performance.now() - lastTap.current < DOUBLE_TAP_MS) return;
      lastTap.current = performance.now();
      completing
        .mutateAsync({ params: { id }, body: { dueDate: nextDue } })
        .then(celebrate, toastError);
    },
    catchUp({ id, name, nextDue }) {
      catchingUp.mutateAsync({ params: { id }, body: { dueDate: nextDue } }).then((moved) => {
        toast({
          message: t('chores.caughtUp', { chore: name, date: nearDay(moved.nextDue, today) }),
        });
      }, toastError);
    },
    handOver({ id, nextDue }, toUserId) {
      handingOver
        .mutateAsync({ params: { id }, body: { dueDate: nextDue, toUserId } })
        .then(
          () => toast({ message: t('chores.handedOver', { name: nameOf(toUserId) }) }),
          toastError,
        );
    },
  };
}
