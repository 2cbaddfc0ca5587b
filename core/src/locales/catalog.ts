import type { en } from './en/index';

export type CoreCatalog = typeof en;
export type ErrorCode = keyof CoreCatalog['errors'];
/** Each kind has a `title` and a `body`. */
export type NoticeKind = keyof CoreCatalog['notices'];

/** The dotted paths to a catalog's sentences and plural forms. */
export type KeyPaths<Catalog> = {
  [Key in keyof Catalog & string]: Catalog[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeyPaths<Catalog[Key]>}`;
}[keyof Catalog & string];

export type Translate = (
  key: KeyPaths<CoreCatalog>,
  params?: Record<string, string | number>,
) => string;
