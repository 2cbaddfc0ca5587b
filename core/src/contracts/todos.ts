import * as z from '@evenhouse/core/zod';
import { defineEndpoint } from './endpoint';
import {
  dayField,
  idField,
  instantField,
  pageOf,
  pageQuery,
  textField,
  versionField,
} from './fields';

export const MAX_OPEN_TODOS = 500;

export const todoSchema = z.object({
  id: idField,
  houseId: idField,
  clientId: idField,
  text: z.string(),
  assigneeId: idField.nullable(),
  dueDate: dayField.nullable(),
  status: z.enum(['open', 'done']),
  doneBy: idField.nullable(),
  doneAt: instantField.nullable(),
  createdBy: idField,
  deleted: z.boolean(),
  /** Counts edits only, so that a tick never makes an open editor stale. */
  version: versionField,
});
export type Todo = z.infer<typeof todoSchema>;

export const todoDetailsSchema = z.object({
  text: textField(1, 200),
  assigneeId: idField.nullable().default(null),
  dueDate: dayField.nullable().default(null),
});
export type TodoDetails = z.infer<typeof todoDetailsSchema>;

const newTodoSchema = todoDetailsSchema.extend({ clientId: idField });
export type NewTodo = z.infer<typeof newTodoSchema>;

/** With its own `clientId`, a tick that is sent again cannot undo what someone did in between. */
const tickSchema = z.object({ clientId: idField, status: todoSchema.shape.status });
export type TodoTick = z.infer<typeof tickSchema>;

const PATH = '/houses/:houseId/todos';
const common = { access: 'member', resource: 'todos', response: todoSchema } as const;

export const listTodos = defineEndpoint({
  ...common,
  method: 'get',
  path: PATH,
  summary: 'List every open to-do, then the completed ones a page at a time',
  query: pageQuery,
  response: pageOf(todoSchema),
});

export const createTodo = defineEndpoint({
  ...common,
  method: 'post',
  path: PATH,
  summary: 'Add a to-do',
  body: newTodoSchema,
});

export const updateTodo = defineEndpoint({
  ...common,
  method: 'put',
  path: `${PATH}/:id`,
  summary: 'Edit a to-do',
  body: todoDetailsSchema.extend({ version: versionField }),
});

export const tickTodo = defineEndpoint({
  ...common,
  method: 'put',
  path: `${PATH}/:id/status`,
  summary: 'Check or uncheck a to-do, named by its id or by the clientId that you added it with',
  body: tickSchema,
});

export const deleteTodo = defineEndpoint({
  ...common,
  method: 'delete',
  path: `${PATH}/:id`,
  summary: 'Delete a to-do',
});

export const restoreTodo = defineEndpoint({
  ...common,
  method: 'post',
  path: `${PATH}/:id/restore`,
  summary: 'Restore a deleted to-do',
});
