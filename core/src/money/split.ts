import { MAX_WEIGHT } from './limits';

export const SPLIT_MODES = ['equal', 'exact', 'shares'] as const;
export type SplitMode = (typeof SPLIT_MODES)[number];

/** A participant as asked for: exact splits read `shareMinor`, splits by shares `weight`. */
export interface ShareRequest {
  userId: string;
  shareMinor?: number | null;
  weight?: number | null;
}

export interface SplitRequest {
  amountMinor: number;
  splitMode: SplitMode;
  shares: readonly ShareRequest[];
}

export interface Share {
  userId: string;
  shareMinor: number;
  /** Set only in a split by shares. */
  weight: number | null;
}

/** Each is a key of `errors` in the locales. */
export type SplitProblem =
  | 'split_nobody'
  | 'split_unknown_member'
  | 'split_repeated_member'
  | 'split_bad_share'
  | 'split_bad_weight';

export type SplitResult =
  | { ok: true; shares: Share[] }
  | { ok: false; problem: SplitProblem }
  /** `leftMinor` is what remains to assign, and is below zero when too much has been. */
  | { ok: false; problem: 'split_sum_mismatch'; leftMinor: number };

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function isWeight(value: number): boolean {
  return Number.isInteger(value) && value >= 1 && value <= MAX_WEIGHT;
}

/** Rounds each part down, then hands out what is left, one minor unit each from the first. */
export function divideByWeight(amountMinor: number, weights: readonly number[]): number[] {
  const total = BigInt(sum(weights));
  // At the limits, amount × weight is past what a double holds exactly.
  const parts = weights.map((weight) => Number((BigInt(amountMinor) * BigInt(weight)) / total));
  const left = amountMinor - sum(parts);
  return parts.map((part, index) => (index < left ? part + 1 : part));
}

function splitExactly(amountMinor: number, people: readonly ShareRequest[]): SplitResult {
  const shares: Share[] = [];
  for (const { userId, shareMinor } of people) {
    if (typeof shareMinor !== 'number' || !Number.isSafeInteger(shareMinor) || shareMinor < 0) {
      return { ok: false, problem: 'split_bad_share' };
    }
    shares.push({ userId, shareMinor, weight: null });
  }
  const leftMinor = amountMinor - sum(shares.map((share) => share.shareMinor));
  if (leftMinor !== 0) return { ok: false, problem: 'split_sum_mismatch', leftMinor };
  return { ok: true, shares };
}

/**
 * Works out each participant's share. `memberOrder` holds the user ids of the house in membership
 * order. The shares come back in that order, whatever order the request lists.
 */
export function splitAmount(request: SplitRequest, memberOrder: readonly string[]): SplitResult {
  const { amountMinor, splitMode } = request;
  const asked = new Map(request.shares.map((share) => [share.userId, share]));
  if (asked.size === 0) return { ok: false, problem: 'split_nobody' };
  if (asked.size < request.shares.length) return { ok: false, problem: 'split_repeated_member' };

  const people = memberOrder.flatMap((userId) => asked.get(userId) ?? []);
  if (people.length < asked.size) return { ok: false, problem: 'split_unknown_member' };
  if (splitMode === 'exact') return splitExactly(amountMinor, people);

  const weights = people.map((person) => (splitMode === 'shares' ? (person.weight ?? 0) : 1));
  if (!weights.every(isWeight)) return { ok: false, problem: 'split_bad_weight' };

  const parts = divideByWeight(amountMinor, weights);
  const shares = people.map(({ userId, weight = null }, index) => ({
    userId,
    shareMinor: parts[index] ?? 0,
    weight: splitMode === 'shares' ? weight : null,
  }));
  return { ok: true, shares };
}
