import type { ResponseOf } from '@evenhouse/core/contracts/endpoint';
import type { previewImportUndo } from '@evenhouse/core/contracts/imports';
import { sumDeltas } from '@evenhouse/core/ledger/deltas';
import { found } from '../../appError';
import type { Db } from '../../config/database';
import { purgeExpenses } from '../../models/expenseWrites';
import { findImportContents, markImportUndone, type ImportContents } from '../../models/imports';
import { purgeSettlements } from '../../models/settlements';
import { readBalances } from '../balances';
import { moveNets } from '../nets';
import type { HouseTx } from '../writeHouse';
import { announceImport } from './announceImport';
import { effectOfMarking, markLinesDeleted, storedLines, type Deltas } from './storedLines';

async function undoDeltas(db: Db, houseId: string, contents: ImportContents): Promise<Deltas> {
  const deltas: Deltas = [];
  for await (const lines of storedLines(db, houseId, contents.addedLineIds))
    deltas.push(...effectOfMarking(lines, true).deltas);
  for await (const lines of storedLines(db, houseId, contents.removedLineIds))
    deltas.push(...effectOfMarking(lines, false).deltas);
  return deltas;
}

export async function previewUndo(
  db: Db,
  houseId: string,
  id: string,
): Promise<ResponseOf<typeof previewImportUndo>> {
  const moves = sumDeltas(
    await undoDeltas(db, houseId, found(await findImportContents(db, houseId, id))),
  );
  const { nets } = await readBalances(db, houseId);
  return {
    nets: nets.map(({ userId, netMinor }) => ({
      userId,
      beforeMinor: netMinor,
      afterMinor: netMinor + (moves.get(userId) ?? 0),
    })),
  };
}

export async function takeBackImport(
  tx: HouseTx,
  id: string,
  confirmation: { confirmFormerMember?: boolean },
): Promise<void> {
  const { db, house } = tx;
  const contents = found(await findImportContents(db, house.id, id));
  if (contents.undone) return;
  await moveNets(tx, await undoDeltas(db, house.id, contents), confirmation);
  for await (const { expenses, settlements } of storedLines(db, house.id, contents.addedLineIds)) {
    await purgeExpenses(db, house.id, expenses);
    await purgeSettlements(db, settlements);
  }
  await markLinesDeleted(tx, contents.removedLineIds, false);
  await markImportUndone(db, house.id, id);
  await announceImport(tx, 'deleted', id, contents.addedCount);
}
