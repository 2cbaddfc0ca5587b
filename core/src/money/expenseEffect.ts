import { sumDeltas } from '../ledger/deltas';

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

function movesOf({ payerId, amountMinor, shares }: Spending, sign: number): [string, number][] {
  return [
    [payerId, sign * amountMinor],
    ...shares.map(({ userId, shareMinor }): [string, number] => [userId, -sign * shareMinor]),
  ];
}

/**
 * How each net moves when `added` enter the ledger and `removed` leave it; an edit is both.
 * People whose net ends where it was are left out.
 */
export function expenseDeltas(
  added: readonly Spending[],
  removed: readonly Spending[] = [],
): Map<string, number> {
  return sumDeltas([
    ...added.flatMap((spending) => movesOf(spending, signOf(spending))),
    ...removed.flatMap((spending) => movesOf(spending, -signOf(spending))),
  ]);
}

/** What one expense does to one person's net: above zero, they are owed more. */
export function effectOn(userId: string, spending: Spending): number {
  return expenseDeltas([spending]).get(userId) ?? 0;
}
