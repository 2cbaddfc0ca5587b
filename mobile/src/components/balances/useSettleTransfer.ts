import type { Transfer } from '@evenhouse/core/contracts/balances';
import { ApiError } from '../../api/client';
import { twinOf, useRecordPayment, useUndoPayment, type Payment } from '../../api/settlementsApi';
import { useHouse } from '../../hooks/useHouse';
import { formatTime, t } from '../../locales';
import { confirm } from '../ui/confirm';
import { toast, toastError } from '../ui/toast';
import { useTransferWords } from './useTransferWords';

export interface Settling {
  /** The transfer that is on its way to the server. */
  sending?: Transfer;
  markPaid: (transfer: Transfer) => Promise<void>;
  forgive: (transfer: Transfer) => Promise<void>;
}

export function useSettleTransfer(): Settling {
  const { nameOf } = useHouse();
  const words = useTransferWords();
  const recording = useRecordPayment();
  const undo = useUndoPayment();

  async function record(payment: Payment): Promise<void> {
    try {
      const { id, forgiven } = await recording.mutateAsync(payment);
      toast({
        message: t(forgiven ? 'balances.forgiven' : 'balances.recorded'),
        undo: () => undo(id),
      });
    } catch (error) {
      const twin = twinOf(error);
      if (twin)
        return toast({
          message: t('balances.alreadyRecorded', {
            name: nameOf(twin.createdBy),
            time: formatTime(twin.createdAt),
          }),
        });
      if (!(error instanceof ApiError) || error.code !== 'balances_changed' || payment.forgiven)
        return toastError(error);
      const anyway = await confirm({
        title: t('balances.changedTitle'),
        message: t('balances.changedMessage', words(payment)),
        confirmLabel: t('balances.recordAnyway'),
      });
      if (anyway) await record({ ...payment, suggested: false });
    }
  }

  return {
    sending: recording.isPending ? recording.variables : undefined,
    markPaid: (transfer) => record({ ...transfer, suggested: true }),
    forgive: async (transfer) => {
      const sure = await confirm({
        title: t('balances.forgiveTitle', words(transfer)),
        message: t('balances.forgiveMessage', words(transfer)),
        confirmLabel: t('balances.forgiveConfirm'),
      });
      if (sure) await record({ ...transfer, suggested: true, forgiven: true });
    },
  };
}
