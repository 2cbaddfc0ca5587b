import { setImmediate as nextTurn } from 'node:timers/promises';

const BATCH_SIZE = 1000;

/** Hands out a long list in parts, and lets other houses' requests run between them. */
export async function* inBatches<Item>(items: readonly Item[]): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
    await nextTurn();
  }
}
