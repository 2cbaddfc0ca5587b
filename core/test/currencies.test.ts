import { expect, test } from 'vitest';
import { currencyName } from '../src/money/currencies';

test.each([
  ['en', 'Swiss Franc'],
  ['de', 'Schweizer Franken'],
  ['fr', 'franc suisse'],
  ['tr', 'İsviçre frangı'],
])('a currency is named in %s', (language, name) => {
  expect(currencyName({ code: 'CHF', name: 'Swiss Franc', digits: 2 }, language)).toBe(name);
});
