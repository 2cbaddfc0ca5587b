import type { CoreCatalog, Translate } from '@evenhouse/core/locales/catalog';
import { createI18n } from '@evenhouse/core/locales/createI18n';
import { de } from '@evenhouse/core/locales/de/index';
import { en } from '@evenhouse/core/locales/en/index';
import { es } from '@evenhouse/core/locales/es/index';
import { fr } from '@evenhouse/core/locales/fr/index';
import { tr } from '@evenhouse/core/locales/tr/index';
import { LANGUAGES, type Language } from '@evenhouse/core/locales/languages';
import type { Request } from 'express';

const i18n = createI18n({ en, es, fr, de, tr } satisfies Record<Language, CoreCatalog>);

export function translator(language: Language): Translate {
  return (key, params) => i18n.t(key, { ...params, locale: language });
}

export function requestLanguage(req: Request): Language {
  return (req.acceptsLanguages(...LANGUAGES) || 'en') as Language;
}
