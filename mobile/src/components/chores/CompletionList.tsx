import type { NamedCompletion } from '@evenhouse/core/contracts/chores';
import { daysBetween } from '@evenhouse/core/dates/days';
import { todayIn } from '@evenhouse/core/dates/today';
import type { ReactElement, ReactNode } from 'react';
import { useChores, useCompletions } from '../../api/choresApi';
import { useHouse } from '../../hooks/useHouse';
import { formatDay, formatMonth, t } from '../../locales';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Label } from '../ui/Label';
import { MemberAvatar } from '../ui/MemberAvatar';
import { Row } from '../ui/Row';
import { ScreenList } from '../ui/ScreenList';
import { useTurnActions } from './useTurnActions';

/** Who did what, for one chore or the whole house. Each chore's latest turn can be undone. */
export function CompletionList({
  choreId,
  header,
}: {
  choreId?: string;
  header?: ReactNode;
}): ReactElement {
  const { house, nameOf } = useHouse();
  const completions = useCompletions(choreId);
  const chores = useChores().data?.items ?? [];
  const { undo } = useTurnActions();
  const dayOf = ({ doneAt }: NamedCompletion): string => todayIn(house.timeZone, new Date(doneAt));

  const rowOf = (completion: NamedCompletion): ReactElement => {
    const { userId, assigneeId, choreName } = completion;
    const daysLate = daysBetween(completion.dueDate, dayOf(completion));
    const timing =
      daysLate > 0 ? t('chores.history.late', { count: daysLate }) : t('chores.history.onTime');
    const doneBy =
      assigneeId && assigneeId !== userId
        ? t('chores.history.doneFor', { name: nameOf(userId), assignee: nameOf(assigneeId) })
        : t('chores.history.doneBy', { name: nameOf(userId) });
    const undoButton = chores.some((chore) => chore.lastCompletion?.id === completion.id) && (
      <Button
        compact
        variant="plain"
        label={t('common.undo')}
        spokenLabel={t('chores.undoSpoken', { chore: choreName })}
        onPress={() => undo(completion)}
      />
    );
    return (
      <Row
        leading={<MemberAvatar userId={userId} />}
        title={choreId ? doneBy : choreName}
        subtitle={choreId ? undefined : doneBy}
        action={undoButton}
      >
        <Label variant="small" tone="muted">
          {`${formatDay(dayOf(completion), 'weekday')} · ${timing}`}
        </Label>
      </Row>
    );
  };

  return (
    <ScreenList
      query={completions}
      items={completions.items}
      keyOf={(completion) => completion.id}
      sectionOf={(completion) => formatMonth(dayOf(completion))}
      renderItem={rowOf}
      header={header}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          title={t('chores.history.emptyTitle')}
          message={t('chores.history.emptyMessage')}
        />
      }
    />
  );
}
