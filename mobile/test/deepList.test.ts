import { PAGE_SIZE } from '@evenhouse/core/contracts/fields';
import fc from 'fast-check';
import { isOutdatedNear, loadPage, rowsOf, type LoadedPages } from '../src/api/deepList';

interface Row {
  id: number;
  rank: number;
}

const ROWS: Row[] = Array.from({ length: 600 }, (_, id) => ({ id, rank: id }));

function serverWith(rows: Row[]) {
  return jest.fn(async (cursor: string | null) => {
    const rest = rows.filter(({ rank }) => cursor === null || rank > Number(cursor));
    const items = rest.slice(0, PAGE_SIZE);
    return { items, nextCursor: rest.length > PAGE_SIZE ? String(items.at(-1)?.rank) : null };
  });
}

async function walk(server: ReturnType<typeof serverWith>, before: LoadedPages, row: number) {
  const after: LoadedPages = { pages: [], pageParams: [] };
  let cursor: string | null = null;
  do {
    const page = await loadPage(server, cursor, before, row);
    after.pages.push(page);
    after.pageParams.push(cursor);
    cursor = page.nextCursor;
  } while (cursor);
  return after;
}

const loadAll = () => walk(serverWith(ROWS), { pages: [], pageParams: [] }, 0);

test('a new row costs a deep list a few calls, and pushes none out', async () => {
  const rows = [{ id: -1, rank: -1 }, ...ROWS];
  const server = serverWith(rows);
  expect(rowsOf((await walk(server, await loadAll(), 420)).pages)).toEqual(rows);
  expect(server).toHaveBeenCalledTimes(5);
});

test('whatever is added, moved or deleted, no row shows twice and scrolling finds them all', () => {
  const run = fc.record({
    kind: fc.constantFrom('add', 'move', 'delete'),
    from: fc.nat(599),
    to: fc.nat(599),
    count: fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 130 })),
  });
  const property = fc.asyncProperty(
    fc.array(run, { maxLength: 4 }),
    fc.nat(599),
    async (runs, reader) => {
      let rows = ROWS;
      let list = await loadAll();
      for (const [step, { kind, from, to, count }] of runs.entries()) {
        const picked = rows.slice(from, from + count);
        const placed = picked.map(({ id }, index) => ({
          id: kind === 'add' ? 1000 * (step + 1) + index : id,
          rank: to - (step * 200 + index + 1) / 1000,
        }));
        rows = [
          ...rows.filter((row) => kind === 'add' || !picked.includes(row)),
          ...(kind === 'delete' ? [] : placed),
        ].sort((a, b) => a.rank - b.rank);
        list = await walk(serverWith(rows), list, reader);
        const ids = rowsOf(list.pages).map(({ id }) => id);
        expect(new Set(ids).size).toBe(ids.length);
      }
      for (let row = 0; row < rowsOf(list.pages).length; row += 10) {
        if (isOutdatedNear(list, row)) list = await walk(serverWith(rows), list, row);
      }
      expect(rowsOf(list.pages)).toEqual(rows);
    },
  );
  return fc.assert(property, { seed: 7, numRuns: 40, endOnFailure: true });
});
