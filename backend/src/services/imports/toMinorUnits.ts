import { FILE_DIGITS } from './csvNumbers';

export interface MinorRow {
  costMinor: number;
  /** Per person, and last for whoever has no column. They sum to zero. */
  deltas: number[];
  rounded: boolean;
}

export interface Converter {
  amount(value: bigint): number;
  row(cost: bigint, amounts: bigint[]): MinorRow;
}

/** Turns one currency's rows into the house's minor units, at a rate written as "1.17". */
export function converterAt(rate: string, houseDigits: number): Converter {
  const [whole = '', fraction = ''] = rate.split('.');
  const factor = BigInt(whole + fraction) * 10n ** BigInt(houseDigits);
  const unit = 10n ** BigInt(FILE_DIGITS + fraction.length);
  // What rounding has cost each person so far. Odd units go to whoever is behind, so nets never drift.
  const shortfalls: bigint[] = [];

  const amount = (value: bigint): number =>
    Number((value * factor * 2n + (value < 0n ? -unit : unit)) / (unit * 2n));

  function row(cost: bigint, amounts: bigint[]): MinorRow {
    const unlisted = -amounts.reduce((sum, value) => sum + value, 0n);
    const parts = [...amounts, unlisted].map((value, person) => {
      const remainder = (((value * factor) % unit) + unit) % unit;
      const shortfall = (shortfalls[person] ?? 0n) + remainder;
      return { person, remainder, shortfall, minor: (value * factor - remainder) / unit };
    });
    const inexact = parts
      .filter(({ remainder }) => remainder > 0n)
      .sort((a, b) => Number(b.shortfall - a.shortfall));
    const oddUnits = -parts.reduce((sum, { minor }) => sum + minor, 0n);
    inexact.forEach((part, rank) => {
      const gain = rank < oddUnits ? 1n : 0n;
      part.minor += gain;
      shortfalls[part.person] = part.shortfall - gain * unit;
    });
    return {
      costMinor: amount(cost),
      deltas: parts.map(({ minor }) => Number(minor)),
      rounded: inexact.length > 0,
    };
  }

  return { amount, row };
}
