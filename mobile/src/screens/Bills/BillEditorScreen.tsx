import { MAX_REMIND_DAYS, RECURRENCES, type Bill } from '@evenhouse/core/contracts/bills';
import { useState, type ReactElement } from 'react';
import { reminderText } from '../../components/bills/billText';
import { useBillForm } from '../../components/bills/useBillForm';
import { WithBill } from '../../components/bills/WithBill';
import { categoryOptions } from '../../components/expenses/categories';
import { SplitField } from '../../components/expenses/SplitField';
import { PhotoField } from '../../components/photos/PhotoField';
import { AmountField } from '../../components/ui/AmountField';
import { DateField } from '../../components/ui/DateField';
import { FormFooter } from '../../components/ui/FormFooter';
import { Group } from '../../components/ui/Group';
import { Notice } from '../../components/ui/Notice';
import { OptionPicker } from '../../components/ui/OptionPicker';
import { Screen } from '../../components/ui/Screen';
import { TextField } from '../../components/ui/TextField';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { useParams } from '../../navigation';

function BillEditor({ bill }: { bill?: Bill }): ReactElement {
  const { house, activeMembers } = useHouse();
  const { form, peopleChanged } = useBillForm(bill);
  const [uploading, setUploading] = useState(false);

  return (
    <Screen
      title={t(bill ? 'bills.editor.editTitle' : 'bills.editor.newTitle')}
      footer={<FormFooter form={form} disabled={uploading} />}
    >
      <Group form>
        <TextField label={t('bills.editor.name')} autoFocus={!bill} {...form.field('name')} />
        <AmountField
          large
          label={t('bills.editor.amount')}
          hint={t('bills.editor.amountHint')}
          currency={house.currency}
          {...form.field('amountMinor')}
        />
      </Group>
      <Group form label={t('bills.editor.schedule')}>
        <DateField label={t('bills.editor.dueDate')} {...form.field('dueDate')} />
        <OptionPicker
          label={t('bills.editor.recurrence')}
          options={RECURRENCES.map((value) => ({ value, label: t(`bills.recurrences.${value}`) }))}
          {...form.field('recurrence')}
        />
        <OptionPicker
          label={t('bills.editor.reminder')}
          hint={t('bills.editor.reminderHint')}
          options={Array.from({ length: MAX_REMIND_DAYS + 1 }, (_, value) => ({
            value,
            label: reminderText(value),
          }))}
          {...form.field('remindDaysBefore')}
        />
      </Group>
      <Group
        form
        label={t('bills.editor.whenSplit')}
        note={form.values.recurrence === 'none' ? undefined : t('bills.editor.whenSplitNote')}
      >
        <OptionPicker
          label={t('bills.editor.category')}
          options={categoryOptions()}
          {...form.field('category')}
        />
        {peopleChanged && <Notice tone="warning" message={t('errors.bill_people_changed')} />}
        <SplitField
          amountText={form.values.amountMinor}
          people={activeMembers}
          {...form.field('ownSplit')}
        />
      </Group>
      <PhotoField onBusyChange={setUploading} {...form.field('photoUrl')} />
    </Screen>
  );
}

export function BillEditorScreen(): ReactElement {
  const billId = useParams<'BillEditor'>()?.billId;
  if (!billId) return <BillEditor />;
  return <WithBill id={billId}>{(bill) => <BillEditor bill={bill} />}</WithBill>;
}
