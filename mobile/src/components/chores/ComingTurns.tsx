import { planTurns } from '@evenhouse/core/chores/schedule';
import type { Chore } from '@evenhouse/core/contracts/chores';
import type { ReactElement } from 'react';
import { useAwaySpans } from '../../api/choresApi';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { dueText } from '../reminders/dueText';
import { Group } from '../ui/Group';
import { Row } from '../ui/Row';
import { AssigneeAvatar } from './AssigneeAvatar';

const FEWEST_TURNS = 3;

/** One round of the wheel, so that everyone finds their next date. */
export function ComingTurns({ chore }: { chore: Chore }): ReactElement {
  const { nameOf, today } = useHouse();
  const count = Math.max(chore.rotation.length - chore.skipped.length, FEWEST_TURNS);
  return (
    <Group label={t('chores.comingTurns')}>
      {planTurns(chore, useAwaySpans(), count).map(({ dueDate, assigneeId }) => (
        <Row
          key={dueDate}
          leading={<AssigneeAvatar userId={assigneeId} />}
          title={assigneeId ? nameOf(assigneeId) : t('chores.unassigned')}
          subtitle={dueText(dueDate, today)}
        />
      ))}
    </Group>
  );
}
