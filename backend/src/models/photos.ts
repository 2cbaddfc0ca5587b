import type { PhotoSize } from '@evenhouse/core/contracts/photos';
import type { Db } from '../config/database';

export interface PhotoBytes {
  image: Buffer;
  thumbnail: Buffer;
}

export async function insertPhoto(
  db: Db,
  photo: PhotoBytes & { houseId: string | null; userId: string },
  now: Date,
): Promise<string> {
  const { id } = await db.one<{ id: string }>(
    `INSERT INTO photos (house_id, uploaded_by, image, thumbnail, created_at)
     VALUES ($1, $2, $3, $4, $5) RETURNING id`,
    [photo.houseId, photo.userId, photo.image, photo.thumbnail, now],
  );
  return id;
}

/** A house's photo is for its active members; an avatar, for its owner and their housemates. */
export function findVisiblePhoto(
  db: Db,
  id: string,
  viewerId: string,
  size: PhotoSize,
): Promise<{ bytes: Buffer } | undefined> {
  return db.maybeOne(
    `SELECT CASE WHEN $3 = 'full' THEN image ELSE thumbnail END AS bytes FROM photos p
     WHERE id = $1 AND CASE
       WHEN p.house_id IS NOT NULL THEN EXISTS (
         SELECT FROM memberships WHERE house_id = p.house_id AND user_id = $2 AND status = 'active')
       ELSE p.uploaded_by = $2 OR EXISTS (
         SELECT FROM memberships viewer JOIN memberships owner USING (house_id)
         WHERE viewer.user_id = $2 AND viewer.status = 'active'
           AND owner.user_id = p.uploaded_by AND owner.status = 'active')
     END`,
    [id, viewerId, size],
  );
}

/** The lock keeps the sweep off a photo that a record is about to point at. */
export async function holdHousePhoto(db: Db, houseId: string, id: string): Promise<boolean> {
  const sql = 'SELECT id FROM photos WHERE house_id = $1 AND id = $2 FOR KEY SHARE';
  return (await db.maybeOne(sql, [houseId, id])) !== undefined;
}

/** Sets or clears an avatar, and deletes the one before it. */
export async function replaceAvatar(db: Db, userId: string, photoId: string | null): Promise<void> {
  await db.run('DELETE FROM photos WHERE id = (SELECT avatar_photo_id FROM users WHERE id = $1)', [
    userId,
  ]);
  await db.run('UPDATE users SET avatar_photo_id = $2 WHERE id = $1', [userId, photoId]);
}

/** A deleted expense or bill keeps its photo, since it can be restored. */
export function deleteUnusedPhotos(db: Db, uploadedBefore: Date): Promise<number> {
  return db.run(
    `DELETE FROM photos WHERE id IN (
       SELECT id FROM photos p WHERE house_id IS NOT NULL AND created_at < $1
         AND NOT EXISTS (SELECT FROM expenses WHERE photo_id = p.id)
         AND NOT EXISTS (SELECT FROM bills WHERE photo_id = p.id)
         AND NOT EXISTS (SELECT FROM messages WHERE photo_id = p.id)
       FOR UPDATE SKIP LOCKED)`,
    [uploadedBefore],
  );
}
