/** `row` is the index of the item, or for a label that of the item below it. */
export type ListEntry<Item> =
  | { type: 'label'; key: string; row: number; label: string }
  | { type: 'item'; key: string; row: number; item: Item; first: boolean; last: boolean };

/** Flattens items into what a recycling list draws: a label, then the rows of its card. */
export function listEntries<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
  sectionOf?: (item: Item) => string,
): ListEntry<Item>[] {
  const labels = items.map((item) => sectionOf?.(item) ?? '');
  return items.flatMap((item, index): ListEntry<Item>[] => {
    const key = keyOf(item);
    const label = labels[index];
    const first = label !== labels[index - 1];
    const entry = {
      type: 'item',
      key,
      row: index,
      item,
      first,
      last: label !== labels[index + 1],
    } as const;
    return first && label
      ? [{ type: 'label', key: `label-${key}`, row: index, label }, entry]
      : [entry];
  });
}
