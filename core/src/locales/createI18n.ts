import { I18n, type Dict } from 'i18n-js';

/** The translator that app and server share. */
export function createI18n(catalogs: Dict): I18n {
  const i18n = new I18n(catalogs, { enableFallback: true });
  // In one pass: the library's own would go on to fill a "%{name}" that a user had typed.
  i18n.interpolate = (_i18n, sentence, params) =>
    sentence.replace(/%\{(\w+)\}/g, (placeholder, name: string) =>
      String(params[name] ?? placeholder),
    );
  // French counts zero as singular.
  i18n.pluralization.register('fr', (_i18n, count) => [Math.abs(count) < 2 ? 'one' : 'other']);
  return i18n;
}
