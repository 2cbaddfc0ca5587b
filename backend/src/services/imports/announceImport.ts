import { recordHistory } from '../history';
import type { HouseTx } from '../writeHouse';

/** One history entry and one notice stand for all of an import's rows. */
export async function announceImport(
  tx: HouseTx,
  action: 'added' | 'deleted',
  importId: string,
  count: number,
): Promise<void> {
  await recordHistory(tx, { subject: 'import', subjectId: importId, action, values: { count } });
  tx.notify({
    kind: action === 'added' ? 'import_added' : 'import_removed',
    category: 'expense',
    to: tx.activeMembers.map(({ userId }) => userId),
    key: `import:${importId}:${action}`,
    subject: { type: 'balances' },
    params: { count },
  });
  tx.changed('imports', 'expenses', 'settlements', 'stats');
}
