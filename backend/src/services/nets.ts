import type { Transfer } from '@evenhouse/core/contracts/balances';
import { sumDeltas } from '@evenhouse/core/ledger/deltas';
import { AppError } from '../appError';
import { addToNets } from '../models/nets';
import type { HouseTx } from './writeHouse';

interface MoveOptions {
  /** The actor has seen the warning that a former member's balance moves. */
  confirmFormerMember?: boolean;
  /** What is left of the plan whose transfer this is. Any other move makes a new plan. */
  remainingPlan?: Transfer[];
}

/** The only way nets change. Takes `[userId, amount]` pairs, which may repeat a person. */
export async function moveNets(
  tx: HouseTx,
  deltas: Iterable<readonly [string, number]>,
  { confirmFormerMember = false, remainingPlan = [] }: MoveOptions = {},
): Promise<void> {
  const moves = sumDeltas(deltas);
  if (moves.size === 0) return;
  if (![...moves.values()].every(Number.isSafeInteger)) throw new AppError(400, 'net_too_large');
  if ([...moves.values()].reduce((sum, delta) => sum + BigInt(delta), 0n) !== 0n) {
    throw new Error('A change to the nets must sum to zero');
  }
  const formerMoves = tx.members
    .filter(({ userId, status }) => status !== 'active' && moves.has(userId))
    .map(({ userId }) => ({ userId, deltaMinor: moves.get(userId) }));
  if (formerMoves.length > 0 && !confirmFormerMember) {
    throw new AppError(409, 'former_member_net', { moves: formerMoves });
  }
  await addToNets(tx.db, tx.house.id, [...moves], remainingPlan.length > 0 ? remainingPlan : null);
  tx.changed('balances');
}
