import { randomUUID } from 'node:crypto';
import { createExpense, deleteExpense, updateExpense } from '@evenhouse/core/contracts/expenses';
import {
  getPhoto,
  MAX_PHOTO_BYTES,
  removeAvatar,
  setAvatar,
  uploadPhoto,
} from '@evenhouse/core/contracts/photos';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { clearUnusedPhotos } from '../src/services/photos';
import { grantPremium } from '../src/services/premium';
import { startTestServer, type TestServer, type TestUser } from './support/server';

const LEAVE = { method: 'post', path: '/houses/:houseId/leave' } as const;

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const picture = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

function download(user: Pick<TestUser, 'send'>, url: string | null, size?: string) {
  return user.send(getPhoto, { params: { id: url?.split('/').pop() ?? '' }, query: { size } });
}

async function upload(user: TestUser) {
  return (await user.call(uploadPhoto, { body: await picture().jpeg().toBuffer() })).photoUrl;
}

/** Ana has premium until tomorrow, and Ben has none. */
async function newFlat() {
  const [ana, ben] = (await server.newHouse(['Ana', 'Ben'])).members as [TestUser, TestUser];
  await grantPremium(server.app.db, ana.id, new Date(server.clock.now().getTime() + 86_400_000));
  return { ana, ben };
}

function expenseBy({ id }: TestUser, photoUrl: string | null) {
  const details = { title: 'Lamp', amountMinor: 1200, date: '2027-01-05', category: 'household' };
  return {
    ...details,
    clientId: randomUUID(),
    payerId: id,
    splitMode: 'equal',
    shares: [{ userId: id }],
    photoUrl,
  };
}

describe('an upload', () => {
  test('is turned upright, shrunk and stripped of its location', async () => {
    const ana = await server.newUser();
    const body = await picture(3200, 2000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 30/1 0/1' } })
      .jpeg()
      .toBuffer();
    expect(await sharp(body).metadata()).toMatchObject({
      orientation: 6,
      exif: expect.any(Buffer),
    });

    const { avatarUrl } = await ana.call(setAvatar, { body });
    const stored = await sharp((await download(ana, avatarUrl)).bytes).metadata();
    expect(stored).toMatchObject({ format: 'jpeg', width: 1000, height: 1600 });
    expect(stored.exif).toBeUndefined();
    const thumbnail = await sharp((await download(ana, avatarUrl, 'thumbnail')).bytes).metadata();
    expect(thumbnail).toMatchObject({ width: 300, height: 480 });
  });

  test.each(['png', 'webp'] as const)('may be a %s, whatever type it claims', async (format) => {
    const ana = await server.newUser();
    await ana.call(setAvatar, { body: await picture().toFormat(format).toBuffer() });
  });

  test.each([
    ['nothing', async () => Buffer.alloc(0), /not a readable/],
    ['text', async () => Buffer.from('a shopping list'), /not a readable/],
    [
      'an SVG',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      /not a readable/,
    ],
    ['a GIF', () => picture().gif().toBuffer(), /not a readable/],
    [
      'half a JPEG',
      async () => (await picture(900, 900).jpeg().toBuffer()).subarray(0, 2000),
      /not a readable/,
    ],
    [
      'over 50 megapixels',
      () => picture(8000, 6500).jpeg({ optimiseCoding: false }).toBuffer(),
      /50 megapixels/,
    ],
    ['over 5 MB', async () => Buffer.alloc(MAX_PHOTO_BYTES + 1), /limit is 5 MB/],
  ])('of %s is refused with the reason', async (_what, bytes, reason) => {
    const { body } = await (await server.newUser()).send(setAvatar, { body: await bytes() });
    expect(body.message).toMatch(reason);
  });
});

describe('an avatar', () => {
  test('is free, and served only to current housemates', async () => {
    const { ana, ben } = await newFlat();
    const { avatarUrl } = await ben.call(setAvatar, { body: await picture().jpeg().toBuffer() });

    expect((await download(ana, avatarUrl)).status).toBe(200);
    expect((await download((await newFlat()).ana, avatarUrl)).status).toBe(404);
    expect((await download(server, avatarUrl)).status).toBe(401);
    await ben.send(LEAVE);
    expect((await download(ana, avatarUrl)).status).toBe(404);
  });

  test('is deleted when it is replaced or removed', async () => {
    const ana = await server.newUser();
    const body = await picture().jpeg().toBuffer();
    const stored = () =>
      server.app.db.many('SELECT id FROM photos WHERE uploaded_by = $1', [ana.id]);
    await Promise.all([ana.call(setAvatar, { body }), ana.call(setAvatar, { body })]);
    expect(await stored()).toHaveLength(1);
    expect((await ana.call(removeAvatar)).avatarUrl).toBeNull();
    expect(await stored()).toEqual([]);
  });
});

describe('an attached photo', () => {
  test('needs premium to add, but not to see or keep', async () => {
    const { ana, ben } = await newFlat();
    const photoUrl = await upload(ana);
    const needsPremium = { code: 'premium_required' };
    await expect(upload(ben)).rejects.toMatchObject(needsPremium);
    await expect(ben.call(createExpense, { body: expenseBy(ben, photoUrl) })).rejects.toMatchObject(
      needsPremium,
    );
    expect((await download(ben, photoUrl)).status).toBe(200);

    const { id, version } = await ana.call(createExpense, { body: expenseBy(ana, photoUrl) });
    server.clock.advance({ days: 2 });
    await expect(upload(ana)).rejects.toMatchObject(needsPremium);
    const edit = {
      params: { id },
      body: { ...expenseBy(ana, photoUrl), title: 'Desk lamp', version },
    };
    expect(await ana.call(updateExpense, edit)).toMatchObject({ photoUrl });
  });

  test('stays within its house', async () => {
    const [home, nextDoor] = [await newFlat(), await newFlat()];
    const photoUrl = await upload(home.ana);
    const { avatarUrl } = await nextDoor.ana.call(setAvatar, {
      body: await picture().jpeg().toBuffer(),
    });

    for (const url of [photoUrl, avatarUrl, 'https://elsewhere.test/a.jpg', '/api/photos/1']) {
      await expect(
        nextDoor.ana.call(createExpense, { body: expenseBy(nextDoor.ana, url) }),
      ).rejects.toMatchObject({ status: 400, fields: { photoUrl: expect.any(String) } });
    }
    expect((await download(nextDoor.ana, photoUrl)).status).toBe(404);
    await home.ben.send(LEAVE);
    expect((await download(home.ben, photoUrl)).status).toBe(404);
  });

  test('is cleared away after 14 days if nothing points at it', async () => {
    const { ana } = await newFlat();
    const [unused, restorable] = [await upload(ana), await upload(ana)];
    const { id } = await ana.call(createExpense, { body: expenseBy(ana, restorable) });
    await ana.call(deleteExpense, { params: { id } });

    server.clock.advance({ days: 13 });
    await clearUnusedPhotos(server.app);
    expect((await download(ana, unused)).status).toBe(200);
    server.clock.advance({ days: 2 });
    await clearUnusedPhotos(server.app);
    expect((await download(ana, unused)).status).toBe(404);
    expect((await download(ana, restorable)).status).toBe(200);
  });
});
