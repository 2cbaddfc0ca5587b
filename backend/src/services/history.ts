import { insertHistory, type HistoryEvent } from '../models/history';
import type { HouseTx } from './writeHouse';

/** Notes in the house's history what the actor has just done to the ledger. */
export async function recordHistory(tx: HouseTx, event: HistoryEvent): Promise<void> {
  await insertHistory(tx.db, tx.house.id, tx.actor.userId, tx.now, event);
  tx.changed('history');
}
