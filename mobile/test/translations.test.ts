import { LANGUAGES } from '@evenhouse/core/locales/languages';
import { catalogs } from '../src/locales/catalogs';

/** Each sentence's placeholders, by key. A singular may spell its count out. */
function placeholders(catalog: object, path = ''): [string, string[]][] {
  return Object.entries(catalog).flatMap(([key, text]) => {
    if (typeof text !== 'string') return placeholders(text, `${path}${key}.`);
    const names = new Set(text.match(/%\{\w+\}/g));
    if (key === 'one') names.delete('%{count}');
    return [[path + key, [...names].sort()]];
  });
}

test.each(LANGUAGES.slice(1))(
  '%s keeps every placeholder of the English text',
  async (language) => {
    expect(Object.fromEntries(placeholders(await catalogs[language]()))).toEqual(
      Object.fromEntries(placeholders(await catalogs.en())),
    );
  },
);
