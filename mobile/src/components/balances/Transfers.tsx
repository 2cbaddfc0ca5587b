import type { Transfer } from '@evenhouse/core/contracts/balances';
import { isReachable, maySettle } from '@evenhouse/core/ledger/permissions';
import { isSameTransfer } from '@evenhouse/core/ledger/transfers';
import { useState, type ReactElement } from 'react';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { Button } from '../ui/Button';
import { Group } from '../ui/Group';
import { Label } from '../ui/Label';
import { Row } from '../ui/Row';
import { TransferSheet } from './TransferSheet';
import { useSettleTransfer } from './useSettleTransfer';
import { useTransferWords } from './useTransferWords';

export function Transfers({ transfers }: { transfers: Transfer[] }): ReactElement {
  const { me, memberOf } = useHouse();
  const wordsOf = useTransferWords();
  const settling = useSettleTransfer();
  // It stays open if the plan changes meanwhile: the user may be in their bank's app, paying it.
  const [opened, setOpened] = useState<Transfer | null>(null);

  const renderTransfer = (transfer: Transfer): ReactElement => {
    const words = wordsOf(transfer);
    const myTone = ({ [transfer.fromUserId]: 'danger', [transfer.toUserId]: 'brand' } as const)[
      me.userId
    ];
    const debtor = memberOf(transfer.fromUserId);
    const ifOwed = debtor && isReachable(debtor) ? 'balances.tapToRemind' : 'balances.tapToForgive';
    const markPaid = (
      <Button
        compact
        variant={myTone ? 'filled' : 'tinted'}
        label={t('balances.markPaid')}
        spokenLabel={t('balances.markPaidFor', words)}
        loading={settling.sending && isSameTransfer(settling.sending, transfer)}
        disabled={!!settling.sending}
        onPress={() => settling.markPaid(transfer)}
      />
    );
    return (
      <Row
        key={transfer.fromUserId + transfer.toUserId}
        title={t('balances.transfer', words)}
        onPress={() => setOpened(transfer)}
        action={maySettle(me, transfer) && markPaid}
      >
        <Label variant="heading" numeric tone={myTone ?? 'muted'}>
          {words.amount}
        </Label>
        {myTone && (
          <Label variant="caption" tone="muted">
            {t(myTone === 'danger' ? 'balances.tapToPay' : ifOwed)}
          </Label>
        )}
      </Row>
    );
  };

  return (
    <>
      {transfers.length === 0 ? (
        <Group>
          <Row
            icon="checkmark-done"
            title={t('balances.allSettledTitle')}
            subtitle={t('balances.allSettledMessage')}
          />
        </Group>
      ) : (
        <Group label={t('balances.transfers')}>{transfers.map(renderTransfer)}</Group>
      )}
      {opened && (
        <TransferSheet transfer={opened} settling={settling} onClose={() => setOpened(null)} />
      )}
    </>
  );
}
