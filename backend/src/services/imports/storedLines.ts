import type { Expense } from '@evenhouse/core/contracts/expenses';
import type { Settlement } from '@evenhouse/core/contracts/settlements';
import { transferDeltas } from '@evenhouse/core/ledger/transfers';
import { expenseDeltas } from '@evenhouse/core/money/expenseEffect';
import type { Db } from '../../config/database';
import { findExpenses } from '../../models/expenses';
import { markExpensesDeleted } from '../../models/expenseWrites';
import { findSettlements, markSettlementsDeleted } from '../../models/settlements';
import type { HouseTx } from '../writeHouse';
import { inBatches } from './batches';

export type Deltas = [string, number][];

interface StoredLines {
  expenses: Expense[];
  settlements: Settlement[];
}

export async function* storedLines(
  db: Db,
  houseId: string,
  ids: string[],
): AsyncGenerator<StoredLines> {
  for await (const batch of inBatches(ids)) {
    yield {
      expenses: await findExpenses(db, houseId, batch),
      settlements: await findSettlements(db, houseId, batch),
    };
  }
}

/** The lines that deleting, or restoring, would change, and how the nets would move. */
export function effectOfMarking(
  lines: StoredLines,
  deleted: boolean,
): StoredLines & { deltas: Deltas } {
  const expenses = lines.expenses.filter((expense) => expense.deleted !== deleted);
  const settlements = lines.settlements.filter((settlement) => settlement.deleted !== deleted);
  const deltas = [
    ...(deleted ? expenseDeltas([], expenses) : expenseDeltas(expenses)),
    ...settlements.flatMap((settlement) => transferDeltas(settlement, deleted ? -1 : 1)),
  ];
  return { expenses, settlements, deltas };
}

/** Moving the nets by the answer is the caller's part. */
export async function markLinesDeleted(
  tx: HouseTx,
  ids: string[],
  deleted: boolean,
): Promise<Deltas> {
  const moves: Deltas = [];
  for await (const lines of storedLines(tx.db, tx.house.id, ids)) {
    const { expenses, settlements, deltas } = effectOfMarking(lines, deleted);
    await markExpensesDeleted(tx.db, tx.house.id, expenses, deleted, tx.now);
    await markSettlementsDeleted(tx.db, settlements, deleted);
    moves.push(...deltas);
  }
  return moves;
}
