import { randomUUID } from 'node:crypto';
import { listNotifications } from '@evenhouse/core/contracts/notifications';
import {
  createTodo,
  deleteTodo,
  listTodos,
  MAX_OPEN_TODOS,
  restoreTodo,
  tickTodo,
  updateTodo,
} from '@evenhouse/core/contracts/todos';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer, type TestUser } from './support/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const add = (user: TestUser, details: object = {}) =>
  user.call(createTodo, { body: { clientId: randomUUID(), text: 'buy soap', ...details } });
const tick = (user: TestUser, id: string, status = 'done', clientId = randomUUID()) =>
  user.call(tickTodo, { params: { id }, body: { status, clientId } });
const listOf = async (user: TestUser) => (await user.call(listTodos)).items;
const noticesOf = async (user: TestUser) =>
  (await user.call(listNotifications)).items.filter(({ category }) => category === 'todo');

test('checking one off tells the others once, and unchecking opens it again', async () => {
  const [ana, ben, cleo] = (await server.newHouse()).members;
  const { id } = await add(ana);
  await tick(ben, id);
  expect(await tick(cleo, id)).toMatchObject({ status: 'done', doneBy: ben.id });

  expect(await noticesOf(ana)).toMatchObject([
    { title: 'Ben checked off a to-do', body: 'buy soap' },
  ]);
  expect(await noticesOf(ben)).toEqual([]);
  expect(await tick(ana, id, 'open')).toMatchObject({ status: 'open', doneBy: null, doneAt: null });
});

test('a repeat adds nothing and undoes nothing', async () => {
  const [ana, ben] = (await server.newHouse()).members;
  const [clientId, tickId] = [randomUUID(), randomUUID()];
  const [first, second] = await Promise.all([add(ana, { clientId }), add(ana, { clientId })]);
  expect(second).toEqual(first);

  expect(await tick(ana, clientId, 'done', tickId)).toMatchObject({ id: first.id, status: 'done' });
  await tick(ben, first.id, 'open');
  expect(await tick(ana, clientId, 'done', tickId)).toMatchObject({ status: 'open' });

  await ben.call(deleteTodo, { params: { id: first.id } });
  await add(ana, { clientId });
  expect(await listOf(ana)).toEqual([]);
  await expect(tick(ana, first.id)).rejects.toMatchObject({ status: 404 });
  await ben.call(restoreTodo, { params: { id: first.id } });
  expect(await listOf(ana)).toEqual([first]);
});

test('an assignee is told once, must be a member, and is dropped on leaving', async () => {
  const [ana, ben] = (await server.newHouse()).members;
  const outsider = await server.newUser();
  await expect(add(ana, { assigneeId: outsider.id })).rejects.toMatchObject({
    code: 'not_a_member',
  });

  const todo = await add(ana, { assigneeId: ben.id, dueDate: '2027-03-01' });
  await ana.call(updateTodo, { params: { id: todo.id }, body: { ...todo, text: 'buy more soap' } });
  expect(await noticesOf(ben)).toMatchObject([{ title: 'Ana gave you a to-do' }]);

  await ben.send({ method: 'post', path: '/houses/:houseId/leave' });
  expect(await listOf(ana)).toMatchObject([
    { text: 'buy more soap', assigneeId: null, dueDate: '2027-03-01' },
  ]);
});

test('a stale edit answers with the current record', async () => {
  const [ana, ben] = (await server.newHouse()).members;
  const { id, version } = await add(ana);
  await ben.call(updateTodo, { params: { id }, body: { text: 'buy shampoo', version } });
  await expect(
    ana.call(updateTodo, { params: { id }, body: { text: 'buy gel', version } }),
  ).rejects.toMatchObject({ status: 409, details: { current: { text: 'buy shampoo' } } });
});

test('lists every open one first, pages the completed, and holds to the limit', async () => {
  const house = await server.newHouse();
  const [ana] = house.members;
  await server.app.db.run(
    `INSERT INTO todos (house_id, created_by, client_id, text, done_by, done_at)
     SELECT $1, $2, gen_random_uuid(), n, CASE WHEN n <= 60 THEN $2::uuid END,
       CASE WHEN n <= 60 THEN timestamptz '2027-01-01' END
     FROM generate_series(1, 60 + $3) AS n`,
    [house.id, ana.id, MAX_OPEN_TODOS],
  );
  const first = await ana.call(listTodos);
  const second = await ana.call(listTodos, { query: { cursor: first.nextCursor } });
  const numbers = [...first.items, ...second.items].map(({ text }) => Number(text));
  expect(second).toMatchObject({ items: { length: 10 }, nextCursor: null });
  expect(numbers.reverse()).toEqual(
    Array.from({ length: 60 + MAX_OPEN_TODOS }, (_, index) => index + 1),
  );

  await expect(add(ana)).rejects.toMatchObject({ code: 'todo_limit' });
  await expect(tick(ana, second.items[0].id, 'open')).rejects.toMatchObject({ code: 'todo_limit' });
});
