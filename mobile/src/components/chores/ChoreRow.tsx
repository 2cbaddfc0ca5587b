import { isOverdue } from '@evenhouse/core/chores/order';
import type { Chore } from '@evenhouse/core/contracts/chores';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { radius, space, useStyles, type Theme } from '../../theme';
import { dueText } from '../reminders/dueText';
import { Button } from '../ui/Button';
import { Label } from '../ui/Label';
import { Row } from '../ui/Row';
import { AssigneeAvatar } from './AssigneeAvatar';

interface ChoreRowProps {
  chore: Chore;
  /** It is the one on the wheel. */
  selected: boolean;
  onSelect: () => void;
  onDone: () => void;
}

export function ChoreRow({ chore, selected, onSelect, onDone }: ChoreRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const { me, nameOf, today } = useHouse();
  const { name, assigneeId, active, nextDue } = chore;
  const mine = assigneeId === me.userId;
  const who = mine ? t('common.you') : assigneeId ? nameOf(assigneeId) : t('chores.unassigned');

  const done = (
    <Button
      compact
      variant={mine && nextDue <= today ? 'filled' : 'tinted'}
      label={t('chores.done')}
      spokenLabel={t('chores.doneSpoken', { chore: name })}
      onPress={onDone}
    />
  );

  return (
    <View>
      <Row
        leading={<AssigneeAvatar userId={assigneeId} />}
        title={name}
        onPress={onSelect}
        action={active && done}
      >
        <Label variant="small" tone="muted">
          {`${who} · `}
          <Label variant="small" tone={isOverdue(chore, today) ? 'danger' : 'muted'}>
            {active ? dueText(nextDue, today) : t('chores.paused')}
          </Label>
        </Label>
      </Row>
      {selected && <View style={styles.marker} />}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    marker: {
      position: 'absolute',
      left: -space.xs,
      top: space.lg,
      bottom: space.lg,
      width: space.sm,
      borderRadius: radius.pill,
      backgroundColor: colors.primary,
    },
  });
