import { isOverdue } from '@evenhouse/core/chores/order';
import { mayHandOver } from '@evenhouse/core/chores/rotation';
import { catchUp } from '@evenhouse/core/chores/schedule';
import type { Chore } from '@evenhouse/core/contracts/chores';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAwaySpans } from '../../api/choresApi';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { useAppNavigation } from '../../navigation';
import { space } from '../../theme';
import { nearDay } from '../reminders/dueText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Label } from '../ui/Label';
import { ChoreWheel } from './ChoreWheel';
import { HandOverSheet } from './HandOverSheet';
import { TurnSummary } from './TurnSummary';
import type { TurnActions } from './useTurnActions';
import { WheelHub } from './WheelHub';

/** The selected chore: its wheel, whose turn it is, and what can be done about that. */
export function WheelCard({
  chore,
  actions,
}: {
  chore: Chore;
  actions: TurnActions;
}): ReactElement {
  const navigation = useAppNavigation();
  const { me, isAdmin, activeMembers, today } = useHouse();
  const away = useAwaySpans();
  const [handingOver, setHandingOver] = useState(false);
  const params = { choreId: chore.id };

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Label variant="heading" level={2}>
            {chore.name}
          </Label>
          <Label variant="small" tone="muted" numberOfLines={2}>
            {[t(`chores.frequencies.${chore.frequency}`), chore.description]
              .filter(Boolean)
              .join(' · ')}
          </Label>
        </View>
        {isAdmin && (
          <IconButton
            icon="create-outline"
            variant="tinted"
            label={t('chores.editor.editTitle')}
            onPress={() => navigation.navigate('ChoreEditor', params)}
          />
        )}
      </View>

      <ChoreWheel key={[chore.id, ...chore.rotation].join()} chore={chore} away={away}>
        <WheelHub chore={chore} onDone={() => actions.finish(chore)} />
      </ChoreWheel>
      <TurnSummary chore={chore} away={away} />

      {isOverdue(chore, today) && (
        <Button
          compact
          variant="tinted"
          tone="warning"
          icon="play-forward-outline"
          label={t('chores.catchUp', { date: nearDay(catchUp(chore, away, today).nextDue, today) })}
          onPress={() => actions.catchUp(chore)}
          style={styles.catchUp}
        />
      )}
      <View style={styles.actions}>
        {chore.active && activeMembers.length > 1 && mayHandOver(me, chore) && (
          <Button
            compact
            variant="plain"
            icon="swap-horizontal"
            label={t('chores.handOver')}
            onPress={() => setHandingOver(true)}
          />
        )}
        <Button
          compact
          variant="plain"
          icon="time-outline"
          label={t('chores.details')}
          onPress={() => navigation.navigate('ChoreDetail', params)}
        />
      </View>

      {handingOver && (
        <HandOverSheet
          chore={chore}
          away={away}
          onChoose={(userId) => actions.handOver(chore, userId)}
          onClose={() => setHandingOver(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Clips the corners of the turning wheel, which would otherwise widen the page.
  card: { gap: space.md, paddingBottom: space.xs, overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  titles: { flex: 1 },
  catchUp: { alignSelf: 'center', marginVertical: -space.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: -space.sm,
    marginHorizontal: -space.md,
  },
});
