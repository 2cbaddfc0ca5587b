import { mayUndoPayment } from '@evenhouse/core/bills/series';
import { payBill, splitBill, type Bill } from '@evenhouse/core/contracts/bills';
import type { Share } from '@evenhouse/core/money/split';
import { useState } from 'react';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useForm, type Form } from '../../hooks/useForm';
import { useHouse } from '../../hooks/useHouse';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { t } from '../../locales';
import { toast } from '../ui/toast';
import { useBillActions } from './useBillActions';
import { useBillSplit, type SplitValues } from './useBillSplit';

interface PaymentForm {
  form: Form<SplitValues & { paidBy: string; split: boolean }>;
  /** The bill was already paid when the form opened, so only its split is left to do. */
  splitOnly: boolean;
  peopleChanged: boolean;
  shares: Share[];
}

export function usePaymentForm(bill: Bill): PaymentForm {
  const { house, me } = useHouse();
  const [splitOnly] = useState(bill.paidAt !== null);
  const split = useBillSplit(bill);
  const { undoPayment } = useBillActions(bill);
  const paying = useApiMutation(payBill);
  const splitting = useApiMutation(splitBill);
  const params = { id: bill.id };

  const form: PaymentForm['form'] = useForm({
    initial: { ...split.initial, paidBy: bill.paidBy ?? me.userId, split: true as boolean },
    schema: payBill.body,
    toInput: (values, tools) =>
      values.split
        ? { ...values, ...split.read(values, tools) }
        : {
            paidBy: values.paidBy,
            split: false,
            amountMinor: tools.readAmount('amountMinor', house.currency),
          },
    onSubmit: async (payment, values) => {
      // A split that was neither changed nor up for review is left to the server, which checks it.
      const reviewed = split.peopleChanged || values.ownSplit !== split.initial.ownSplit;
      const body = { ...payment, ownSplit: reviewed ? payment.ownSplit : undefined };
      const paid = await (splitOnly ? splitting : paying).mutateAsync({ params, body });
      leave();
      toast({
        message: t(paid.expenseId ? 'bills.payment.paidAndSplit' : 'bills.payment.paid', {
          bill: paid.name,
        }),
        undo: !splitOnly && mayUndoPayment(me, paid) ? undoPayment : undefined,
      });
    },
  });
  const leave = useLeaveGuard(form.dirty);

  return {
    form,
    splitOnly,
    peopleChanged: split.peopleChanged,
    shares: split.preview(form.values),
  };
}
