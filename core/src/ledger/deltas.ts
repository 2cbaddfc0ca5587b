/** Adds up amounts per key, exactly, and drops the keys that come to zero. */
export function sumDeltas<Key>(deltas: Iterable<readonly [Key, number]>): Map<Key, number> {
  const sums = new Map<Key, bigint>();
  for (const [key, delta] of deltas) sums.set(key, (sums.get(key) ?? 0n) + BigInt(delta));
  return new Map([...sums].filter(([, sum]) => sum !== 0n).map(([key, sum]) => [key, Number(sum)]));
}
