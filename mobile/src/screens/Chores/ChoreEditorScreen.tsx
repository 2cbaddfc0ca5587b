import { reseat } from '@evenhouse/core/chores/rotation';
import { FREQUENCIES } from '@evenhouse/core/chores/schedule';
import type { Chore } from '@evenhouse/core/contracts/chores';
import type { ReactElement } from 'react';
import { RotationEditor } from '../../components/chores/RotationEditor';
import { useChoreForm } from '../../components/chores/useChoreForm';
import { WithChore } from '../../components/chores/WithChore';
import { DateField } from '../../components/ui/DateField';
import { FormFooter } from '../../components/ui/FormFooter';
import { Group } from '../../components/ui/Group';
import { MemberPicker } from '../../components/ui/MemberPicker';
import { OptionPicker } from '../../components/ui/OptionPicker';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { TextField } from '../../components/ui/TextField';
import { ToggleRow } from '../../components/ui/ToggleRow';
import { useHouse } from '../../hooks/useHouse';
import { formatDay, t } from '../../locales';
import { useParams } from '../../navigation';

function ChoreEditor({ chore, suggestion }: { chore?: Chore; suggestion?: string }): ReactElement {
  const { activeMembers } = useHouse();
  const { form, askToDelete } = useChoreForm(chore, suggestion);
  const { rotation, skipped, active, turnUserId } = form.values;
  const takingTurns = activeMembers.filter(
    ({ userId }) => rotation.includes(userId) && !skipped.includes(userId),
  );

  return (
    <Screen
      title={t(chore ? 'chores.editor.editTitle' : 'chores.editor.newTitle')}
      footer={<FormFooter form={form} />}
    >
      <Group form>
        <TextField
          label={t('chores.editor.name')}
          autoFocus={!chore && !suggestion}
          {...form.field('name')}
        />
        <TextField
          multiline
          label={t('chores.editor.description')}
          hint={t('chores.editor.descriptionHint')}
          {...form.field('description')}
        />
      </Group>
      <Group form label={t('chores.editor.schedule')}>
        <OptionPicker
          label={t('chores.editor.frequency')}
          options={FREQUENCIES.map((value) => ({ value, label: t(`chores.frequencies.${value}`) }))}
          {...form.field('frequency')}
        />
        <DateField
          label={t('chores.editor.startDate')}
          hint={
            chore
              ? t('chores.editor.restartHint', { date: formatDay(chore.nextDue) })
              : t('chores.editor.startHint')
          }
          {...form.field('startDate')}
        />
      </Group>
      <RotationEditor
        rotation={rotation}
        skipped={skipped}
        onChange={form.set}
        error={form.errors.rotation ?? form.errors.skipped}
      />
      {chore && takingTurns.length > 1 && (
        <Group form>
          <MemberPicker
            label={t('chores.editor.whoseTurn')}
            members={takingTurns}
            value={turnUserId ?? rotation[reseat(chore, rotation, skipped).currentIndex] ?? null}
            onChange={(userId) => form.set({ turnUserId: userId })}
          />
        </Group>
      )}
      {chore && (
        <>
          <Group>
            <ToggleRow
              icon="pause-outline"
              tone="warning"
              title={t('chores.editor.pause')}
              subtitle={t('chores.editor.pauseHint')}
              value={!active}
              onChange={(paused) => form.set({ active: !paused })}
            />
          </Group>
          <Group tone="danger">
            <Row
              destructive
              icon="trash-outline"
              title={t('chores.editor.delete')}
              onPress={() => askToDelete(chore)}
            />
          </Group>
        </>
      )}
    </Screen>
  );
}

export function ChoreEditorScreen(): ReactElement {
  const { choreId, suggestion } = useParams<'ChoreEditor'>() ?? {};
  if (!choreId) return <ChoreEditor suggestion={suggestion} />;
  return <WithChore id={choreId}>{(chore) => <ChoreEditor chore={chore} />}</WithChore>;
}
