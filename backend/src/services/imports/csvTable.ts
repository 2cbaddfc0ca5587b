import { MAX_IMPORT_PEOPLE } from '@evenhouse/core/contracts/imports';
import Papa from 'papaparse';
import { AppError } from '../../appError';

/** Date, description, category, cost and currency come before the people. */
export const FIXED_COLUMNS = 5;

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_TO_FIND_HEADER = 200;

export interface TableRow {
  line: number;
  cells: string[];
}

export interface Table {
  names: string[];
  rows: TableRow[];
}

export function isCurrencyCode(text: string): boolean {
  return /^[a-z]{3}$/i.test(text);
}

function decode(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new AppError(400, 'import_not_utf8');
  }
}

function trimmed(cells: string[]): string[] {
  return cells.map((cell) => cell.trim());
}

function looksLikeEntry([date = '', , , , currency = '', ...people]: string[]): boolean {
  return /\d/.test(date) && isCurrencyCode(currency) && /\d/.test(people.join(''));
}

// Headers are translated, so one is known by its shape: five words and then a name.
function looksLikeHeader(cells: string[]): boolean {
  return (
    Boolean(cells[FIXED_COLUMNS]) &&
    cells.slice(0, FIXED_COLUMNS).every((cell) => /^\D+$/.test(cell))
  );
}

function findHeader(text: string): { delimiter: string; index: number } {
  for (const delimiter of DELIMITERS) {
    const rows = Papa.parse<string[]>(text, { delimiter, preview: ROWS_TO_FIND_HEADER }).data.map(
      trimmed,
    );
    const firstEntry = rows.findIndex(looksLikeEntry);
    const index = rows.slice(0, Math.max(firstEntry, 0)).findLastIndex(looksLikeHeader);
    if (index >= 0) return { delimiter, index };
  }
  throw new AppError(400, 'import_not_an_export');
}

/** A last column that holds words is someone's remarks and no person. */
function withoutRemarks({ names, rows }: Table): Table {
  const last = FIXED_COLUMNS + names.length - 1;
  const filled = rows.flatMap(({ cells }) => cells[last] || []);
  const wordy = filled.filter((cell) => /\p{Ll}{2}|^\p{L}+$/u.test(cell));
  if (names.length === 1 || wordy.length * 2 <= filled.length) return { names, rows };
  return withoutRemarks({
    names: names.slice(0, -1),
    rows: rows.map(({ line, cells }) => ({ line, cells: cells.slice(0, last) })),
  });
}

/** The header's names and the rows below it that hold anything, each with its line in the file. */
export function readTable(bytes: Buffer): Table {
  const text = decode(bytes).replace(/\r+\n|\r/g, '\n');
  if (text.includes('\0')) throw new AppError(400, 'import_not_utf8');
  const { delimiter, index: headerIndex } = findHeader(text);

  let header: string[] = [];
  const rows: TableRow[] = [];
  let index = 0;
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      // A stray quote swallows the rows after it, so nothing past it can be trusted.
      if (errors.length > 0) throw new AppError(400, 'import_broken_quotes', { line });
      const cells = trimmed(data);
      while (cells.at(-1) === '') cells.pop();
      if (index === headerIndex) header = cells;
      else if (index > headerIndex && cells.some((cell, column) => cell !== header[column]))
        rows.push({ line, cells });
      index += 1;
      line += data.join('').split('\n').length;
    },
  });

  const names = header.slice(FIXED_COLUMNS);
  if (names.length > MAX_IMPORT_PEOPLE)
    throw new AppError(400, 'import_too_many_people', { limit: MAX_IMPORT_PEOPLE });
  return withoutRemarks({ names, rows });
}
