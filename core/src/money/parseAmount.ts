import { currencyDigits } from './currencies';
import { currencySymbol, groupsThousandsWith } from './formatMoney';
import { MAX_AMOUNT_MINOR } from './limits';

/** Each is a key of `errors` in the locales. */
export type AmountProblem =
  | 'amount_empty'
  | 'amount_unreadable'
  | 'amount_negative'
  | 'amount_zero'
  | 'amount_too_many_decimals'
  | 'amount_too_large';

export type ParsedAmount = { ok: true; minor: number } | { ok: false; problem: AmountProblem };

export interface AmountOptions {
  currency: string;
  /** Decides whether the mark in "1,234" or "1.234" groups thousands. */
  locale: string;
  /** One person's exact share may be nothing; an expense may not. */
  allowZero?: boolean;
}

interface Digits {
  whole: string;
  fraction: string;
}

const UNGROUPED = /^(\d*)(?:([.,])(\d*))?$/;
// Thousands, or the Indian 12,34,567, with the same mark throughout.
const GROUPED = /^([1-9]\d{0,2}([., '’])(?:(?:\d{3}\2)*|(?:\d{2}\2)+)\d{3})(?:([.,])(\d*))?$/;

/** Keypads in Arabic and Persian type their own digits and marks; pasted text has odd spaces. */
function toAscii(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, ' ')
    .trim();
}

/** Only the house's own currency is dropped: "$5" in a EUR house is a mistake worth showing. */
function withoutCurrency(text: string, { currency, locale }: AmountOptions): string {
  const symbols = [locale, 'en'].map((tag) => toAscii(currencySymbol(currency, tag)).toUpperCase());
  const bareSign = symbols.join('').match(/\p{Sc}/u) ?? [];
  const upper = text.toUpperCase();
  for (const name of [currency, ...symbols, ...bareSign]) {
    if (upper.startsWith(name)) return upper.slice(name.length).trim();
    if (upper.endsWith(name)) return upper.slice(0, -name.length).trim();
  }
  return text;
}

function readDigits(text: string, locale: string): Digits | null {
  const ungrouped = UNGROUPED.exec(text);
  const grouped = GROUPED.exec(text);
  if (grouped) {
    const [, whole = '', groupMark = '', decimalMark, fraction = ''] = grouped;
    if (groupMark === decimalMark) return null;
    // "1,234" reads both ways, and only the locale can tell which is meant.
    if (!ungrouped || groupsThousandsWith(groupMark, locale)) {
      return { whole: whole.replace(/\D/g, ''), fraction };
    }
  }
  if (!ungrouped) return null;
  const [, whole = '', , fraction = ''] = ungrouped;
  return whole || fraction ? { whole, fraction } : null;
}

/** Reads what was typed or pasted into any amount field, without ever rounding or guessing. */
export function parseAmount(typed: string, options: AmountOptions): ParsedAmount {
  const text = withoutCurrency(toAscii(typed), options);
  if (text === '') return { ok: false, problem: 'amount_empty' };
  if (/^[-−–]/.test(text)) return { ok: false, problem: 'amount_negative' };

  const read = readDigits(text, options.locale);
  if (!read) return { ok: false, problem: 'amount_unreadable' };

  const digits = currencyDigits(options.currency);
  if (read.fraction.length > digits) return { ok: false, problem: 'amount_too_many_decimals' };

  const minor = Number(read.whole + read.fraction.padEnd(digits, '0'));
  if (minor > MAX_AMOUNT_MINOR) return { ok: false, problem: 'amount_too_large' };
  if (minor === 0 && !options.allowZero) return { ok: false, problem: 'amount_zero' };
  return { ok: true, minor };
}
