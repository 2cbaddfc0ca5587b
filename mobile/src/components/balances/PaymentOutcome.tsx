import { getBalances, type Transfer } from '@evenhouse/core/contracts/balances';
import { netOf } from '@evenhouse/core/ledger/transfers';
import { parseAmount } from '@evenhouse/core/money/parseAmount';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useHouse } from '../../hooks/useHouse';
import { currentLocale, t } from '../../locales';
import { Notice } from '../ui/Notice';
import { standingOf } from './netText';

interface PaymentOutcomeProps extends Pick<Transfer, 'fromUserId'> {
  amountText: string;
}

/** Where the sender will stand, so that a slipped digit or swapped names show before saving. */
export function PaymentOutcome({
  fromUserId,
  amountText,
}: PaymentOutcomeProps): ReactElement | null {
  const { house, money, nameOf } = useHouse();
  const nets = useApiQuery(getBalances).data?.nets;
  const typed = parseAmount(amountText, { currency: house.currency, locale: currentLocale() });
  if (!nets || !typed.ok) return null;

  const netMinor = netOf(nets, fromUserId) + typed.minor;
  const words = { name: nameOf(fromUserId), amount: money(Math.abs(netMinor)) };
  return (
    <Notice
      tone={netMinor > 0 ? 'warning' : 'info'}
      message={t(`balances.payment.outcome.${standingOf(netMinor)}`, words)}
    />
  );
}
