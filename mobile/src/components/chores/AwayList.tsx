import { createAbsence, deleteAbsence, type Absence } from '@evenhouse/core/contracts/absences';
import type { ReactElement } from 'react';
import { newClientId } from '../../api/client';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { nearDay } from '../reminders/dueText';
import { Badge } from '../ui/Badge';
import { Group } from '../ui/Group';
import { IconButton } from '../ui/IconButton';
import { MemberAvatar } from '../ui/MemberAvatar';
import { Row } from '../ui/Row';
import { toast, toastError } from '../ui/toast';

export function AwayList({ absences }: { absences: Absence[] }): ReactElement {
  const { me, isAdmin, nameOf, today } = useHouse();
  const creating = useApiMutation(createAbsence);
  const deleting = useApiMutation(deleteAbsence);
  const planned = absences.filter(({ lastDay }) => lastDay >= today);

  const cancel = ({ id, ...span }: Absence): void => {
    const undo = (): Promise<Absence> =>
      creating.mutateAsync({ body: { ...span, clientId: newClientId() } });
    deleting
      .mutateAsync({ params: { id } })
      .then(() => toast({ message: t('chores.away.cancelled'), undo }), toastError);
  };

  const rowOf = (absence: Absence): ReactElement => {
    const name = nameOf(absence.userId);
    const first = nearDay(absence.firstDay, today);
    const last = nearDay(absence.lastDay, today);
    const span = first === last ? first : t('chores.away.span', { first, last });
    const cancelButton = (isAdmin || absence.userId === me.userId) && (
      <IconButton
        icon="trash-outline"
        tone="danger"
        label={t('chores.away.cancelSpoken', { name, span })}
        onPress={() => cancel(absence)}
      />
    );
    return (
      <Row
        key={absence.id}
        leading={<MemberAvatar userId={absence.userId} />}
        title={name}
        subtitle={span}
        action={cancelButton}
      >
        {absence.firstDay <= today && (
          <Badge tone="info" icon="airplane" label={t('chores.away.now')} />
        )}
      </Row>
    );
  };

  return (
    <Group label={t('chores.away.planned')}>
      {planned.length > 0 ? (
        planned.map(rowOf)
      ) : (
        <Row icon="home-outline" title={t('chores.away.emptyTitle')} />
      )}
    </Group>
  );
}
