import type { Transfer } from '@evenhouse/core/contracts/balances';
import type { Page } from '@evenhouse/core/contracts/fields';
import type { Settlement } from '@evenhouse/core/contracts/settlements';
import type { Db } from '../config/database';
import { ledgerPositionSchema, NEWEST } from './ledgerLines';
import { PAGE_FETCH, readCursor, toPage } from './paging';

const COLUMNS = `id, house_id AS "houseId", from_user_id AS "fromUserId", to_user_id AS "toUserId",
  amount_minor AS "amountMinor", date, forgiven, deleted, created_by AS "createdBy",
  created_at AS "createdAt"`;

export async function insertSettlements(
  db: Db,
  settlements: Settlement[],
  clientId: string | null = null,
): Promise<void> {
  await db.run(
    `INSERT INTO settlements (id, house_id, from_user_id, to_user_id, amount_minor, date, forgiven,
       created_by, created_at, client_id)
     SELECT *, $2 FROM json_to_recordset($1) AS s (id uuid, "houseId" uuid, "fromUserId" uuid,
       "toUserId" uuid, "amountMinor" bigint, date date, forgiven boolean, "createdBy" uuid,
       "createdAt" timestamptz)`,
    [JSON.stringify(settlements), clientId],
  );
}

export function findSettlements(db: Db, houseId: string, ids: string[]): Promise<Settlement[]> {
  return db.many(`SELECT ${COLUMNS} FROM settlements WHERE house_id = $1 AND id = ANY ($2)`, [
    houseId,
    ids,
  ]);
}

export function findSettlementByClientId(
  db: Db,
  houseId: string,
  authorId: string,
  clientId: string,
): Promise<Settlement | undefined> {
  return db.maybeOne(
    `SELECT ${COLUMNS} FROM settlements WHERE house_id = $1 AND created_by = $2 AND client_id = $3`,
    [houseId, authorId, clientId],
  );
}

/** The same transfer, recorded by hand since a given time. */
export function findTwin(
  db: Db,
  houseId: string,
  transfer: Transfer,
  since: Date,
): Promise<Settlement | undefined> {
  return db.maybeOne(
    `SELECT ${COLUMNS} FROM settlements
     WHERE house_id = $1 AND created_at >= $2 AND client_id IS NOT NULL AND NOT deleted
       AND from_user_id = $3 AND to_user_id = $4 AND amount_minor = $5 AND NOT forgiven
     ORDER BY created_at DESC LIMIT 1`,
    [houseId, since, transfer.fromUserId, transfer.toUserId, transfer.amountMinor],
  );
}

export async function pageOfSettlements(
  db: Db,
  houseId: string,
  cursor?: string,
): Promise<Page<Settlement>> {
  const rows = await db.many<Settlement & { seq: number }>(
    `SELECT ${COLUMNS}, seq FROM settlements
     WHERE house_id = $1 AND NOT deleted AND (date, seq) < ($2, $3)
     ORDER BY date DESC, seq DESC LIMIT ${PAGE_FETCH}`,
    [houseId, ...(readCursor(cursor, ledgerPositionSchema) ?? NEWEST)],
  );
  const { items, nextCursor } = toPage(rows, ({ date, seq }) => [date, seq]);
  return { items: items.map(({ seq, ...settlement }) => settlement), nextCursor };
}

export async function markSettlementsDeleted(
  db: Db,
  settlements: Settlement[],
  deleted: boolean,
): Promise<void> {
  await db.run('UPDATE settlements SET deleted = $2 WHERE id = ANY ($1)', [
    settlements.map(({ id }) => id),
    deleted,
  ]);
}

export async function purgeSettlements(db: Db, settlements: Settlement[]): Promise<void> {
  await db.run('DELETE FROM settlements WHERE id = ANY ($1)', [settlements.map(({ id }) => id)]);
}
