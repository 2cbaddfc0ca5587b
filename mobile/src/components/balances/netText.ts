import { formatSignedMoney } from '@evenhouse/core/money/formatMoney';
import { useHouse } from '../../hooks/useHouse';
import { currentLocale } from '../../locales';

export function standingOf(netMinor: number): 'isOwed' | 'owes' | 'settled' {
  if (netMinor === 0) return 'settled';
  return netMinor > 0 ? 'isOwed' : 'owes';
}

export function toneOf(netMinor: number): 'brand' | 'danger' | 'neutral' {
  return ({ isOwed: 'brand', owes: 'danger', settled: 'neutral' } as const)[standingOf(netMinor)];
}

export function useSignedMoney(): (minor: number) => string {
  const { currency } = useHouse().house;
  return (minor) => formatSignedMoney(minor, currency, currentLocale());
}
