import { mayChangeExpense } from '@evenhouse/core/expenses/people';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { space, useStyles, type Theme } from '../../theme';
import { PhotoField } from '../photos/PhotoField';
import { AmountField } from '../ui/AmountField';
import { DateField } from '../ui/DateField';
import { FormFooter } from '../ui/FormFooter';
import { Group } from '../ui/Group';
import { MemberPicker } from '../ui/MemberPicker';
import { Notice } from '../ui/Notice';
import { OptionPicker } from '../ui/OptionPicker';
import { Screen } from '../ui/Screen';
import { TextField } from '../ui/TextField';
import { ToggleRow } from '../ui/ToggleRow';
import { categoryOptions, REFUND_LOOK } from './categories';
import { isTicked } from './splitDraft';
import { SplitField } from './SplitField';
import { TitleSuggestions } from './TitleSuggestions';
import type { ExpenseFormState } from './useExpenseForm';

interface ExpenseFormProps {
  form: ExpenseFormState;
  /** A new expense opens with the amount focused, and offers titles. */
  isNew: boolean;
  /** Above the fields. */
  notice?: ReactNode;
}

export function ExpenseForm({ form, isNew, notice }: ExpenseFormProps): ReactElement {
  const styles = useStyles(createStyles);
  const { house, me, members, nameOf } = useHouse();
  const titleInput = useRef<TextInput>(null);
  const [uploading, setUploading] = useState(false);
  const { values, people } = form;
  const leftOut = members.filter(
    (member) => !people.includes(member) && isTicked(values.shares, member),
  );

  return (
    <Screen
      title={t(isNew ? 'expenses.editor.newTitle' : 'expenses.editor.editTitle')}
      footer={<FormFooter form={form} disabled={uploading} />}
    >
      {notice}
      {leftOut.length > 0 && (
        <Notice tone="warning" message={t('expenses.editor.leftOut', { count: leftOut.length })} />
      )}
      <Group form>
        <AmountField
          large
          label={t('expenses.fields.amount')}
          currency={house.currency}
          autoFocus={isNew}
          selectTextOnFocus
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => titleInput.current?.focus()}
          {...form.field('amountMinor')}
          // Naming the split too clears its error, which was about the old amount.
          onChange={(amountMinor) => form.set({ amountMinor, shares: values.shares })}
        />
        <TextField
          ref={titleInput}
          label={t('expenses.fields.title')}
          placeholder={t('expenses.editor.titlePlaceholder')}
          autoComplete="off"
          enterKeyHint="done"
          {...form.field('title')}
        />
        {isNew && <TitleSuggestions typed={values.title} onPick={form.set} />}
      </Group>
      <Group
        form
        note={
          mayChangeExpense(me, values)
            ? undefined
            : t('expenses.editor.locks', { name: nameOf(values.payerId) })
        }
      >
        <View style={styles.pair}>
          <MemberPicker
            label={t(values.refund ? 'expenses.fields.receiver' : 'expenses.fields.payer')}
            members={people}
            style={styles.half}
            {...form.field('payerId')}
          />
          <DateField
            label={t('expenses.fields.date')}
            style={styles.half}
            {...form.field('date')}
          />
        </View>
        <SplitField amountText={values.amountMinor} people={people} {...form.field('shares')} />
        <OptionPicker
          label={t('expenses.fields.category')}
          options={categoryOptions()}
          {...form.field('category')}
        />
      </Group>
      <Group>
        <ToggleRow
          {...REFUND_LOOK}
          title={t('expenses.fields.refund')}
          subtitle={t('expenses.editor.refundHint')}
          {...form.field('refund')}
        />
      </Group>
      <PhotoField onBusyChange={setUploading} {...form.field('photoUrl')} />
    </Screen>
  );
}

const createStyles = ({ textScale }: Theme) =>
  StyleSheet.create({
    pair: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md, columnGap: space.sm },
    half: { flexGrow: 1, flexShrink: 1, flexBasis: 146 * textScale },
  });
