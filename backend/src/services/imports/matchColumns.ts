import { randomUUID } from 'node:crypto';
import { MAX_ACTIVE_MEMBERS, type Member } from '@evenhouse/core/contracts/member';
import { foldText } from '@evenhouse/core/text/foldText';
import { AppError } from '../../appError';
import { fingerprint } from './fingerprint';
import type { LedgerFile } from './readLedgerFile';

export interface Column {
  name: string;
  /** The same for this person in a later export. */
  key: string;
  /** A member's id, `new` or `former`. */
  match: string;
  /** The member's id, or the one that the import would give them. */
  userId: string;
}

/** Numbers the second and later holders of a name: "Sam", "Sam (2)". */
export function distinctNames(names: string[]): string[] {
  const folded = names.map(foldText);
  return names.map((name, index) => {
    const earlier = folded.slice(0, index).filter((other) => other === folded[index]).length;
    return earlier === 0 ? name : `${name} (${earlier + 1})`;
  });
}

function onlyOne<Item>(items: Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

function suggestMatches(
  people: (LedgerFile['people'][number] & { key: string })[],
  members: Member[],
  remembered: Map<string, string>,
): string[] {
  const columnNames = distinctNames(people.map(({ name }) => name)).map(foldText);
  const memberNames = distinctNames(members.map(({ displayName }) => displayName)).map(foldText);
  const isShortFor = (short = '', full = ''): boolean => full.startsWith(`${short} `);
  const resemble = (one?: string, other?: string): boolean =>
    isShortFor(one, other) || isShortFor(other, one);

  const matches: (string | undefined)[] = people.map(() => undefined);
  const offer = (find: (column: number) => string | undefined): void =>
    people.forEach((_person, column) => {
      const userId = find(column);
      if (!matches.includes(userId)) matches[column] ??= userId;
    });
  offer((column) => remembered.get(people[column]?.key ?? ''));
  offer((column) => members[memberNames.indexOf(columnNames[column] ?? '')]?.userId);
  // "Ana" is "Ana Silva" only where neither could be anyone else.
  offer((column) => {
    const name = onlyOne(memberNames.filter((each) => resemble(each, columnNames[column])));
    return (
      name &&
      onlyOne(columnNames.filter((each) => resemble(each, name))) &&
      members[memberNames.indexOf(name)]?.userId
    );
  });

  let freePlaces = MAX_ACTIVE_MEMBERS - members.filter(({ status }) => status === 'active').length;
  return people.map(
    ({ removed }, column) => matches[column] ?? (!removed && freePlaces-- > 0 ? 'new' : 'former'),
  );
}

/** The file's people, and last whoever has no column, each with the admin's match or a suggested one. */
export function matchColumns(
  file: LedgerFile,
  members: Member[],
  remembered: Map<string, string>,
  chosen?: string[],
): Column[] {
  const everyone = [...file.people, { name: '', removed: true }];
  const keys = distinctNames(everyone.map(({ name }) => name)).map((name) =>
    fingerprint([foldText(name)]),
  );
  const people = everyone.map((person, index) => ({ ...person, key: keys[index] ?? '' }));
  const suggested = suggestMatches(people, members, remembered);
  const columns = people.map(({ name, key }, index) => {
    const match = chosen?.[index] ?? suggested[index] ?? 'former';
    return {
      name,
      key,
      match,
      userId: match === 'new' || match === 'former' ? randomUUID() : match,
    };
  });

  const isKnown = ({ match, userId }: Column): boolean =>
    match !== userId || members.some((member) => member.userId === userId);
  const coversFile =
    !chosen || chosen.length === people.length || chosen.length === file.people.length;
  if (!coversFile || !columns.every(isKnown)) throw new AppError(400, 'import_bad_matches');
  return columns;
}
