import { expect, test } from 'vitest';
import { createI18n } from '../src/locales/createI18n';

const i18n = createI18n({
  en: { added: '%{title}: %{amount}', days: { one: '%{count} day', other: '%{count} days' } },
  fr: { days: { one: '%{count} jour', other: '%{count} jours' } },
});

test('a user’s text stays text', () => {
  expect(i18n.t('added', { title: '%{amount} $& _#$#_', amount: '$5' })).toBe(
    '%{amount} $& _#$#_: $5',
  );
});

test('zero is plural in English and singular in French', () => {
  expect(i18n.t('days', { count: 0 })).toBe('0 days');
  expect(i18n.t('days', { count: 0, locale: 'fr' })).toBe('0 jour');
  expect(i18n.t('days', { count: 2, locale: 'fr' })).toBe('2 jours');
});
