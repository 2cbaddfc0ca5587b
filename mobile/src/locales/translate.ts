import type { KeyPaths } from '@evenhouse/core/locales/catalog';
import { createI18n } from '@evenhouse/core/locales/createI18n';
import { LANGUAGES, type Language } from '@evenhouse/core/locales/languages';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { usePreferences, type LanguageChoice } from '../stores/preferences';
import { catalogs, type Catalog } from './catalogs';
import { en } from './en';

export type TextKey = KeyPaths<Catalog>;

function localeOf(language: Language): string {
  const region = getLocales()[0].regionCode;
  return region ? `${language}-${region}` : language;
}

function deviceLanguage(): Language {
  const spoken = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return spoken[0] ?? 'en';
}

const i18n = createI18n({ en });
const useActive = create<{ language: Language; locale: string }>(() => ({
  language: 'en',
  locale: localeOf('en'),
}));

/** A `count` among the params picks the plural form. */
export function t(key: TextKey, params?: Record<string, string | number>): string {
  return i18n.t(key, params);
}

export function currentLanguage(): Language {
  return useActive.getState().language;
}

export function useLanguage(): Language {
  return useActive((active) => active.language);
}

/** The app's language in the device's region, such as `en-GB`: for dates and amounts. */
export function currentLocale(): string {
  return useActive.getState().locale;
}

/** Rejects, and changes nothing, when the translation cannot be fetched. */
export async function chooseLanguage(choice: LanguageChoice): Promise<void> {
  const language = choice === 'system' ? deviceLanguage() : choice;
  i18n.store({ [language]: await catalogs[language]() });
  i18n.locale = language;
  useActive.setState({ language, locale: localeOf(language) });
  usePreferences.setState({ language: choice });
}
