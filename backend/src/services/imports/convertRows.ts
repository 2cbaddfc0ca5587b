import { MAX_TITLE_LENGTH } from '@evenhouse/core/contracts/expenses';
import { currencyDigits } from '@evenhouse/core/money/currencies';
import { MAX_AMOUNT_MINOR } from '@evenhouse/core/money/limits';
import { sum } from '@evenhouse/core/money/split';
import { foldText } from '@evenhouse/core/text/foldText';
import type { LedgerLine } from '../../models/ledgerLines';
import { inBatches } from './batches';
import { cellText, shorten } from './csvText';
import { fingerprint } from './fingerprint';
import type { Column } from './matchColumns';
import type { FileRow, LedgerFile, RowProblem } from './readLedgerFile';
import { rowToLines } from './rowToLines';
import { converterAt, type MinorRow } from './toMinorUnits';

export interface ConvertedRow {
  /** The same for this row in any later export, however the file was saved. */
  sourceKey: string;
  /** None for a row that stays out. */
  lines: LedgerLine[];
  problems: RowProblem[];
  currency: string;
}

export interface ConvertedFile {
  rows: ConvertedRow[];
  /** Per column. */
  nets: number[];
  unreadable: RowProblem[];
  involvesUnlisted: boolean;
}

function sourceKeyOf(
  { date, description, currency, cost, amounts }: FileRow,
  columns: Column[],
): string {
  const cells = amounts.flatMap((amount, index) =>
    amount === 0n ? [] : `${columns[index]?.key}=${amount}`,
  );
  return fingerprint([date, foldText(description), currency, cost, ...cells.sort()]);
}

/** Someone with two Splitwise accounts has two columns; both go to the first. */
function byMember(row: MinorRow, userIds: string[]): MinorRow {
  const deltas = userIds.map(() => 0);
  userIds.forEach((userId, column) => {
    const first = userIds.indexOf(userId);
    deltas[first] = (deltas[first] ?? 0) + (row.deltas[column] ?? 0);
  });
  return { ...row, deltas };
}

function changesTo(row: FileRow, minor: MinorRow, lines: LedgerLine[]): RowProblem['code'][] {
  if (lines.length === 0) return ['row_no_effect'];
  const changes: [RowProblem['code'], boolean][] = [
    ['row_unlisted_person', minor.deltas.at(-1) !== 0],
    ['row_several_payers', lines.length > 1],
    ['row_rounded', minor.rounded],
    [
      'row_cost_adjusted',
      sum(lines.map(({ amountMinor }) => amountMinor)) !== Math.abs(minor.costMinor),
    ],
    ['row_title_shortened', lines[0]?.title !== null && row.description.length > MAX_TITLE_LENGTH],
  ];
  return changes.flatMap(([code, applies]) => (applies ? [code] : []));
}

/** `rates` holds a rate or `skip` for each other currency that the admin has decided on. */
export async function convertRows(
  file: LedgerFile,
  columns: Column[],
  houseCurrency: string,
  rates: Map<string, string>,
): Promise<ConvertedFile> {
  const userIds = columns.map(({ userId }) => userId);
  const converters = new Map(
    [...rates, [houseCurrency, '1'] as const]
      .filter(([, rate]) => rate !== 'skip')
      .map(([currency, rate]) => [currency, converterAt(rate, currencyDigits(houseCurrency))]),
  );
  const converted: ConvertedFile = {
    rows: [],
    nets: columns.map(() => 0),
    unreadable: [...file.unreadable],
    involvesUnlisted: false,
  };

  function linesOf(row: FileRow, title: string): [LedgerLine[], RowProblem['code'][]] {
    const minor = converters.get(row.currency)?.row(row.cost, row.amounts);
    if (!minor) return [[], ['row_other_currency']];
    const lent = sum(minor.deltas.filter((delta) => delta > 0));
    if (Math.max(lent, Math.abs(minor.costMinor)) > MAX_AMOUNT_MINOR) {
      converted.unreadable.push({ line: row.line, code: 'row_too_large' });
      return [[], []];
    }
    converted.nets = converted.nets.map((net, column) => net + (minor.deltas[column] ?? 0));
    converted.involvesUnlisted ||= minor.deltas.at(-1) !== 0;
    const lines = rowToLines(
      { date: row.date, category: row.category, title },
      byMember(minor, userIds),
      userIds,
    );
    if (row.currency === houseCurrency) return [lines, changesTo(row, minor, lines)];
    return [lines, ['row_converted', ...changesTo(row, { ...minor, rounded: false }, lines)]];
  }

  for await (const batch of inBatches(file.rows)) {
    for (const row of batch) {
      const { line, currency } = row;
      const title = shorten(
        row.description || cellText(row.category) || row.date,
        MAX_TITLE_LENGTH,
      );
      const [lines, codes] = linesOf(row, title);
      const problems = codes.map((code) => ({
        line,
        code,
        params: { title, currency, rate: rates.get(currency) ?? '' },
      }));
      converted.rows.push({ sourceKey: sourceKeyOf(row, columns), lines, problems, currency });
    }
  }
  return converted;
}
