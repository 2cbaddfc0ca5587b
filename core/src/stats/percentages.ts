import { sum } from '../money/split';

/** In whole percent; null when there was nothing before to compare with. */
export function percentChange(before: number, now: number): number | null {
  return before > 0 ? Math.round(((now - before) / before) * 100) : null;
}

/** Each amount's part of those above zero, from 0 to 1. An amount below zero has no part. */
export function partsOfWhole(amounts: readonly number[]): number[] {
  const whole = sum(amounts.filter((amount) => amount > 0));
  return amounts.map((amount) => (amount > 0 ? amount / whole : 0));
}
