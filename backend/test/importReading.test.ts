import { afterAll, describe, expect, test } from 'vitest';
import { csvOf, HEADER, importFile, preview, SPRING, SPRING_NETS } from './support/imports';
import { startTestServer } from './support/server';

const server = await startTestServer();
afterAll(() => server.close());
const [ana] = (await server.newHouse()).members;

const redate = (format: string) => SPRING.replace(/(\d\d)(\d\d)-(\d\d)-(\d\d)/g, format);
const semicolons = SPRING.replaceAll(',', ';');
const decimalCommas = semicolons.replaceAll('.', ',');

test('the preview shows each net beside the total in the file', async () => {
  const { people, problems, newRows } = await preview(ana, SPRING);
  expect(people.map((person) => [person.netMinor, person.fileTotalMinor])).toEqual(
    SPRING_NETS.map((net) => [net, net]),
  );
  expect([problems.length, newRows.length]).toEqual([0, 4]);
});

test.each(
  Object.entries({
    semicolons,
    tabs: SPRING.replaceAll(',', '\t'),
    'decimal commas': decimalCommas,
    'thousands dots': decimalCommas.replace('1260', '1.260'),
    'a whole amount with a thousands dot': decimalCommas.replace('1260,00', '1.260'),
    'thousands commas in quotes': SPRING.replace('1260.00', '"1,260.00"'),
    'currency signs and brackets': SPRING.replace(/-(\d+\.\d\d)/g, '($1)').replace(
      /\d+\.\d\d/g,
      '€$&',
    ),
    'no trailing zeros': SPRING.replaceAll('.00', ''),
    'a byte order mark and CRLF': `\ufeff${SPRING.replaceAll('\n', '\r\n')}`,
    'blank rows of commas': SPRING.replaceAll('\n', '\n,,,,,,,\n'),
    'a title and a footer': `Our flat, spring, all, of, it, really\n\n${SPRING}Checked by Ana\n`,
    'a column of remarks': SPRING.replace('Cleo\n', 'Cleo,Notes\n').replaceAll(
      '6.66\n',
      '6.66,paid on the 3rd\n',
    ),
    'a sum below': `${SPRING}Sum,,,1700,,426.66,-393.34,-33.32\n`,
    'scientific notation': SPRING.replace('1260.00', '1.26E+03'),
    'a repeated header': `${SPRING}${HEADER}\n`,
    'lower case': SPRING.replaceAll('EUR', 'eur').replace('Payment', 'PAYMENT'),
    'dotted dates': redate('$4.$3.$2'),
    'day-first dates': redate('$4/$3/$1$2'),
    'month-first dates with a time': redate('$3/$4/$1$2 0:00'),
    'month names': redate('$4-Mar-$2'),
    'German month names': redate('$4. März $1$2'),
  }),
)('a file with %s reads the same', async (_name, file) => {
  expect(await preview(ana, file)).toEqual(await preview(ana, SPRING));
});

test('where day and month cannot be told apart, it asks', async () => {
  const file = csvOf(['03/04/2026,Soap,General,3.00,EUR,2.00,-1.00,-1.00']);
  expect((await preview(ana, file)).dateQuestion).toEqual({
    text: '03/04/2026',
    readings: [
      { order: 'dmy', date: '2026-04-03' },
      { order: 'mdy', date: '2026-03-04' },
    ],
  });
  await expect(importFile(ana, file)).rejects.toMatchObject({ code: 'import_needs_date_order' });
  expect((await preview(ana, file, { dateOrder: 'mdy' })).newRows[0].date).toBe('2026-03-04');
});

test('each row that cannot be read is named by its line', async () => {
  const file = csvOf([
    '2026-03-01,"Two\nlines",General,3.00,EUR,2.00,-1.00,-1.00',
    '2026-02-30,Soap,General,3.00,EUR,2.00,-1.00,-1.00',
    '2026-03-01,Soap,General,three,EUR,2.00,-1.00,-1.00',
    '2026-03-01,Soap,General,3.00,euro,2.00,-1.00,-1.00',
    '2026-03-01,Soap,General,99999999999,EUR,2.00,-1.00,-1.00',
    '2026-03-01,Soap,General,3.00,EUR,2.00,-1',
    '2026-03-01,Soap,General,3.00,EUR,,-1.00,-1.00',
  ]);
  expect(
    (await preview(ana, file)).problems.map(({ line, message }) => `${line}: ${message}`),
  ).toEqual([
    '5: “2026-02-30” is not a date.',
    '6: “three” is not an amount.',
    '7: “euro” is not a currency code.',
    '8: This row’s amount is too large.',
    '9: This row does not have one amount for each person.',
    '10: This row does not have one amount for each person.',
  ]);
  await expect(importFile(ana, file)).rejects.toMatchObject({ code: 'import_has_unreadable' });
});

test('a number that could be thousands or decimals is not guessed', async () => {
  const { problems } = await preview(
    ana,
    csvOf(['2026-03-01,Soap,General,3.000,EUR,2.000,-1.000,-1.000']),
  );
  expect(problems).toMatchObject([
    { line: 3, message: expect.stringContaining('thousands or decimals') },
  ]);
});

describe('refused with the cause', () => {
  const row = '2026-03-01,Soap,,3,EUR,2,-1,-1';
  test.each([
    ['Latin-1', Buffer.from(SPRING.replace('Market', 'Müsli'), 'latin1'), 'import_not_utf8'],
    ['UTF-16', Buffer.from(SPRING, 'utf16le'), 'import_not_utf8'],
    ['an empty file', '', 'import_not_an_export'],
    ['a bank statement', 'Date,Payee,Amount\n2026-03-01,Shop,-3.00\n', 'import_not_an_export'],
    ['an open quote', SPRING.replace('Market', '"Market'), 'import_broken_quotes'],
    ['50,001 rows', csvOf(Array(50_001).fill(row)), 'import_too_many_rows'],
    ['over 5 MB', ' '.repeat(5 * 1024 * 1024 + 1), 'too_large'],
  ])('%s', async (_name, file, code) => {
    await expect(preview(ana, file)).rejects.toMatchObject({ code });
  });
});
