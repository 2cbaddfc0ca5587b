import type { ImportPerson } from '@evenhouse/core/contracts/imports';
import type { ReactElement } from 'react';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { useSignedMoney } from '../balances/netText';
import { Group } from '../ui/Group';
import { MemberAvatar } from '../ui/MemberAvatar';
import { Notice } from '../ui/Notice';
import { OptionPicker } from '../ui/OptionPicker';
import type { Option } from '../ui/OptionSheet';
import { everyoneIn, type ChoiceProps } from './importChoices';

export function PeopleMatches({ preview, choices, choose }: ChoiceProps): ReactElement {
  const { members, memberOf } = useHouse();
  const signed = useSignedMoney();
  const people = everyoneIn(preview);
  const matches = people.map(({ match }, column) => choices.people?.[column] ?? match);
  const matchedMembers = matches.filter(memberOf);

  const options: Option<string>[] = [
    ...members.map(({ userId, displayName }) => ({
      value: userId,
      label: displayName,
      leading: <MemberAvatar userId={userId} size={28} />,
    })),
    {
      value: 'new',
      label: t('imports.matchNew'),
      detail: t('imports.matchNewDetail'),
      icon: 'person-add-outline',
    },
    { value: 'former', label: t('imports.matchFormer'), icon: 'exit-outline' },
  ];

  const netText = ({ netMinor, fileTotalMinor }: ImportPerson): string => {
    const net = signed(netMinor);
    if (fileTotalMinor === null) return t('imports.net', { net });
    return t(fileTotalMinor === netMinor ? 'imports.netAgrees' : 'imports.netDiffers', {
      net,
      total: signed(fileTotalMinor),
    });
  };

  return (
    <Group form label={t('imports.people')}>
      {people.map((person, column) => (
        <OptionPicker
          key={column}
          label={person.name || t('imports.unlisted')}
          hint={netText(person)}
          options={options.filter(({ value }) => person.name || value !== 'new')}
          value={matches[column]}
          onChange={(match) =>
            choose({ people: matches.map((each, index) => (index === column ? match : each)) })
          }
        />
      ))}
      {new Set(matchedMembers).size < matchedMembers.length && (
        <Notice tone="warning" message={t('imports.sharedMatch')} />
      )}
    </Group>
  );
}
