import type { Expense } from '@evenhouse/core/contracts/expenses';
import { signOf } from '@evenhouse/core/money/expenseEffect';
import { foldText } from '@evenhouse/core/text/foldText';
import type { Db } from '../config/database';

// Every statement here takes the house as $1 and JSON rows as $2, however many there are, and
// moves the monthly totals along with them.

/** `counts` is 1 for a version that enters the totals and -1 for one that leaves them. */
function toRow(expense: Expense, counts: 1 | -1): object {
  return {
    ...expense,
    searchText: foldText(expense.title),
    photoId: expense.photoUrl?.split('/').at(-1),
    sign: expense.deleted ? 0 : counts * signOf(expense),
  };
}

const WITH_ROWS_AND_TOTALS = `
  WITH given AS (
    SELECT * FROM jsonb_to_recordset($2) AS e (id uuid, "clientId" uuid, title text,
      "searchText" text, "amountMinor" bigint, refund boolean, "payerId" uuid, date date,
      category text, "splitMode" text, "photoId" uuid, "billId" uuid, "importId" uuid,
      "createdBy" uuid, "updatedAt" timestamptz, deleted boolean, version integer, shares jsonb,
      sign integer)
  ), given_shares AS (
    SELECT e.id, e.version, e.date, e.sign, s.*
    FROM given e, ROWS FROM (
      jsonb_to_recordset(e.shares) AS ("userId" uuid, "shareMinor" bigint, weight integer)
    ) WITH ORDINALITY AS s (user_id, share_minor, weight, place)
  ), category_totals AS (
    INSERT INTO monthly_category_totals AS t (house_id, month, category, total_minor)
    SELECT $1::uuid, date_trunc('month', date::timestamp), category, sum(sign * "amountMinor")
    FROM given GROUP BY 2, 3
    ON CONFLICT (house_id, month, category)
      DO UPDATE SET total_minor = t.total_minor + excluded.total_minor
  ), member_totals AS (
    INSERT INTO monthly_member_totals AS t (house_id, month, user_id, share_minor)
    SELECT $1, date_trunc('month', date::timestamp), user_id, sum(sign * share_minor)
    FROM given_shares GROUP BY 2, 3
    ON CONFLICT (house_id, month, user_id)
      DO UPDATE SET share_minor = t.share_minor + excluded.share_minor
  )`;

const INSERT_SHARES = `
  INSERT INTO expense_shares (expense_id, place, house_id, user_id, share_minor, weight)
  SELECT id, place, $1, user_id, share_minor, weight FROM given_shares`;

/** Stores new expenses in the order given. Moving the nets is the caller's part. */
export async function insertExpenses(
  db: Db,
  houseId: string,
  expenses: readonly Expense[],
): Promise<void> {
  await db.run(
    `${WITH_ROWS_AND_TOTALS}, shares AS (${INSERT_SHARES})
     INSERT INTO expenses (id, house_id, client_id, title, search_text, amount_minor, refund,
       payer_id, date, category, split_mode, photo_id, bill_id, import_id, created_by, created_at,
       updated_at)
     SELECT id, $1, "clientId", title, "searchText", "amountMinor", refund, "payerId", date,
       category, "splitMode", "photoId", "billId", "importId", "createdBy", "updatedAt", "updatedAt"
     FROM given`,
    [houseId, JSON.stringify(expenses.map((expense) => toRow(expense, 1)))],
  );
}

/** Stores the next version of an expense: an edit, a deletion or a restore. */
export async function replaceExpense(db: Db, before: Expense, after: Expense): Promise<void> {
  await db.run('DELETE FROM expense_shares WHERE expense_id = $1', [before.id]);
  await db.run(
    `${WITH_ROWS_AND_TOTALS}, shares AS (${INSERT_SHARES} WHERE version = $4)
     UPDATE expenses SET (title, search_text, amount_minor, refund, payer_id, date, category,
       split_mode, photo_id, updated_at, deleted, version) = (
       SELECT title, "searchText", "amountMinor", refund, "payerId", date, category,
         "splitMode", "photoId", "updatedAt", deleted, version
       FROM given WHERE version = $4
     ) WHERE id = $3`,
    [
      before.houseId,
      JSON.stringify([toRow(before, -1), toRow(after, 1)]),
      before.id,
      after.version,
    ],
  );
}

/** Deletes or restores many at once. Those that are in that state already are left alone. */
export async function markExpensesDeleted(
  db: Db,
  houseId: string,
  expenses: readonly Expense[],
  deleted: boolean,
  now: Date,
): Promise<void> {
  const changing = expenses.filter((expense) => expense.deleted !== deleted);
  const rows = changing.map((expense) => toRow({ ...expense, deleted: false }, deleted ? -1 : 1));
  await db.run(
    `${WITH_ROWS_AND_TOTALS}
     UPDATE expenses SET deleted = $4, updated_at = $5, version = version + 1 WHERE id = ANY ($3)`,
    [houseId, JSON.stringify(rows), changing.map(({ id }) => id), deleted, now],
  );
}

/** Removes expenses for good, with their history, as when an import is undone. */
export async function purgeExpenses(
  db: Db,
  houseId: string,
  expenses: readonly Expense[],
): Promise<void> {
  await db.run(
    `${WITH_ROWS_AND_TOTALS}, history AS (DELETE FROM ledger_history WHERE subject_id = ANY ($3))
     DELETE FROM expenses WHERE id = ANY ($3)`,
    [
      houseId,
      JSON.stringify(expenses.map((expense) => toRow(expense, -1))),
      expenses.map(({ id }) => id),
    ],
  );
}
