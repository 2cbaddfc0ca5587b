import { currencyDigits } from './currencies';

// Building a formatter costs far more than using one, and a list formats hundreds of amounts.
const formatters = new Map<string, Intl.NumberFormat>();

function formatterFor(currency: string, locale: string, digits: number): Intl.NumberFormat {
  const key = `${currency} ${locale} ${digits}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
    formatters.set(key, formatter);
  }
  return formatter;
}

/** An amount for people to read: "€1,659.84", "−€3.33". */
export function formatMoney(minor: number, currency: string, locale: string): string {
  const digits = currencyDigits(currency);
  const text = formatterFor(currency, locale, digits).format(Math.abs(minor) / 10 ** digits);
  return minor < 0 ? `−${text}` : text;
}

/** Like formatMoney, with a plus before amounts above zero. */
export function formatSignedMoney(minor: number, currency: string, locale: string): string {
  return `${minor > 0 ? '+' : ''}${formatMoney(minor, currency, locale)}`;
}

/** How a locale writes the currency: "€", "CA$", "CHF". */
export function currencySymbol(currency: string, locale: string): string {
  // Hermes on iOS has no formatToParts, so the symbol is what remains around a zero.
  return formatterFor(currency, locale, 0)
    .format(0)
    .replace(/[\p{Nd}\p{Cf}]/gu, '')
    .trim();
}

/** An amount for programs to read, as in a CSV file: "1659.84", "-3.33". */
export function toDecimalString(minor: number, currency: string): string {
  const digits = currencyDigits(currency);
  const padded = String(Math.abs(minor)).padStart(digits + 1, '0');
  const text = digits === 0 ? padded : `${padded.slice(0, -digits)}.${padded.slice(-digits)}`;
  return minor < 0 ? `-${text}` : text;
}

/** An amount to prefill a field with. parseAmount reads it back in the same locale. */
export function toAmountText(minor: number, currency: string, locale: string): string {
  const usesComma = formatterFor('EUR', locale, 1).format(0.5).includes(',');
  return toDecimalString(minor, currency).replace('.', usesComma ? ',' : '.');
}

/** Whether a locale puts this mark, a dot or a comma, between thousands. */
export function groupsThousandsWith(mark: string, locale: string): boolean {
  return formatterFor('EUR', locale, 0).format(1_000_000).includes(mark);
}
