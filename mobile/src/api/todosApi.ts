import {
  createTodo,
  deleteTodo,
  restoreTodo,
  updateTodo,
  type NewTodo,
  type Todo,
  type TodoDetails,
} from '@evenhouse/core/contracts/todos';
import { callApi } from './client';
import { refetchResources } from './queryClient';

interface TodoAddress {
  houseId: string;
  id: string;
}

async function andRefetch(change: Promise<Todo>): Promise<Todo> {
  const todo = await change;
  await refetchResources(['todos'], todo.houseId);
  return todo;
}

export function saveTodo(
  params: TodoAddress,
  body: TodoDetails & { version: number },
): Promise<Todo> {
  return andRefetch(callApi(updateTodo, { params, body }));
}

export function removeTodo(params: TodoAddress): Promise<Todo> {
  return andRefetch(callApi(deleteTodo, { params }));
}

export function bringBackTodo(params: TodoAddress): Promise<Todo> {
  return andRefetch(callApi(restoreTodo, { params }));
}

export async function sendQueuedTodo(item: {
  houseId: string;
  payload: NewTodo;
  edited: boolean;
}): Promise<void> {
  const { houseId, payload, edited } = item;
  const saved = await callApi(createTodo, { params: { houseId }, body: payload });
  // The answer is an earlier try's record if that one arrived after all.
  const differs = (['text', 'assigneeId', 'dueDate'] as const).some(
    (name) => saved[name] !== payload[name],
  );
  if (differs && (edited || saved.version === 1))
    await saveTodo({ houseId, id: saved.id }, { ...payload, version: saved.version });
}
