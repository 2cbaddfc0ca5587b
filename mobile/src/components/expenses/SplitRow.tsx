import type { Member } from '@evenhouse/core/contracts/member';
import { MAX_WEIGHT } from '@evenhouse/core/money/limits';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { space, useTheme } from '../../theme';
import { AmountField } from '../ui/AmountField';
import { CheckMark } from '../ui/Checkbox';
import { IconButton } from '../ui/IconButton';
import { Label } from '../ui/Label';
import { MemberAvatar } from '../ui/MemberAvatar';
import { Row } from '../ui/Row';
import { TextField } from '../ui/TextField';
import { textRoom } from '../ui/textRoom';
import { isTicked, weightText, type SplitContext, type SplitDraft } from './splitDraft';

const AVATAR_SIZE = 32;
/** The same in every mode, so that the sheet keeps its height when the mode changes. */
const ROW_HEIGHT = 62;

interface WeightStepperProps {
  name: string;
  value: string;
  onChange: (text: string) => void;
}

function WeightStepper({ name, value, onChange }: WeightStepperProps): ReactElement {
  const width = (value.length > 3 ? 72 : 48) * useTheme().textScale;
  const weight = Math.max(0, Math.trunc(Number(value)) || 0);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        tone="brand"
        label={t('expenses.split.fewer', { name })}
        disabled={weight === 0}
        onPress={() => onChange(String(weight - 1))}
      />
      <TextField
        hideLabel
        selectTextOnFocus
        label={t('expenses.split.weightOf', { name })}
        inputMode="numeric"
        value={value}
        onChange={onChange}
        style={{ width }}
        inputStyle={styles.weightText}
      />
      <IconButton
        icon="add"
        tone="brand"
        label={t('expenses.split.more', { name })}
        disabled={weight >= MAX_WEIGHT}
        onPress={() => onChange(String(weight + 1))}
      />
    </View>
  );
}

interface SplitRowProps {
  member: Member;
  draft: SplitDraft;
  context: SplitContext;
  shareMinor?: number;
  error?: string;
  onChange: (draft: SplitDraft) => void;
}

/** One person in the split sheet: a tick, an amount or a number of shares, and what it comes to. */
export function SplitRow({
  member,
  draft,
  context,
  shareMinor,
  error,
  onChange,
}: SplitRowProps): ReactElement {
  const { money, nameOf } = useHouse();
  const { userId } = member;
  const name = nameOf(userId);
  const share = shareMinor === undefined ? undefined : money(shareMinor);
  const { textScale, type } = useTheme();
  // Room for the whole amount, so that the row keeps its shape while the shares change.
  const nameRoom =
    Math.max(
      textRoom(name, type.strong.fontSize),
      textRoom(money(context.amountMinor), type.caption.fontSize),
    ) * textScale;
  const avatar = <MemberAvatar userId={userId} size={AVATAR_SIZE} />;

  if (draft.mode === 'equal') {
    const checked = isTicked(draft, member);
    const toggled = context.people.filter(
      (person) => isTicked(draft, person) !== (person === member),
    );
    return (
      <View style={styles.ticking}>
        <Row
          role="checkbox"
          checked={checked}
          title={name}
          value={share}
          leading={avatar}
          trailing={<CheckMark checked={checked} />}
          onPress={() => onChange({ ...draft, ticked: toggled.map((person) => person.userId) })}
        />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <View style={[styles.person, { flexBasis: AVATAR_SIZE + space.md + nameRoom }]}>
        {avatar}
        <View style={styles.name}>
          <Label variant="strong">{name}</Label>
          {draft.mode === 'shares' && (
            <Label variant="small" tone="muted" numeric>
              {share ?? '–'}
            </Label>
          )}
        </View>
      </View>
      {draft.mode === 'exact' ? (
        <AmountField
          hideLabel
          selectTextOnFocus
          label={t('expenses.split.amountOf', { name })}
          currency={context.currency}
          value={draft.amounts[userId] ?? ''}
          onChange={(text) => onChange({ ...draft, amounts: { ...draft.amounts, [userId]: text } })}
          style={[styles.amount, { width: (context.amountMinor < 1e6 ? 124 : 200) * textScale }]}
        />
      ) : (
        <WeightStepper
          name={name}
          value={weightText(draft, member)}
          onChange={(text) => onChange({ ...draft, weights: { ...draft.weights, [userId]: text } })}
        />
      )}
      {error ? (
        <Label role="alert" variant="small" tone="danger" style={styles.error}>
          {error}
        </Label>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  ticking: { minHeight: ROW_HEIGHT, justifyContent: 'center' },
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingVertical: 6,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    flexGrow: 1,
    flexShrink: 1,
  },
  name: { flex: 1 },
  amount: { maxWidth: '100%' },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  weightText: { paddingHorizontal: 0, textAlign: 'center', fontWeight: '600' },
  error: { width: '100%' },
});
