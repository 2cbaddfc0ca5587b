import type { Share } from '@evenhouse/core/money/split';
import type { ReactElement } from 'react';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { Group } from '../ui/Group';
import { MemberAvatar } from '../ui/MemberAvatar';
import { Row } from '../ui/Row';

/** Who will owe what once the bill is split. */
export function ShareList({ shares }: { shares: Share[] }): ReactElement | null {
  const { money, nameOf } = useHouse();
  if (shares.length === 0) return null;
  return (
    <Group label={t('bills.shares')}>
      {shares.map(({ userId, shareMinor }) => (
        <Row
          key={userId}
          leading={<MemberAvatar userId={userId} size={32} />}
          title={nameOf(userId)}
          value={money(shareMinor)}
        />
      ))}
    </Group>
  );
}
