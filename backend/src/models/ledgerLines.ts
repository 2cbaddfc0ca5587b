import type { Category } from '@evenhouse/core/contracts/expenses';
import { dayField } from '@evenhouse/core/contracts/fields';
import type { StatementLine } from '@evenhouse/core/contracts/statements';
import type { Spending } from '@evenhouse/core/money/expenseEffect';
import * as z from 'zod';
import type { Db } from '../config/database';
import { PAGE_FETCH } from './paging';

/** An expense, or a settlement, which moves the nets like spending on its receiver alone. */
export interface LedgerLine
  extends Spending, Pick<StatementLine, 'id' | 'kind' | 'date' | 'title'> {
  category: Category | null;
}

type StoredLine = LedgerLine & Pick<StatementLine, 'receiverId'> & { seq: number };

export const ledgerPositionSchema = z.tuple([dayField, z.int()]);
export type LedgerPosition = z.infer<typeof ledgerPositionSchema>;
export const NEWEST: LedgerPosition = ['infinity', 0];

const COLUMNS = `l.id, l.seq, l.kind, l.date, l.title, l.category, l.amount_minor AS "amountMinor",
  l.payer_id AS "payerId", l.receiver_id AS "receiverId", l.kind = 'refund' AS refund,
  CASE WHEN l.receiver_id IS NULL THEN (
    SELECT json_agg(json_build_object('userId', user_id, 'shareMinor', share_minor))
    FROM expense_shares WHERE expense_id = l.id
  ) ELSE json_build_array(json_build_object('userId', l.receiver_id, 'shareMinor', l.amount_minor))
  END AS shares`;

/** The whole ledger, oldest first, a part at a time so that a long one never fills the memory. */
export async function* walkLedger(db: Db, houseId: string): AsyncGenerator<StoredLine[]> {
  let position: LedgerPosition = ['-infinity', 0];
  for (;;) {
    const lines: StoredLine[] = await db.many(
      `SELECT ${COLUMNS} FROM ledger_lines l
       WHERE house_id = $1 AND NOT deleted AND (date, seq) > ($2, $3)
       ORDER BY date, seq LIMIT 1000`,
      [houseId, ...position],
    );
    const last = lines.at(-1);
    if (!last) return;
    yield lines;
    position = [last.date, last.seq];
  }
}

/** Each line carries the member's present net, read in the same snapshot. */
export function linesOfMember(
  db: Db,
  houseId: string,
  userId: string,
  before: LedgerPosition,
): Promise<(StoredLine & { netMinor: number })[]> {
  return db.many(
    `SELECT ${COLUMNS},
       (SELECT net_minor FROM memberships WHERE house_id = $1 AND user_id = $2) AS "netMinor"
     FROM ledger_lines l
     WHERE house_id = $1 AND NOT deleted AND (date, seq) < ($3, $4)
       AND ($2 IN (payer_id, receiver_id)
         OR $2 = ANY (SELECT user_id FROM expense_shares WHERE expense_id = l.id))
     ORDER BY date DESC, seq DESC LIMIT ${PAGE_FETCH}`,
    [houseId, userId, ...before],
  );
}
