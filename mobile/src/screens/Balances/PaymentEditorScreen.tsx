import { paymentSchema } from '@evenhouse/core/contracts/settlements';
import type { ReactElement } from 'react';
import { useRecordPayment, useUndoPayment } from '../../api/settlementsApi';
import { PaymentOutcome } from '../../components/balances/PaymentOutcome';
import { AmountField } from '../../components/ui/AmountField';
import { Button } from '../../components/ui/Button';
import { DateField } from '../../components/ui/DateField';
import { Group } from '../../components/ui/Group';
import { MemberPicker } from '../../components/ui/MemberPicker';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { toast } from '../../components/ui/toast';
import { useForm } from '../../hooks/useForm';
import { useHouse } from '../../hooks/useHouse';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { t } from '../../locales';
import { useParams } from '../../navigation';

export function PaymentEditorScreen(): ReactElement {
  const between = useParams<'PaymentEditor'>();
  const { house, me, members, activeMembers, today } = useHouse();
  const recording = useRecordPayment();
  const undo = useUndoPayment();
  const someoneElse = [...activeMembers, ...members].find((member) => member !== me) ?? me;

  const form = useForm({
    initial: {
      fromUserId: between?.fromUserId ?? me.userId,
      toUserId: between?.toUserId ?? someoneElse.userId,
      amountMinor: '',
      date: today,
    },
    schema: paymentSchema,
    toInput: (values, { readAmount }) => ({
      ...values,
      amountMinor: readAmount('amountMinor', house.currency),
    }),
    onSubmit: async (payment): Promise<void> => {
      const { id } = await recording.mutateAsync(payment);
      toast({ message: t('balances.recorded'), undo: () => undo(id) });
      leave();
    },
  });
  const leave = useLeaveGuard(form.dirty);

  return (
    <Screen
      title={t('balances.payment.title')}
      footer={
        <Button
          label={t('balances.payment.save')}
          loading={form.submitting}
          onPress={form.submit}
        />
      }
    >
      <Notice message={form.error} />
      <Group form>
        <AmountField
          large
          autoFocus
          label={t('balances.amount')}
          currency={house.currency}
          onSubmitEditing={form.submit}
          {...form.field('amountMinor')}
        />
        <PaymentOutcome fromUserId={form.values.fromUserId} amountText={form.values.amountMinor} />
        <MemberPicker
          label={t('balances.payment.from')}
          members={members}
          {...form.field('fromUserId')}
        />
        <MemberPicker
          label={t('balances.payment.to')}
          members={members}
          {...form.field('toUserId')}
        />
        <DateField label={t('balances.payment.date')} {...form.field('date')} />
      </Group>
    </Screen>
  );
}
