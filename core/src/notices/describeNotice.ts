import type { Member } from '../contracts/member';
import type { NoticeKind, Translate } from '../locales/catalog';
import { formatMoney } from '../money/formatMoney';

export type NoticeParams = Record<string, string | number>;
export type NamedPerson = Pick<Member, 'userId' | 'displayName' | 'status' | 'formerNumber'>;

export interface NoticeFacts {
  kind: NoticeKind;
  /**
   * Each fills the placeholder of its name. Also, `xMinor` fills `%{x}` as money, `xUserId` fills
   * `%{x}` with that person's name, and `day` fills `%{date}`.
   */
  params: NoticeParams;
  currency: string;
  houseName: string;
  actorId?: string | null;
  /** The actor and whoever else the params name, as they are called now. */
  people?: NamedPerson[];
}

interface Reader {
  t: Translate;
  locale: string;
}

function nameOf(userId: unknown, { people = [] }: NoticeFacts, t: Translate): string {
  const person = people.find((candidate) => candidate.userId === userId);
  if (person?.status === 'active') return person.displayName;
  return person?.formerNumber
    ? t('people.numberedFormerMember', { number: person.formerNumber })
    : t('people.formerMember');
}

/** A notice's text in the reader's language. The inbox, push, mail and reminders all use it. */
export function describeNotice(
  notice: NoticeFacts,
  { t, locale }: Reader,
): { title: string; body: string } {
  const values: NoticeParams = {
    house: notice.houseName,
    actor: nameOf(notice.actorId, notice, t),
    ...notice.params,
  };
  for (const [name, value] of Object.entries(notice.params)) {
    if (name.endsWith('Minor')) {
      values[name.replace(/Minor$/, '')] = formatMoney(Number(value), notice.currency, locale);
    } else if (name.endsWith('UserId')) {
      values[name.replace(/UserId$/, '')] = nameOf(value, notice, t);
    } else if (name === 'day') {
      const style = { day: 'numeric', month: 'long', timeZone: 'UTC' } as const;
      values.date = new Date(`${value}T12:00:00Z`).toLocaleDateString(locale, style);
    }
  }
  return {
    title: t(`notices.${notice.kind}.title`, values),
    body: t(`notices.${notice.kind}.body`, values),
  };
}
