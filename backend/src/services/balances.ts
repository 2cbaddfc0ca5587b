import type { Balances } from '@evenhouse/core/contracts/balances';
import { planTransfers } from '@evenhouse/core/ledger/transfers';
import { found } from '../appError';
import type { Db } from '../config/database';
import { readNets } from '../models/nets';

export async function readBalances(db: Db, houseId: string, readerId?: string): Promise<Balances> {
  const { nets, plan, countedClientIds } = found(await readNets(db, houseId, readerId));
  return { nets, transfers: plan ?? planTransfers(nets), countedClientIds };
}
