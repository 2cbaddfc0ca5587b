import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { space } from '../../theme';
import { Checkbox } from '../ui/Checkbox';
import { Chip, ChipRow } from '../ui/Chip';
import { Group } from '../ui/Group';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';

interface Order {
  rotation: string[];
  skipped: string[];
}

interface RotationEditorProps extends Order {
  onChange: (changes: Partial<Order>) => void;
  error?: string;
}

function toggled(userIds: string[], userId: string): string[] {
  return userIds.includes(userId) ? userIds.filter((id) => id !== userId) : [...userIds, userId];
}

function movedTo(userIds: string[], userId: string, index: number): string[] {
  const others = toggled(userIds, userId);
  return [...others.slice(0, index), userId, ...others.slice(index)];
}

/** Who is on the wheel, in what order, and who is skipped. */
export function RotationEditor({
  rotation,
  skipped,
  onChange,
  error,
}: RotationEditorProps): ReactElement {
  const { activeMembers, nameOf } = useHouse();
  const offWheel = activeMembers.map(({ userId }) => userId).filter((id) => !rotation.includes(id));

  const rowOf = (userId: string, index: number): ReactElement => {
    const name = nameOf(userId);
    const seated = index < rotation.length;
    const moveTo = (place: number): void =>
      onChange({ rotation: movedTo(rotation, userId, place) });
    const arrows = (
      <>
        <IconButton
          icon="arrow-up"
          label={t('chores.editor.moveUp', { name })}
          disabled={index === 0}
          onPress={() => moveTo(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('chores.editor.moveDown', { name })}
          disabled={index === rotation.length - 1}
          onPress={() => moveTo(index + 1)}
        />
      </>
    );
    return (
      <Row
        key={userId}
        control={
          <Checkbox
            label={t('chores.editor.include', { name })}
            value={seated}
            onChange={() => onChange({ rotation: toggled(rotation, userId) })}
          />
        }
        title={name}
        action={seated && arrows}
      />
    );
  };

  return (
    <>
      <View style={styles.order}>
        <Group label={t('chores.editor.order')}>{[...rotation, ...offWheel].map(rowOf)}</Group>
        <Notice message={error} />
      </View>
      {rotation.length > 0 && (
        <Group form label={t('chores.editor.skip')} note={t('chores.editor.skipNote')}>
          <ChipRow>
            {rotation.map((userId) => (
              <Chip
                key={userId}
                role="checkbox"
                label={nameOf(userId)}
                spokenLabel={t('chores.editor.skipSpoken', { name: nameOf(userId) })}
                selected={skipped.includes(userId)}
                onPress={() => onChange({ skipped: toggled(skipped, userId) })}
              />
            ))}
          </ChipRow>
        </Group>
      )}
    </>
  );
}

const styles = StyleSheet.create({ order: { gap: space.sm } });
