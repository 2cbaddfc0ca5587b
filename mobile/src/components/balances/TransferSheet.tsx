import type { Transfer } from '@evenhouse/core/contracts/balances';
import { sendNudge } from '@evenhouse/core/contracts/settlements';
import { isReachable, mayForgive, maySettle } from '@evenhouse/core/ledger/permissions';
import type { ReactElement } from 'react';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { useAppNavigation } from '../../navigation';
import { Button } from '../ui/Button';
import { Group } from '../ui/Group';
import { Label } from '../ui/Label';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { toast, toastError } from '../ui/toast';
import { HowToPay } from './HowToPay';
import type { Settling } from './useSettleTransfer';
import { useTransferWords } from './useTransferWords';

interface TransferSheetProps {
  transfer: Transfer;
  settling: Settling;
  onClose: () => void;
}

export function TransferSheet({ transfer, settling, onClose }: TransferSheetProps): ReactElement {
  const { fromUserId, toUserId } = transfer;
  const navigation = useAppNavigation();
  const { me, memberOf } = useHouse();
  const words = useTransferWords()(transfer);
  const nudging = useApiMutation(sendNudge);
  const [debtor, owed] = [memberOf(fromUserId), memberOf(toUserId)];
  const canSettle = maySettle(me, transfer);

  const leaveFor = (go: () => void) => (): void => {
    onClose();
    go();
  };
  const nudge = (): Promise<void> =>
    nudging
      .mutateAsync({ body: { userId: fromUserId } })
      .then(() => toast({ message: t('balances.nudged') }), toastError);

  return (
    <Sheet
      title={t('balances.transfer', words)}
      onClose={onClose}
      footer={
        canSettle && (
          <Button
            label={t('balances.markPaid')}
            loading={!!settling.sending}
            onPress={() => settling.markPaid(transfer).then(onClose)}
          />
        )
      }
    >
      <HowToPay
        transfer={transfer}
        onAddDetails={leaveFor(() => navigation.navigate('PaymentDetails'))}
      />
      {canSettle && (
        <Group>
          <Row
            icon="create-outline"
            title={t('balances.payPart')}
            onPress={leaveFor(() => navigation.navigate('PaymentEditor', { fromUserId, toUserId }))}
          />
          {owed === me && debtor && isReachable(debtor) && (
            <Row
              icon="notifications-outline"
              tone="info"
              title={t('balances.nudge', { name: words.from })}
              trailing={null}
              disabled={nudging.isPending}
              onPress={nudge}
            />
          )}
          {owed && mayForgive(me, owed) && (
            <Row
              icon="heart-outline"
              tone="warning"
              title={t('balances.forgive')}
              trailing={null}
              onPress={() => settling.forgive(transfer).then(onClose)}
            />
          )}
        </Group>
      )}
      <Label variant="small" tone="muted">
        {t('balances.simplified')}
      </Label>
    </Sheet>
  );
}
