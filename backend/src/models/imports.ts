import type { Page } from '@evenhouse/core/contracts/fields';
import type { LedgerImport } from '@evenhouse/core/contracts/imports';
import * as z from 'zod';
import type { Db } from '../config/database';
import { PAGE_FETCH, readCursor, toPage } from './paging';

const COLUMNS = `id, added_count AS "addedCount", removed_count AS "removedCount",
  created_by AS "createdBy", created_at AS "createdAt"`;

export interface ImportedRow {
  id: number;
  sourceKey: string;
  lineIds: string[];
}

export interface ImportContents {
  addedCount: number;
  undone: boolean;
  addedLineIds: string[];
  removedLineIds: string[];
}

export function insertImport(
  db: Db,
  houseId: string,
  values: Omit<LedgerImport, 'id'> & { clientId: string; removedLineIds: string[] },
): Promise<LedgerImport> {
  return db.one(
    `INSERT INTO imports
       (house_id, client_id, added_count, removed_count, removed_line_ids, created_by, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING ${COLUMNS}`,
    [
      houseId,
      values.clientId,
      values.addedCount,
      values.removedCount,
      values.removedLineIds,
      values.createdBy,
      values.createdAt,
    ],
  );
}

export function findImportByClientId(
  db: Db,
  houseId: string,
  authorId: string,
  clientId: string,
): Promise<LedgerImport | undefined> {
  return db.maybeOne(
    `SELECT ${COLUMNS} FROM imports WHERE house_id = $1 AND created_by = $2 AND client_id = $3`,
    [houseId, authorId, clientId],
  );
}

export function findImportContents(
  db: Db,
  houseId: string,
  id: string,
): Promise<ImportContents | undefined> {
  return db.maybeOne(
    `SELECT added_count AS "addedCount", undone, to_json(removed_line_ids) AS "removedLineIds",
       to_json(ARRAY(SELECT unnest(line_ids) FROM import_rows WHERE house_id = $1 AND import_id = $2))
         AS "addedLineIds"
     FROM imports WHERE house_id = $1 AND id = $2`,
    [houseId, id],
  );
}

export async function pageOfImports(
  db: Db,
  houseId: string,
  cursor?: string,
): Promise<Page<LedgerImport>> {
  const rows = await db.many<LedgerImport & { seq: number }>(
    `SELECT ${COLUMNS}, seq FROM imports
     WHERE house_id = $1 AND NOT undone AND added_count + removed_count > 0 AND seq < $2
     ORDER BY seq DESC LIMIT ${PAGE_FETCH}`,
    [houseId, readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER],
  );
  const { items, nextCursor } = toPage(rows, ({ seq }) => seq);
  return { items: items.map(({ seq, ...ledgerImport }) => ledgerImport), nextCursor };
}

export async function markImportUndone(db: Db, houseId: string, id: string): Promise<void> {
  await db.run(
    `WITH forgotten AS (DELETE FROM import_rows WHERE house_id = $1 AND import_id = $2),
     returned AS (
       UPDATE import_rows SET removed_by_import_id = NULL
       WHERE house_id = $1 AND removed_by_import_id = $2
     )
     UPDATE imports SET undone = true, removed_line_ids = '{}' WHERE id = $2`,
    [houseId, id],
  );
}

export function importedRows(db: Db, houseId: string): Promise<ImportedRow[]> {
  return db.many(
    `SELECT id, source_key AS "sourceKey", to_json(line_ids) AS "lineIds" FROM import_rows
     WHERE house_id = $1 AND removed_by_import_id IS NULL ORDER BY id`,
    [houseId],
  );
}

export async function insertImportedRows(
  db: Db,
  houseId: string,
  importId: string,
  rows: Omit<ImportedRow, 'id'>[],
): Promise<void> {
  await db.run(
    `INSERT INTO import_rows (house_id, import_id, source_key, line_ids)
     SELECT $1, $2, * FROM json_to_recordset($3) AS r ("sourceKey" text, "lineIds" uuid[])`,
    [houseId, importId, JSON.stringify(rows)],
  );
}

export async function markRowsRemoved(
  db: Db,
  houseId: string,
  importId: string,
  rowIds: number[],
): Promise<void> {
  await db.run(
    'UPDATE import_rows SET removed_by_import_id = $2 WHERE house_id = $1 AND id = ANY ($3)',
    [houseId, importId, rowIds],
  );
}

export async function rememberedColumns(db: Db, houseId: string): Promise<Map<string, string>> {
  const rows = await db.many<{ key: string; userId: string }>(
    'SELECT name_key AS key, user_id AS "userId" FROM import_columns WHERE house_id = $1',
    [houseId],
  );
  return new Map(rows.map(({ key, userId }) => [key, userId]));
}

export async function rememberColumn(
  db: Db,
  houseId: string,
  key: string,
  userId: string,
): Promise<void> {
  await db.run(
    `INSERT INTO import_columns (house_id, name_key, user_id) VALUES ($1, $2, $3)
     ON CONFLICT (house_id, name_key) DO UPDATE SET user_id = $3`,
    [houseId, key, userId],
  );
}
