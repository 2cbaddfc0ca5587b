import type { Language } from '@evenhouse/core/locales/languages';
import { en } from './en';

/** A translation is declared with this type, so a missing key fails the type check. */
export type Catalog = typeof en;

/** English is in the first bundle; a translation is fetched when it is needed. */
export const catalogs: Record<Language, () => Promise<Catalog>> = {
  en: async () => en,
  es: async () => (await import('./es')).es,
  fr: async () => (await import('./fr')).fr,
  de: async () => (await import('./de')).de,
  tr: async () => (await import('./tr')).tr,
};
