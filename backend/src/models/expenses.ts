import type { Expense, ExpenseFilter } from '@evenhouse/core/contracts/expenses';
import { dayField, type Page } from '@evenhouse/core/contracts/fields';
import { foldText } from '@evenhouse/core/text/foldText';
import * as z from 'zod';
import type { Db } from '../config/database';
import { PAGE_FETCH, readCursor, toPage } from './paging';

/** An Expense, selected from `expenses e`. */
export const EXPENSE_COLUMNS = `e.id, e.house_id AS "houseId", e.client_id AS "clientId", e.title,
  e.amount_minor AS "amountMinor", e.refund, e.payer_id AS "payerId", e.date, e.category,
  e.split_mode AS "splitMode", '/api/photos/' || e.photo_id AS "photoUrl", e.bill_id AS "billId",
  e.import_id AS "importId", e.created_by AS "createdBy", e.updated_at AS "updatedAt", e.deleted,
  e.version,
  (SELECT json_agg(s) FROM (
     SELECT user_id AS "userId", share_minor AS "shareMinor", weight
     FROM expense_shares WHERE expense_id = e.id ORDER BY place
   ) s) AS shares`;

export function findExpense(db: Db, houseId: string, id: string): Promise<Expense | undefined> {
  return db.maybeOne(`SELECT ${EXPENSE_COLUMNS} FROM expenses e WHERE house_id = $1 AND id = $2`, [
    houseId,
    id,
  ]);
}

export function findExpenses(db: Db, houseId: string, ids: readonly string[]): Promise<Expense[]> {
  return db.many(
    `SELECT ${EXPENSE_COLUMNS} FROM expenses e WHERE house_id = $1 AND id = ANY ($2)`,
    [houseId, ids],
  );
}

export function findExpenseByClientId(
  db: Db,
  houseId: string,
  authorId: string,
  clientId: string,
): Promise<Expense | undefined> {
  return db.maybeOne(
    `SELECT ${EXPENSE_COLUMNS} FROM expenses e
     WHERE house_id = $1 AND created_by = $2 AND client_id = $3`,
    [houseId, authorId, clientId],
  );
}

export function readBillStanding(
  db: Db,
  billId: string,
): Promise<{ paid: boolean; split: boolean }> {
  return db.one(
    `SELECT EXISTS (SELECT FROM bills WHERE id = $1 AND paid_at IS NOT NULL) AS paid,
       EXISTS (SELECT FROM expenses WHERE bill_id = $1 AND NOT deleted) AS split`,
    [billId],
  );
}

function wordPatterns(text: string): string[] {
  const words = foldText(text).split(/\s+/);
  return words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}

/** Leaves out the filters that are not set, so that each combination keeps a plan of its own. */
function matching(houseId: string, filter: ExpenseFilter): { where: string; values: unknown[] } {
  const conditions: [sql: string, value: unknown][] = [
    ['NOT e.deleted AND e.house_id = ?', houseId],
    ['e.search_text LIKE ALL (?)', filter.q ? wordPatterns(filter.q) : undefined],
    ['e.category = ?', filter.category],
    ['e.date >= ?', filter.from],
    ['e.date <= ?', filter.to],
    ['e.payer_id = ?', filter.payerId],
    [
      `(e.payer_id = ? OR EXISTS (
         SELECT FROM expense_shares WHERE house_id = $1 AND user_id = ? AND expense_id = e.id))`,
      filter.personId,
    ],
  ];
  const set = conditions.filter(([, value]) => value !== undefined);
  return {
    where: set.map(([sql], index) => sql.replaceAll('?', () => `$${index + 1}`)).join(' AND '),
    values: set.map(([, value]) => value),
  };
}

const positionSchema = z.tuple([dayField, z.int()]);

export async function pageOfExpenses(
  db: Db,
  houseId: string,
  query: ExpenseFilter & { cursor?: string },
): Promise<Page<Expense>> {
  const { where, values } = matching(houseId, query);
  const position = readCursor(query.cursor, positionSchema) ?? ['infinity', 0];
  const rows = await db.many<Expense & { seq: number }>(
    `SELECT ${EXPENSE_COLUMNS}, e.seq FROM expenses e
     WHERE ${where} AND (e.date, e.seq) < ($${values.length + 1}, $${values.length + 2})
     ORDER BY e.date DESC, e.seq DESC LIMIT ${PAGE_FETCH}`,
    [...values, ...position],
  );
  const { items, nextCursor } = toPage(rows, ({ date, seq }) => [date, seq]);
  return { items: items.map(({ seq, ...expense }) => expense), nextCursor };
}

export function totalOfExpenses(
  db: Db,
  houseId: string,
  filter: ExpenseFilter,
): Promise<{ count: number; totalMinor: number }> {
  const { where, values } = matching(houseId, filter);
  return db.one(
    `SELECT count(*),
       coalesce(sum(CASE WHEN refund THEN -amount_minor ELSE amount_minor END), 0)::bigint
         AS "totalMinor"
     FROM expenses e WHERE ${where}`,
    values,
  );
}
