import {
  deleteBill,
  restoreBill,
  undoBillPayment,
  type Bill,
} from '@evenhouse/core/contracts/bills';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useFormerMemberConfirm } from '../../hooks/useFormerMemberConfirm';
import { t } from '../../locales';
import { toast } from '../ui/toast';

/** Each rejects when the server refuses it. */
interface BillActions {
  undoPayment: () => Promise<void>;
  remove: () => Promise<void>;
  restore: () => Promise<unknown>;
}

export function useBillActions({ id, name }: Bill): BillActions {
  const guarded = useFormerMemberConfirm();
  const undoing = useApiMutation(undoBillPayment);
  const deleting = useApiMutation(deleteBill);
  const restoring = useApiMutation(restoreBill);
  const params = { id };
  const restore = (): Promise<Bill> => restoring.mutateAsync({ params });

  return {
    restore,
    async undoPayment() {
      const undone = await guarded((query) => undoing.mutateAsync({ params, query }));
      if (undone) toast({ message: t('bills.payment.undone', { bill: name }) });
    },
    async remove() {
      await deleting.mutateAsync({ params });
      toast({ message: t('bills.detail.deleted', { bill: name }), undo: restore });
    },
  };
}
