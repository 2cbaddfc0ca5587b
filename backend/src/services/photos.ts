import { idField } from '@evenhouse/core/contracts/fields';
import type { User } from '@evenhouse/core/contracts/user';
import { subDays } from 'date-fns/subDays';
import type { App } from '../app';
import { AppError } from '../appError';
import {
  deleteUnusedPhotos,
  holdHousePhoto,
  insertPhoto,
  replaceAvatar,
  type PhotoBytes,
} from '../models/photos';
import { findUser, lockCredentials } from '../models/users';
import { announceProfile } from './account';
import { spendAllowance, type Allowance } from './allowance';
import { reencodeImage } from './images';
import { requirePremium } from './premium';
import { ofLiveAccount } from './sessions';
import { writeHouse, type HouseCaller, type HouseTx } from './writeHouse';

const URL_PREFIX = '/api/photos/';
const THUMBNAIL_SIDE = 480;
const UPLOADS: Allowance = { name: 'photos', limit: 200, windowSeconds: 24 * 3600 };

// Long enough for an expense that waits in an outbox through a holiday.
const UNUSED_PHOTO_DAYS = 14;

async function preparePhoto(app: App, userId: string, upload: Buffer): Promise<PhotoBytes> {
  await spendAllowance(app, UPLOADS, userId);
  const image = await reencodeImage(upload);
  return { image, thumbnail: await reencodeImage(image, THUMBNAIL_SIDE) };
}

/** Answers with the `photoUrl` for an expense, bill or message of this house. */
export async function addHousePhoto(
  app: App,
  caller: HouseCaller,
  upload: Buffer,
): Promise<string> {
  await requirePremium(app.db, caller.userId, app.clock.now());
  const bytes = await preparePhoto(app, caller.userId, upload);
  const id = await writeHouse(app, caller, (tx) =>
    insertPhoto(tx.db, { ...bytes, ...caller }, tx.now),
  );
  return URL_PREFIX + id;
}

/** Turns a record's `photoUrl` into the id to store. Keeping or removing a photo needs no premium. */
export async function resolvePhoto(
  tx: HouseTx,
  photoUrl: string | null | undefined,
  currentPhotoId?: string | null,
): Promise<string | null> {
  if (!photoUrl) return null;
  if (currentPhotoId && photoUrl === URL_PREFIX + currentPhotoId) return currentPhotoId;
  await requirePremium(tx.db, tx.actor.userId, tx.now);
  const id =
    photoUrl.startsWith(URL_PREFIX) && idField.safeParse(photoUrl.slice(URL_PREFIX.length)).data;
  if (id && (await holdHousePhoto(tx.db, tx.house.id, id))) return id;
  throw new AppError(400, 'photo_not_found').onField('photoUrl');
}

export async function changeAvatar(app: App, userId: string, upload: Buffer | null): Promise<User> {
  const bytes = upload && (await preparePhoto(app, userId, upload));
  await app.db.transaction(async (db) => {
    ofLiveAccount(await lockCredentials(db, userId));
    const photoId =
      bytes && (await insertPhoto(db, { ...bytes, houseId: null, userId }, app.clock.now()));
    await replaceAvatar(db, userId, photoId);
  });
  await announceProfile(app, userId);
  return ofLiveAccount(await findUser(app.db, userId));
}

export function clearUnusedPhotos(app: App): Promise<number> {
  return deleteUnusedPhotos(app.db, subDays(app.clock.now(), UNUSED_PHOTO_DAYS));
}
