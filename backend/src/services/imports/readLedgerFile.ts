import {
  MAX_IMPORT_ROWS,
  type DateOrder,
  type ImportPreview,
} from '@evenhouse/core/contracts/imports';
import type { ErrorCode } from '@evenhouse/core/locales/catalog';
import { currencyDigits, isCurrency } from '@evenhouse/core/money/currencies';
import { AppError } from '../../appError';
import { inBatches } from './batches';
import { readDates } from './csvDates';
import { numberReader, type NumberReader } from './csvNumbers';
import { FIXED_COLUMNS, isCurrencyCode, readTable, type TableRow } from './csvTable';
import { cellText, shorten } from './csvText';

const REMOVED = /\s*\(removed\)$/i;
const MAX_NAME_LENGTH = 40;
const MAX_QUOTED_LENGTH = 30;
// Totals and notes, beside the rows that have a cost.
const MAX_OTHER_ROWS = 1000;

export interface RowProblem {
  line: number;
  code: Extract<ErrorCode, `row_${string}`>;
  params?: Record<string, string | number>;
}

export interface FileRow {
  line: number;
  date: string;
  description: string;
  category: string;
  currency: string;
  cost: bigint;
  /** Per person, what they paid minus what they owe. */
  amounts: bigint[];
}

export interface LedgerFile {
  people: { name: string; removed: boolean }[];
  rows: FileRow[];
  /** The file's own total row for each currency. */
  totals: Map<string, FileRow>;
  unreadable: RowProblem[];
  dateQuestion: ImportPreview['dateQuestion'];
}

/** Such as a footer, or a sum that someone added: it has neither a date nor a currency. */
function isNote(
  { cells: [date = '', , , , currency = ''] }: TableRow,
  days: Map<string, string>,
): boolean {
  return !/^\d/.test(date) && !days.has(date) && !isCurrencyCode(currency);
}

function readRow(
  { line, cells }: TableRow,
  peopleCount: number,
  days: Map<string, string>,
  readNumber: NumberReader,
): FileRow | RowProblem {
  const [dateText = '', description = '', category = '', costText = '', code = ''] = cells;
  const problem = (problemCode: RowProblem['code'], text = ''): RowProblem => ({
    line,
    code: problemCode,
    params: { text: shorten(text, MAX_QUOTED_LENGTH) },
  });
  const width = FIXED_COLUMNS + peopleCount;
  if (cells.length > width || cells.length <= FIXED_COLUMNS) return problem('row_wrong_width');
  if (!isCurrencyCode(code)) return problem('row_bad_currency', code);
  const date = days.get(dateText);
  if (!date && costText) return problem('row_bad_date', dateText);

  const currency = code.toUpperCase();
  const digits = isCurrency(currency) ? currencyDigits(currency) : 2;
  const numbers: bigint[] = [];
  for (const text of [costText, ...cells.slice(FIXED_COLUMNS)]) {
    const value = readNumber(text, digits);
    if (typeof value === 'string') return problem(`row_${value}_amount`, text);
    numbers.push(value);
  }
  const [cost = 0n, ...amounts] = numbers;
  // Empty cells are zeros only if the row adds up without them; otherwise it has lost an amount.
  const hasGaps = cells.length < width || cells.includes('', FIXED_COLUMNS);
  if (hasGaps && amounts.reduce((sum, amount) => sum + amount) !== 0n)
    return problem('row_wrong_width');
  while (amounts.length < peopleCount) amounts.push(0n);
  return {
    line,
    date: date ?? '',
    description: cellText(description),
    category,
    currency,
    cost,
    amounts,
  };
}

/** Reads an export from Splitwise or from Evenhouse, also after a spreadsheet has saved it again. */
export async function readLedgerFile(bytes: Buffer, dateOrder?: DateOrder): Promise<LedgerFile> {
  const { names, rows } = readTable(bytes);
  const withCost = rows.filter(({ cells }) => cells[3]);
  if (withCost.length > MAX_IMPORT_ROWS || rows.length > MAX_IMPORT_ROWS + MAX_OTHER_ROWS) {
    throw new AppError(413, 'import_too_many_rows', { limit: MAX_IMPORT_ROWS });
  }
  const { days, question } = readDates(
    withCost.map(({ cells }) => cells[0] ?? ''),
    dateOrder,
  );
  const readNumber = numberReader(
    () => new Set(rows.flatMap(({ cells }) => [cells[3] ?? '', ...cells.slice(FIXED_COLUMNS)])),
  );
  const file: LedgerFile = {
    people: names.map((header, index) => ({
      name: shorten(cellText(header).replace(REMOVED, ''), MAX_NAME_LENGTH) || `#${index + 1}`,
      removed: REMOVED.test(cellText(header)),
    })),
    rows: [],
    totals: new Map(),
    unreadable: [],
    dateQuestion: question,
  };

  for await (const batch of inBatches(rows)) {
    for (const tableRow of batch) {
      if (isNote(tableRow, days)) continue;
      const row = readRow(tableRow, names.length, days, readNumber);
      if ('code' in row) file.unreadable.push(row);
      else if (tableRow.cells[3]) file.rows.push(row);
      else {
        // A currency has one total row, so an earlier row without a cost has lost it.
        const earlier = file.totals.get(row.currency);
        if (earlier) file.unreadable.push({ line: earlier.line, code: 'row_no_cost' });
        file.totals.set(row.currency, row);
      }
    }
  }
  return file;
}
