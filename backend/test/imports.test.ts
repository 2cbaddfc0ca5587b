import { randomUUID } from 'node:crypto';
import { deleteExpense, listExpenses, updateExpense } from '@evenhouse/core/contracts/expenses';
import { listImports, previewImportUndo, undoImport } from '@evenhouse/core/contracts/imports';
import { listMembers } from '@evenhouse/core/contracts/members';
import { listNotifications } from '@evenhouse/core/contracts/notifications';
import { listSettlements } from '@evenhouse/core/contracts/settlements';
import { afterAll, describe, expect, test } from 'vitest';
import { netsSeenBy, spend } from './support/expenses';
import { csvOf, importFile, preview, SPRING, SPRING_NETS, SPRING_ROWS } from './support/imports';
import { startTestServer } from './support/server';

const server = await startTestServer();
afterAll(() => server.close());

const house = async (names?: string[], details?: Record<string, string>) =>
  (await server.newHouse(names, details)).members;

describe('a first import', () => {
  test('brings expenses and payments, with one notice, once however often it is sent', async () => {
    const [ana, ben] = await house();
    const query = { clientId: randomUUID() };
    const [first, repeat] = await Promise.all([
      importFile(ana, SPRING, query),
      importFile(ana, SPRING, query),
    ]);
    expect(repeat).toEqual({ ...first, addedCount: 4 });
    expect(await netsSeenBy(ben)).toEqual(SPRING_NETS);
    expect((await ben.call(listExpenses)).items.at(-1)).toMatchObject({
      title: 'March rent',
      category: 'rent',
      amountMinor: 126000,
      payerId: ana.id,
      splitMode: 'equal',
    });
    expect((await ben.call(listSettlements)).items).toMatchObject([
      { toUserId: ana.id, amountMinor: 40000 },
    ]);
    const notices = (await ben.call(listNotifications)).items.filter(({ kind }) =>
      /import|expense|settle/.test(kind),
    );
    expect(notices.map(({ body }) => body)).toEqual(['4 rows were added to Flat 3.']);
  });

  test('matches columns to members, new name-only members and former members', async () => {
    const [ana] = await house(['Ana Silva']);
    const file = SPRING.replace(',Cleo\n', ',Cleo (removed)\n');
    expect((await preview(ana, file)).people.map(({ match }) => match)).toEqual([
      ana.id,
      'new',
      'former',
    ]);
    await expect(
      importFile(ana, file, { people: `${randomUUID()},new,new` }),
    ).rejects.toMatchObject({ code: 'import_bad_matches' });
    await importFile(ana, file);
    const { items } = await ana.call(listMembers);
    expect(items.map((member) => [member.displayName, member.nameOnly])).toEqual([
      ['Ana Silva', false],
      ['Ben', true],
      ['Former member', true],
    ]);
    expect((await preview(ana, file)).people.map(({ match }) => match)).toEqual(
      items.map(({ userId }) => userId),
    );
  });

  test('adds up two columns of one person', async () => {
    const [ana, ben] = await house(['Ana', 'Ben']);
    await importFile(ana, SPRING, { people: [ana.id, ben.id, ben.id].join() });
    expect(await netsSeenBy(ana)).toEqual([42666, -42666]);
  });

  test('leaves nothing behind when the house has no room for its people', async () => {
    const [ana] = await house(['Ana']);
    const names = Array.from({ length: 13 }, (_, index) => `Guest ${index}`);
    const file = csvOf(
      [`2026-03-01,Soap,,2,EUR,1,-1${',0'.repeat(11)}`],
      `Date,Description,Category,Cost,Currency,${names}`,
    );
    await expect(
      importFile(ana, file, { people: names.map(() => 'new').join() }),
    ).rejects.toMatchObject({ status: 409 });
    expect(await netsSeenBy(ana)).toEqual([0]);
  });
});

describe('odd rows', () => {
  test('several payers keep the nets and the cost; a negative cost is a refund; a long title is cut', async () => {
    const [ana, ben] = await house();
    await importFile(
      ana,
      csvOf([
        '2026-03-01,Table,Furniture,240.01,EUR,70.00,10.00,-80.00',
        `2026-03-02,${'Deposit '.repeat(10)},General,-90.00,EUR,30.00,-60.00,30.00`,
      ]),
    );
    const [refund, ...table] = (await ana.call(listExpenses)).items;
    expect(refund).toMatchObject({
      refund: true,
      amountMinor: 9000,
      payerId: ben.id,
      title: expect.stringMatching(/^.{59}…$/),
    });
    expect(table.map(({ amountMinor }) => amountMinor)).toEqual([9000, 15001]);
    expect(await netsSeenBy(ana)).toEqual([10000, -5000, -5000]);
  });

  test('what does not sum to zero goes to one extra former member', async () => {
    const [ana] = await house();
    const file = csvOf([
      '2026-03-01,Gas,General,40,EUR,30,-10,-10',
      '2026-03-02,Paint,General,100,EUR,-25,-25,-25',
    ]);
    expect(await preview(ana, file)).toMatchObject({
      unlisted: { netMinor: 6500, match: 'former' },
      problems: [{ line: 3 }, { line: 4 }],
    });
    await importFile(ana, file);
    expect(await netsSeenBy(ana)).toEqual([500, -3500, -3500, 6500]);
  });

  test('another currency waits for a rate or for being left out', async () => {
    const [ana] = await house();
    const file = csvOf(['2026-03-01,Ferry,General,30.00,GBP,20.00,-10.00,-10.00']);
    await expect(importFile(ana, file)).rejects.toMatchObject({ code: 'import_needs_rate' });
    expect(await importFile(ana, file, { rates: 'GBP:skip' })).toMatchObject({ addedCount: 0 });
    await importFile(ana, file, { rates: 'GBP:1.17' });
    expect(await netsSeenBy(ana)).toEqual([2340, -1170, -1170]);
    expect(await importFile(ana, file, { rates: 'GBP:1.2' })).toMatchObject({ addedCount: 0 });
  });

  test('yen with decimals round without drifting from the totals', async () => {
    const [ana] = await house(undefined, { currency: 'JPY' });
    await importFile(
      ana,
      csvOf(Array(100).fill('2026-03-01,Rice,General,1000.00,JPY,666.66,-333.33,-333.33')),
    );
    expect(await netsSeenBy(ana)).toEqual([66666, -33333, -33333]);
  });
});

describe('importing again', () => {
  const later = csvOf([
    ...SPRING_ROWS.slice(0, 3),
    '2026-03-21,Market,Groceries,30.00,EUR,-10.00,20.00,-10.00',
  ]);

  test('the same file adds nothing, also after edits and deletions here', async () => {
    const [ana] = await house();
    await importFile(ana, SPRING);
    const [one, other] = (await ana.call(listExpenses)).items;
    await ana.call(updateExpense, { params: { id: one.id }, body: { ...one, title: 'Fruit' } });
    await ana.call(deleteExpense, { params: { id: other.id } });
    expect(await preview(ana, SPRING.replaceAll(',', ';'))).toMatchObject({
      heldCount: 4,
      newRows: [],
      vanishedRows: [],
    });
  });

  test('a row that was also typed in by hand is not added twice', async () => {
    const members = await house();
    await spend(members[1], members, { title: 'market', amountMinor: 2000, date: '2026-03-21' });
    expect(await importFile(members[0], SPRING)).toMatchObject({ addedCount: 3 });
    expect(await netsSeenBy(members[0])).toEqual(SPRING_NETS);
  });

  test('an edited row replaces its earlier self, and undoing brings that back', async () => {
    const [ana] = await house();
    await importFile(ana, SPRING);
    expect(await preview(ana, later)).toMatchObject({
      newRows: [{ amountMinor: 3000 }],
      vanishedRows: [{ amountMinor: 2000 }],
    });
    await expect(importFile(ana, later)).rejects.toMatchObject({ code: 'import_has_vanished' });
    const { id } = await importFile(ana, later, { removeVanished: true });
    expect(await netsSeenBy(ana)).toEqual([42333, -38667, -3666]);
    await ana.call(undoImport, { params: { id } });
    expect(await netsSeenBy(ana)).toEqual(SPRING_NETS);
    expect(await preview(ana, SPRING)).toMatchObject({ heldCount: 4, vanishedRows: [] });
  });
});

test('undoing previews the nets and removes only the imported rows', async () => {
  const members = await house();
  const [ana] = members;
  const params = { id: (await importFile(ana, SPRING)).id };
  const own = await spend(ana, members);
  expect((await ana.call(previewImportUndo, { params })).nets.map((net) => net.afterMinor)).toEqual(
    [666, -333, -333],
  );
  await ana.call(undoImport, { params });
  await ana.call(undoImport, { params });
  expect(await netsSeenBy(ana)).toEqual([666, -333, -333]);
  expect((await ana.call(listExpenses)).items).toEqual([own]);
  expect((await ana.call(listImports)).items).toEqual([]);
  expect((await preview(ana, SPRING)).newRows).toHaveLength(4);
});
