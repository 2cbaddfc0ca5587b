import { getHouse } from '@evenhouse/core/contracts/houses';
import type { Member } from '@evenhouse/core/contracts/member';
import { listMembers } from '@evenhouse/core/contracts/members';
import { todayIn } from '@evenhouse/core/dates/today';
import type { Language } from '@evenhouse/core/locales/languages';
import { formatMoney } from '@evenhouse/core/money/formatMoney';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useClock } from '../../hooks/useClock';
import { HouseContext, type OpenHouse } from '../../hooks/useHouse';
import { currentLocale, t, useLanguage } from '../../locales';
import { useCurrentHouse } from '../../stores/currentHouse';
import { Button } from '../ui/Button';
import { NotLoaded } from '../ui/Loaded';
import { Screen } from '../ui/Screen';

function labelled(member: Member, locale: Language): Member {
  if (member.status === 'active') return member;
  const number = member.formerNumber ?? 0;
  return {
    ...member,
    displayName: t(number ? 'people.numberedFormerMember' : 'people.formerMember', {
      number,
      locale,
    }),
  };
}

/** Shows its children once the current house and its members are known. */
export function HouseGate({ children }: { children: ReactNode }): ReactElement {
  const { userId, select } = useCurrentHouse();
  const language = useLanguage();
  const houseQuery = useApiQuery(getHouse);
  const membersQuery = useApiQuery(listMembers);
  const house = houseQuery.data;
  const listed = membersQuery.data?.items;
  const today = useClock((now) => todayIn(house?.timeZone ?? 'UTC', now));

  const open = useMemo((): OpenHouse | null => {
    const members = listed?.map((member) => labelled(member, language)) ?? [];
    const memberOf = (id: string | null): Member | undefined =>
      members.find((member) => member.userId === id);
    const me = memberOf(userId);
    if (!house || !me) return null;
    return {
      house,
      members,
      activeMembers: members.filter(({ status }) => status === 'active'),
      me,
      isAdmin: me.role === 'admin',
      today,
      memberOf,
      nameOf: (id) => memberOf(id)?.displayName ?? t('people.formerMember'),
      money: (minor) => formatMoney(minor, house.currency, currentLocale()),
    };
  }, [house, listed, userId, today, language]);

  if (open) return <HouseContext value={open}>{children}</HouseContext>;
  const waiting = house ? membersQuery : houseQuery;
  return (
    <Screen>
      <NotLoaded query={waiting} />
      {(waiting.isError || waiting.isPaused) && (
        <Button variant="plain" label={t('sync.otherHouse')} onPress={() => select(null)} />
      )}
    </Screen>
  );
}
