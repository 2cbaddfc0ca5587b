import { nextTerms } from '@evenhouse/core/bills/series';
import type { Bill } from '@evenhouse/core/contracts/bills';
import type { ReactElement } from 'react';
import { ShareList } from '../../components/bills/ShareList';
import { usePaymentForm } from '../../components/bills/usePaymentForm';
import { WithBill } from '../../components/bills/WithBill';
import { SplitField } from '../../components/expenses/SplitField';
import { AmountField } from '../../components/ui/AmountField';
import { FormFooter } from '../../components/ui/FormFooter';
import { Group } from '../../components/ui/Group';
import { MemberPicker } from '../../components/ui/MemberPicker';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ToggleRow } from '../../components/ui/ToggleRow';
import { useHouse } from '../../hooks/useHouse';
import { formatDay, t } from '../../locales';
import { useParams } from '../../navigation';

function BillPayment({ bill }: { bill: Bill }): ReactElement {
  const { house, activeMembers } = useHouse();
  const { form, splitOnly, peopleChanged, shares } = usePaymentForm(bill);
  const next = nextTerms(bill);
  const action = t(splitOnly ? 'bills.splitNow' : 'bills.markPaid');

  return (
    <Screen title={action} eyebrow={bill.name} footer={<FormFooter form={form} label={action} />}>
      {peopleChanged && form.values.split && (
        <Notice tone="warning" message={t('errors.bill_people_changed')} />
      )}
      {!splitOnly && (
        <>
          <Group
            form
            note={
              next
                ? t('bills.payment.nextBill', { date: formatDay(next.dueDate, 'long') })
                : undefined
            }
          >
            <AmountField
              large
              label={t('bills.payment.amount')}
              currency={house.currency}
              {...form.field('amountMinor')}
            />
            <MemberPicker label={t('bills.payment.paidBy')} {...form.field('paidBy')} />
          </Group>
          <Group>
            <ToggleRow
              icon="people-outline"
              title={t('bills.splitNow')}
              subtitle={t(
                form.values.split ? 'bills.payment.splitHint' : 'bills.payment.laterHint',
              )}
              {...form.field('split')}
            />
          </Group>
        </>
      )}
      {form.values.split && (
        <>
          <Group form note={next ? t('bills.payment.splitNote') : undefined}>
            <SplitField
              amountText={form.values.amountMinor}
              people={activeMembers}
              {...form.field('ownSplit')}
            />
          </Group>
          <ShareList shares={shares} />
        </>
      )}
    </Screen>
  );
}

export function BillPaymentScreen(): ReactElement {
  const { billId } = useParams<'BillPayment'>();
  return <WithBill id={billId}>{(bill) => <BillPayment bill={bill} />}</WithBill>;
}
