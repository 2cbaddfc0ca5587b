import type { Expense } from '@evenhouse/core/contracts/expenses';
import type { ImportOptions, LedgerImport } from '@evenhouse/core/contracts/imports';
import type { Settlement } from '@evenhouse/core/contracts/settlements';
import { expenseDeltas } from '@evenhouse/core/money/expenseEffect';
import { divideByWeight } from '@evenhouse/core/money/split';
import { AppError } from '../../appError';
import { insertExpenses } from '../../models/expenseWrites';
import {
  findImportByClientId,
  insertImport,
  insertImportedRows,
  markRowsRemoved,
  rememberColumn,
} from '../../models/imports';
import type { LedgerLine } from '../../models/ledgerLines';
import { insertSettlements } from '../../models/settlements';
import { firstVersion } from '../expenses';
import { addNameOnlyMember } from '../nameOnlyMembers';
import { moveNets } from '../nets';
import { newSettlement } from '../settlements';
import type { HouseTx } from '../writeHouse';
import { announceImport } from './announceImport';
import { inBatches } from './batches';
import type { ConvertedRow } from './convertRows';
import { planImport, type ImportPlan } from './planImport';
import type { LedgerFile } from './readLedgerFile';
import { markLinesDeleted, type Deltas } from './storedLines';

/** Nothing is left out, guessed or removed unless the admin has said so. */
function requireDecisions(plan: ImportPlan, options: ImportOptions): void {
  const [unreadable] = plan.unreadable;
  const undecided = plan.otherCurrencies.find(
    ({ currency }) => !new Map(options.rates).has(currency),
  );
  if (
    plan.dateQuestion &&
    !plan.dateQuestion.readings.some(({ order }) => order === options.dateOrder)
  ) {
    throw new AppError(400, 'import_needs_date_order', { text: plan.dateQuestion.text });
  }
  if (unreadable && !options.skipUnreadable)
    throw new AppError(400, 'import_has_unreadable', { line: unreadable.line });
  if (undecided) throw new AppError(400, 'import_needs_rate', { currency: undecided.currency });
  if (plan.vanished.length > 0 && options.removeVanished === undefined)
    throw new AppError(409, 'import_has_vanished');
}

/** Adds the people that the house lacks. Maps each id of the plan to the real one, in membership order. */
async function seatPeople(tx: HouseTx, plan: ImportPlan): Promise<Map<string, string>> {
  const seats = new Map(tx.members.map(({ userId }) => [userId, userId]));
  const isInvolved = (userId: string): boolean =>
    plan.newRows.some(({ lines }) =>
      lines.some(
        (line) => line.payerId === userId || line.shares.some((share) => share.userId === userId),
      ),
    );
  for (const { name, key, match, userId } of plan.columns) {
    if (match === 'former' && !isInvolved(userId)) continue;
    const seat =
      seats.get(userId) ??
      (await addNameOnlyMember(tx, name, match === 'new' ? 'active' : 'left')).userId;
    seats.set(userId, seat);
    await rememberColumn(tx.db, tx.house.id, key, seat);
  }
  return seats;
}

function seated(line: LedgerLine, seats: Map<string, string>): LedgerLine {
  const shares = [...seats].flatMap(([planned, userId]) => {
    const share = line.shares.find((each) => each.userId === planned);
    return share ? [{ userId, shareMinor: share.shareMinor }] : [];
  });
  return { ...line, payerId: seats.get(line.payerId) ?? '', shares };
}

function toExpense(tx: HouseTx, line: LedgerLine, importId: string): Expense {
  const { id, date, amountMinor, payerId, refund, shares } = line;
  const equalParts = divideByWeight(
    amountMinor,
    shares.map(() => 1),
  );
  const isEqual = shares.every(({ shareMinor }, index) => shareMinor === equalParts[index]);
  const values = {
    date,
    amountMinor,
    payerId,
    refund,
    title: line.title ?? '',
    category: line.category ?? 'other',
    photoUrl: null,
  };
  const split = {
    splitMode: isEqual ? 'equal' : 'exact',
    shares: shares.map((share) => ({ ...share, weight: null })),
  } as const;
  return { ...firstVersion(tx, { ...values, ...split }, { importId }), id };
}

function toSettlement(
  tx: HouseTx,
  { id, kind, date, amountMinor, payerId, shares }: LedgerLine,
): Settlement {
  return newSettlement(
    tx,
    {
      fromUserId: payerId,
      toUserId: shares[0]?.userId ?? '',
      amountMinor,
      date,
      forgiven: kind === 'forgiven',
    },
    id,
  );
}

async function storeRows(
  tx: HouseTx,
  importId: string,
  rows: ConvertedRow[],
  seats: Map<string, string>,
): Promise<Deltas> {
  const lines = rows.flatMap((row) => row.lines.map((line) => seated(line, seats)));
  const expenses = lines
    .filter(({ title }) => title !== null)
    .map((line) => toExpense(tx, line, importId));
  const settlements = lines
    .filter(({ title }) => title === null)
    .map((line) => toSettlement(tx, line));
  await insertExpenses(tx.db, tx.house.id, expenses);
  await insertSettlements(tx.db, settlements);
  await insertImportedRows(
    tx.db,
    tx.house.id,
    importId,
    rows.map((row) => ({ sourceKey: row.sourceKey, lineIds: row.lines.map(({ id }) => id) })),
  );
  return [...expenseDeltas(lines)];
}

export async function runImport(
  tx: HouseTx,
  file: LedgerFile,
  { clientId, ...options }: ImportOptions & { clientId: string },
): Promise<LedgerImport> {
  const first = await findImportByClientId(tx.db, tx.house.id, tx.actor.userId, clientId);
  if (first) return first;
  const plan = await planImport(tx, file, options);
  requireDecisions(plan, options);

  const seats = await seatPeople(tx, plan);
  const vanished = options.removeVanished ? plan.vanished : [];
  const removedLineIds = vanished.flatMap(({ lines }) => lines.map(({ id }) => id));
  const total = plan.newRows.length;
  const record = await insertImport(tx.db, tx.house.id, {
    clientId,
    addedCount: total,
    removedCount: vanished.length,
    removedLineIds,
    createdBy: tx.actor.userId,
    createdAt: tx.now.toISOString(),
  });
  await markRowsRemoved(
    tx.db,
    tx.house.id,
    record.id,
    vanished.map(({ rowId }) => rowId),
  );
  const deltas = await markLinesDeleted(tx, removedLineIds, true);

  let done = 0;
  for await (const rows of inBatches(plan.newRows)) {
    deltas.push(...(await storeRows(tx, record.id, rows, seats)));
    done += rows.length;
    tx.app.realtime.importProgress(tx.actor.userId, { clientId, done, total });
  }
  // The admin has matched each former member in the preview.
  await moveNets(tx, deltas, { confirmFormerMember: true });
  if (total + vanished.length > 0) await announceImport(tx, 'added', record.id, total);
  return record;
}
