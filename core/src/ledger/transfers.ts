import type { Net, Transfer } from '../contracts/balances';

/**
 * Matches the largest debtor with the largest creditor until everyone is settled.
 * `nets` come in membership order, which breaks ties.
 */
export function planTransfers(nets: readonly Net[]): Transfer[] {
  const open = nets.map((net) => ({ ...net }));
  const transfers: Transfer[] = [];
  while (open.some((net) => net.netMinor < 0) && open.some((net) => net.netMinor > 0)) {
    const debtor = open.reduce((most, net) => (net.netMinor < most.netMinor ? net : most));
    const creditor = open.reduce((most, net) => (net.netMinor > most.netMinor ? net : most));
    const amountMinor = Math.min(-debtor.netMinor, creditor.netMinor);
    transfers.push({ fromUserId: debtor.userId, toUserId: creditor.userId, amountMinor });
    debtor.netMinor += amountMinor;
    creditor.netMinor -= amountMinor;
  }
  return transfers;
}

export function isSameTransfer(one: Transfer, other: Transfer): boolean {
  return (
    one.fromUserId === other.fromUserId &&
    one.toUserId === other.toUserId &&
    one.amountMinor === other.amountMinor
  );
}

/** What paying a transfer adds to the two nets; `-1` takes it back. */
export function transferDeltas(
  { fromUserId, toUserId, amountMinor }: Transfer,
  direction: 1 | -1 = 1,
): [string, number][] {
  return [
    [fromUserId, direction * amountMinor],
    [toUserId, -direction * amountMinor],
  ];
}

export function netOf(nets: readonly Net[], userId: string): number {
  return nets.find((net) => net.userId === userId)?.netMinor ?? 0;
}
