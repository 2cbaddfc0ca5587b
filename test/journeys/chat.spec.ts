import { listMessages } from '@evenhouse/core/contracts/messages';
import type { Page } from '@playwright/test';
import { saveEntitlement } from '../../backend/src/models/entitlements';
import type { TestServer } from '../../backend/test/support/server';
import { connectSocket } from '../../backend/test/support/socket';
import { choosePhoto } from '../support/choosePhoto';
import { field, press } from '../support/controls';
import { expect, test } from '../support/journey';
import { watchSystemNotices } from '../support/systemNotices';

const thread = (page: Page) => page.getByRole('region', { name: 'Messages' });
const bubble = (page: Page, text: string) => thread(page).getByText(text, { exact: true });

async function write(page: Page, text: string) {
  await field(page, 'Message').fill(text);
  await press(page, 'Send');
}

/** Ben talks over a bare socket. */
async function houseWithBen(server: TestServer) {
  const house = await server.newHouse(['Ana', 'Ben']);
  const line = await connectSocket(server.url, house.members[1].token);
  const say = (text: string) => line.say(house.id, text);
  const count = (to: number) =>
    Promise.all(Array.from({ length: to }, (_, index) => say(`Note ${index + 1}`)));
  return { house, say, count };
}

test('check 11: a message sent offline is pending, then delivered exactly once', async ({
  server,
  open,
}) => {
  const house = await server.newHouse(['Ana', 'Ben']);
  const ana = await open(house.members[0], { house, path: '/chat' });
  const ben = await open(house.members[1], { house, path: '/chat' });
  await expect(ana.getByText('Say hello')).toBeVisible();

  await ana.context().setOffline(true);
  await write(ana, 'Landing at six');
  await expect(bubble(ana, 'Landing at six')).toBeVisible();
  await expect(ana.getByText('Pending')).toBeVisible();
  await expect(ben.getByText('Say hello')).toBeVisible();

  await ana.context().setOffline(false);
  await expect(bubble(ben, 'Landing at six')).toHaveCount(1);
  await expect(ana.getByText('Pending')).toBeHidden();
  await expect(bubble(ana, 'Landing at six')).toHaveCount(1);
  expect((await house.members[1].call(listMessages)).items).toHaveLength(1);
});

test('a member who missed 120 messages sees them all', async ({ server, open }) => {
  const { house, say, count } = await houseWithBen(server);
  await say('Before you left');
  const ana = await open(house.members[0], { house, path: '/chat' });
  await expect(bubble(ana, 'Before you left')).toBeVisible();

  await ana.context().setOffline(true);
  server.app.realtime.memberGone(house.id, house.members[0].id);
  await count(120);
  await ana.context().setOffline(false);
  await expect(bubble(ana, 'Note 120')).toBeInViewport();

  const seen = new Set<string>();
  await thread(ana).hover();
  await expect(async () => {
    for (const text of await thread(ana)
      .getByText(/^(Note|Before)/)
      .allTextContents())
      seen.add(text);
    await ana.mouse.wheel(0, -400);
    expect(seen.size).toBe(121);
  }).toPass({ intervals: [150], timeout: 30_000 });
});

test('holds its place while older pages load and new messages arrive', async ({ server, open }) => {
  const { house, say, count } = await houseWithBen(server);
  await count(110);
  const ana = await open(house.members[0], { house, path: '/chat' });
  await expect(bubble(ana, 'Note 110')).toBeInViewport();

  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await ana.route(/before=61/, (route) => held.then(() => route.continue()));
  await thread(ana).hover();
  await ana.mouse.wheel(0, -10_000);
  await expect(ana.getByRole('button', { name: 'Load earlier messages' })).toBeInViewport({
    ratio: 1,
  });
  const heightOf = async () => (await bubble(ana, 'Note 63').boundingBox())?.y ?? NaN;
  const before = await heightOf();

  release();
  await expect(bubble(ana, 'Note 60')).toBeAttached();
  await say('Anyone home?');
  await expect(ana.getByRole('button', { name: 'Go to the latest message, 1 new' })).toBeVisible();
  expect(Math.abs((await heightOf()) - before)).toBeLessThan(5);

  await press(ana, 'Go to the latest message, 1 new');
  await expect(bubble(ana, 'Anyone home?')).toBeInViewport();
  await expect(ana.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();
});

test('keeps up with a burst of messages', async ({ server, open }) => {
  const { house, count } = await houseWithBen(server);
  const ana = await open(house.members[0], { house, path: '/chat' });
  await expect(ana.getByText('Say hello')).toBeVisible();
  await count(70);
  await expect(bubble(ana, 'Note 70')).toBeInViewport();
});

test('shows typing and links, and deletes a message for everyone', async ({ server, open }) => {
  const house = await server.newHouse(['Ana', 'Ben']);
  const ana = await open(house.members[0], { house, path: '/chat' });
  const ben = await open(house.members[1], { house, path: '/chat' });

  await write(ben, '<b>Menu</b> at example.com/menu, not file:///etc/hosts');
  await expect(thread(ana).getByRole('link')).toHaveAttribute('href', 'https://example.com/menu');
  await expect(thread(ana)).toContainText('<b>Menu</b>');

  await field(ana, 'Message').fill('Wrong chat');
  await expect(ben.getByText('Ana is typing…')).toBeVisible();
  await ana.keyboard.press('Enter');
  await bubble(ben, 'Wrong chat').click();
  await expect(ben.getByText('Copy text')).toBeVisible();
  await expect(ben.getByText('Delete message')).toBeHidden();
  await press(ben, 'Close');

  await bubble(ana, 'Wrong chat').click();
  await press(ana, 'Delete message');
  await press(ana, 'Delete for everyone');
  await expect(bubble(ben, 'Message deleted')).toBeVisible();
  await expect(ben.getByText('Wrong chat')).toBeHidden();
});

test('sends a photo, and a refused message can be edited', async ({ server, open }) => {
  const house = await server.newHouse(['Ana', 'Ben']);
  await saveEntitlement(server.app.db, house.members[0].id, {
    source: 'test',
    purchaseId: '1',
    expiresAt: null,
  });
  const ana = await open(house.members[0], { house, path: '/chat' });
  const ben = await open(house.members[1], { house, path: '/chat' });
  const attachPhoto = async () => {
    await press(ana, 'Add a photo');
    await choosePhoto(ana);
    await expect(ana.getByText('Photo attached')).toBeVisible();
  };

  await attachPhoto();
  await press(ana, 'Send');
  await expect(ben.getByRole('button', { name: 'Photo from Ana' })).toBeVisible();

  await attachPhoto();
  await server.app.db.run('DELETE FROM entitlements');
  await write(ana, 'The leak');
  await expect(ana.getByText(/^Not sent: /)).toBeInViewport();
  await press(ana, 'Edit');
  await press(ana, 'Remove photo');
  await press(ana, 'Send');
  await expect(bubble(ben, 'The leak')).toBeVisible();
  await expect(bubble(ana, 'The leak')).toHaveCount(1);
});

test('a notice opens its subject in another house, until its type is turned off', async ({
  server,
  open,
}) => {
  const { house, say } = await houseWithBen(server);
  const cabin = await server.newHouse(['Cleo'], { name: 'Cabin' });
  await house.members[0].send(
    { method: 'post', path: '/houses/join' },
    { body: { code: cabin.inviteCode } },
  );
  const ana = await open(house.members[0], { house: cabin });
  const notices = await watchSystemNotices(ana);

  await say('Pizza?');
  await press(ana, 'Inbox, 1 new');
  await ana.getByRole('button', { name: /Pizza\?.*Flat 3/ }).click();
  await expect(bubble(ana, 'Pizza?')).toBeVisible();
  await expect(ana.getByText('New messages')).toBeVisible();
  await say('Read as it arrives');
  await expect(bubble(ana, 'Read as it arrives')).toBeVisible();

  await press(ana, 'Settings');
  const saved = ana.waitForResponse((response) => response.request().method() === 'PATCH');
  await ana.getByRole('switch', { name: /^Chat/ }).click();
  await saved;
  await say('Muted');
  await press(ana, 'Back');
  await expect(bubble(ana, 'Muted')).toBeInViewport();
  expect(await notices.shown()).toEqual(['Ben: Pizza?']);
});

test('a half-typed message outlasts a restart, until it is sent', async ({ server, open }) => {
  const house = await server.newHouse(['Ana']);
  const page = await open(house.members[0], { house, path: '/chat' });
  await field(page, 'Message').fill('Who has the');
  await page.reload();
  await expect(field(page, 'Message')).toHaveValue('Who has the');
  await press(page, 'Send');
  await expect(bubble(page, 'Who has the')).toBeVisible();
  await page.reload();
  await expect(bubble(page, 'Who has the')).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('');
});
