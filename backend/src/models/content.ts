import type { ContentItem, ContentType } from '@evenhouse/core/contracts/content';
import type { ContentDraft } from '@evenhouse/core/contracts/contentAdmin';
import type { Page } from '@evenhouse/core/contracts/fields';
import * as z from 'zod';
import type { Db } from '../config/database';
import { PAGE_FETCH, readCursor, toPage } from './paging';

const COLUMNS = `id, type, title, summary, body, url, '/api/content-images/' || image_id AS "imageUrl",
  partner, discount, how_to_claim AS "howToClaim", code, event_date AS "eventDate", place,
  valid_until AS "validUntil", published_at AS "publishedAt", version`;

/** Whether members see an item at the instant in `$1`. */
const SHOWING = `published_at <= $1
  AND coalesce(valid_until, event_date, 'infinity') >= ($1 AT TIME ZONE 'UTC')::date`;

const DRAFT_COLUMNS = `type, title, summary, body, url, partner, discount, how_to_claim, code,
  event_date, place, valid_until, published_at`;

function draftValues(draft: ContentDraft, publishedAt: string | null): unknown[] {
  const { type, title, summary, body, url, partner, discount, howToClaim, code } = draft;
  return [
    ...[type, title, summary, body, url, partner, discount, howToClaim, code],
    ...[draft.eventDate, draft.place, draft.validUntil, publishedAt && new Date(publishedAt)],
  ];
}

type ItemRow = ContentItem & { seq: number };

function pageOfItems(rows: ItemRow[], positionOf: (row: ItemRow) => unknown): Page<ContentItem> {
  const { items, nextCursor } = toPage(rows, positionOf);
  return { items: items.map(({ seq, ...item }) => item), nextCursor };
}

const feedPosition = z.tuple([z.iso.datetime().transform((text) => new Date(text)), z.int()]);

export async function findShowingItems(
  db: Db,
  now: Date,
  { type, cursor }: { type?: ContentType; cursor?: string },
): Promise<Page<ContentItem>> {
  const position = readCursor(cursor, feedPosition) ?? ['infinity', 0];
  const rows = await db.many<ItemRow>(
    `SELECT seq, ${COLUMNS} FROM content_items
     WHERE ${SHOWING} AND type = ANY($2) AND (published_at, seq) < ($3, $4)
     ORDER BY published_at DESC, seq DESC LIMIT ${PAGE_FETCH}`,
    [now, type ? [type] : ['offer', 'event', 'blog'], ...position],
  );
  return pageOfItems(rows, (row) => [row.publishedAt, row.seq]);
}

export function findShowingItem(db: Db, now: Date, id: string): Promise<ContentItem | undefined> {
  return db.maybeOne(`SELECT ${COLUMNS} FROM content_items WHERE ${SHOWING} AND id = $2`, [
    now,
    id,
  ]);
}

export function findVisibleImage(
  db: Db,
  now: Date,
  { imageId, userId }: { imageId: string; userId: string },
): Promise<{ image: Buffer } | undefined> {
  return db.maybeOne(
    `SELECT image FROM content_items
     WHERE image_id = $2 AND (${SHOWING} OR (SELECT is_editor FROM users WHERE id = $3))`,
    [now, imageId, userId],
  );
}

export async function findAllItems(db: Db, cursor?: string): Promise<Page<ContentItem>> {
  const rows = await db.many<ItemRow>(
    `SELECT seq, ${COLUMNS} FROM content_items WHERE seq < $1 ORDER BY seq DESC LIMIT ${PAGE_FETCH}`,
    [readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER],
  );
  return pageOfItems(rows, (row) => row.seq);
}

export function findItem(db: Db, id: string): Promise<ContentItem | undefined> {
  return db.maybeOne(`SELECT ${COLUMNS} FROM content_items WHERE id = $1`, [id]);
}

export function insertItem(db: Db, now: Date, draft: ContentDraft): Promise<ContentItem> {
  const { publishedAt = now.toISOString() } = draft;
  return db.one(
    `INSERT INTO content_items (${DRAFT_COLUMNS})
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13) RETURNING ${COLUMNS}`,
    draftValues(draft, publishedAt),
  );
}

/** Answers undefined when the item is gone or has another version. */
export function updateItem(
  db: Db,
  id: string,
  draft: ContentDraft & { version: number },
): Promise<ContentItem | undefined> {
  const { publishedAt, version } = draft;
  return db.maybeOne(
    `UPDATE content_items SET version = version + 1, (${DRAFT_COLUMNS}) =
       ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, CASE WHEN $14 THEN published_at ELSE $13 END)
     WHERE id = $15 AND version = $16 RETURNING ${COLUMNS}`,
    [...draftValues(draft, publishedAt ?? null), publishedAt === undefined, id, version],
  );
}

export function withdrawItem(db: Db, id: string): Promise<ContentItem | undefined> {
  return db.maybeOne(
    `UPDATE content_items SET version = version + 1, published_at = NULL
     WHERE id = $1 RETURNING ${COLUMNS}`,
    [id],
  );
}

export function setItemImage(
  db: Db,
  id: string,
  image: Buffer | null,
): Promise<ContentItem | undefined> {
  return db.maybeOne(
    `UPDATE content_items
     SET image = $2, image_id = CASE WHEN $2::bytea IS NOT NULL THEN gen_random_uuid() END
     WHERE id = $1 RETURNING ${COLUMNS}`,
    [id, image],
  );
}

export async function deleteItem(db: Db, id: string): Promise<void> {
  await db.run('DELETE FROM content_items WHERE id = $1', [id]);
}
