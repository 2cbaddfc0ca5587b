/** What an expense needs in order to move balances. Amounts are positive, also in a refund. */
export interface Spending {
  amountMinor: number;
  payerId: string;
  refund: boolean;
  shares: readonly { userId: string; shareMinor: number }[];
}

/** A refund is split like any expense and then negated, so a full one cancels to the cent. */
export function signOf(spending: Pick<Spending, 'refund'>): 1 | -1 {
  return spending.refund ? -1 : 1;
}

/**
 * How each net moves when `added` enter the ledger and `removed` leave it; an edit is both.
 * People whose net ends where it was are left out.
 */
export function expenseDeltas(
  added: readonly Spending[],
  removed: readonly Spending[] = [],
): Map<string, number> {
  const deltas = new Map<string, number>();
  const move = (userId: string, minor: number): void => {
    const delta = (deltas.get(userId) ?? 0) + minor;
    if (delta === 0) deltas.delete(userId);
    else deltas.set(userId, delta);
  };
  const apply = (spending: Spending, sign: number): void => {
    move(spending.payerId, sign * spending.amountMinor);
    for (const share of spending.shares) move(share.userId, -sign * share.shareMinor);
  };
  for (const spending of added) apply(spending, signOf(spending));
  for (const spending of removed) apply(spending, -signOf(spending));
  return deltas;
}

/** What one expense does to one person's net: above zero, they are owed more. */
export function effectOn(userId: string, spending: Spending): number {
  return expenseDeltas([spending]).get(userId) ?? 0;
}
