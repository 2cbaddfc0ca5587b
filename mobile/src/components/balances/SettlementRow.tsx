import type { Settlement } from '@evenhouse/core/contracts/settlements';
import { maySettle } from '@evenhouse/core/ledger/permissions';
import type { ReactElement } from 'react';
import { useRecordPayment, useUndoPayment } from '../../api/settlementsApi';
import { useHouse } from '../../hooks/useHouse';
import { formatDay, t } from '../../locales';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { toast, toastError } from '../ui/toast';
import { useTransferWords } from './useTransferWords';

export function SettlementRow({ settlement }: { settlement: Settlement }): ReactElement {
  const { me } = useHouse();
  const undoPayment = useUndoPayment();
  const recording = useRecordPayment();
  const words = useTransferWords()(settlement);
  const what = t(settlement.forgiven ? 'balances.forgave' : 'balances.paid', words);

  const undo = async (): Promise<void> => {
    if (!(await undoPayment(settlement.id))) return;
    toast({ message: t('balances.undone'), undo: () => recording.mutateAsync(settlement) });
  };

  return (
    <Row
      icon={settlement.forgiven ? 'heart-outline' : 'swap-horizontal'}
      tone={settlement.forgiven ? 'warning' : 'info'}
      title={what}
      subtitle={`${words.amount} · ${formatDay(settlement.date)}`}
      action={
        maySettle(me, settlement) && (
          <IconButton
            icon="arrow-undo-outline"
            tone="neutral"
            label={t('balances.undoFor', { what, ...words })}
            onPress={() => undo().catch(toastError)}
          />
        )
      }
    />
  );
}
