import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { expenseDeltas, type Spending } from '../src/money/expenseEffect';
import { MAX_AMOUNT_MINOR, MAX_WEIGHT } from '../src/money/limits';
import { splitAmount, sum, type Share, type SplitRequest } from '../src/money/split';

const MEMBERS = [...'ABCDEFGHIJKL'];

function equally(amountMinor: number, people: string): SplitRequest {
  return { amountMinor, splitMode: 'equal', shares: [...people].map((userId) => ({ userId })) };
}

function byWeight(amountMinor: number, weights: Record<string, number>): SplitRequest {
  const shares = Object.entries(weights).map(([userId, weight]) => ({ userId, weight }));
  return { amountMinor, splitMode: 'shares', shares };
}

function exactly(amountMinor: number, amounts: Record<string, number | null>): SplitRequest {
  const shares = Object.entries(amounts).map(([userId, shareMinor]) => ({ userId, shareMinor }));
  return { amountMinor, splitMode: 'exact', shares };
}

function sharesOf(request: SplitRequest): Share[] {
  const split = splitAmount(request, MEMBERS);
  if (!split.ok) throw new Error(split.problem);
  return split.shares;
}

function amountsOf(request: SplitRequest): number[] {
  return sharesOf(request).map((share) => share.shareMinor);
}

function paidByA(request: SplitRequest, refund = false): Spending {
  return { amountMinor: request.amountMinor, payerId: 'A', refund, shares: sharesOf(request) };
}

const anyRequest = fc.record({
  amountMinor: fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
  splitMode: fc.constantFrom('equal', 'shares'),
  shares: fc.uniqueArray(
    fc.record({
      userId: fc.constantFrom(...MEMBERS),
      weight: fc.integer({ min: 1, max: MAX_WEIGHT }),
    }),
    { minLength: 1, maxLength: 12, selector: (share) => share.userId },
  ),
});

describe('splitAmount', () => {
  it('gives the remainder out in membership order', () => {
    expect(amountsOf(equally(1000, 'CBA'))).toEqual([334, 333, 333]);
    expect(amountsOf(equally(10001, 'AB'))).toEqual([5001, 5000]);
    expect(amountsOf(equally(2, 'ABC'))).toEqual([1, 1, 0]);
    expect(amountsOf(byWeight(1000, { C: 4, A: 1, B: 2 }))).toEqual([143, 286, 571]);
  });

  it('loses no precision at the limits', () => {
    expect(amountsOf(byWeight(MAX_AMOUNT_MINOR, { A: 1, B: MAX_WEIGHT }))).toEqual([
      99_990_001, 999_900_009_999,
    ]);
  });

  it('says how far exact shares are from the amount', () => {
    const mismatch = { ok: false, problem: 'split_sum_mismatch' };
    expect(splitAmount(exactly(2000, { A: 500, B: 500 }), MEMBERS)).toEqual({
      ...mismatch,
      leftMinor: 1000,
    });
    expect(splitAmount(exactly(2000, { A: 2001 }), MEMBERS)).toEqual({
      ...mismatch,
      leftMinor: -1,
    });
    expect(amountsOf(exactly(2000, { B: 2000, A: 0 }))).toEqual([0, 2000]);
  });

  it.each([
    ['split_nobody', equally(100, '')],
    ['split_repeated_member', equally(100, 'AA')],
    ['split_unknown_member', equally(100, 'AZ')],
    ['split_bad_weight', byWeight(100, { A: 0 })],
    ['split_bad_weight', byWeight(100, { A: 1.5 })],
    ['split_bad_weight', byWeight(100, { A: MAX_WEIGHT + 1 })],
    ['split_bad_share', exactly(100, { A: 100, B: null })],
    ['split_bad_share', exactly(100, { A: 101, B: -1 })],
  ])('refuses with %s', (problem, request) => {
    expect(splitAmount(request, MEMBERS)).toEqual({ ok: false, problem });
  });

  it('sums to the amount, keeps each within a cent, and ignores the order asked', () => {
    const law = fc.property(anyRequest, (request) => {
      const shares = sharesOf(request);
      const total = BigInt(sum(shares.map((share) => share.weight ?? 1)));
      expect(sum(amountsOf(request))).toBe(request.amountMinor);
      for (const { shareMinor, weight } of shares) {
        const roundedDown = (BigInt(request.amountMinor) * BigInt(weight ?? 1)) / total;
        expect([0n, 1n]).toContain(BigInt(shareMinor) - roundedDown);
      }
      expect(sharesOf({ ...request, shares: [...request.shares].reverse() })).toEqual(shares);
    });
    fc.assert(law, { seed: 334, numRuns: 500 });
  });
});

describe('expenseDeltas', () => {
  it('credits the payer and debits each share', () => {
    const deltas = expenseDeltas([paidByA(equally(1000, 'ABC'))]);
    expect(Object.fromEntries(deltas)).toEqual({ A: 666, B: -333, C: -333 });
  });

  it('turns a refund around', () => {
    const deltas = expenseDeltas([paidByA(equally(10000, 'ABCDE'), true)]);
    expect(Object.fromEntries(deltas)).toEqual({ A: -8000, B: 2000, C: 2000, D: 2000, E: 2000 });
  });

  it('sums to zero, and is cancelled by a full refund or a deletion', () => {
    const law = fc.property(anyRequest, (request) => {
      const expense = paidByA(request);
      expect(sum([...expenseDeltas([expense]).values()])).toBe(0);
      expect(expenseDeltas([expense, paidByA(request, true)]).size).toBe(0);
      expect(expenseDeltas([expense], [expense]).size).toBe(0);
    });
    fc.assert(law, { seed: 666, numRuns: 300 });
  });
});
