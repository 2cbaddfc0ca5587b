import type { House } from '@evenhouse/core/contracts/house';
import type { ImportOptions, ImportPreview } from '@evenhouse/core/contracts/imports';
import type { Member } from '@evenhouse/core/contracts/member';
import { sumDeltas } from '@evenhouse/core/ledger/deltas';
import type { Translate } from '@evenhouse/core/locales/catalog';
import { currencyDigits } from '@evenhouse/core/money/currencies';
import type { Db } from '../../config/database';
import { rememberedColumns } from '../../models/imports';
import { inBatches } from './batches';
import { compareWithHouse, toListedRow, type Comparison } from './compareWithHouse';
import { convertRows, type ConvertedFile, type ConvertedRow } from './convertRows';
import { matchColumns, type Column } from './matchColumns';
import type { LedgerFile } from './readLedgerFile';
import { converterAt } from './toMinorUnits';

export interface ImportPlan
  extends ConvertedFile, Comparison, Pick<ImportPreview, 'otherCurrencies' | 'dateQuestion'> {
  columns: Column[];
  newRows: ConvertedRow[];
  fileTotals: number[];
}

/** Works out what an import would do. The preview shows this plan and the import carries it out. */
export async function planImport(
  { db, house, members }: { db: Db; house: House; members: Member[] },
  file: LedgerFile,
  options: ImportOptions,
): Promise<ImportPlan> {
  const columns = matchColumns(
    file,
    members,
    await rememberedColumns(db, house.id),
    options.people,
  );
  const converted = await convertRows(file, columns, house.currency, new Map(options.rates));
  const comparison = await compareWithHouse(db, house.id, converted.rows);
  const rowsByCurrency = sumDeltas(
    comparison.missing.map(({ currency }) => [currency, 1] as const),
  );
  rowsByCurrency.delete(house.currency);
  const converter = converterAt('1', currencyDigits(house.currency));
  return {
    ...converted,
    ...comparison,
    columns,
    newRows: comparison.missing.filter(({ lines }) => lines.length > 0),
    otherCurrencies: [...rowsByCurrency].map(([currency, rowCount]) => ({ currency, rowCount })),
    dateQuestion: file.dateQuestion,
    fileTotals:
      file.totals.get(house.currency)?.amounts.map((total) => converter.amount(total)) ?? [],
  };
}

export async function describePlan(plan: ImportPlan, t: Translate): Promise<ImportPreview> {
  const people = plan.columns.map(({ name, match }, column) => ({
    name,
    match,
    netMinor: plan.nets[column] ?? 0,
    fileTotalMinor: plan.fileTotals[column] ?? null,
  }));
  const unlisted = people.pop();
  const found = [...plan.unreadable, ...plan.missing.flatMap((row) => row.problems)].sort(
    (a, b) => a.line - b.line,
  );
  const unreadable = new Set(plan.unreadable);
  const problems: ImportPreview['problems'] = [];
  for await (const batch of inBatches(found)) {
    for (const problem of batch) {
      problems.push({
        line: problem.line,
        message: t(`errors.${problem.code}`, problem.params),
        unreadable: unreadable.has(problem),
      });
    }
  }
  return {
    people,
    unlisted: plan.involvesUnlisted && unlisted ? unlisted : null,
    problems,
    heldCount: plan.rows.length - plan.missing.length,
    newRows: plan.newRows.map(({ lines }) => toListedRow(lines)),
    vanishedRows: plan.vanished.map(({ lines }) => toListedRow(lines)),
    otherCurrencies: plan.otherCurrencies,
    dateQuestion: plan.dateQuestion,
  };
}
