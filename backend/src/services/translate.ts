import type { Translate } from '@evenhouse/core/locales/catalog';
import { createI18n } from '@evenhouse/core/locales/createI18n';
import { en } from '@evenhouse/core/locales/en/index';
import { LANGUAGES, type Language } from '@evenhouse/core/locales/languages';
import type { Request } from 'express';

const i18n = createI18n({ en });

export function translator(language: Language): Translate {
  return (key, params) => i18n.t(key, { ...params, locale: language });
}

export function requestLanguage(req: Request): Language {
  return (req.acceptsLanguages(...LANGUAGES) || 'en') as Language;
}
