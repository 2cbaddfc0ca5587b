import type { HouseAtStake } from '@evenhouse/core/contracts/me';
import { formatMoney } from '@evenhouse/core/money/formatMoney';
import type { ReactElement } from 'react';
import { currentLocale, t } from '../../locales';
import { Group } from '../ui/Group';
import { Row } from '../ui/Row';

function outcomeIn({ netMinor, currency, willBeDeleted }: HouseAtStake): string {
  const amount = formatMoney(Math.abs(netMinor), currency, currentLocale());
  const standing = netMinor < 0 ? 'owe' : netMinor > 0 ? 'owed' : 'settled';
  const sentences = [t(`settings.deletion.${standing}`, { amount })];
  if (willBeDeleted) sentences.push(t('settings.deletion.houseGoes'));
  else if (netMinor !== 0) sentences.push(t('settings.deletion.balanceStays'));
  return sentences.join(' ');
}

function needsWarning({ netMinor, willBeDeleted }: HouseAtStake): boolean {
  return netMinor !== 0 || willBeDeleted;
}

/** The open balances and doomed houses, for the last confirmation. */
export function warningsAbout(houses: HouseAtStake[]): string[] {
  return houses
    .filter(needsWarning)
    .map((house) =>
      t('settings.deletion.houseLine', { house: house.name, outcome: outcomeIn(house) }),
    );
}

export function HousesAtStake({ houses }: { houses: HouseAtStake[] }): ReactElement | null {
  if (houses.length === 0) return null;
  return (
    <Group label={t('settings.deletion.houses')}>
      {houses.map((house) => (
        <Row
          key={house.houseId}
          icon={needsWarning(house) ? 'warning-outline' : 'home-outline'}
          tone={needsWarning(house) ? 'warning' : 'brand'}
          title={house.name}
          subtitle={outcomeIn(house)}
        />
      ))}
    </Group>
  );
}
