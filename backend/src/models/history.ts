import type { ExpenseValues } from '@evenhouse/core/contracts/expenses';
import type { Page } from '@evenhouse/core/contracts/fields';
import type { HistoryEntry } from '@evenhouse/core/contracts/history';
import * as z from 'zod';
import type { Db } from '../config/database';
import { PAGE_FETCH, readCursor, toPage } from './paging';

type EventOf<Entry> = Entry extends HistoryEntry
  ? Pick<Entry, 'subject' | 'subjectId' | 'action' | 'values'>
  : never;

/** What happened, without who did it and when. */
export type HistoryEvent = EventOf<HistoryEntry> & { previous?: ExpenseValues };

export async function insertHistory(
  db: Db,
  houseId: string,
  actorId: string,
  at: Date,
  event: HistoryEvent,
): Promise<void> {
  const { subject, subjectId, action, values, previous } = event;
  await db.run(
    `INSERT INTO ledger_history
       (house_id, subject, subject_id, action, new_values, old_values, actor_id, at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [houseId, subject, subjectId, action, values, previous, actorId, at],
  );
}

const ENTRIES = `
  SELECT id, subject, subject_id AS "subjectId", action, new_values AS "values",
    old_values AS previous, actor_id AS "actorId", at,
    action = 'deleted' AND NOT EXISTS (
      SELECT FROM ledger_history later WHERE later.subject_id = h.subject_id AND later.id > h.id
    ) AS "stillDeleted"
  FROM ledger_history h WHERE house_id = $1 AND (at, id) < ($2, $3)`;
const NEWEST_PAGE = `ORDER BY at DESC, id DESC LIMIT ${PAGE_FETCH}`;

const positionSchema = z.tuple([z.coerce.date().min(0), z.int()]);

export async function pageOfHistory(
  db: Db,
  houseId: string,
  { cursor, subjectId }: { cursor?: string; subjectId?: string },
): Promise<Page<HistoryEntry>> {
  const values = [houseId, ...(readCursor(cursor, positionSchema) ?? ['infinity', 0])];
  const rows = await (subjectId
    ? db.many<HistoryEntry>(`${ENTRIES} AND subject_id = $4 ${NEWEST_PAGE}`, [...values, subjectId])
    : db.many<HistoryEntry>(`${ENTRIES} ${NEWEST_PAGE}`, values));
  return toPage(rows, ({ at, id }) => [at, id]);
}
