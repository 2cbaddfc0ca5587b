import { SPLIT_MODES } from '@evenhouse/core/money/split';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { space } from '../../theme';
import { Button } from '../ui/Button';
import { Group } from '../ui/Group';
import { Label } from '../ui/Label';
import { Segmented } from '../ui/Segmented';
import { DragSheet } from './DragSheet';
import {
  isTicked,
  resolveSplit,
  withRestShared,
  type SplitContext,
  type SplitDraft,
} from './splitDraft';
import { SplitRow } from './SplitRow';

export interface SplitSheetProps {
  draft: SplitDraft;
  context: SplitContext;
  onChange: (draft: SplitDraft) => void;
  onClose: () => void;
}

/** Changes apply as they are made, so closing the sheet in any way loses nothing. */
export function SplitSheet({ draft, context, onChange, onClose }: SplitSheetProps): ReactElement {
  const { activeMembers, money } = useHouse();
  const { shares, problem, entryErrors, leftMinor } = resolveSplit(draft, context);
  const restShared = withRestShared(draft, leftMinor, context);
  const everyone = activeMembers.every((member) => isTicked(draft, member));

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Label variant="title" level={2}>
          {t('expenses.fields.shares')}
        </Label>
        <Label
          role="status"
          aria-live="polite"
          variant="smallStrong"
          tone={problem ? 'danger' : 'brand'}
          numeric
        >
          {problem ??
            t('expenses.split.complete', {
              amount: money(context.amountMinor),
              count: shares.length,
            })}
        </Label>
      </View>
      <Button compact label={t('common.done')} onPress={onClose} />
    </View>
  );

  return (
    <DragSheet label={t('expenses.fields.shares')} header={header} onClose={onClose}>
      <Segmented
        hideLabel
        label={t('expenses.fields.splitMode')}
        hint={t(`expenses.split.hints.${draft.mode}`)}
        options={SPLIT_MODES.map((value) => ({ value, label: t(`expenses.split.modes.${value}`) }))}
        value={draft.mode}
        onChange={(mode) => onChange({ ...draft, mode })}
      />
      <Group>
        {context.people.map((member) => (
          <SplitRow
            key={member.userId}
            {...{ member, draft, context, onChange }}
            shareMinor={shares.find((share) => share.userId === member.userId)?.shareMinor}
            error={entryErrors[member.userId]}
          />
        ))}
      </Group>
      {draft.mode === 'equal' && (
        <Button
          compact
          variant="plain"
          label={t(everyone ? 'expenses.split.tickNobody' : 'expenses.split.tickEveryone')}
          onPress={() => onChange({ ...draft, ticked: everyone ? [] : null })}
        />
      )}
      {draft.mode === 'exact' && (
        <Button
          compact
          variant="plain"
          label={t('expenses.split.shareRest')}
          disabled={!restShared}
          onPress={() => restShared && onChange(restShared)}
        />
      )}
      {draft.mode === 'shares' && (
        <Button
          compact
          variant="plain"
          label={t('expenses.split.oneEach')}
          onPress={() => onChange({ ...draft, weights: {} })}
        />
      )}
    </DragSheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  titles: { flex: 1 },
});
