type Section = 'errors' | 'notices' | 'mail';
type Area = Partial<Record<Section, object>>;

type Merged<Areas, Name extends Section> = Areas extends [infer First, ...infer Rest]
  ? (First extends Record<Name, infer Texts> ? Texts : unknown) & Merged<Rest, Name>
  : unknown;

/** Joins the areas of one language into its errors by code, notices by kind, and mail. */
export function mergeAreas<Areas extends Area[]>(
  ...areas: Areas
): { [Name in Section]: Merged<Areas, Name> } {
  const merge = <Name extends Section>(name: Name): Merged<Areas, Name> =>
    Object.assign({}, ...areas.map((area) => area[name])) as Merged<Areas, Name>;
  return { errors: merge('errors'), notices: merge('notices'), mail: merge('mail') };
}
