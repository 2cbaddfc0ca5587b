import { isAway, type AwaySpan } from '@evenhouse/core/chores/rotation';
import type { Chore } from '@evenhouse/core/contracts/chores';
import type { ReactElement } from 'react';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { nearDay } from '../reminders/dueText';
import { Group } from '../ui/Group';
import { Label } from '../ui/Label';
import { MemberAvatar } from '../ui/MemberAvatar';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';

interface HandOverSheetProps {
  chore: Chore;
  away: readonly AwaySpan[];
  onChoose: (userId: string) => void;
  onClose: () => void;
}

export function HandOverSheet({
  chore,
  away,
  onChoose,
  onClose,
}: HandOverSheetProps): ReactElement {
  const { activeMembers, today } = useHouse();
  const others = activeMembers.filter(({ userId }) => userId !== chore.assigneeId);

  return (
    <Sheet title={t('chores.handOverTitle')} onClose={onClose}>
      <Label tone="muted">
        {t('chores.handOverHint', { date: nearDay(chore.nextDue, today) })}
      </Label>
      <Group>
        {others.map(({ userId, displayName }) => {
          const absent = isAway(userId, chore.nextDue, away);
          const gaveIt = userId === chore.rotation[chore.currentIndex] && chore.handedToId !== null;
          return (
            <Row
              key={userId}
              leading={<MemberAvatar userId={userId} />}
              title={displayName}
              subtitle={absent ? t('chores.awayThatDay') : gaveIt ? t('chores.ownTurn') : undefined}
              disabled={absent}
              onPress={() => {
                onClose();
                onChoose(userId);
              }}
            />
          );
        })}
      </Group>
    </Sheet>
  );
}
