import type { ListedRow } from '@evenhouse/core/contracts/imports';
import { expenseDeltas, signOf } from '@evenhouse/core/money/expenseEffect';
import { sum } from '@evenhouse/core/money/split';
import { foldText } from '@evenhouse/core/text/foldText';
import type { Db } from '../../config/database';
import { importedRows } from '../../models/imports';
import { walkLedger, type LedgerLine } from '../../models/ledgerLines';
import { inBatches } from './batches';
import type { ConvertedRow } from './convertRows';
import { fingerprint } from './fingerprint';

type HeldLine = Pick<LedgerLine, 'id' | 'date' | 'title' | 'amountMinor' | 'refund'>;

export interface Comparison {
  /** The file's rows that the house does not hold. */
  missing: ConvertedRow[];
  /** Rows of earlier imports that still count and that the file no longer has. */
  vanished: { rowId: number; lines: HeldLine[] }[];
}

export function toListedRow(lines: HeldLine[]): ListedRow {
  return {
    date: lines[0]?.date ?? '',
    title: lines[0]?.title ?? null,
    amountMinor: sum(lines.map((line) => signOf(line) * line.amountMinor)),
  };
}

function valueKeyOf(line: LedgerLine): string {
  const title = foldText(line.title ?? '').replace(/\s+/g, ' ');
  return fingerprint([
    line.date,
    title,
    line.amountMinor,
    ...[...expenseDeltas([line])].map(String).sort(),
  ]);
}

function groupBy<Item>(items: Iterable<Item>, keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}

/**
 * Pairs the file's rows off against the house's, one for one. A row pairs first with its own earlier
 * import, whatever was edited or deleted here since, and failing that with any lines of equal value.
 */
export async function compareWithHouse(
  db: Db,
  houseId: string,
  rows: ConvertedRow[],
): Promise<Comparison> {
  const unpaired = new Map<string, HeldLine & { key: string }>();
  for await (const lines of walkLedger(db, houseId)) {
    for (const line of lines) {
      const { id, date, title, amountMinor, refund } = line;
      unpaired.set(id, { id, date, title, amountMinor, refund, key: valueKeyOf(line) });
    }
  }

  // Of two identical rows, one that still counts pairs before one that was deleted here.
  const counts = ({ lineIds }: { lineIds: string[] }): number =>
    Number(lineIds.some((id) => unpaired.has(id)));
  const imported = (await importedRows(db, houseId)).sort(
    (one, other) => counts(one) - counts(other),
  );
  const bySource = groupBy(imported, ({ sourceKey }) => sourceKey);
  const neverImported = rows.filter(({ sourceKey }) => {
    const earlier = bySource.get(sourceKey)?.pop();
    for (const id of earlier?.lineIds ?? []) unpaired.delete(id);
    return !earlier;
  });

  const byValue = groupBy(unpaired.values(), ({ key }) => key);
  const missing: ConvertedRow[] = [];
  for await (const batch of inBatches(neverImported)) {
    for (const row of batch) {
      const equals =
        unpaired.size > 0 ? row.lines.map((line) => byValue.get(valueKeyOf(line)) ?? []) : [];
      if (equals.length === 0 || equals.some(({ length }) => length === 0)) missing.push(row);
      else for (const equal of equals) unpaired.delete(equal.pop()?.id ?? '');
    }
  }

  const vanished = [...bySource.values()]
    .flat()
    .map(({ id, lineIds }) => ({
      rowId: id,
      lines: lineIds.flatMap((lineId) => unpaired.get(lineId) ?? []),
    }))
    .filter(({ lines }) => lines.length > 0);
  return { missing, vanished };
}
