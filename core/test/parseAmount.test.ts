import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CURRENCIES, currencyDigits, isCurrency } from '../src/money/currencies';
import {
  formatMoney,
  formatSignedMoney,
  toAmountText,
  toDecimalString,
} from '../src/money/formatMoney';
import { MAX_AMOUNT_MINOR } from '../src/money/limits';
import { parseAmount } from '../src/money/parseAmount';

const LOCALES = [
  'en-US',
  'en-IN',
  'de-DE',
  'de-CH',
  'de-AT',
  'fr-FR',
  'es-ES',
  'pt-BR',
  'tr-TR',
  'ja-JP',
];

function read(text: string, locale = 'en-US', currency = 'EUR'): number | string {
  const parsed = parseAmount(text, { currency, locale });
  return parsed.ok ? parsed.minor : parsed.problem;
}

describe('parseAmount', () => {
  it.each([
    ['15,38', 1538],
    ['15.38', 1538],
    [' €15.38 ', 1538],
    ['15,38 eur', 1538],
    ['١٥٫٣٨', 1538],
    ['1,659.84', 165984],
    ['1.659,84', 165984],
    ['1 659,84', 165984],
    ['1\u202f659,84\u00a0€', 165984],
    ['1’659.84', 165984],
    ['1,234,567', 123456700],
    ['12,34,567.8', 123456780],
    ['.5', 50],
    ['7,', 700],
    ['0.29', 29],
    ['10000000000', MAX_AMOUNT_MINOR],
    ['', 'amount_empty'],
    [' € ', 'amount_empty'],
    ['12abc', 'amount_unreadable'],
    ['1e5', 'amount_unreadable'],
    ['$5', 'amount_unreadable'],
    ['.', 'amount_unreadable'],
    ['1.2.3', 'amount_unreadable'],
    ['1,234,56', 'amount_unreadable'],
    ['12 50', 'amount_unreadable'],
    ['0', 'amount_zero'],
    ['0,00', 'amount_zero'],
    ['-5', 'amount_negative'],
    ['0,123', 'amount_too_many_decimals'],
    ['1234.567', 'amount_too_many_decimals'],
    ['10000000000.01', 'amount_too_large'],
  ])('reads %j as %s in every locale', (text, expected) => {
    for (const locale of LOCALES) expect(read(text, locale)).toBe(expected);
  });

  it('lets the locale decide whether a lone mark groups thousands', () => {
    expect(read('1,234', 'en-US')).toBe(123400);
    expect(read('1.234', 'de-DE')).toBe(123400);
    expect(read('1.234', 'es-ES')).toBe(123400);
    expect(read('1.234', 'en-US')).toBe('amount_too_many_decimals');
    expect(read('1,234', 'de-DE')).toBe('amount_too_many_decimals');
    expect(read('1.234', 'fr-FR')).toBe('amount_too_many_decimals');
  });

  it('takes the decimal places from the currency', () => {
    expect(read('1000', 'en-US', 'JPY')).toBe(1000);
    expect(read('10.5', 'en-US', 'JPY')).toBe('amount_too_many_decimals');
    expect(read('10.001', 'en-US', 'JOD')).toBe(10001);
    expect(read('$5', 'en-US', 'CAD')).toBe(500);
  });

  it('accepts zero only where asked to', () => {
    const parsed = parseAmount('0', { currency: 'EUR', locale: 'en', allowZero: true });
    expect(parsed).toEqual({ ok: true, minor: 0 });
  });

  it('reads back whatever the app shows or prefills', () => {
    const law = fc.property(
      fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
      fc.constantFrom(...CURRENCIES.map(({ code }) => code)),
      fc.constantFrom(...LOCALES),
      (minor, currency, locale) => {
        expect(read(toAmountText(minor, currency, locale), locale, currency)).toBe(minor);
        expect(read(formatMoney(minor, currency, locale), locale, currency)).toBe(minor);
      },
    );
    fc.assert(law, { seed: 1538, numRuns: 2000 });
  });
});

describe('currencies and formatting', () => {
  it('follows ISO 4217 where Intl differs', () => {
    expect(['IQD', 'IDR', 'ISK'].map(currencyDigits)).toEqual([3, 2, 0]);
    expect(formatMoney(1500, 'IQD', 'en-US')).toBe('IQD\u00a01.500');
  });

  it('leaves out metals and test codes', () => {
    expect(['XAU', 'XXX', 'eur', 'XOF', 'CHF'].filter(isCurrency)).toEqual(['XOF', 'CHF']);
  });

  it('writes signs', () => {
    expect(formatMoney(-333, 'EUR', 'en-US')).toBe('−€3.33');
    expect(formatSignedMoney(666, 'EUR', 'en-US')).toBe('+€6.66');
    expect(formatSignedMoney(-0, 'EUR', 'en-US')).toBe('€0.00');
    expect(toDecimalString(-5, 'EUR')).toBe('-0.05');
  });
});
