import { listExpenses } from '@evenhouse/core/contracts/expenses';
import { exportLedger } from '@evenhouse/core/contracts/imports';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { netsSeenBy, spend } from './support/expenses';
import { importFile, preview, SPRING } from './support/imports';
import { startTestServer } from './support/server';
import { settle } from './support/settlements';

const server = await startTestServer();
afterAll(() => server.close());

test('an export opens in a spreadsheet, where a formula stays text', async () => {
  const { members } = await server.newHouse(['Ana', '@Ben']);
  const [ana, ben] = members;
  await spend(ana, members, { title: '=1+1' });
  await settle(ben, ben, ana, 200);
  const csv = await ben.call(exportLedger);
  expect(csv.split('\r\n')).toEqual([
    "\ufeffDate,Description,Category,Cost,Currency,Ana,'@Ben",
    '',
    "2027-03-10,'=1+1,Groceries,10.00,EUR,5.00,-5.00",
    "2027-03-12,'@Ben paid Ana,Payment,2.00,EUR,-2.00,2.00",
    '',
    expect.stringMatching(/^[\d-]{10},Total balance,,,EUR,3.00,-3.00$/),
    '',
  ]);
  const [admin] = (await server.newHouse(['Ana'])).members;
  await importFile(admin, csv);
  expect((await admin.call(listExpenses)).items).toMatchObject([
    { title: '=1+1', category: 'groceries' },
  ]);
});

const person = fc.nat(3);
const entry = fc.record({
  kind: fc.constantFrom('expense', 'refund', 'payment'),
  title: fc.constantFrom(
    'Milk',
    'a, "b"; c',
    '=SUM(A1)',
    "'-1",
    'two\nlines',
    'Total balance',
    '寿司 🍣',
    'Payment',
  ),
  amountMinor: fc.oneof(fc.integer({ min: 1, max: 5000 }), fc.integer({ min: 1, max: 1e12 })),
  payer: person,
  among: fc.uniqueArray(person, { minLength: 1 }),
});

test('export then import keeps every net, and adds nothing to the house that it came from', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('EUR', 'JPY', 'JOD'),
      fc.array(entry, { minLength: 1 }),
      async (currency, entries) => {
        const { members } = await server.newHouse(['Ana', 'Sam', 'Sam', '+Zoë, "Z"'], { currency });
        for (const { kind, title, amountMinor, payer, among } of entries) {
          if (kind === 'payment')
            await settle(members[payer], members[payer], members[(payer + 1) % 4], amountMinor);
          else
            await spend(
              members[payer],
              among.map((index) => members[index]),
              { title, amountMinor, refund: kind === 'refund' },
            );
        }
        const csv = await members[0].call(exportLedger);
        const [admin] = (await server.newHouse(['Ana'], { currency })).members;
        await importFile(admin, csv);
        expect(await netsSeenBy(admin)).toEqual(await netsSeenBy(members[0]));
        expect((await preview(members[0], csv)).newRows).toEqual([]);
      },
    ),
    { seed: 11, numRuns: 20 },
  );
});

const damage = fc.record({
  at: fc.nat(SPRING.length),
  cut: fc.oneof(fc.nat(3), fc.nat(60)),
  insert: fc.constantFrom(
    '',
    '"',
    ',',
    ';',
    '\n',
    '\0',
    '-',
    '.',
    '9',
    '9'.repeat(14),
    'e9',
    '€',
    '\ud83d',
  ),
});

test('a damaged file is refused whole, or imported as its preview said', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(damage, { minLength: 1, maxLength: 4 }), async (damages) => {
      const file = damages.reduce(
        (text, { at, cut, insert }) => text.slice(0, at) + insert + text.slice(at + cut),
        SPRING,
      );
      const [admin] = (await server.newHouse(['Admin'])).members;
      const refusal = (error: { status: number }) => void expect(error.status).toBeLessThan(500);
      const shown = await preview(admin, file).catch(refusal);
      const imported = await importFile(admin, file).catch(refusal);
      const promised =
        imported && shown ? [...shown.people, shown.unlisted].map((each) => each?.netMinor) : [];
      expect((await netsSeenBy(admin)).filter(Boolean)).toEqual(promised.filter(Boolean));
    }),
    { seed: 12, numRuns: 120 },
  );
});
