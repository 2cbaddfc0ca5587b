import { randomUUID } from 'node:crypto';
import { listExpenses } from '@evenhouse/core/contracts/expenses';
import { removeMember } from '@evenhouse/core/contracts/members';
import { listMessages } from '@evenhouse/core/contracts/messages';
import { createTodo, listTodos } from '@evenhouse/core/contracts/todos';
import type { Page } from '@playwright/test';
import { serveWebApp } from '../../backend/src/middleware/webApp';
import { spend } from '../../backend/test/support/expenses';
import { startTestServer, type TestServer, type TestUser } from '../../backend/test/support/server';
import { fromRoot } from '../../scripts/paths';
import { field, press } from '../support/controls';
import { balanceCard, expenseRow, startExpense } from '../support/expenses';
import { expect, test, type Open } from '../support/journey';
import { newPhone } from '../support/phone';
import { signInWith } from '../support/signIn';

async function atHome(server: TestServer, open: Open) {
  const house = await server.newHouse(['Ana', 'Ben']);
  const [ana, ben] = house.members;
  await spend(ana, house.members);
  const page = await open(ben, { house });
  await expect(expenseRow(page, 'Groceries')).toBeVisible();
  return { house, ana, ben, page };
}

async function add(page: Page, title: string) {
  await startExpense(page, '4', title);
  await press(page, 'Save');
  await expect(expenseRow(page, title)).toBeVisible();
}

/** Keeps every tab's new expenses from the server, until the function that it returns is called. */
async function holdBack(page: Page) {
  let holding = true;
  await page
    .context()
    .route('**/expenses', (route) =>
      holding && route.request().method() === 'POST' ? route.abort() : route.fallback(),
    );
  return () => void (holding = false);
}

async function addedTitles(member: TestUser) {
  const { items } = await member.call(listExpenses);
  return items.flatMap(({ title }) => (title === 'Groceries' ? [] : title)).reverse();
}

const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

test('a list opens from the cache, with its age, while calls hang', async ({ server, open }) => {
  const { page } = await atHome(server, open);
  await expect.poll(() => stored(page)).toMatch(/^(?=.*Groceries)(?=.*netMinor)/);
  await page.route('**/api/**', () => {});
  await page.reload();
  await expect(expenseRow(page, 'Groceries')).toBeVisible();
  await expect(balanceCard(page)).toHaveText(/You owe\s*€5.00/);
  await expect(page.getByText('last synced just now')).toBeVisible();
});

test('queued items outlast a restart of the app and arrive once, in order', async ({
  server,
  open,
}) => {
  const { ana, page } = await atHome(server, open);
  const release = await holdBack(page);
  for (const title of ['Tea', 'Jam', 'Rice']) await add(page, title);
  await page.reload();
  await expect(page.getByText('Pending')).toHaveCount(3);
  await expect(balanceCard(page)).toHaveText(/You are owed\s*€1.00/);

  release();
  await page.reload();
  await expect.poll(() => addedTitles(ana)).toEqual(['Tea', 'Jam', 'Rice']);
  await expect.poll(() => stored(page)).not.toContain('outbox');
  await expect(balanceCard(page)).toHaveText(/You are owed\s*€1.00/);
});

test('two tabs share one outbox', async ({ server, open }) => {
  const { ana, page } = await atHome(server, open);
  const release = await holdBack(page);
  const otherTab = await page.context().newPage();
  await otherTab.goto('/');
  await add(page, 'Tea');
  await add(otherTab, 'Jam');
  await expect(expenseRow(page, 'Jam')).toBeVisible();

  release();
  await add(page, 'Rice');
  await expect.poll(() => stored(page)).not.toContain('outbox');
  expect(await addedTitles(ana)).toEqual(['Tea', 'Jam', 'Rice']);
  for (const tab of [page, otherTab])
    await expect(balanceCard(tab)).toHaveText(/You are owed\s*€1.00/);
});

test('messages outlast a lost acknowledgement and a restart of the server', async ({
  server,
  browser,
}) => {
  const house = await server.newHouse(['Ana', 'Ben']);
  const [ana, ben] = house.members;
  const start = (PORT: string) =>
    startTestServer({
      settings: { PORT, DATABASE_URL: server.app.settings.DATABASE_URL },
      webApp: serveWebApp(fromRoot('dev/dist')),
    });
  const first = await start('0');
  const phone = await newPhone(browser, first.url, ben, { house });
  let losesAcks = true;
  await phone.routeWebSocket(/socket\.io/, (app) => {
    // 43 opens Socket.IO's acknowledgement packet.
    app
      .connectToServer()
      .onMessage((frame) => (losesAcks && String(frame).startsWith('43')) || app.send(frame));
  });
  const page = await phone.newPage();
  const say = async (text: string) => {
    await field(page, 'Message').fill(text);
    await press(page, 'Send');
  };
  const heard = async () => (await ana.call(listMessages)).items.map(({ text }) => text).reverse();

  await page.goto('/chat');
  await say('one');
  await expect.poll(heard).toEqual(['one']);
  expect(await stored(page)).toContain('outbox');
  await first.close();
  await say('two');
  await say('three');

  losesAcks = false;
  const second = await start(new URL(first.url).port);
  await expect.poll(() => stored(page), { timeout: 30_000 }).not.toContain('outbox');
  expect(await heard()).toEqual(['one', 'two', 'three']);
  await expect(page.getByText(/^(one|two|three)$/)).toHaveCount(3);
  await phone.close();
  await second.close();
});

test('after a 401 the outbox waits for its owner, and is nobody else’s', async ({
  server,
  open,
}) => {
  const { ana, ben, page } = await atHome(server, open);
  const release = await holdBack(page);
  await add(page, 'Tea');
  await server.app.db.run('DELETE FROM sessions WHERE user_id = $1', [ben.id]);
  await page.reload();
  await expect(field(page, 'Password')).toBeVisible();
  release();

  await signInWith(page, ana);
  await page.getByRole('button', { name: /Flat 3/ }).click();
  await add(page, 'Jam');
  await expect.poll(() => addedTitles(ana)).toEqual(['Jam']);
  await expect(expenseRow(page, 'Tea')).toHaveCount(0);
  await page.goto('/settings');
  await press(page, 'Sign out');

  await signInWith(page, ben);
  await expect.poll(() => addedTitles(ana)).toEqual(['Jam', 'Tea']);
  expect((await ana.call(listExpenses)).items.find(({ title }) => title === 'Tea')?.createdBy).toBe(
    ben.id,
  );
});

test('signing out warns of unsent items and leaves nothing of the house behind', async ({
  server,
  open,
}) => {
  const { page } = await atHome(server, open);
  await holdBack(page);
  await add(page, 'Tea');
  await page.goto('/settings');
  await press(page, 'Sign out');
  await expect(page.getByText('1 item has not been sent')).toBeVisible();
  await press(page, 'Sign out anyway');
  await expect.poll(() => stored(page)).not.toMatch(/Groceries|Tea|token/);
});

test('a removed member loses the house’s cache but keeps their refused item', async ({
  server,
  open,
}) => {
  const { ana, ben, page } = await atHome(server, open);
  const release = await holdBack(page);
  await add(page, 'Tea');
  await ana.call(removeMember, { params: { userId: ben.id } });
  release();
  await expect(page.getByText('Not sent: You are not a member of this house.')).toBeVisible({
    timeout: 30_000,
  });
  await expect.poll(() => stored(page)).not.toContain('Groceries');
  await press(page, 'Discard');
  await expect.poll(() => stored(page)).not.toContain('Tea');
});

test('a full storage gives up the cache first, then refuses and keeps the form', async ({
  server,
  open,
}) => {
  const { ana, page } = await atHome(server, open);
  const fillStorage = () =>
    page.evaluate(() => {
      for (let size = 2 ** 22; size >= 1; size /= 2) {
        try {
          localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(size));
        } catch {
          continue;
        }
      }
    });
  const release = await holdBack(page);
  await startExpense(page, '4', 'Tea');
  await expect.poll(() => stored(page)).toContain('Groceries');
  await page.context().setOffline(true);
  await fillStorage();
  await press(page, 'Save');
  await expect(expenseRow(page, 'Tea')).toBeVisible();

  await startExpense(page, '4', 'Jam');
  await fillStorage();
  await press(page, 'Save');
  await expect(page.getByText('storage on this device is full')).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Jam');

  await page.evaluate(() => localStorage.removeItem('filler'));
  release();
  await page.context().setOffline(false);
  await press(page, 'Save');
  await expect.poll(() => addedTitles(ana)).toEqual(['Tea', 'Jam']);
});

test('an item that the server keeps failing on stops holding up the rest', async ({
  server,
  open,
  consoleProblems,
}) => {
  const { ana, page } = await atHome(server, open);
  await page.route('**/expenses', (route) =>
    route.request().postData()?.includes('Tea')
      ? route.fulfill({ status: 500, json: { code: 'internal', message: 'It broke.' } })
      : route.fallback(),
  );
  // Each new item prompts another try.
  for (const title of ['Tea', 'Jam', 'Rice', 'Oats', 'Salt']) await add(page, title);
  await expect(page.getByText('Not sent: It broke.')).toBeVisible();
  await expect.poll(() => addedTitles(ana)).toEqual(['Jam', 'Rice', 'Oats', 'Salt']);
  expect(consoleProblems.splice(0)).toHaveLength(5);
});

// Phones hold items in this shape, so every later release must still send them.
test('an outbox of format 1 is sent whole', async ({ server, open }) => {
  const { house, ana, ben, page } = await atHome(server, open);
  const { id: todoId } = await ana.call(createTodo, {
    body: { clientId: randomUUID(), text: 'Bins' },
  });
  const payloads = {
    expense: {
      title: 'Tea',
      amountMinor: 400,
      currency: 'EUR',
      refund: false,
      payerId: ben.id,
      date: '2027-01-05',
      category: 'other',
      splitMode: 'equal',
      shares: [{ userId: ana.id }],
      photoUrl: null,
    },
    todo: { text: 'Soap', assigneeId: null, dueDate: null },
    todoTick: { todoId, text: 'Bins', status: 'done' },
    message: { text: 'Hello', photoUrl: null },
  };
  for (const [kind, payload] of Object.entries(payloads)) {
    const id = randomUUID();
    const item = {
      format: 1,
      id,
      kind,
      userId: ben.id,
      houseId: house.id,
      payload: { ...payload, clientId: id },
      queuedAt: '2027-01-05T10:00:00.000Z',
      edited: false,
      status: 'pending',
    };
    await page.evaluate(
      ([key, json]) => localStorage.setItem(key, json),
      [`evenhouse.user.${ben.id}.outbox.${id}`, JSON.stringify(item)],
    );
  }
  await page.reload();
  await expect.poll(() => stored(page)).not.toContain('outbox');
  expect(await addedTitles(ana)).toEqual(['Tea']);
  expect((await ana.call(listTodos)).items).toMatchObject([
    { text: 'Soap', status: 'open' },
    { text: 'Bins', status: 'done' },
  ]);
  expect((await ana.call(listMessages)).items).toMatchObject([{ text: 'Hello' }]);
});
