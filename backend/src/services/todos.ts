import {
  MAX_OPEN_TODOS,
  type NewTodo,
  type Todo,
  type TodoDetails,
  type TodoTick,
} from '@evenhouse/core/contracts/todos';
import { AppError, assertVersion, found } from '../appError';
import {
  clearAssignee,
  countOpenTodos,
  findTodo,
  insertTodo,
  recordTick,
  saveTodoDeleted,
  saveTodoDetails,
  saveTodoDone,
} from '../models/todos';
import type { Notice } from './notices';
import { requireActiveMembers, type HouseCaller, type HouseTx } from './writeHouse';

const callerOf = (tx: HouseTx): HouseCaller => ({ houseId: tx.house.id, userId: tx.actor.userId });

async function liveTodo(tx: HouseTx, id: string): Promise<Todo> {
  const todo = await findTodo(tx.db, callerOf(tx), id);
  return found(todo?.deleted ? undefined : todo);
}

async function requireRoom(tx: HouseTx): Promise<void> {
  if ((await countOpenTodos(tx.db, tx.house.id)) >= MAX_OPEN_TODOS) {
    throw new AppError(409, 'todo_limit', { limit: MAX_OPEN_TODOS });
  }
}

function notifyAbout(
  tx: HouseTx,
  { id, text }: Todo,
  notice: Pick<Notice, 'kind' | 'to' | 'key'>,
): void {
  tx.notify({ ...notice, category: 'todo', subject: { type: 'todo', id }, params: { text } });
}

/** Saves details whose assignee may be new: checks that person first, and tells them afterwards. */
async function saveAssigned(
  tx: HouseTx,
  newAssigneeId: string | null,
  save: () => Promise<Todo>,
): Promise<Todo> {
  const to = newAssigneeId ? [newAssigneeId] : [];
  requireActiveMembers(tx, to, 'assigneeId');
  const todo = await save();
  notifyAbout(tx, todo, {
    kind: 'todo_assigned',
    to,
    key: `todo_assigned:${todo.id}:${todo.version}`,
  });
  tx.changed('todos');
  return todo;
}

export async function addTodo(tx: HouseTx, input: NewTodo): Promise<Todo> {
  const addedBefore = await findTodo(tx.db, callerOf(tx), input.clientId);
  if (addedBefore) return addedBefore;
  await requireRoom(tx);
  return saveAssigned(tx, input.assigneeId, () => insertTodo(tx.db, callerOf(tx), input));
}

export async function editTodo(
  tx: HouseTx,
  id: string,
  input: TodoDetails & { version: number },
): Promise<Todo> {
  const todo = await liveTodo(tx, id);
  assertVersion(todo, input.version);
  const newAssigneeId = input.assigneeId === todo.assigneeId ? null : input.assigneeId;
  return saveAssigned(tx, newAssigneeId, () => saveTodoDetails(tx.db, todo.id, input));
}

/** When two people check the same item, the first one did it. */
export async function applyTick(
  tx: HouseTx,
  id: string,
  { clientId, status }: TodoTick,
): Promise<Todo> {
  const todo = await liveTodo(tx, id);
  const isNew = await recordTick(tx.db, callerOf(tx), clientId);
  if (!isNew || todo.status === status) return todo;

  tx.changed('todos');
  if (status === 'open') {
    await requireRoom(tx);
    return saveTodoDone(tx.db, todo.id, null);
  }
  const to = tx.activeMembers.map(({ userId }) => userId);
  notifyAbout(tx, todo, { kind: 'todo_done', to, key: `todo_done:${todo.id}:${clientId}` });
  return saveTodoDone(tx.db, todo.id, { by: tx.actor.userId, at: tx.now });
}

export async function setTodoDeleted(tx: HouseTx, id: string, deleted: boolean): Promise<Todo> {
  const todo = found(await findTodo(tx.db, callerOf(tx), id));
  if (todo.deleted === deleted) return todo;
  if (!deleted && todo.status === 'open') await requireRoom(tx);
  tx.changed('todos');
  return saveTodoDeleted(tx.db, todo.id, deleted);
}

export async function unassignTodos(tx: HouseTx, userId: string): Promise<void> {
  if ((await clearAssignee(tx.db, tx.house.id, userId)) > 0) tx.changed('todos');
}
