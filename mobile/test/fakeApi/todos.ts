import { randomUUID } from 'node:crypto';
import { createTodo, listTodos, tickTodo, type Todo } from '@evenhouse/core/contracts/todos';
import type { FakeHouse } from './house';
import { onePage, Refusal, serve } from './server';

export function fakeTodos({ house, user }: FakeHouse) {
  const todos: Todo[] = [];
  const open = { status: 'open', doneBy: null, doneAt: null } as const;

  serve(listTodos, () => onePage(todos));
  serve(createTodo, ({ body }) => {
    todos.unshift({
      ...body,
      ...open,
      id: randomUUID(),
      houseId: house.id,
      createdBy: user.id,
      deleted: false,
      version: 1,
    });
    return todos[0];
  });
  serve(tickTodo, ({ params, body: { status } }) => {
    const todo = todos.find(({ id, clientId }) => [id, clientId].includes(params.id));
    if (!todo) throw new Refusal(404, 'not_found');
    return Object.assign(
      todo,
      status === 'open' ? open : { status, doneBy: user.id, doneAt: new Date().toISOString() },
    );
  });
  return todos;
}
