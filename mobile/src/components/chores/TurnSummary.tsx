import { isOverdue } from '@evenhouse/core/chores/order';
import type { AwaySpan } from '@evenhouse/core/chores/rotation';
import { planTurns } from '@evenhouse/core/chores/schedule';
import type { Chore } from '@evenhouse/core/contracts/chores';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { space } from '../../theme';
import { dueText, nearDay } from '../reminders/dueText';
import { Badge } from '../ui/Badge';
import { Label } from '../ui/Label';

/** What the wheel shows, in words. It is announced when the turn changes. */
export function TurnSummary({
  chore,
  away,
}: {
  chore: Chore;
  away: readonly AwaySpan[];
}): ReactElement {
  const { me, nameOf, today } = useHouse();
  const { active, assigneeId, nextDue } = chore;
  const mine = active && assigneeId === me.userId;

  const headline = (): string => {
    if (!active) return t('chores.paused');
    if (assigneeId === null) return t('chores.unassigned');
    return mine ? t('chores.yourTurn') : t('chores.turnOf', { name: nameOf(assigneeId) });
  };

  const footnote = (): string | null => {
    if (!active) return t('chores.pausedHint');
    if (assigneeId === null) return t('chores.unassignedHint');
    const giverId = chore.handedToId && chore.rotation[chore.currentIndex];
    if (giverId) return t('chores.standingIn', { name: nameOf(giverId) });
    const [, next] = planTurns(chore, away, 2);
    if (!next?.assigneeId) return null;
    const words = { name: nameOf(next.assigneeId), date: nearDay(next.dueDate, today) };
    return t(next.assigneeId === me.userId ? 'chores.thenYou' : 'chores.thenOther', words);
  };

  const dueTone = isOverdue(chore, today) ? 'danger' : nextDue === today ? 'warning' : 'neutral';
  return (
    <View aria-live="polite" style={styles.summary}>
      <View style={styles.headline}>
        <Label
          variant="heading"
          tone={mine ? 'info' : undefined}
          align="center"
          style={styles.name}
        >
          {headline()}
        </Label>
        {active && (
          <View>
            <Badge label={dueText(nextDue, today)} tone={dueTone} />
          </View>
        )}
      </View>
      <Label variant="small" tone="muted" align="center">
        {footnote()}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
  },
  name: { flexShrink: 1 },
});
