import type { Member } from '@evenhouse/core/contracts/member';
import { parseAmount } from '@evenhouse/core/money/parseAmount';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useHouse } from '../../hooks/useHouse';
import { currentLocale, t } from '../../locales';
import { Icon } from '../ui/Icon';
import { PickerField } from '../ui/PickerField';
import { toastError } from '../ui/toast';
import { resolveSplit, type SplitDraft } from './splitDraft';
import type { SplitSheetProps } from './SplitSheet';

interface SheetModule {
  SplitSheet: ComponentType<SplitSheetProps>;
}

// The sheet brings the gesture and animation libraries. This one import keeps them off first load.
const loadSheet = (): Promise<SheetModule> => import('./SplitSheet');

interface SplitFieldProps {
  value: SplitDraft;
  onChange: (draft: SplitDraft) => void;
  error?: string;
  /** The form's amount, as typed. */
  amountText: string;
  /** Who can take part, in membership order. */
  people: readonly Member[];
}

/** Sums a split up in a line and opens the sheet that changes it. Read it with `resolveSplit`. */
export function SplitField({
  value,
  onChange,
  error,
  amountText,
  people,
}: SplitFieldProps): ReactElement {
  const {
    house: { currency },
    me,
    money,
  } = useHouse();
  const [open, setOpen] = useState<SheetModule | null>(null);

  const amount = parseAmount(amountText, { currency, locale: currentLocale() });
  const context = { amountMinor: amount.ok ? amount.minor : 0, currency, people };
  const { input, shares, problem } = resolveSplit(value, context);
  const mine = shares.find((share) => share.userId === me.userId);
  const outcome = mine
    ? t('expenses.split.yourShare', { amount: money(mine.shareMinor) })
    : t('expenses.split.notYours');

  return (
    <>
      <PickerField
        label={t('expenses.fields.shares')}
        text={t(`expenses.split.summaries.${value.mode}`, { count: input.shares.length })}
        leading={<Icon name="people-outline" size={18} tone="brand" />}
        hint={amount.ok ? outcome : undefined}
        error={error ?? problem}
        onPress={() => loadSheet().then(setOpen, toastError)}
      />
      {open && (
        <open.SplitSheet
          draft={value}
          context={context}
          onChange={onChange}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}
