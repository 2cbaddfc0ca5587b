import {
  createTodo,
  deleteTodo,
  listTodos,
  restoreTodo,
  tickTodo,
  updateTodo,
} from '@evenhouse/core/contracts/todos';
import * as z from 'zod';
import { readCursor, toPage } from '../models/paging';
import { selectTodos } from '../models/todos';
import { addTodo, applyTick, editTodo, setTodoDeleted } from '../services/todos';
import { route, type Route } from './route';

const cursorSchema = z.tuple([z.coerce.date().min(0), z.int()]);

export const todosRouter: Route[] = [
  route(listTodos, async ({ app, houseId, query }) => {
    const rows = await selectTodos(app.db, houseId, readCursor(query.cursor, cursorSchema));
    const open = rows.filter(({ status }) => status === 'open');
    const done = toPage(rows.slice(open.length), ({ doneAt, position }) => [doneAt, position]);
    return {
      ...done,
      items: [...open, ...done.items].map(({ position: _position, ...todo }) => todo),
    };
  }),
  route(createTodo, ({ write, body }) => write((tx) => addTodo(tx, body))),
  route(updateTodo, ({ write, params, body }) => write((tx) => editTodo(tx, params.id, body))),
  route(tickTodo, ({ write, params, body }) => write((tx) => applyTick(tx, params.id, body))),
  route(deleteTodo, ({ write, params }) => write((tx) => setTodoDeleted(tx, params.id, true))),
  route(restoreTodo, ({ write, params }) => write((tx) => setTodoDeleted(tx, params.id, false))),
];
