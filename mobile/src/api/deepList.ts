import { PAGE_SIZE, type Page } from '@evenhouse/core/contracts/fields';
import type { InfiniteData } from '@tanstack/react-query';

// A refetch walks through every loaded page. In a deep list only the first page and those near
// the reader are fetched; the rest are kept, and fetched when the reader comes near them.

const DEEP_FROM_PAGES = 5;

type Cursor = string | null;
export type ListPage = Page<{ id: unknown }> & { outdated?: true };
export type LoadedPages = InfiniteData<ListPage, Cursor>;

function isNear(pages: ListPage[], index: number, row: number): boolean {
  const rowsIn = (count: number): number =>
    pages.slice(0, count).reduce((rows, { items }) => rows + items.length, 0);
  return rowsIn(index) <= row + PAGE_SIZE && rowsIn(index + 1) > row - PAGE_SIZE;
}

export function isOutdatedNear({ pages }: LoadedPages, row: number): boolean {
  return pages.some((page, index) => page.outdated && isNear(pages, index, row));
}

/** The page at `cursor`, for a reader at `row` of what is loaded. */
export async function loadPage(
  fetchPage: (cursor: Cursor) => Promise<ListPage>,
  cursor: Cursor,
  { pages, pageParams }: LoadedPages,
  row: number,
): Promise<ListPage> {
  const index = pageParams.indexOf(cursor);
  const kept = pages[index];
  if (!kept || pages.length < DEEP_FROM_PAGES) return fetchPage(cursor);
  if (index > 0 && !isNear(pages, index, row)) return { ...kept, outdated: true };

  const fresh = await fetchPage(cursor);
  const next = pages[index + 1];
  if (!next || fresh.nextCursor === kept.nextCursor) return fresh;

  // Rows have come or gone, so the page stretches or shrinks to end where the next one starts.
  // Only an unchanged row marks that place: a changed one may have moved.
  const following = new Set(next.items.map((item) => JSON.stringify(item)));
  for (let { items, nextCursor } = fresh; ;) {
    const end = items.findIndex((item) => following.has(JSON.stringify(item)));
    if (end >= 0) return { ...fresh, items: items.slice(0, end), nextCursor: kept.nextCursor };
    if (!nextCursor || items.length > kept.items.length) return fresh;
    const more = await fetchPage(nextCursor);
    items = [...items, ...more.items];
    nextCursor = more.nextCursor;
  }
}

/** Every row once. One that has moved to a fetched page leaves the outdated page that held it. */
export function rowsOf(pages: ListPage[]): ListPage['items'] {
  const rows = pages.flatMap(({ items }) => items);
  const fetched = pages.flatMap(({ items, outdated }) => (outdated ? [] : items));
  const newest = new Map([...rows, ...fetched].map((row) => [row.id, row]));
  return rows.filter((row) => newest.get(row.id) === row && newest.delete(row.id));
}
