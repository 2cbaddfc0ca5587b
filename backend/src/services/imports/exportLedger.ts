import { expenseDeltas, signOf } from '@evenhouse/core/money/expenseEffect';
import { toDecimalString } from '@evenhouse/core/money/formatMoney';
import { stringify } from 'csv-stringify/sync';
import { walkLedger } from '../../models/ledgerLines';
import { readBalances } from '../balances';
import type { HouseTx } from '../writeHouse';
import { labelOf } from './categories';
import { escapeFormula } from './csvText';
import { distinctNames } from './matchColumns';

// A spreadsheet set to another separator would cut an unquoted title there, and run the rest.
const CSV_OPTIONS = { record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ } as const;

/** Runs under the house's lock, so that the rows and the total are of one moment. */
export async function ledgerAsCsv({ db, house, members, today }: HouseTx): Promise<string> {
  const names = distinctNames(members.map(({ displayName }) => displayName));
  const nameOf = (id: string | null): string =>
    names[members.findIndex(({ userId }) => userId === id)] ?? '';
  const decimal = (minor = 0): string => toDecimalString(minor, house.currency);
  const people = members.map(
    ({ userId, status }) =>
      escapeFormula(nameOf(userId)) + (status === 'active' ? '' : ' (removed)'),
  );

  // The byte order mark is how Excel knows that the file is UTF-8.
  let csv = stringify([['Date', 'Description', 'Category', 'Cost', 'Currency', ...people], []], {
    ...CSV_OPTIONS,
    bom: true,
  });
  for await (const lines of walkLedger(db, house.id)) {
    const rows = lines.map((line) => {
      const deltas = expenseDeltas([line]);
      const [payer, receiver] = [nameOf(line.payerId), nameOf(line.receiverId)];
      const forgiven = line.kind === 'forgiven';
      return [
        line.date,
        escapeFormula(
          line.title ?? (forgiven ? `${receiver} forgave ${payer}` : `${payer} paid ${receiver}`),
        ),
        labelOf(line.category ?? (forgiven ? 'forgiven' : 'payment')),
        decimal(signOf(line) * line.amountMinor),
        house.currency,
        ...members.map(({ userId }) => decimal(deltas.get(userId))),
      ];
    });
    csv += stringify(rows, CSV_OPTIONS);
  }
  const { nets } = await readBalances(db, house.id);
  return (
    csv +
    stringify(
      [
        [],
        [
          today,
          'Total balance',
          '',
          '',
          house.currency,
          ...nets.map(({ netMinor }) => decimal(netMinor)),
        ],
      ],
      CSV_OPTIONS,
    )
  );
}
