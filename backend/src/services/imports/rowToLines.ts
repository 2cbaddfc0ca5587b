import { randomUUID } from 'node:crypto';
import { divideByWeight, sum } from '@evenhouse/core/money/split';
import type { LedgerLine } from '../../models/ledgerLines';
import { headingOf } from './categories';
import type { MinorRow } from './toMinorUnits';

interface Part {
  person: number;
  minor: number;
}

function partsAbove(deltas: number[], sign: number): Part[] {
  return deltas
    .map((delta, person) => ({ person, minor: sign * delta }))
    .filter(({ minor }) => minor > 0);
}

/** Takes `wanted` out of the debts, first ones first. */
function draw(debts: Part[], wanted: number): Part[] {
  let left = wanted;
  return debts.map((debt) => {
    const minor = Math.min(debt.minor, left);
    debt.minor -= minor;
    left -= minor;
    return { person: debt.person, minor };
  });
}

/**
 * The ledger lines that move the nets exactly as a row does: a settlement, or one expense per payer.
 * Their amounts add up to the row's cost wherever that covers what the payers lent.
 */
export function rowToLines(
  { date, title, category }: { date: string; title: string; category: string },
  { costMinor, deltas }: MinorRow,
  userIds: string[],
): LedgerLine[] {
  const heading = headingOf(category);
  const isSettling = heading === 'payment' || heading === 'forgiven';
  const isSettlement = isSettling && deltas.filter((delta) => delta !== 0).length === 2;
  const refund = costMinor < 0 && !isSettlement;
  const payers = partsAbove(deltas, refund ? -1 : 1);
  const debts = partsAbove(deltas, refund ? 1 : -1);
  // The file does not say how several payers shared their own part, so they share it equally.
  const ownTotal = isSettlement
    ? 0
    : Math.max(Math.abs(costMinor) - sum(payers.map(({ minor }) => minor)), 0);
  const ownParts = divideByWeight(
    ownTotal,
    payers.map(() => 1),
  );
  const description = isSettlement
    ? { kind: heading, title: null, category: null }
    : ({
        kind: refund ? 'refund' : 'expense',
        title,
        category: isSettling ? 'other' : heading,
      } as const);

  return payers.map((payer, index) => {
    const own = { person: payer.person, minor: ownParts[index] ?? 0 };
    return {
      ...description,
      id: randomUUID(),
      date,
      refund,
      amountMinor: payer.minor + own.minor,
      payerId: userIds[payer.person] ?? '',
      shares: [own, ...draw(debts, payer.minor)]
        .filter(({ minor }) => minor > 0)
        .map(({ person, minor }) => ({ userId: userIds[person] ?? '', shareMinor: minor })),
    };
  });
}
