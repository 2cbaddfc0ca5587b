import { getContentItem, listContent } from '@evenhouse/core/contracts/content';
import * as admin from '@evenhouse/core/contracts/contentAdmin';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { runOperatorCommand } from '../src/services/operatorCommand';
import { startTestServer, type TestServer, type TestUser } from './support/server';

const NOW = '2027-03-10T12:00:00Z';
const POST = { type: 'blog', title: 'Fair rent', summary: 'By room size', body: 'Measure.' };

let server: TestServer;
let editor: TestUser;
let reader: TestUser;

const setRole = (verb: string, user: TestUser) =>
  runOperatorCommand(server.app.db, server.clock.now(), [verb, 'editor', user.email]);
const create = (changes = {}) =>
  editor.call(admin.createContentItem, { body: { ...POST, ...changes } });
const titles = async (type?: string) =>
  (await reader.call(listContent, { query: { type } })).items.map(({ title }) => title);

beforeAll(async () => {
  server = await startTestServer({ now: NOW });
  [editor, reader] = [await server.newUser(), await server.newUser()];
  await setRole('grant', editor);
});
beforeEach(async () => {
  server.clock.set(new Date(NOW));
  await server.app.db.run('DELETE FROM content_items');
});
afterAll(() => server.close());

test('drafts, scheduled and expired items stay hidden', async () => {
  const draft = await create({ title: 'Draft', publishedAt: null });
  await create({ title: 'Scheduled', publishedAt: '2027-03-11T09:00:00+01:00' });
  await create({ title: 'Expired', validUntil: '2027-03-09' });
  await create({ title: 'Last day', validUntil: '2027-03-10' });
  await create({ title: 'Tonight', type: 'event', eventDate: '2027-03-10' });
  expect(await titles()).toEqual(['Tonight', 'Last day']);
  expect((await reader.send(getContentItem, { params: { id: draft.id } })).status).toBe(404);
  expect((await editor.call(admin.listAllContent)).items).toHaveLength(5);

  server.clock.set(new Date('2027-03-11T08:00:00Z'));
  expect(await titles()).toEqual(['Scheduled']);
});

test('banners come only when asked for', async () => {
  await create();
  await create({ type: 'banner', title: 'An ad' });
  expect([await titles(), await titles('banner')]).toEqual([['Fair rent'], ['An ad']]);
});

test('an editor edits, withdraws, publishes again and deletes', async () => {
  const { id, publishedAt } = await create();
  const params = { id };
  const edit = (changes: object) =>
    editor.call(admin.updateContentItem, { params, body: { ...POST, ...changes } });

  expect(await edit({ title: 'Fairer', version: 1 })).toMatchObject({ version: 2, publishedAt });
  await expect(edit({ version: 1 })).rejects.toMatchObject({
    status: 409,
    details: { current: { title: 'Fairer' } },
  });
  await editor.call(admin.withdrawContentItem, { params });
  await edit({ version: 3 });
  expect(await titles()).toEqual([]);
  await edit({ version: 4, publishedAt: NOW });
  expect(await titles()).toEqual(['Fair rent']);
  await editor.call(admin.deleteContentItem, { params });
  await expect(edit({ version: 5 })).rejects.toMatchObject({ status: 404 });
});

test.each(['javascript:alert(1)', 'ftp://example.test', 'example.test', 'https://', 'https://a b'])(
  'the link %s is refused',
  async (url) => {
    await expect(create({ url })).rejects.toHaveProperty('fields.url');
  },
);

test('each type has what its card shows', async () => {
  await expect(create({ type: 'offer' })).rejects.toHaveProperty('fields.howToClaim');
  await expect(create({ type: 'event' })).rejects.toHaveProperty('fields.eventDate');
  await expect(create({ body: null })).rejects.toHaveProperty('fields.body');
});

test('an image is re-encoded, hidden with its item, and removed', async () => {
  const params = { id: (await create()).id };
  const body = await sharp({
    create: { width: 2000, height: 1000, channels: 3, background: 'red' },
  })
    .png()
    .toBuffer();
  const { imageUrl } = await editor.call(admin.setContentImage, { params, body });
  const download = (user: TestUser) =>
    user.send(admin.getContentImage, { params: { id: imageUrl!.split('/').at(-1)! } });

  const stored = await sharp((await download(reader)).bytes).metadata();
  expect(stored).toMatchObject({ format: 'jpeg', width: 1600 });
  expect((await editor.send(admin.setContentImage, { params, body: 'text' })).status).toBe(400);
  await editor.call(admin.withdrawContentItem, { params });
  expect([(await download(reader)).status, (await download(editor)).status]).toEqual([404, 200]);
  expect((await editor.call(admin.removeContentImage, { params })).imageUrl).toBeNull();
  expect((await download(editor)).status).toBe(404);
});

test.each([listContent, admin.listAllContent])('$path pages through a tie', async (list) => {
  await Promise.all(Array.from({ length: 53 }, () => create({ publishedAt: NOW })));
  const first = await editor.call(list);
  const second = await editor.call(list, { query: { cursor: first.nextCursor } });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(53);
  expect([second.items.length, second.nextCursor]).toEqual([3, null]);
});

test('non-editors and former editors get nothing from the admin API', async () => {
  const item = await create({ publishedAt: null });
  const former = await server.newUser();
  await setRole('grant', former);
  await setRole('revoke', former);

  for (const endpoint of Object.values(admin).filter(({ path }) => path.startsWith('/admin'))) {
    const body = 'body' in endpoint ? { ...POST, version: 1 } : undefined;
    const input = { params: { id: item.id }, body };
    const answers = [reader, former, server].map((caller) => caller.send(endpoint, input));
    expect((await Promise.all(answers)).map(({ status }) => status)).toEqual([403, 403, 401]);
  }
  expect((await editor.call(admin.listAllContent)).items).toEqual([item]);
});
