import type { Transfer } from '@evenhouse/core/contracts/balances';
import { useHouse } from '../../hooks/useHouse';

/** The `from`, `to` and `amount` of a sentence about a transfer. */
export function useTransferWords(): (
  transfer: Transfer,
) => Record<'from' | 'to' | 'amount', string> {
  const { nameOf, money } = useHouse();
  return ({ fromUserId, toUserId, amountMinor }) => ({
    from: nameOf(fromUserId),
    to: nameOf(toUserId),
    amount: money(amountMinor),
  });
}
