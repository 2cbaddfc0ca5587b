import { data } from 'currency-codes';

export interface Currency {
  code: string;
  /** The English name that ISO 4217 gives it. */
  name: string;
  /** Decimal places. These come from ISO 4217, because Intl disagrees with it between devices. */
  digits: number;
}

/** ISO 4217 also lists metals, accounting units and test codes, in which nobody pays rent. */
const NOT_SPENDABLE = /^(BOV|CH[EW]|CLF|COU|MXV|USN|UY[IW]|XA[GU]|XB.|XDR|XP[DT]|XSU|XTS|XUA|XXX)$/;

/** Every currency that a house can use, by code. */
export const CURRENCIES: readonly Currency[] = data
  .filter(({ code }) => !NOT_SPENDABLE.test(code))
  .map(({ code, currency, digits }) => ({ code, name: currency.trim(), digits }));

const DIGITS = new Map(CURRENCIES.map(({ code, digits }) => [code, digits]));

export function isCurrency(code: string): boolean {
  return DIGITS.has(code);
}

export function currencyDigits(code: string): number {
  const digits = DIGITS.get(code);
  if (digits === undefined) throw new RangeError(`${code} is not an ISO 4217 currency`);
  return digits;
}

/** Hermes has no Intl.DisplayNames, so a translated name is what remains around a formatted 1. */
export function currencyName({ code, name }: Currency, language: string): string {
  if (language === 'en') return name;
  const format = new Intl.NumberFormat(language, {
    style: 'currency',
    currency: code,
    currencyDisplay: 'name',
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  return format.format(1).replace('1', '').trim();
}
