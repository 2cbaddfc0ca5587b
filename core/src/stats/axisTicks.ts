const MOST_STEPS = 5;

/** Round figures from zero up to `highest` or just past it, in whole minor units. */
export function axisTicks(highest: number): number[] {
  const least = Math.max(highest / MOST_STEPS, 1);
  const magnitude = 10 ** Math.floor(Math.log10(least));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= least) ?? 10);
  const steps = Math.max(Math.ceil(highest / step), 1);
  return Array.from({ length: steps + 1 }, (_, index) => index * step);
}
