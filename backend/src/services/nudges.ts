import { isReachable } from '@evenhouse/core/ledger/permissions';
import { addDays } from 'date-fns/addDays';
import { AppError } from '../appError';
import { countHit } from '../models/rateLimits';
import { readBalances } from './balances';
import type { HouseTx } from './writeHouse';

export async function nudge(tx: HouseTx, debtorId: string): Promise<void> {
  const { transfers } = await readBalances(tx.db, tx.house.id);
  const owed = transfers.find(
    ({ fromUserId, toUserId }) => fromUserId === debtorId && toUserId === tx.actor.userId,
  );
  if (!owed) throw new AppError(409, 'nudge_not_owed');
  if (!tx.members.some((member) => member.userId === debtorId && isReachable(member))) {
    throw new AppError(409, 'nudge_no_account');
  }
  const key = `nudge:${tx.house.id}:${tx.actor.userId}:${debtorId}:${tx.today}`;
  if ((await countHit(tx.db, key, tx.now, addDays(tx.now, 2))) > 1)
    throw new AppError(429, 'nudge_already_sent');
  tx.notify({
    kind: 'nudge',
    category: 'expense',
    to: [debtorId],
    key,
    subject: { type: 'balances' },
    params: { amountMinor: owed.amountMinor },
  });
}
