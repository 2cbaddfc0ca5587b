import type { NewTodo, Todo, TodoDetails } from '@evenhouse/core/contracts/todos';
import type { Db } from '../config/database';
import type { HouseCaller } from '../services/writeHouse';
import { PAGE_FETCH } from './paging';

const COLUMNS = `id, house_id AS "houseId", client_id AS "clientId", text,
  assignee_id AS "assigneeId", due_date AS "dueDate",
  CASE WHEN done_at IS NULL THEN 'open' ELSE 'done' END AS status,
  done_by AS "doneBy", done_at AS "doneAt", created_by AS "createdBy", deleted, version`;

const OPEN = 'FROM todos WHERE house_id = $1 AND NOT deleted AND done_at IS NULL';

export async function countOpenTodos(db: Db, houseId: string): Promise<number> {
  return (await db.one<{ count: number }>(`SELECT count(*) ${OPEN}`, [houseId])).count;
}

/** The first page starts with every open one. One statement, so that none is seen twice or missed. */
export function selectTodos(
  db: Db,
  houseId: string,
  after?: [doneAt: Date, position: number],
): Promise<(Todo & { position: number })[]> {
  return db.many(
    `SELECT ${COLUMNS}, position FROM (
       SELECT * ${OPEN} AND $2
       UNION ALL
       (SELECT * FROM todos WHERE house_id = $1 AND NOT deleted AND (done_at, position) < ($3, $4)
        ORDER BY done_at DESC, position DESC LIMIT ${PAGE_FETCH})
     ) page ORDER BY done_at DESC, position DESC`,
    [houseId, !after, ...(after ?? ['infinity', 0])],
  );
}

/** By its id, or by the client id with which this member added it. */
export function findTodo(
  db: Db,
  { houseId, userId }: HouseCaller,
  id: string,
): Promise<Todo | undefined> {
  return db.maybeOne(
    `SELECT ${COLUMNS} FROM todos WHERE house_id = $1 AND (id = $3 OR (created_by = $2 AND client_id = $3))`,
    [houseId, userId, id],
  );
}

export function insertTodo(db: Db, { houseId, userId }: HouseCaller, todo: NewTodo): Promise<Todo> {
  return db.one(
    `INSERT INTO todos (house_id, created_by, client_id, text, assignee_id, due_date)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING ${COLUMNS}`,
    [houseId, userId, todo.clientId, todo.text, todo.assigneeId, todo.dueDate],
  );
}

export function saveTodoDetails(
  db: Db,
  id: string,
  { text, assigneeId, dueDate }: TodoDetails,
): Promise<Todo> {
  return db.one(
    `UPDATE todos SET text = $2, assignee_id = $3, due_date = $4, version = version + 1
     WHERE id = $1 RETURNING ${COLUMNS}`,
    [id, text, assigneeId, dueDate],
  );
}

export function saveTodoDone(
  db: Db,
  id: string,
  done: { by: string; at: Date } | null,
): Promise<Todo> {
  return db.one(`UPDATE todos SET done_by = $2, done_at = $3 WHERE id = $1 RETURNING ${COLUMNS}`, [
    id,
    done?.by,
    done?.at,
  ]);
}

export function saveTodoDeleted(db: Db, id: string, deleted: boolean): Promise<Todo> {
  return db.one(`UPDATE todos SET deleted = $2 WHERE id = $1 RETURNING ${COLUMNS}`, [id, deleted]);
}

/** Answers false for a tick that was applied before. */
export async function recordTick(
  db: Db,
  { houseId, userId }: HouseCaller,
  clientId: string,
): Promise<boolean> {
  const added = await db.run(
    'INSERT INTO todo_ticks (house_id, user_id, client_id) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [houseId, userId, clientId],
  );
  return added > 0;
}

/** Completed and deleted ones too, since they can be opened again. */
export function clearAssignee(db: Db, houseId: string, userId: string): Promise<number> {
  return db.run(
    'UPDATE todos SET assignee_id = NULL, version = version + 1 WHERE house_id = $1 AND assignee_id = $2',
    [houseId, userId],
  );
}
