import { PAGE_SIZE, type Page } from '@evenhouse/core/contracts/fields';
import type * as z from 'zod';
import { AppError } from '../appError';

/** One more than a page, which tells whether another follows. */
export const PAGE_FETCH = PAGE_SIZE + 1;

export function toPage<Row>(rows: Row[], positionOf: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const last = items.at(-1);
  if (rows.length <= PAGE_SIZE || last === undefined) return { items, nextCursor: null };
  return { items, nextCursor: Buffer.from(JSON.stringify(positionOf(last))).toString('base64url') };
}

export function readCursor<Position>(
  cursor: string | undefined,
  schema: z.ZodType<Position>,
): Position | undefined {
  if (cursor === undefined) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new AppError(400, 'bad_cursor');
  }
}
