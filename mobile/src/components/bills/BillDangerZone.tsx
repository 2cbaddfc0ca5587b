import { mayUndoPayment } from '@evenhouse/core/bills/series';
import type { Bill } from '@evenhouse/core/contracts/bills';
import type { ReactElement } from 'react';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { useAppNavigation } from '../../navigation';
import { confirm } from '../ui/confirm';
import { Group } from '../ui/Group';
import { Row } from '../ui/Row';
import { toastError } from '../ui/toast';
import { useBillActions } from './useBillActions';

/** Deletes an unpaid bill, or undoes the payment of a paid one. */
export function BillDangerZone({ bill }: { bill: Bill }): ReactElement | null {
  const navigation = useAppNavigation();
  const { me } = useHouse();
  const { remove, undoPayment } = useBillActions(bill);

  if (!bill.paidAt) {
    const deleteAndLeave = (): Promise<void> =>
      remove().then(() => navigation.popTo('Home', { screen: 'Bills' }), toastError);
    return (
      <Group
        tone="danger"
        note={bill.recurrence === 'none' ? undefined : t('bills.detail.deleteNote')}
      >
        <Row
          destructive
          icon="trash-outline"
          title={t('bills.detail.delete')}
          onPress={deleteAndLeave}
        />
      </Group>
    );
  }
  if (!mayUndoPayment(me, bill)) return null;

  const askToUndo = async (): Promise<void> => {
    const confirmed = await confirm({
      title: t('bills.payment.undoTitle'),
      message: t('bills.payment.undoMessage'),
      confirmLabel: t('bills.payment.undo'),
      destructive: true,
    });
    if (confirmed) await undoPayment().catch(toastError);
  };
  return (
    <Group tone="danger">
      <Row
        destructive
        icon="arrow-undo-outline"
        title={t('bills.payment.undo')}
        onPress={askToUndo}
      />
    </Group>
  );
}
