import type { NamedCompletion } from '@evenhouse/core/contracts/chores';
import type { Page } from '@evenhouse/core/contracts/fields';
import * as z from 'zod';
import type { Db } from '../config/database';
import { PAGE_FETCH, readCursor, toPage } from './paging';

export const COMPLETION_COLUMNS = `d.id, d.chore_id AS "choreId", d.user_id AS "userId",
  d.assignee_id AS "assigneeId", d.due_date AS "dueDate", d.done_at AS "doneAt"`;

/** What an undo needs to put a turn back. */
export interface CompletedTurn {
  seatUserId: string | null;
  assigneeId: string | null;
  dueDate: string;
}

interface NewCompletion extends CompletedTurn {
  choreId: string;
  houseId: string;
  userId: string;
  doneAt: Date;
}

export async function insertCompletion(db: Db, completion: NewCompletion): Promise<void> {
  const { choreId, houseId, userId, seatUserId, assigneeId, dueDate, doneAt } = completion;
  await db.run(
    `INSERT INTO chore_completions
       (chore_id, house_id, user_id, seat_user_id, assignee_id, due_date, done_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [choreId, houseId, userId, seatUserId, assigneeId, dueDate, doneAt],
  );
}

export async function isTurnDone(db: Db, choreId: string, dueDate: string): Promise<boolean> {
  const { done } = await db.one<{ done: boolean }>(
    'SELECT EXISTS (SELECT FROM chore_completions WHERE chore_id = $1 AND due_date = $2) AS done',
    [choreId, dueDate],
  );
  return done;
}

export function deleteCompletion(
  db: Db,
  choreId: string,
  id: string,
): Promise<CompletedTurn | undefined> {
  return db.maybeOne(
    `DELETE FROM chore_completions WHERE chore_id = $1 AND id = $2
     RETURNING seat_user_id AS "seatUserId", assignee_id AS "assigneeId", due_date AS "dueDate"`,
    [choreId, id],
  );
}

const historySql = (filter: string): string =>
  `SELECT ${COMPLETION_COLUMNS}, d.seq, c.name AS "choreName"
   FROM chore_completions d JOIN chores c ON c.id = d.chore_id
   WHERE d.house_id = $1 AND d.seq < $2 ${filter} ORDER BY d.seq DESC LIMIT ${PAGE_FETCH}`;

export async function selectCompletions(
  db: Db,
  houseId: string,
  { choreId, cursor }: { choreId?: string; cursor?: string },
): Promise<Page<NamedCompletion>> {
  const before = readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
  const rows: (NamedCompletion & { seq: number })[] = choreId
    ? await db.many(historySql('AND d.chore_id = $3'), [houseId, before, choreId])
    : await db.many(historySql(''), [houseId, before]);
  return toPage(rows, (row) => row.seq);
}
