import { currentLocale } from './translate';

export function formatNumber(value: number): string {
  return value.toLocaleString(currentLocale());
}

/** 0.25 is "25%", or "%25" in Turkish. */
export function formatPercent(part: number): string {
  return part.toLocaleString(currentLocale(), { style: 'percent' });
}
