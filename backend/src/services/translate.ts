import type { Translate } from '@evenhouse/core/locales/catalog';
import { en } from '@evenhouse/core/locales/en/index';
import { LANGUAGES, type Language } from '@evenhouse/core/locales/languages';
import type { Request } from 'express';
import { I18n } from 'i18n-js';

const i18n = new I18n({ en }, { enableFallback: true });

export function translator(language: Language): Translate {
  return (key, params) => i18n.t(key, { ...params, locale: language });
}

export function requestLanguage(req: Request): Language {
  return (req.acceptsLanguages(...LANGUAGES) || 'en') as Language;
}
