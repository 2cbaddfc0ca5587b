import { randomUUID } from 'node:crypto';
import type { Transfer } from '@evenhouse/core/contracts/balances';
import type { Member } from '@evenhouse/core/contracts/member';
import type { NewSettlement, Settlement } from '@evenhouse/core/contracts/settlements';
import { mayForgive, maySettle } from '@evenhouse/core/ledger/permissions';
import { isSameTransfer, netOf, transferDeltas } from '@evenhouse/core/ledger/transfers';
import { AppError, found } from '../appError';
import {
  findSettlementByClientId,
  findSettlements,
  findTwin,
  insertSettlements,
  markSettlementsDeleted,
} from '../models/settlements';
import { readBalances } from './balances';
import { recordHistory } from './history';
import { moveNets } from './nets';
import type { HouseTx } from './writeHouse';

// Last month's rent has the same two people and the same amount, and is no twin of this month's.
const TWIN_WINDOW_MS = 24 * 60 * 60 * 1000;

export function newSettlement(
  tx: HouseTx,
  values: Transfer & Pick<Settlement, 'date' | 'forgiven'>,
  id: string = randomUUID(),
): Settlement {
  return {
    ...values,
    id,
    houseId: tx.house.id,
    deleted: false,
    createdBy: tx.actor.userId,
    createdAt: tx.now.toISOString(),
  };
}

function party(tx: HouseTx, transfer: Transfer, field: 'fromUserId' | 'toUserId'): Member {
  const member = tx.members.find(({ userId }) => userId === transfer[field]);
  if (!member) throw new AppError(400, 'not_a_member').onField(field);
  return member;
}

async function checkForgiving(tx: HouseTx, owed: Member, transfer: Transfer): Promise<void> {
  if (!mayForgive(tx.actor, owed)) throw new AppError(403, 'forgive_not_yours');
  const { nets } = await readBalances(tx.db, tx.house.id);
  if (
    transfer.amountMinor >
    Math.min(netOf(nets, transfer.toUserId), -netOf(nets, transfer.fromUserId))
  ) {
    throw new AppError(409, 'forgive_too_much').onField('amountMinor');
  }
}

async function planWithout(tx: HouseTx, transfer: Transfer): Promise<Transfer[]> {
  const { transfers } = await readBalances(tx.db, tx.house.id);
  const rest = transfers.filter((planned) => !isSameTransfer(planned, transfer));
  if (rest.length < transfers.length) return rest;
  const twin = await findTwin(
    tx.db,
    tx.house.id,
    transfer,
    new Date(tx.now.getTime() - TWIN_WINDOW_MS),
  );
  throw twin
    ? new AppError(409, 'already_recorded', { twin })
    : new AppError(409, 'balances_changed');
}

async function announce(
  tx: HouseTx,
  action: 'added' | 'deleted',
  settlement: Settlement,
): Promise<void> {
  const { id, fromUserId, toUserId, amountMinor, date, forgiven } = settlement;
  const transfer = { fromUserId, toUserId, amountMinor };
  await recordHistory(tx, {
    subject: 'settlement',
    subjectId: id,
    action,
    values: { ...transfer, date, forgiven },
  });
  const addedKind = forgiven ? 'settlement_forgiven' : 'settlement_recorded';
  tx.notify({
    kind: action === 'added' ? addedKind : 'settlement_undone',
    category: 'expense',
    to: [fromUserId, toUserId],
    key: `settlement:${id}:${action}`,
    subject: { type: 'balances' },
    params: transfer,
  });
  tx.changed('settlements');
}

export async function recordSettlement(
  tx: HouseTx,
  { clientId, suggested, ...values }: NewSettlement,
): Promise<Settlement> {
  const first = await findSettlementByClientId(tx.db, tx.house.id, tx.actor.userId, clientId);
  if (first) return first;
  party(tx, values, 'fromUserId');
  const receiver = party(tx, values, 'toUserId');
  if (!maySettle(tx.actor, values)) throw new AppError(403, 'settlement_not_yours');
  const remainingPlan = suggested ? await planWithout(tx, values) : undefined;
  if (values.forgiven) await checkForgiving(tx, receiver, values);

  const settlement = newSettlement(tx, values);
  await insertSettlements(tx.db, [settlement], clientId);
  await moveNets(tx, transferDeltas(settlement), { confirmFormerMember: true, remainingPlan });
  await announce(tx, 'added', settlement);
  return settlement;
}

/** Undoing twice changes the balances once. */
export async function takeBackSettlement(
  tx: HouseTx,
  id: string,
  confirmation: { confirmFormerMember?: boolean },
): Promise<void> {
  const settlement = found((await findSettlements(tx.db, tx.house.id, [id]))[0]);
  if (!maySettle(tx.actor, settlement)) throw new AppError(403, 'settlement_not_yours');
  if (settlement.deleted) return;
  await moveNets(tx, transferDeltas(settlement, -1), confirmation);
  await markSettlementsDeleted(tx.db, [settlement], true);
  await announce(tx, 'deleted', settlement);
}
